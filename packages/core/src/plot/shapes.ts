import { type Box, boxAround, type Pixel, type Size } from './geometry';

/** The names of the design's colours. */
export type Paint =
  'page' | 'ink' | 'quiet' | 'rule' | 'outline' | 'zero' | 'extremum' | 'inflection' | 'f1' | 'f2' | 'aid';

export interface Stroke {
  readonly paint: Paint;
  readonly width: number;
  readonly dash?: readonly number[];
}

/** All that a plot is made of, so that the chart and the printed page draw the same picture. */
export type Shape =
  | { readonly kind: 'lines'; readonly lines: readonly (readonly Pixel[])[]; readonly stroke: Stroke }
  | { readonly kind: 'polygon'; readonly corners: readonly Pixel[]; readonly fill: Paint; readonly stroke?: Stroke }
  | {
      readonly kind: 'circle';
      readonly centre: Pixel;
      readonly radius: number;
      readonly fill?: Paint;
      readonly stroke?: Stroke;
    }
  | { readonly kind: 'boxes'; readonly boxes: readonly Box[]; readonly fill: Paint; readonly opacity: number }
  | TextShape;

export interface TextShape {
  readonly kind: 'text';
  readonly text: string;
  readonly centre: Pixel;
  readonly fontSize: number;
  readonly paint: Paint;
}

export const STROKES = {
  f: { paint: 'ink', width: 2.5 },
  f1: { paint: 'f1', width: 2, dash: [8, 6] },
  f2: { paint: 'f2', width: 2.5, dash: [0.5, 5.5] },
  aid: { paint: 'aid', width: 1.5 },
  guide: { paint: 'aid', width: 1, dash: [3, 4] },
  past: { paint: 'outline', width: 1 },
  axis: { paint: 'quiet', width: 1.25 },
  grid: { paint: 'rule', width: 1 },
} as const satisfies Record<string, Stroke>;

/** Faces with Helvetica's widths or narrower ones, which `textSize` relies on. */
export const PLOT_FONTS = 'Helvetica, Arial, sans-serif';

const WIDTHS: readonly (readonly [characters: string, ems: number])[] = [
  [' .,;:|iljftI·′', 0.3],
  ['()r-″⁰¹²³⁴⁵⁶⁷⁸⁹⁻₀₁₂₃₄₅₆₇₈₉', 0.4],
  ['0123456789abcdeghknopqsuvxyzäöü', 0.57],
  ['−=≈TZ', 0.62],
  ['WMm', 0.96],
];
const emsOf = new Map(WIDTHS.flatMap(([characters, ems]) => [...characters].map((letter) => [letter, ems] as const)));

/** No smaller than the text will be drawn. Layout has to work where nothing can measure text. */
export function textSize(text: string, fontSize: number): Size {
  let ems = 0;
  for (let index = 0; index < text.length; index++) ems += emsOf.get(text.charAt(index)) ?? 0.76;
  return { width: ems * fontSize + 4, height: 1.25 * fontSize };
}

export function textBox({ text, centre, fontSize }: TextShape): Box {
  const { width, height } = textSize(text, fontSize);
  return boxAround(centre, width, height);
}

/** Texts on plates of the page's colour, which keep them legible over the grid and the curves. */
export const plated = (texts: readonly TextShape[]): Shape[] =>
  texts.length === 0 ? [] : [{ kind: 'boxes', boxes: texts.map(textBox), fill: 'page', opacity: 0.85 }, ...texts];
