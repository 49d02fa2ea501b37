import { addPolynomials, type Cubic, multiplyPolynomials, type Polynomial, scalePolynomial } from '../algebra';
import { analyse } from '../analysis';
import {
  call,
  contains,
  cubicExpr,
  type Expr,
  fraction,
  monomial,
  plus,
  power,
  statement,
  sum,
  sumOfTerms,
  termsWithExponents,
  times,
  X,
} from '../formula';
import { ONE, rational, type Rational, ZERO } from '../number';
import { Board } from './board/board';
import { calculate } from './board/calculator';
import { defaultSchoolOptions } from './options';
import { type SentenceKey } from './sentenceKeys';
import { type Step } from './step';

const hasX = (expr: Expr): boolean => contains(expr, ({ kind }) => kind === 'symbol');
const isSum = (of: Polynomial): boolean => termsWithExponents(of).length > 1;
const constantOf = (expr: Expr): Rational => rational(...calculate(expr));

/** Every term times every term, then the products, then like terms together. */
function multiplyOut(board: Board, left: Polynomial, right: Polynomial, key: SentenceKey, start?: Expr): Polynomial {
  const result = multiplyPolynomials(left, right);
  if (result.length === 0 || !(isSum(left) || isSum(right))) return result;
  const term = (value: Rational, exponent: number): Expr => monomial(board.exact(value), exponent);
  const pairs = termsWithExponents(left).flatMap(([first, i]) =>
    termsWithExponents(right).map(([second, j]) => ({
      written: times(term(first, i), term(second, j)),
      multiplied: term(first.mul(second), i + j),
    })),
  );
  const factors = times(board.polynomial(left), board.polynomial(right));
  const work = [pairs.map(({ written }) => written).reduce(plus), sum(...pairs.map(({ multiplied }) => multiplied))];
  board.write(key, board.chain(start ?? factors, [factors, ...work], [board.polynomial(result)]), {
    answer: { kind: 'polynomial', value: result },
  });
  return result;
}

function expandProduct(board: Board, factors: readonly Expr[]): Polynomial {
  const parts = factors.map((factor) => expand(board, factor));
  const [first = [ONE], ...others] = parts.filter(isSum);
  const brackets = others.reduce((left, right) => multiplyOut(board, left, right, 'expandBrackets'), first);
  const outside = parts.filter((part) => !isSum(part)).reduce(multiplyPolynomials, [ONE]);
  return outside.length === 1 && outside[0]?.equals(ONE)
    ? brackets
    : multiplyOut(board, outside, brackets, 'expandFactor');
}

/** Works from the innermost bracket outwards. */
function expand(board: Board, expr: Expr, name?: Expr): Polynomial {
  if (!hasX(expr)) return scalePolynomial([ONE], constantOf(expr));
  switch (expr.kind) {
    case 'group':
      return expand(board, expr.inner, name);
    case 'product':
      return expandProduct(board, expr.factors);
    case 'power': {
      const base = expand(board, expr.base);
      const exponent = Number(constantOf(expr.exponent).n);
      // The parser has bounded the degree, but not the exponent of a base in which x cancels.
      if (base.length < 2) return scalePolynomial([ONE], (base[0] ?? ZERO).pow(constantOf(expr.exponent)));
      let result = exponent === 0 ? [ONE] : base;
      for (let n = 2; n <= exponent; n++)
        result = multiplyOut(board, result, base, 'expandPower', power(board.polynomial(base), n));
      return result;
    }
    case 'fraction': {
      const [top, [bottom = ONE]] = [expand(board, expr.top), expand(board, expr.bottom)];
      const result = scalePolynomial(top, bottom.inverse());
      const start = fraction(board.polynomial(top), board.exact(bottom));
      if (isSum(top)) board.write('expandQuotient', board.chain(start, [], [board.polynomial(result)]));
      return result;
    }
    case 'sum': {
      const parts = expr.terms.map(({ sign, value }) => ({ sign, part: expand(board, value) }));
      const withSigns = parts.map(({ sign, part }) => (sign === '-' ? scalePolynomial(part, ONE.neg()) : part));
      const result = withSigns.reduce(addPolynomials);
      const bracketed = sumOfTerms(parts.map(({ sign, part }) => ({ sign, value: board.polynomial(part) })));
      const loose = sum(...withSigns.map((part) => board.polynomial(part)));
      const needsTidying = parts.some(({ part }) => isSum(part)) || termsWithExponents(result).length < parts.length;
      const collected = [board.polynomial(result)];
      if (name) {
        const work = parts.some(({ part }) => isSum(part)) ? [bracketed, loose] : [loose];
        board.write('collectTerms', board.chain(name, work, collected), { role: 'expansion', isResult: true });
      } else if (needsTidying) board.write('collectInside', board.chain(bracketed, [loose], collected));
      return result;
    }
    default:
      return [ZERO, ONE];
  }
}

/** From the term as it was typed to ax³ + bx² + cx + d. */
export function expansionSteps(written: Expr, cubic: Cubic): Step[] {
  const board = new Board(analyse(cubic), defaultSchoolOptions('en'));
  const name = call('f', X);
  board.write('expansionGiven', statement(name, [written]), { isGiven: true });
  const isCollected = written.kind === 'sum';
  expand(board, written, isCollected ? name : undefined);
  if (!isCollected)
    board.write('expansionDone', statement(name, [cubicExpr(cubic)]), { role: 'expansion', isResult: true });
  return board.finish();
}
