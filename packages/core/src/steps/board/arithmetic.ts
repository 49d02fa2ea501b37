import { derive, type Polynomial, polynomialOf, valueAt } from '../../algebra';
import {
  call,
  type Chain,
  type Expr,
  fraction,
  hasExactForm,
  isRounded,
  isWrittenAsDecimal,
  negative,
  power,
  scaled,
  sum,
  termsWithExponents,
  times,
  whole,
} from '../../formula';
import { isRational, isZero, lcm, multiply, ONE, type Quadratic, rational, signOf } from '../../number';
import { againstZero, type Board } from './board';

export type Order = 0 | 1 | 2 | 3;

const LARGEST_COMMON_DENOMINATOR = 1_000_000n;

export function derivativeOf(board: Board, order: Order): Polynomial {
  let result = polynomialOf(board.analysis.cubic);
  for (let done = 0; done < order; done++) result = derive(result);
  return result;
}

export const raise = (x: Quadratic, exponent: number): Quadratic =>
  exponent === 0 ? ONE : multiply(raise(x, exponent - 1), x);

/** The shown terms as a sum, and again over one denominator where fractions have to be added. */
export function addingUp(board: Board, values: readonly Quadratic[], shown: readonly Expr[]): Expr[] {
  const plain = sum(...shown);
  const terms = values.filter(isRational).filter((value) => !isZero(value));
  if (!values.every(isRational) || terms.length < 2 || isRounded(plain)) return [plain];
  const common = terms.reduce((denominator, { d }) => lcm(denominator, d), 1n);
  if (terms.every((value) => isWrittenAsDecimal(value, board.form)) || common >= LARGEST_COMMON_DENOMINATOR)
    return [plain];
  const expanded = terms.map(({ s, n, d }) => {
    const size = fraction(whole(n * (common / d)), whole(common));
    return s < 0n ? negative(size) : size;
  });
  return [plain, sum(...expanded)];
}

export const putInto = (board: Board, of: Polynomial, x: Expr): Expr =>
  sum(
    ...termsWithExponents(of).map(([coefficient, exponent]) =>
      exponent === 0 ? board.exact(coefficient) : scaled(board.exact(coefficient), power(x, exponent), times),
    ),
  );

/** Puts x into the polynomial, then works out powers, products and the sum, one kind of operation to a line. */
export function substitution(board: Board, of: Polynomial, x: Quadratic): Expr[] {
  const value = valueAt(of, x);
  const show = isRational(x) ? board.numbersFor(value) : board.numbersFor(value, x);
  const shownX = show(x);
  const terms = termsWithExponents(of).map(([coefficient, exponent]) => {
    const factor = board.exact(coefficient);
    if (exponent === 0) return { value: coefficient, raised: factor, multiplied: factor };
    const powerOfX = raise(x, exponent);
    const raised = scaled(factor, exponent === 1 ? shownX : show(powerOfX, power(shownX, exponent)), times);
    const product = multiply(coefficient, powerOfX);
    return {
      value: product,
      raised,
      multiplied: show(product, raised),
    };
  });
  const putIn = putInto(board, of, shownX);
  if (signOf(x) === 0) return [putIn];
  return [
    putIn,
    sum(...terms.map(({ raised }) => raised)),
    ...addingUp(
      board,
      terms.map((term) => term.value),
      terms.map(({ multiplied }) => multiplied),
    ),
  ];
}

/** f(name) = work = result, for f or a derivative. */
export function valueChain(board: Board, order: Order, x: Quadratic, name: Expr = board.exact(x)): Chain {
  const of = derivativeOf(board, order);
  return board.chain(call('f', name, order), substitution(board, of, x), board.result(valueAt(of, x)));
}

/** As `valueChain`, where only the sign matters: it ends in > 0 or < 0, and a value that is not 0 never prints as 0. */
export function signChain(board: Board, order: Order, x: Quadratic, name: Expr = board.exact(x)): Chain {
  const of = derivativeOf(board, order);
  const value = valueAt(of, x);
  const shown =
    hasExactForm(value) && !hasExactForm(x) && !isRational(x)
      ? board.approximate(board.exact(value))
      : board.show(value);
  const chain = board.chain(call('f', name, order), substitution(board, of, x), [shown]);
  return signOf(value) === 0 ? chain : againstZero(chain, signOf(value) > 0 ? '>' : '<');
}

export const HALF = rational(1, 2);
