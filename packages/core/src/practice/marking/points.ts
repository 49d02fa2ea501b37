import { type Analysis, type Extremum, type Point } from '../../analysis';
import { compare, type Quadratic, type Real } from '../../number';
import { codesThatGive, conclude, type DiagnosisCode, type Mistake, type Remark } from '../mistakes';
import { isRoughly, isWithin, pairUp } from '../tolerance';
import { coordinateReplays, onGraph, type PointPart, xReplays } from './pointReplays';
import { type Judgement, type Question, question } from './question';
import { remarkOn } from './solutions';

type Named<Coordinate> = Point<Coordinate> & { readonly kind?: Extremum['kind'] };
type Fit = (given: Named<Real>, expected: Named<Real>) => boolean;

const isThePoint: Fit = (given, expected) => isWithin(given.x, expected.x) && isWithin(given.y, expected.y);
const isRoughlyThePoint: Fit = (given, expected) => isRoughly(given.x, expected.x) && isRoughly(given.y, expected.y);
const hasTheKind: Fit = (given, expected) => given.kind === undefined || given.kind === expected.kind;

const byX = <Item extends Point<Real>>(points: readonly Item[]): Item[] =>
  [...points].sort((left, right) => compare(left.x, right.x));

/** Two x values may lie closer together than the tolerance, so sorting alone cannot settle the order. */
const inAnyOrder = (given: readonly Named<Real>[], expected: readonly Named<Real>[], fits: Fit): boolean =>
  pairUp(byX(given), byX(expected), fits) || pairUp(byX(given).reverse(), byX(expected), fits);

/** Each point goes to the expected one that it resembles most. One that resembles none is wrong in every field. */
function verdictsOn(
  given: readonly Named<Real>[],
  expected: readonly Named<Real>[],
): Judgement<'x' | 'y' | 'kind'>['isRight'] {
  const pairs = given.flatMap((point, row) =>
    expected.map((target) => {
      const fields = {
        x: isWithin(point.x, target.x),
        y: isWithin(point.y, target.y),
        kind: hasTheKind(point, target),
      };
      const isNear = fields.x || fields.y || isRoughlyThePoint(point, target);
      return {
        row,
        target,
        fields,
        score: isNear ? 1 + 4 * Number(fields.x) + 2 * Number(fields.y) + Number(fields.kind) : 0,
      };
    }),
  );
  const chosen: typeof pairs = [];
  for (const pair of pairs.filter(({ score }) => score > 0).sort((left, right) => right.score - left.score)) {
    if (chosen.every(({ row, target }) => row !== pair.row && target !== pair.target)) chosen.push(pair);
  }
  return given.map((_, index) => chosen.find(({ row }) => row === index)?.fields ?? {});
}

function diagnose(
  analysis: Analysis,
  part: PointPart,
  given: readonly Named<Real>[],
  expected: readonly Named<Quadratic>[],
): DiagnosisCode[] {
  const misplaced = codesThatGive(coordinateReplays(analysis, expected), (points) =>
    inAnyOrder(given, points, isThePoint),
  );
  if (inAnyOrder(given, expected, isThePoint)) {
    const areSwapped = inAnyOrder(
      given,
      expected,
      (point, target) => isThePoint(point, target) && !hasTheKind(point, target),
    );
    return [areSwapped && misplaced.length === 0 ? 'kindsSwapped' : 'checkKind'];
  }

  const liesOnGraph = (point: Point<Real>): boolean => isWithin(point.y, onGraph(analysis, point.x).y);
  const isWrongX = ({ x }: Point<Real>): boolean => !expected.some((target) => isWithin(x, target.x));
  const yFitsOwnX = given.some(isWrongX) && given.filter(isWrongX).every(liesOnGraph);

  // y may come from the exact x or from the x as it was typed.
  const isFoundFrom: Fit = (point, target) =>
    isWithin(point.x, target.x) && (isWithin(point.y, target.y) || liesOnGraph(point));
  const codes: Mistake[] = [
    ...codesThatGive(xReplays(analysis, part), (xs) =>
      inAnyOrder(
        given,
        xs.map((x) => onGraph(analysis, x)),
        isFoundFrom,
      ),
    ),
    ...misplaced,
  ];
  const hasRoughX: Fit = (point, target) =>
    isRoughly(point.x, target.x) && (isRoughly(point.y, target.y) || isRoughly(point.y, onGraph(analysis, point.x).y));
  if (inAnyOrder(given, expected, isRoughlyThePoint)) codes.push('roundedCoarsely');
  else if (inAnyOrder(given, expected, isFoundFrom)) codes.push('roundedTooEarly');
  else if (inAnyOrder(given, expected, hasRoughX)) codes.push('roundedCoarsely');

  const xsOf = (points: readonly Point<Real>[]): Real[] => points.map(({ x }) => x);
  const hasRightXs = inAnyOrder(given, expected, (point, target) => isWithin(point.x, target.x));
  const certain: Remark = hasRightXs ? 'checkY' : remarkOn(xsOf(given), xsOf(expected));
  const code = conclude(codes, certain);
  if (!yFitsOwnX || code === 'saddleAsExtremum') return [code];
  // A point on the graph is as well explained by a wrong x as by a swap.
  return [code === 'coordinatesSwapped' ? certain : code, 'yFitsOwnX'];
}

export function judgePoints(
  analysis: Analysis,
  part: PointPart,
  given: readonly Named<Real>[],
  expected: readonly Named<Quadratic>[],
): Judgement<'x' | 'y' | 'kind'> {
  if (inAnyOrder(given, expected, (point, target) => isThePoint(point, target) && hasTheKind(point, target))) {
    return { isRight: given.map(() => ({ x: true, y: true, kind: true })), diagnoses: [] };
  }
  return {
    isRight: verdictsOn(given, expected),
    diagnoses: diagnose(analysis, part, given, expected).map((code) => ({ code, section: part })),
  };
}

export const extremaQuestion = (analysis: Analysis): Question =>
  question(['x', 'y', 'kind'], 'any', (rows) => judgePoints(analysis, 'extrema', rows, analysis.extrema));

export const inflectionQuestion = (analysis: Analysis): Question =>
  question(['x', 'y'], 'any', (rows) => judgePoints(analysis, 'inflection', rows, [analysis.inflection]));
