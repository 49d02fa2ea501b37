import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { type Analysis } from '@curve-sketch/core/analysis';
import { definitionOf } from '@curve-sketch/core/formula';
import { type Step } from '@curve-sketch/core/steps';
import { type Locale } from '@curve-sketch/language/catalogue';
import { say } from '@curve-sketch/language/steps';
import { element, escaped } from '@curve-sketch/typeset/markup';
import { plotPalettes } from '@curve-sketch/typeset/palette';
import { plotSvg } from '@curve-sketch/typeset/plot';
import { formulaBlock, stepBlock } from '../../packages/typeset/src/print/blocks';

export interface Slide {
  readonly html: string;
  readonly seconds: number;
}

export interface Lesson {
  readonly title: string;
  readonly analysis: Analysis;
  readonly steps: readonly Step[];
  readonly locale: Locale;
}

/** In CSS pixels: about a phone's width, so that the clip's type is as large as the text below it. */
export const FRAME = { width: 400, height: 300 } as const;

const LETTERS_A_SECOND = 20;
const SECONDS_FOR_A_FORMULA = 2;
const SECONDS_FOR_A_TABLE = 5;

const { page, ink, quiet, rule, zero: accent } = plotPalettes.light;
const headingFont = createRequire(import.meta.url).resolve(
  '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2',
);

const STYLES = `
@font-face { font-family: heading; src: url(data:font/woff2;base64,${readFileSync(headingFont, 'base64')}) }
body { display: flex; flex-direction: column; height: 100vh; margin: 0; background: ${page}; color: ${ink}; font: 15px/1.3 sans-serif }
header { display: flex; align-items: center; justify-content: space-between; padding: 10px 16px; border-bottom: 1px solid ${rule}; color: ${quiet} }
header b { color: ${accent}; font: 15px heading }
main { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; gap: 12px; min-height: 0; padding: 4px 16px; font-size: 19px }
main > div { display: grid; justify-items: center; gap: 6px }
main :is(p, .number) { display: none }
main svg { max-width: 368px }
h1 { margin: 0; font: 26px/1.2 heading; text-align: center }
.result { padding: 8px 14px; border: 1.5px solid ${accent}; border-radius: 6px }
table { border-collapse: collapse; font-size: 17px }
td, th { padding: 1px 10px; text-align: right }
.ruled { border-top: 1px solid }
.horner td:first-child { border-right: 1px solid }
footer { display: grid; min-height: 60px; padding: 8px 16px; place-items: center; background: ${ink}; color: ${page}; text-align: center }
`;

const slide = (seconds: number, ...parts: string[]): Slide => ({
  seconds,
  html: element('style', {}, STYLES) + parts.join(''),
});

/** A title, each step with its sentence as the caption, and the graph. */
export function slidesOf({ title, analysis: { cubic }, steps, locale }: Lesson): Slide[] {
  const definition = formulaBlock(definitionOf(cubic), locale);
  const stepSlide = (step: Step, index: number): Slide => {
    const caption = say(step.say, locale);
    return slide(
      caption.length / LETTERS_A_SECOND + (step.table ? SECONDS_FOR_A_TABLE : SECONDS_FOR_A_FORMULA),
      element('header', {}, definition, element('b', {}, `${index + 1} / ${steps.length}`)),
      element('main', {}, stepBlock(step, index, locale)),
      element('footer', {}, escaped(caption)),
    );
  };
  return [
    slide(3, element('main', {}, element('h1', {}, escaped(title)), definition)),
    ...steps.map(stepSlide),
    slide(
      5,
      element('header', {}, definition),
      element('main', {}, plotSvg(cubic, { locale, width: 368, height: 244 })),
    ),
  ];
}
