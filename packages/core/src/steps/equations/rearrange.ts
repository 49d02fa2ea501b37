import { type Polynomial, scalePolynomial } from '../../algebra';
import {
  call,
  type Expr,
  fraction,
  isWrittenAsDecimal,
  monomial,
  statement,
  type Subject,
  symbol,
  whole,
  X,
} from '../../formula';
import { isZero, ONE, type Rational, type Real } from '../../number';
import { derivativeOf } from '../board/arithmetic';
import { type Board, type StepDetails } from '../board/board';
import { type SentenceKey } from '../sentenceKeys';

export const NOUGHT = whole(0);

export const unknown = (index: number | string): Expr => symbol('x', index);

export const solutionClaim = (board: Board, index: number, x: Real, solves: Subject): ReturnType<typeof statement> =>
  statement(unknown(index), board.solution(x), solves);

/** The condition f(x) = 0, f′(x) = 0 or f″(x) = 0, then the same with the term put in. */
export function writeCondition(board: Board, order: 0 | 1 | 2, why: SentenceKey): Polynomial {
  const subject = (['f', 'f1', 'f2'] as const)[order];
  const term = derivativeOf(board, order);
  board.equation(why, call('f', X, order), NOUGHT, subject, { role: 'condition', isGiven: true });
  board.equation({ key: 'putInTerm', params: { name: call('f', X, order) } }, board.polynomial(term), NOUGHT, subject);
  return term;
}

/** Dividing by a fraction is written as multiplying by its reciprocal. */
export function divideBothSides(
  board: Board,
  by: Rational,
  purpose: 'alone' | 'normalForm' | 'integers',
  [left, right, solves]: readonly [Expr, Expr, Subject],
  details?: StepDetails,
): void {
  const reciprocal = by.inverse();
  const multiplies = !isWrittenAsDecimal(by, board.form) || (by.n === 1n && by.d > 1n) || by.equals(-1);
  const operand = board.exact(multiplies ? reciprocal : by);
  board.noteOperation({ operator: multiplies ? '·' : ':', operand });
  board.equation(
    { key: multiplies ? 'multiplyBy' : 'divideBy', params: { operand, purpose } },
    left,
    right,
    solves,
    details,
  );
}

/** Makes the leading coefficient 1, if it is not. */
export function normalise(board: Board, of: Polynomial, solves: Subject): Polynomial {
  const leading = of[of.length - 1] ?? ONE;
  if (leading.equals(ONE)) return of;
  const normal = scalePolynomial(of, leading.inverse());
  divideBothSides(board, leading, 'normalForm', [board.polynomial(normal), NOUGHT, solves], { role: 'normalise' });
  return normal;
}

function moveConstant(board: Board, left: Expr, constant: Rational, solves: Subject): void {
  const operand = board.exact(constant.abs());
  const adds = constant.s < 0n;
  board.noteOperation({ operator: adds ? '+' : '-', operand });
  board.equation({ key: adds ? 'add' : 'subtract', params: { operand } }, left, board.exact(constant.neg()), solves);
}

/** From factor·xⁿ + constant = 0 to xⁿ = value, which it returns. */
export function isolatePower(
  board: Board,
  factor: Rational,
  exponent: number,
  constant: Rational,
  solves: Subject,
): Rational {
  const value = constant.neg().div(factor);
  if (!isZero(constant)) moveConstant(board, monomial(board.exact(factor), exponent), constant, solves);
  if (!factor.equals(ONE))
    divideBothSides(board, factor, 'alone', [monomial(whole(1), exponent), board.exact(value), solves]);
  return value;
}

/** Solves slope·x + constant = 0, which stands on the board, and names the solution. */
export function solveLinear(
  board: Board,
  [slope, constant]: readonly [Rational, Rational],
  solves: Subject,
  index: number,
  role: StepDetails['role'],
): Rational {
  const x = constant.neg().div(slope);
  const details: StepDetails = { role, answer: { kind: 'number', value: x } };
  const named = (work: Expr[]): ReturnType<Board['chain']> =>
    board.chain(unknown(index), work, board.solution(x), solves);
  if (slope.equals(ONE) && isZero(constant)) {
    board.write('readOffSolution', named([]), details);
    return x;
  }
  if (slope.equals(ONE)) {
    const operand = board.exact(constant.abs());
    board.noteOperation({ operator: constant.s < 0n ? '+' : '-', operand });
    board.write({ key: constant.s < 0n ? 'add' : 'subtract', params: { operand } }, named([]), details);
    return x;
  }
  if (!isZero(constant)) moveConstant(board, monomial(board.exact(slope), 1), constant, solves);
  const operand = board.exact(slope);
  board.noteOperation({ operator: ':', operand });
  const work = isZero(x) ? [] : [fraction(board.exact(constant.neg()), operand)];
  board.write({ key: 'divideBy', params: { operand, purpose: 'alone' } }, named(work), details);
  return x;
}
