import {
  exactText,
  fractionText,
  gcd,
  type IntegerCubic,
  isInteger,
  lcm,
  numeratorOf,
  rational,
  type Rational,
} from '../number';
import { type Polynomial } from './polynomial';

/** Whether a half is written 1/2 or 0.5. The working follows the way the function was written. */
export type NumberForm = 'fraction' | 'decimal';

/** ax³ + bx² + cx + d with a ≠ 0. */
export interface Cubic {
  readonly a: Rational;
  readonly b: Rational;
  readonly c: Rational;
  readonly d: Rational;
  readonly form: NumberForm;
}

export const COEFFICIENT_NAMES = ['a', 'b', 'c', 'd'] as const;
export type CoefficientName = (typeof COEFFICIENT_NAMES)[number];

export const cubicOf = (a: Rational, b: Rational, c: Rational, d: Rational, form?: NumberForm): Cubic => ({
  a,
  b,
  c,
  d,
  form: form ?? ([a, b, c, d].every(isInteger) ? 'fraction' : 'decimal'),
});

export const polynomialOf = ({ a, b, c, d }: Cubic): Polynomial => [d, c, b, a];

/** Lossless ASCII for storing, in the cubic's own form. */
export function coefficientTexts({ a, b, c, d, form }: Cubic): Record<CoefficientName, string> {
  const text = form === 'fraction' ? fractionText : exactText;
  return { a: text(a), b: text(b), c: text(c), d: text(d) };
}

/** The cubic as factor · (smallest integers, the first of them positive). */
export function smallestIntegers({ a, b, c, d }: Cubic): { integers: IntegerCubic; factor: Rational } {
  const denominator = lcm(lcm(a.d, b.d), lcm(c.d, d.d));
  const common = a.s * gcd(gcd(a.n, b.n), gcd(c.n, d.n));
  const whole = (value: Rational): bigint => (numeratorOf(value) / common) * (denominator / value.d);
  return { integers: [whole(a), whole(b), whole(c), whole(d)], factor: rational(common, denominator) };
}
