import type { Expr } from '../../src/formula';
import type { Sentence } from '../../src/steps';
import { abs, ascending, type Precise, same, signOf, tenTo } from './precise';
import { monic, sameValues, type Sheet } from './sheet';
import { candidateLists, intervalCandidates } from './statements';
import { rootsOf } from './truth';
import { ensure, SAMPLES } from './value';

type Params = NonNullable<Sentence['params']>;
/** `values` are the true values of the line that the sentence stands under. */
type Verdict = (sheet: Sheet, values: readonly Precise[], params: Params) => boolean;

const placeIn = (sheet: Sheet, { x }: Params): Precise => sheet.value(x as Expr);

const isExtremum =
  (kind: 'max' | 'min'): Verdict =>
  (sheet, _, params) =>
    sheet.truth.extrema.some((extremum) => extremum.kind === kind && same(extremum.x, placeIn(sheet, params)));

const hasSolutions =
  (count: number): Verdict =>
  ({ equation }) =>
    rootsOf(equation).length === count;

const hasSaddle: Verdict = ({ truth }) => truth.saddle !== undefined;
const isOdd: Verdict = ({ truth }) => signOf(truth.at(0n)) === 0 && signOf(truth.inflection) === 0;
const isInside: Verdict = (sheet, _, params) =>
  intervalCandidates(sheet)
    .slice(1, -1)
    .some((x) => same(x, placeIn(sheet, params)));
const not =
  (verdict: Verdict): Verdict =>
  (...given) =>
    !verdict(...given);

const comparesMirrored =
  (sign: bigint): Verdict =>
  ({ truth }, values) =>
    sameValues(values, [truth.at(-SAMPLES[0]!), sign * truth.at(SAMPLES[0]!)]);

const haveMultiplicity =
  (wanted: number): Verdict =>
  ({ truth }, values) =>
    sameValues(
      values,
      truth.roots[0].flatMap(({ x, multiplicity }) => (multiplicity === wanted ? [x, 0n] : [])),
    );

const areAllZeros: Verdict = ({ truth }, values) =>
  sameValues(
    values,
    truth.roots[0].map(({ x }) => x),
  );

const reachExtreme =
  (end: 0 | -1): Verdict =>
  (sheet, values) => {
    const points = intervalCandidates(sheet).map((x) => [x, sheet.truth.at(x)] as const);
    const extreme = points
      .map(([, y]) => y)
      .sort(ascending)
      .at(end)!;
    return sameValues(values, points.filter(([, y]) => same(y, extreme)).flat());
  };

const countsCandidates: Verdict = ({ truth }, _, { total }) => total === 2 * candidateLists(truth).candidates.length;

/** By size and + before −, no candidate before this one is a zero, and those that were not shown are counted. */
const isFirstZero: Verdict = (sheet, [value], params) => {
  const ordered = candidateLists(sheet.truth).candidates.flatMap((x) => [x, -x]);
  const position = ordered.findIndex((x) => signOf(sheet.truth.at(x)) === 0);
  return (
    signOf(value!) === 0 &&
    same(ordered[position]!, placeIn(sheet, params)) &&
    position === sheet.failedTrials + Number(params.skipped)
  );
};

const isAtZero: Verdict = ({ lastIterate }, [zero]) => abs(lastIterate!.middle - zero!) <= tenTo(-9);

/** The sentences that state a result in words, which no formula beside them would give away as false. */
export const VERDICTS: Partial<Record<Sentence['key'], Verdict>> = {
  maxBySecondDerivative: isExtremum('max'),
  minBySecondDerivative: isExtremum('min'),
  maxBySignChange: isExtremum('max'),
  minBySignChange: isExtremum('min'),
  saddleBySignChange: hasSaddle,
  saddleByThirdDerivative: hasSaddle,
  inflectionIsSaddle: hasSaddle,
  noExtrema: ({ truth }) => truth.extrema.length === 0,
  noExtremaLabel: ({ truth }) => truth.roots[1].length === 0,
  originSymmetric: isOdd,
  notOriginSymmetric: comparesMirrored(-1n),
  notAxisSymmetric: comparesMirrored(1n),
  twoSolutions: hasSolutions(2),
  oneSolution: hasSolutions(1),
  noSolution: hasSolutions(0),
  squareNeverNegative: (sheet, values, params) =>
    hasSolutions(0)(sheet, values, params) && sameValues(monic(sheet.equation).slice(2), [-values[0]!]),
  deltaPositive: ({ truth }) => truth.roots[0].length === 1 && truth.roots[0][0]!.multiplicity === 1,
  deltaZero: ({ truth }) => truth.roots[0].some(({ multiplicity }) => multiplicity > 1),
  deltaNegative: ({ truth }) => truth.roots[0].length === 3,
  allZeros: areAllZeros,
  allZerosExactByDivision: areAllZeros,
  threeZerosLabel: areAllZeros,
  simpleZeroCrosses: haveMultiplicity(1),
  doubleZeroTouches: haveMultiplicity(2),
  tripleZeroFlattens: haveMultiplicity(3),
  integerCandidates: countsCandidates,
  fractionCandidates: countsCandidates,
  trialFails: (_, [value]) => signOf(value!) !== 0,
  trialWorks: isFirstZero,
  horizontalTangent: ({ truth, lastIterate }) => signOf(truth.at(lastIterate!.middle, 1)) === 0,
  newtonConverged: isAtZero,
  newtonExact: isAtZero,
  newtonOnZero: isAtZero,
  insideInterval: isInside,
  notInsideInterval: not(isInside),
  greatestValue: reachExtreme(-1),
  greatestLabel: reachExtreme(-1),
  leastValue: reachExtreme(0),
  leastLabel: reachExtreme(0),
};

export function checkSentence({ key, params = {} }: Sentence, values: readonly Precise[], sheet: Sheet): void {
  ensure(VERDICTS[key]?.(sheet, values, params) ?? true, `says ${key}, which is not so`);
  if (key === 'trialFails') sheet.failedTrials++;
}
