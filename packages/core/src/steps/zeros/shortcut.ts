import { type Cubic } from '../../algebra';
import { negative, power, product, root, scaled, sum, X } from '../../formula';
import { isZero, numeratorOf, rational, ZERO } from '../../number';
import { type Board } from '../board/board';
import { solveQuadratic } from '../equations/quadratic';
import { isolatePower, NOUGHT, solveLinear, unknown } from '../equations/rearrange';

export type Shortcut = 'grouping' | 'cubeRoot';

export function shortcutOf({ a, b, c, d }: Cubic): Shortcut | null {
  if (isZero(d)) return null;
  if (isZero(b) && isZero(c)) return 'cubeRoot';
  return a.mul(d).equals(b.mul(c)) ? 'grouping' : null;
}

export function findZerosByGrouping(board: Board): void {
  const { a, b, c } = board.analysis.cubic;
  const ratio = b.div(a);
  const [slope, constant] = [rational(ratio.d), rational(numeratorOf(ratio))];
  const bracket = board.polynomial([constant, slope]);
  const [first, second] = [a.div(slope), c.div(slope)];
  const pairs = sum(scaled(board.exact(first), product(power(X, 2), bracket)), scaled(board.exact(second), bracket));
  board.equation('groupInPairs', pairs, NOUGHT, 'f', { role: 'factorOut' });
  const rest = [second, ZERO, first];
  board.equation('factorOutBracket', product(bracket, board.polynomial(rest)), NOUGHT, 'f');
  board.equation('firstFactorIsZero', bracket, NOUGHT, 'factor');
  solveLinear(board, [slope, constant], 'factor', 1, 'linearFactor');
  board.equation('secondFactorIsZero', board.polynomial(rest), NOUGHT, 'factor');
  solveQuadratic(board, rest, 'factor', 2);
}

export function findZeroByCubeRoot(board: Board): void {
  const { cubic, zeros } = board.analysis;
  const cube = isolatePower(board, cubic.a, 3, cubic.d, 'f');
  const size = root(board.exact(cube.abs()), 3);
  for (const { x } of zeros) {
    const chain = board.chain(unknown(1), [cube.s < 0n ? negative(size) : size], board.solution(x), 'f');
    board.write(cube.s < 0n ? 'takeNegativeCubeRoot' : 'takeCubeRoot', chain, { answer: { kind: 'number', value: x } });
  }
}
