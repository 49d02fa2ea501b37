import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme';

/** The page's centred column of text, with its margins. */
export const { column } = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.column + 2 * space.l, alignSelf: 'center', paddingHorizontal: space.l },
});
