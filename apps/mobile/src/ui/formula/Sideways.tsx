import { type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

interface SidewaysProps {
  readonly overflows: boolean;
  readonly children: ReactElement;
}

/** Scrolls what is too wide, also by the arrow keys. */
export function Sideways({ overflows, children }: SidewaysProps): ReactNode {
  if (!overflows) return children;
  return (
    <ScrollView horizontal persistentScrollbar tabIndex={Platform.OS === 'web' ? 0 : undefined} style={styles.scroller}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { alignSelf: 'stretch', flexGrow: 0 } });
