import { divisorsOf, type IntegerCubic, rational, type Rational } from '../../number';

export interface CandidateSearch {
  readonly constantDivisors: readonly number[];
  readonly leadingDivisors: readonly number[];
  /** The smallest positive candidates; each stands for itself and its negative. */
  readonly smallest: readonly Rational[];
  readonly total: number;
  /** How many candidates, of either sign, come before the zero. */
  readonly failures: number;
}

export const LISTED_CANDIDATES = 8;

type Pair = readonly [top: number, bottom: number];

/** Doubles decide unless they tie: products of two divisors can exceed them. */
const comparePairs = ([a, b]: Pair, [c, d]: Pair): number =>
  a / b - c / d || Number(BigInt(a) * BigInt(d) - BigInt(c) * BigInt(b));

/** Counts the candidates p/q in lowest terms without trying them: by size, + before −. For D ≠ 0. */
export function searchCandidates([leading, , , constant]: IntegerCubic, zero: Rational): CandidateSearch {
  const constantDivisors = divisorsOf(constant);
  const leadingDivisors = divisorsOf(leading);
  const primes: number[] = [];
  for (const divisor of leadingDivisors.slice(1))
    if (primes.every((prime) => divisor % prime !== 0)) primes.push(divisor);
  const primeBits = (n: number): number =>
    primes.reduce((bits, prime, index) => (n % prime ? bits : bits | (1 << index)), 0);
  const tops = constantDivisors.map((top) => ({ top, bits: primeBits(top) }));

  const size: Pair = [Number(zero.n), Number(zero.d)];
  let smallest: Pair[] = [];
  let total = 0;
  let smaller = 0;
  for (const bottom of leadingDivisors) {
    const bottomBits = primeBits(bottom);
    const pairs = tops.filter(({ bits }) => (bits & bottomBits) === 0).map(({ top }): Pair => [top, bottom]);
    total += pairs.length;
    smaller += pairs.filter((pair) => comparePairs(pair, size) < 0).length;
    smallest = [...smallest, ...pairs.slice(0, LISTED_CANDIDATES)].sort(comparePairs).slice(0, LISTED_CANDIDATES);
  }
  return {
    constantDivisors,
    leadingDivisors,
    smallest: smallest.map(([top, bottom]) => rational(top, bottom)),
    total: 2 * total,
    failures: 2 * smaller + (zero.s < 0n ? 1 : 0),
  };
}
