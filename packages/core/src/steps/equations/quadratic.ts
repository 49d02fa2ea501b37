import { coefficientAt, type Polynomial } from '../../algebra';
import { negative, product, root, statement, type Subject, X } from '../../formula';
import { isZero, negate, type Rational, squareRoot, ZERO } from '../../number';
import { againstZero, type Board, rows } from '../board/board';
import { solveByAbc, solveByPq } from './quadraticFormulas';
import { isolatePower, NOUGHT, solutionClaim, solveLinear, unknown } from './rearrange';
import { simplifyRoot } from './squareRoot';

function solveByRoot(board: Board, a: Rational, c: Rational, solves: Subject, first: number): void {
  const square = isolatePower(board, a, 2, c, solves);
  if (isZero(square)) {
    const answer = { kind: 'number', value: ZERO } as const;
    const claim = solutionClaim(board, first, ZERO, solves);
    return board.write('onlyZeroSquared', claim, { ask: 'askSquare', role: 'squareRoot', answer });
  }
  if (square.s < 0n) {
    const claim = againstZero(statement(board.exact(square), []), '<');
    return board.write('squareNeverNegative', claim, { ask: 'askSquare', role: 'squareRoot' });
  }
  simplifyRoot(board, square);
  const [size, written] = [squareRoot(square), root(board.exact(square))];
  const solutions = [
    board.chain(unknown(first), [negative(written)], board.solution(negate(size)), solves),
    board.chain(unknown(first + 1), [written], board.solution(size), solves),
  ];
  const answer = { kind: 'numbers', values: [negate(size), size] } as const;
  board.write('takeSquareRoot', rows(solutions), { ask: 'askSquare', role: 'squareRoot', answer });
}

function solveByFactoring(board: Board, a: Rational, b: Rational, solves: Subject, first: number): void {
  const bracket = board.polynomial([b, a]);
  const factorSolves = solves === 'f1' ? 'f1Factor' : solves;
  board.equation({ key: 'factorOut', params: { factor: X } }, product(X, bracket), NOUGHT, solves, {
    role: 'factorOut',
  });
  // Numbered from left to right, as everywhere else.
  const zeroIsLeft = a.s !== b.s;
  const zero = solutionClaim(board, zeroIsLeft ? first : first + 1, ZERO, solves);
  board.write({ key: 'zeroProduct', params: { factor: X } }, zero, { answer: { kind: 'number', value: ZERO } });
  board.equation('bracketIsZero', bracket, NOUGHT, factorSolves);
  solveLinear(board, [a, b], factorSolves, zeroIsLeft ? first + 1 : first, 'linearFactor');
}

/** Solves the quadratic that stands on the board by the shortest way. Its solutions ascend from x with index `first`. */
export function solveQuadratic(board: Board, quadratic: Polynomial, solves: Subject, first: number): void {
  const [c, b, a] = [coefficientAt(quadratic, 0), coefficientAt(quadratic, 1), coefficientAt(quadratic, 2)];
  if (isZero(b)) solveByRoot(board, a, c, solves, first);
  else if (isZero(c)) solveByFactoring(board, a, b, solves, first);
  else (board.options.quadratic === 'pq' ? solveByPq : solveByAbc)(board, quadratic, solves, first);
}
