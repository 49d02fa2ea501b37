import { type Zero } from '../algebra';
import {
  add,
  compare,
  decimalPlacesOf,
  floorOfScaled,
  isQuadratic,
  isRational,
  isZero,
  powerOfTen,
  rational,
  type Rational,
  type Real,
  roundTo,
  signOf,
} from '../number';

export const TOLERANCE = rational(1, 100);

/** Only for comparing two roots of cubics, which nobody can type. */
const IRRATIONAL_PLACES = 40;

/** |given − expected| ≤ tolerance, the bound included. */
export function isWithin(given: Real, expected: Real, tolerance: Rational = TOLERANCE): boolean {
  const [centre, other] = isRational(expected) || !isQuadratic(given) ? [expected, given] : [given, expected];
  const middle = isQuadratic(centre) ? centre : roundTo(centre, IRRATIONAL_PLACES);
  return compare(other, add(middle, tolerance.neg())) >= 0 && compare(other, add(middle, tolerance)) <= 0;
}

export const pairUp = <Given, Expected>(
  given: readonly Given[],
  expected: readonly Expected[],
  fits: (given: Given, expected: Expected) => boolean,
): boolean =>
  given.length === expected.length &&
  given.every((value, index) => {
    const partner = expected[index];
    return partner !== undefined && fits(value, partner);
  });

export const areWithin = (given: readonly Real[], expected: readonly Real[]): boolean =>
  pairUp(given, expected, isWithin);

export const ascending = (values: readonly Real[]): Real[] => [...values].sort(compare);

/** The two ways to list zeros: each once, or each as often as it counts. */
export const zeroLists = (zeros: readonly Zero[]): [Real[], Real[]] => [
  zeros.map(({ x }) => x),
  zeros.flatMap(({ x, multiplicity }) => Array.from({ length: multiplicity }, () => x)),
];

export const areTheZeros = (given: readonly Real[], zeros: readonly Zero[]): boolean =>
  zeroLists(zeros).some((list) => areWithin(ascending(given), list));

/** Whether `given` is `expected` rounded to at most so many places, or cut off after its first decimals. */
export function isRoundingOf(given: Real, expected: Real, mostPlaces: number): boolean {
  if (!isRational(given)) return false;
  const places = decimalPlacesOf(given);
  if (places > mostPlaces) return false;
  if (isZero(given)) return isZero(roundTo(expected, 1));
  const scale = powerOfTen(Math.max(places, 1));
  const cutOff = rational(floorOfScaled(expected, scale) + (signOf(expected) < 0 ? 1n : 0n), scale);
  return given.equals(roundTo(expected, places)) || (given.equals(cutOff) && !isTenthsOrCoarser(expected));
}

const isTenthsOrCoarser = (value: Real): boolean => isRational(value) && decimalPlacesOf(value) <= 1;

/** Right, or wrong only through rounding to one decimal or none. */
export const isRoughly = (given: Real, expected: Real): boolean =>
  isWithin(given, expected) || isRoundingOf(given, expected, 1);
