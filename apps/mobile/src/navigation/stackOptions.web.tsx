import { type NativeStackHeaderProps, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, IconButton, space, Text, useMessages, useTheme } from '../ui';
import { messages } from './messages';

/** The stock web header cuts long titles off and ignores the page's column. */
function Header({ back, options, navigation }: NativeStackHeaderProps): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={{ backgroundColor: colors.page, paddingTop: top }}>
      <View style={[column, styles.bar]}>
        {back && (
          <IconButton
            label={t('back')}
            icon={ArrowLeft}
            testID="back"
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <Text variant="heading" level={1} style={styles.title}>
          {options.title}
        </Text>
        {options.headerRight?.({ canGoBack: back !== undefined })}
      </View>
    </View>
  );
}

export const stackOptions: NativeStackNavigationOptions = { header: (props) => <Header {...props} /> };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingVertical: space.xs },
  back: { marginLeft: -space.m },
  title: { flex: 1 },
});
