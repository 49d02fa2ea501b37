import { extremesOn, type Point, type TableRange, valueTable } from '../../analysis';
import { call, type Cell, type Claim, definitionOf, type Expr, pointClaim, roundedExpr, X } from '../../formula';
import { compare, isZero, type Quadratic, type Rational } from '../../number';
import { valueChain } from '../board/arithmetic';
import { type Board, rows } from '../board/board';
import { writeStationaryPlaces } from '../cards/extrema';
import { writeY } from '../cards/points';
import { solutionClaim, unknown } from '../equations/rearrange';

/** Writes nothing for a range that `valueTable` refuses. */
export function writeValueTable(board: Board, range: TableRange): void {
  const points = valueTable(board.analysis, range);
  const example = points?.find(({ x }) => !isZero(x)) ?? points?.[0];
  if (!points || !example) return;
  board.write({ key: 'valueExample', params: { x: board.exact(example.x) } }, valueChain(board, 0, example.x), {
    answer: { kind: 'number', value: example.y },
  });
  const cells = (...values: Expr[]): Cell[] => values.map((value) => ({ value }));
  const body = points.map(({ x, y }) => cells(board.exact(x), roundedExpr(y)));
  board.write('valueTable', definitionOf(board.analysis.cubic), {
    isResult: true,
    table: { kind: 'values', rows: [cells(X, call('f', X)), ...body], ruledRows: [1] },
  });
}

export const pointsClaim = (board: Board, points: readonly Point<Quadratic>[]): Claim =>
  rows(points.map((point) => pointClaim('onGraph', point, board.form, { places: board.placesOf(point.x) })));

export function writeIntervalExtremes(
  board: Board,
  { from, to }: { readonly from: Rational; readonly to: Rational },
): void {
  const { candidates, greatest, least } = extremesOn(board.analysis, from, to);
  const ends = { from: board.exact(from), to: board.exact(to) };
  writeStationaryPlaces(board, 'intervalCondition').forEach((x, index) => {
    const isCandidate = candidates.slice(1, -1).some((candidate) => compare(candidate.x, x) === 0);
    const params = { ...ends, x: unknown(index + 1) };
    const key = board.analysis.saddle ? 'saddleIsNoCandidate' : isCandidate ? 'insideInterval' : 'notInsideInterval';
    board.write({ key, params }, solutionClaim(board, index + 1, x, 'f1'), { isGiven: true });
    if (isCandidate) writeY(board, x, index + 1);
  });
  board.write('valuesAtEnds', rows([from, to].map((x) => valueChain(board, 0, x))));
  for (const [key, points] of [
    ['greatestValue', greatest],
    ['leastValue', least],
  ] as const) {
    const [first] = points;
    board.write(key, pointsClaim(board, points), {
      isResult: true,
      answer: first && { kind: 'number', value: first.y },
    });
  }
}
