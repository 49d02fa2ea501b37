import { type Expr, fraction, hasExactForm, isWrittenAsDecimal, power, root, times, whole } from '../../formula';
import { isRational, type Rational, squareRoot } from '../../number';
import { type Board } from '../board/board';

/** Simplifies √radicand in a step of its own, where a square can be drawn out or a root stands in the denominator. */
export function simplifyRoot(board: Board, radicand: Rational): void {
  const value = squareRoot(radicand);
  if (isRational(value) || !hasExactForm(value) || value.q.equals(1)) return;
  const [outside, denominator, inside] = [value.q.n, value.q.d, whole(value.r)];
  const top = outside === 1n ? inside : times(power(whole(outside), 2), inside);
  const work: Expr[] = [];
  if (denominator === 1n) work.push(root(top));
  else {
    if (isWrittenAsDecimal(radicand, board.form)) work.push(root(fraction(whole(radicand.n), whole(radicand.d))));
    if (radicand.d !== denominator * denominator) {
      work.push(root(fraction(whole(outside * outside * value.r), whole(denominator * denominator))));
    }
    work.push(root(fraction(top, power(whole(denominator), 2))));
  }
  board.write(
    denominator === 1n ? 'drawSquareOut' : 'drawSquaresOutOfFraction',
    board.chain(root(board.exact(radicand)), work, [board.exact(value)]),
  );
}
