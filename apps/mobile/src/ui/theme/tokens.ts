import { type TextStyle } from 'react-native';
import { headingFont, textSize } from './fonts';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  radius: 6,
  icon: 22,
  /** The least width and height of anything that can be tapped. */
  target: 44,
  column: 680,
  /** From this window width the graph stands beside the steps. */
  wide: 900,
  formula: 20,
  previewFormula: 24,
} as const;

const sized = (size: number, line: number): TextStyle => ({ fontSize: textSize(size), lineHeight: textSize(line) });

export const typography = {
  title: { ...headingFont, ...sized(28, 36) },
  heading: { ...headingFont, ...sized(22, 29) },
  subheading: { ...headingFont, ...sized(18, 25) },
  body: sized(16, 23),
  strong: { ...sized(16, 23), fontWeight: '600' },
  caption: sized(14, 19),
} satisfies Record<string, TextStyle>;
