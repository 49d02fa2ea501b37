export { type ColorName, type Colors, palettes } from './colors';
export { mathFont, textSize, useFontScale, useFontsSettled } from './fonts';
export { sizes, space, typography } from './tokens';
export { type Theme, ThemeProvider, useIsFlat, useIsWide, useTheme } from './useTheme';
