import { curvature, monotonicity, type Stretch } from '../../analysis';
import { type Claim, type Expr, type IntervalClaim, isRounded } from '../../formula';
import { compare, type Quadratic } from '../../number';
import { type Board, rows } from '../board/board';
import { writeStationaryPlaces } from '../cards/extrema';
import { writeInflectionPlace } from '../cards/inflection';
import { writeSignTable } from '../cards/signTable';
import { unknown } from '../equations/rearrange';

type Property = IntervalClaim['property'];

/** An end that has no exact form goes by its name, since a rounded end would make the claim false. */
export function intervalClaim(board: Board, { from, to, property }: Stretch<Property>): IntervalClaim {
  const end = (x: Quadratic | undefined): Expr | undefined => {
    const [form] = x ? board.solution(x) : [];
    if (!x || !form || !isRounded(form)) return form;
    return unknown(board.analysis.extrema.findIndex((extremum) => compare(extremum.x, x) === 0) + 1);
  };
  return { kind: 'interval', property, from: end(from), to: end(to) };
}

/** The stretches that share a property, in the order in which the properties first appear. */
export function byProperty<P extends Property>(board: Board, stretches: readonly Stretch<P>[]): [P, Claim][] {
  return [...new Set(stretches.map(({ property }) => property))].map((shared) => [
    shared,
    rows(stretches.filter(({ property }) => property === shared).map((stretch) => intervalClaim(board, stretch))),
  ]);
}

export function writeMonotonicity(board: Board): void {
  writeSignTable(board, 1, writeStationaryPlaces(board, 'monotonicityCondition'), 1);
  const params = { saddle: String(board.analysis.saddle !== null) };
  for (const [key, claim] of byProperty(board, monotonicity(board.analysis)))
    board.write({ key, params }, claim, { isResult: true });
}

export function writeCurvature(board: Board): void {
  writeInflectionPlace(board, 'curvatureCondition');
  writeSignTable(board, 2, [board.analysis.inflection.x], 0);
  for (const [key, claim] of byProperty(board, curvature(board.analysis))) board.write(key, claim, { isResult: true });
}
