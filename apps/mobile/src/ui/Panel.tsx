import { type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, space, useTheme } from './theme';

/** Frames a result, as a book would. */
export function Panel({ style, ...rest }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...rest} style={[styles.panel, { backgroundColor: colors.panel }, style]} />;
}

const styles = StyleSheet.create({ panel: { padding: space.m, borderRadius: sizes.radius } });
