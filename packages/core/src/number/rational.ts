import Fraction from 'fraction.js';
import { digitCount, powerOfTen, type Sign } from './integer';

export type Rational = Fraction;

/** From integers only: a float has already lost the digits that were typed. */
export const rational = (numerator: bigint | number, denominator: bigint | number = 1n): Rational =>
  new Fraction(BigInt(numerator), BigInt(denominator));

/** From clean ASCII such as `-0.5` or `1/3`. What people type goes through the parser in `input`. */
export const rationalFromText = (text: string): Rational => new Fraction(text);

export const ZERO = rational(0);
export const ONE = rational(1);

export const isRational = (value: unknown): value is Rational => value instanceof Fraction;

export const numeratorOf = (value: Rational): bigint => value.s * value.n;

export const isZero = (value: Rational): boolean => value.n === 0n;

export const isInteger = (value: Rational): boolean => value.d === 1n;

export const signOfRational = (value: Rational): Sign => (value.n === 0n ? 0 : value.s < 0n ? -1 : 1);

/** How many decimal places write the value exactly, or Infinity. */
export function decimalPlacesOf({ d }: Rational): number {
  if (d === 1n) return 0;
  // A denominator holds no more twos or fives than it has bits.
  const bits = d < 1048576n ? 20 : 4 * digitCount(d);
  if (powerOfTen(bits) % d !== 0n) return Infinity;
  let places = 1;
  while (powerOfTen(places) % d !== 0n) places++;
  return places;
}
