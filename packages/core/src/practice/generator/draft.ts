import { multiplyPolynomials, polynomial, type Polynomial } from '../../algebra';
import { type Analysis } from '../../analysis';
import { fractionText, isZero, ONE, rational, type Rational } from '../../number';
import { type Random } from '../random';

/** A function as it will be set, before anyone has checked that its numbers are small. */
export interface Draft {
  readonly polynomial: Polynomial;
  readonly term: string;
}

/** One way to build a function backwards from its answers. */
export interface Recipe {
  readonly draft: (random: Random) => Draft;
  /** What the difficulty promises, where building alone does not ensure it. */
  readonly keep?: (analysis: Analysis) => boolean;
}

export type Recipes = readonly [Recipe, ...Recipe[]];

/** Highest power first, as one reads it. */
export const poly = (...descending: readonly (number | Rational)[]): Polynomial =>
  polynomial(descending.map((value) => (typeof value === 'number' ? rational(value) : value)).reverse());

/** x − zero. */
export const through = (zero: number): Polynomial => poly(1, -zero);

export const productOf = (factor: Rational, ...factors: readonly Polynomial[]): Polynomial =>
  factors.reduce(multiplyPolynomials, [factor]);

function summandText(coefficient: Rational, exponent: number): string {
  const size = exponent > 0 && coefficient.abs().equals(ONE) ? '' : fractionText(coefficient.abs());
  const power = exponent === 0 ? '' : exponent === 1 ? 'x' : `x^${exponent}`;
  return `${coefficient.s < 0n ? '-' : '+'} ${size}${power}`;
}

const summandsOf = (of: Polynomial): string[] =>
  of.flatMap((coefficient, exponent) => (isZero(coefficient) ? [] : [summandText(coefficient, exponent)])).reverse();

const joined = (summands: readonly string[]): string => summands.join(' ').replace(/^\+ /, '').replace(/^- /, '-');

export const inOrder = (of: Polynomial): Draft => ({ polynomial: of, term: joined(summandsOf(of)) });

/** Never with x³ first, so the leading term has to be looked for. */
export function outOfOrder(of: Polynomial, random: Random): Draft {
  const [leading = '', ...others] = summandsOf(of);
  const summands = random.shuffled(others);
  summands.splice(random.integer(1, others.length), 0, leading);
  return { polynomial: of, term: joined(summands) };
}

/** A bracket that would begin with a minus is turned round, as in (2 − x). */
function bracketText(of: Polynomial): string {
  const summands = summandsOf(of);
  if (summands.length === 1) return joined(summands);
  return `(${joined(summands[0]?.startsWith('-') ? summands.reverse() : summands)})`;
}

export function inBrackets(factor: Rational, ...factors: readonly Polynomial[]): Draft {
  const brackets = factors.map(bracketText);
  const powers = [...new Set(brackets)].map((bracket) => {
    const count = brackets.filter((other) => other === bracket).length;
    return count === 1 ? bracket : `${bracket}^${count}`;
  });
  const lead = factor.abs().equals(ONE) ? (factor.s < 0n ? '-' : '') : fractionText(factor);
  return { polynomial: productOf(factor, ...factors), term: lead + powers.join('') };
}

const signed = (value: Rational, random: Random): Rational => (random.fraction() < 0.35 ? value.neg() : value);

/** A leading coefficient up to the limit, more often small and positive, as in schoolbooks. */
export const wholeLead = (random: Random, limit: number): Rational =>
  signed(rational(Math.min(random.integer(1, limit), random.integer(1, limit))), random);

export function schoolFraction(random: Random): Rational {
  const [top, bottom] = random.pick([
    [1, 2],
    [1, 2],
    [1, 3],
    [1, 3],
    [1, 4],
    [2, 3],
    [3, 2],
    [3, 4],
    [1, 6],
    [1, 8],
  ] as const);
  return signed(rational(top, bottom), random);
}
