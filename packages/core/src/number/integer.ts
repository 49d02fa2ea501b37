export type Sign = -1 | 0 | 1;

export const abs = (n: bigint): bigint => (n < 0n ? -n : n);

export const signOfInteger = (n: bigint): Sign => (n < 0n ? -1 : n > 0n ? 1 : 0);

export const digitCount = (n: bigint): number => abs(n).toString().length;

/** Through text, because Hermes converts integers from 2⁶³ on wrongly. */
export const toDouble = (n: bigint): number => Number(n.toString());

export function gcd(a: bigint, b: bigint): bigint {
  while (b !== 0n) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return abs(a);
}

export const lcm = (a: bigint, b: bigint): bigint => (a / gcd(a, b)) * b;

/** For a positive divisor. */
export const floorDivide = (n: bigint, divisor: bigint): bigint =>
  n >= 0n ? n / divisor : (n - divisor + 1n) / divisor;

const powersOfTen: bigint[] = [];

export const powerOfTen = (exponent: number): bigint => (powersOfTen[exponent] ??= BigInt('1' + '0'.repeat(exponent)));

/** ⌊n^(1/degree)⌋ for n ≥ 0, by Newton's method from above. */
export function integerRoot(n: bigint, degree: 2 | 3): bigint {
  if (n < 2n) return n;
  const digits = n.toString();
  const shift = Math.max(0, Math.ceil(digits.length / degree) - 15);
  const leading = Number(digits.slice(0, digits.length - shift * degree));
  let root = BigInt(Math.ceil(Math.pow(leading, 1 / degree) * (1 + 1e-13)) + 1) * powerOfTen(shift);
  for (;;) {
    const next = degree === 2 ? (root + n / root) / 2n : (2n * root + n / (root * root)) / 3n;
    if (next >= root) return root;
    root = next;
  }
}

const smallPrimes: number[] = [];
for (let n = 2; n < 1000; n++) if (smallPrimes.every((prime) => n % prime !== 0)) smallPrimes.push(n);

const LARGEST_SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/** Groups of primes whose product fits a double, so that one BigInt division tests them all. */
const primeGroups = Array.from({ length: Math.ceil(smallPrimes.length / 5) }, (_, index) => {
  const primes = smallPrimes.slice(5 * index, 5 * index + 5);
  return { primes, product: BigInt(primes.reduce((product, prime) => product * prime)) };
});

/**
 * Writes √n as outside·√inside, for n > 0. `inside` is 1 exactly when n is a square. It keeps a square factor only
 * if that has no prime below 1000, and is then too long to be shown.
 */
export function splitSquareRoot(n: bigint): { outside: bigint; inside: bigint } {
  let outside = 1n;
  let inside = 1n;
  let rest = n;
  const limit = n > LARGEST_SAFE ? Infinity : Number(n);
  for (const { primes, product } of primeGroups) {
    const residue = Number(rest % product);
    let largest = 0;
    for (const prime of primes) {
      largest = prime;
      if (residue % prime !== 0) continue;
      const factor = BigInt(prime);
      let unpaired = false;
      for (; rest % factor === 0n; rest /= factor) {
        if (unpaired) outside *= factor;
        unpaired = !unpaired;
      }
      if (unpaired) inside *= factor;
    }
    if (largest * largest * largest > limit) break;
  }
  const root = integerRoot(rest, 2);
  return root * root === rest ? { outside: outside * root, inside } : { outside, inside: inside * rest };
}

/** The positive divisors of n ≠ 0 in ascending order, for |n| up to about 10¹². */
export function divisorsOf(n: bigint): number[] {
  let divisors = [1];
  let rest = Number(abs(n));
  for (let prime = 2; rest > 1; prime += prime === 2 ? 1 : 2) {
    if (prime * prime > rest) prime = rest;
    for (let multiples = divisors; rest % prime === 0; rest /= prime) {
      multiples = multiples.map((divisor) => divisor * prime);
      divisors = divisors.concat(multiples);
    }
  }
  return divisors.sort((left, right) => left - right);
}
