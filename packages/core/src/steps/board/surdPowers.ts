import { type Expr, minus, plus, power, sum, times, whole } from '../../formula';
import { isRational, isZero, multiply, type Quadratic, rational, type Surd, ZERO } from '../../number';
import { raise } from './arithmetic';
import { type Board, rows } from './board';

const partsOf = (value: Quadratic): Quadratic[] => (isRational(value) ? [value] : [value.p, { ...value, p: ZERO }]);

/** Works out x² and x³ for an x with a root in it, before they are needed in f(x). */
export function writeSurdPowers(board: Board, x: Surd, name: Expr): void {
  const shown = board.exact(x);
  const square = raise(x, 2);
  const cube = [board.exact(raise(x, 3))];
  const squareTimesX = times(board.exact(square), shown);
  if (isZero(x.p)) {
    return board.write(
      'powersOfRoot',
      rows([
        board.chain(power(name, 2), [power(shown, 2)], [board.exact(square)]),
        board.chain(power(name, 3), [times(power(name, 2), name), squareTimesX], cube),
      ]),
    );
  }
  const rootPart: Surd = { ...x, p: ZERO, q: x.q.abs() };
  const [first, second] = [board.exact(x.p), board.exact(rootPart)];
  const binomial = plus((x.q.s < 0n ? minus : plus)(power(first, 2), times(whole(2), first, second)), power(second, 2));
  const squared = [x.p.mul(x.p), multiply({ ...x, p: ZERO }, x.p.mul(rational(2))), raise(rootPart, 2)];
  const written = (values: Quadratic[]): Expr => sum(...values.map((value) => board.exact(value)));
  board.write(
    'squareOfSum',
    board.chain(power(name, 2), [power(shown, 2), binomial, written(squared)], [board.exact(square)]),
  );
  const products = partsOf(square).flatMap((left) => partsOf(x).map((right) => multiply(left, right)));
  board.write(
    'cubeOfSum',
    board.chain(power(name, 3), [times(power(name, 2), name), squareTimesX, written(products)], cube),
  );
}
