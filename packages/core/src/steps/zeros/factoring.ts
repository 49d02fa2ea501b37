import { polynomialOf } from '../../algebra';
import { power, product, X } from '../../formula';
import { isZero, ZERO } from '../../number';
import { type Board } from '../board/board';
import { solveQuadratic } from '../equations/quadratic';
import { isolatePower, NOUGHT, solutionClaim, solveLinear } from '../equations/rearrange';

/** For d = 0. */
export function findZerosByFactoring(board: Board): void {
  const { cubic } = board.analysis;
  const origin = solutionClaim(board, 1, ZERO, 'f');
  const answer = { kind: 'number', value: ZERO } as const;
  if (isZero(cubic.b) && isZero(cubic.c)) {
    isolatePower(board, cubic.a, 3, ZERO, 'f');
    return board.write('onlyZeroCubed', origin, { ask: 'askCube', answer });
  }
  const exponent = isZero(cubic.c) ? 2 : 1;
  const rest = polynomialOf(cubic).slice(exponent);
  const params = { factor: power(X, exponent) };
  board.equation({ key: 'factorOut', params }, product(params.factor, board.polynomial(rest)), NOUGHT, 'f', {
    role: 'factorOut',
  });
  board.write({ key: 'zeroProduct', params }, origin, { answer });
  board.equation('bracketIsZero', board.polynomial(rest), NOUGHT, 'factor');
  if (exponent === 2) solveLinear(board, [cubic.a, cubic.b], 'factor', 2, 'linearFactor');
  else solveQuadratic(board, rest, 'factor', 2);
}
