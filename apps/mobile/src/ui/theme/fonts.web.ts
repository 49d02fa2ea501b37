import { type TextStyle } from 'react-native';

export const headingFont: TextStyle = { fontFamily: '"Source Serif 4", Georgia, serif', fontWeight: '600' };
export const mathFont: TextStyle = { fontFamily: '"Times New Roman", Times, serif' };

/** index.html loads the font. */
export const useFontsSettled = (): boolean => true;

// Styles are in pixels, which ignore the text size chosen in the browser unless it is applied here.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textSize = (size: number): number => size * fontScale;

export const useFontScale = (): number => fontScale;
