import { valueAt } from '../../algebra';
import { type Extremum } from '../../analysis';
import { hasExactForm, pointClaim, type PointClaim } from '../../formula';
import { isRational, type Quadratic, ZERO } from '../../number';
import { derivativeOf, valueChain } from '../board/arithmetic';
import { type Board } from '../board/board';
import { writeSurdPowers } from '../board/surdPowers';
import { unknown } from '../equations/rearrange';

/** The y that belongs to the x with this index. */
export function writeY(board: Board, x: Quadratic, index: number): void {
  const name = unknown(index);
  const y = valueAt(derivativeOf(board, 0), x);
  if (!isRational(x) && hasExactForm(x) && hasExactForm(y)) writeSurdPowers(board, x, name);
  board.write({ key: 'yFromF', params: { x: name } }, valueChain(board, 0, x, name), {
    role: 'y',
    answer: { kind: 'number', value: y },
  });
}

export const extremumClaim = (board: Board, extremum: Extremum): PointClaim =>
  pointClaim(extremum.kind, extremum, board.form, { places: board.placesOf(extremum.x) });

export const zeroClaims = (board: Board): PointClaim[] =>
  board.analysis.zeros.map(({ x }, index, all) =>
    pointClaim('zero', { x, y: ZERO }, board.form, {
      index: all.length > 1 ? index + 1 : undefined,
      places: board.placesOf(x),
    }),
  );

export const yInterceptClaim = (board: Board): PointClaim =>
  pointClaim('yIntercept', { x: ZERO, y: board.analysis.cubic.d }, board.form);
