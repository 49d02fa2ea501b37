import { analyse, METHODS, obstacleTo } from '@curve-sketch/core/analysis';
import { cellTex, toTexRows } from '@curve-sketch/core/formula';
import {
  CARDS,
  EXTRAS,
  findingsFor,
  mask,
  type SchoolOptions,
  type StepOptions,
  stepsFor,
} from '@curve-sketch/core/steps';
import { LANGUAGES, usualLocale } from '@curve-sketch/language/catalogue';
import { expect, it } from 'vitest';
import { cubicFrom, type ReferenceCubic, referenceCubics } from '../../core/test/reference';
import { drawPiece } from '../src/formula';

/** The three choices change different steps, so these two hold every wording of each. */
const SCHOOLS: readonly SchoolOptions[] = [
  { quadratic: 'pq', division: 'horner', extremumTest: 'secondDerivative' },
  { quadratic: 'abc', division: 'long', extremumTest: 'signChange' },
];

function* piecesOf(reference: ReferenceCubic): Generator<string> {
  const analysis = analyse(cubicFrom(reference));
  const methods = METHODS.filter((method) => !obstacleTo(method, analysis));
  for (const school of SCHOOLS) {
    for (const section of [...CARDS, ...EXTRAS]) {
      const variants: StepOptions[] = section === 'zeros' ? methods.map((method) => ({ ...school, method })) : [school];
      for (const options of variants) {
        const steps = stepsFor(section, analysis, options).flatMap((step) => [step, mask(step)]);
        const claims = [...steps, ...findingsFor(section, analysis, options)].flatMap(({ claim }) => claim ?? []);
        const cells = steps.flatMap(({ table }) => table?.rows.flat().filter(Boolean) ?? []);
        for (const locale of LANGUAGES.map(usualLocale)) {
          for (const claim of claims) yield* toTexRows(claim, locale).flat(2);
          for (const cell of cells) yield cellTex(cell, locale);
        }
      }
    }
  }
}

it('typesets every formula and table cell of the reference cubics from the font’s own glyphs', () => {
  // Digits cannot break TeX, so one piece stands for all that differ from it only in their numerals.
  const seen = new Set<string>();
  const faults: string[] = [];
  for (const reference of referenceCubics) {
    for (const piece of piecesOf(reference)) {
      const shape = piece.replace(/\d+/g, '0');
      if (seen.has(shape)) continue;
      seen.add(shape);
      const { shapes, letters, width } = drawPiece(piece);
      if (shapes.length === 0 || letters.length > 0 || !(width > 0)) faults.push(piece);
    }
  }
  expect(faults).toEqual([]);
  expect(seen.size).toBeGreaterThan(500);
});
