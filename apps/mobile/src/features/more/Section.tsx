import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text } from '../../ui';

export function Section({ title, children }: PropsWithChildren<{ readonly title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="subheading" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.m, marginTop: space.s } });
