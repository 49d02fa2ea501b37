import { type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { useMessages } from './locale';
import { messages } from './messages';
import { Text } from './Text';
import { space, useTheme } from './theme';

interface EmptyStateProps {
  readonly icon: IconSource;
  readonly title: string;
  readonly message?: string;
  /** What to do next, as buttons. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

export function EmptyState({ icon, title, message, children, testID }: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={styles.centre}>
      <Icon as={icon} color="outline" size={36} />
      <Text variant="subheading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('loading')} color={colors.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, paddingVertical: space.xxl },
  text: { textAlign: 'center', maxWidth: '100%' },
});
