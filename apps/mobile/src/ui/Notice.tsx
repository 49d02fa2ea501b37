import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';

const icons = { wrong: CircleX, right: Check, quiet: Info };

interface NoticeProps {
  readonly tone: keyof typeof icons;
  readonly children: string;
  readonly id?: string;
  readonly testID?: string;
}

/** One line of feedback, with an icon so that colour is not its only signal. */
export function Notice({ tone, children, ...rest }: NoticeProps): ReactElement {
  return (
    <View {...rest} style={styles.notice}>
      <Icon as={icons[tone]} color={tone} size={18} />
      <Text variant="caption" tone={tone} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s },
  text: { flex: 1 },
});
