import { type Zero } from '../algebra';
import { add, compare, isQuadratic, isRational, rational, type Rational, type Real, roundTo } from '../number';

export const TOLERANCE = rational(1, 100);

/** Only for comparing two roots of cubics, which nobody can type. */
const IRRATIONAL_PLACES = 40;

/** |given − expected| ≤ tolerance, the bound included. */
export function isWithin(given: Real, expected: Real, tolerance: Rational = TOLERANCE): boolean {
  const [centre, other] = isRational(expected) || !isQuadratic(given) ? [expected, given] : [given, expected];
  const middle = isQuadratic(centre) ? centre : roundTo(centre, IRRATIONAL_PLACES);
  return compare(other, add(middle, tolerance.neg())) >= 0 && compare(other, add(middle, tolerance)) <= 0;
}

export const areWithin = (given: readonly Real[], expected: readonly Real[]): boolean =>
  given.length === expected.length &&
  given.every((value, index) => {
    const partner = expected[index];
    return partner !== undefined && isWithin(value, partner);
  });

export const ascending = (values: readonly Real[]): Real[] => [...values].sort(compare);

/** The two ways to list zeros: each once, or each as often as it counts. */
export const zeroLists = (zeros: readonly Zero[]): [Real[], Real[]] => [
  zeros.map(({ x }) => x),
  zeros.flatMap(({ x, multiplicity }) => Array.from({ length: multiplicity }, () => x)),
];

export const areTheZeros = (given: readonly Real[], zeros: readonly Zero[]): boolean =>
  zeroLists(zeros).some((list) => areWithin(ascending(given), list));
