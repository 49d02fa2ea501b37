import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

export const headingFont: TextStyle = { fontFamily: 'SourceSerif4_600SemiBold' };
export const mathFont: TextStyle = { fontFamily: Platform.OS === 'ios' ? 'Times New Roman' : 'serif' };

/** True once headings can be drawn, in the system face if ours failed to load. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({ SourceSerif4_600SemiBold });
  return isLoaded || error !== null;
}

/** A size for a text style. Phones apply the reader's text size themselves. */
export const textSize = (size: number): number => size;

/** The reader's text size, for what is drawn rather than set as text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
