import { type Analysis, obstacleTo, type Point } from '../src/analysis';
import { decimalText, type Real } from '../src/number';
import type { ReferenceCubic } from './reference';

export type Answers = Omit<ReferenceCubic, 'family' | 'a' | 'b' | 'c' | 'd'>;

export const expectedAnswers = ({
  symmetry,
  zeros,
  hasRationalZero,
  extrema,
  saddle,
  inflection,
}: ReferenceCubic): Answers => ({
  symmetry,
  zeros,
  hasRationalZero,
  extrema,
  saddle,
  inflection,
});

/** An analysis in the form of the reference files. It needs nothing of Node, so that it runs in Hermes too. */
export function answersOf(analysis: Analysis, places?: number): Answers {
  const point = ({ x, y }: Point<Real>) => ({ x: decimalText(x, places), y: decimalText(y, places) });
  return {
    symmetry: analysis.symmetry,
    zeros: analysis.zeros.map(({ x, multiplicity }) => ({ x: decimalText(x, places), multiplicity })),
    hasRationalZero: obstacleTo('horner', analysis) === null,
    extrema: analysis.extrema.map((extremum) => ({ ...point(extremum), kind: extremum.kind })),
    saddle: analysis.saddle && point(analysis.saddle),
    inflection: point(analysis.inflection),
  };
}
