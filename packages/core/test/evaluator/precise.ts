// Fixed-point numbers with about 150 decimals. They share no code with the product's exact numbers.

/** The value times 2^512. Add, subtract and compare as integers. */
export type Precise = bigint;

const BITS = 512n;
export const UNIT: Precise = 1n << BITS;

export function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    if (known.size > 1000) known.clear();
    return known.get(key) ?? known.set(key, compute(key)).get(key)!;
  };
}

export const tenTo = remembered((exponent: number): Precise =>
  exponent < 0 ? UNIT / 10n ** BigInt(-exponent) : UNIT * 10n ** BigInt(exponent),
);

/** Far below any true difference between two numbers of a legal cubic, and far above the error of computing them. */
export const NOISE = tenTo(-75);

export const abs = (value: Precise): Precise => (value < 0n ? -value : value);
export const signOf = (value: Precise): -1 | 0 | 1 => (abs(value) < NOISE ? 0 : value < 0n ? -1 : 1);
export const same = (left: Precise, right: Precise): boolean => signOf(left - right) === 0;
export const ascending = (left: Precise, right: Precise): number => signOf(left - right);

export const times = (left: Precise, right: Precise): Precise => (left * right) >> BITS;

export function over(top: Precise, bottom: Precise): Precise {
  if (signOf(bottom) === 0) throw new RangeError('divides by 0');
  return (top << BITS) / bottom;
}

export function raised(base: Precise, exponent: number): Precise {
  if (exponent < 0) return over(UNIT, raised(base, -exponent));
  return exponent === 0 ? UNIT : times(base, raised(base, exponent - 1));
}

/** From ASCII such as `-0.5` or `1/3`. */
export const precise = remembered((text: string | number): Precise => {
  const [top = '', bottom = '1'] = String(text).split('/');
  const [whole = '', decimals = ''] = top.split('.');
  return (BigInt(whole + decimals) << BITS) / (BigInt(bottom) * 10n ** BigInt(decimals.length));
});

/** Rounded half away from zero, without trailing zeros and never −0. */
export function decimalOf(value: Precise, places = 4): string {
  const rounded = ((abs(value) + NOISE) * 10n ** BigInt(places) + UNIT / 2n) >> BITS;
  const digits = String(rounded).padStart(places + 1, '0');
  const point = digits.length - places;
  const text = `${digits.slice(0, point)}.${digits.slice(point)}`.replace(/\.?0*$/, '');
  return value < 0n && rounded > 0n ? `-${text}` : text;
}

export function root(value: Precise, degree: 2 | 3): Precise {
  if (signOf(value) === 0) return 0n;
  if (value < 0n && degree === 2) throw new RangeError('takes the square root of a negative number');
  if (value < 0n) return -root(-value, degree);
  const n = BigInt(degree);
  const scaled = value << (BITS * (n - 1n));
  for (let guess = 1n << (BigInt(scaled.toString(16).length * 4) / n + 1n); ;) {
    const next = ((n - 1n) * guess + scaled / guess ** (n - 1n)) / n;
    if (next >= guess) return guess;
    guess = next;
  }
}

export function cos(angle: Precise): Precise {
  const square = times(angle, angle);
  let sum = 0n;
  for (let term = UNIT, n = 1n; term !== 0n; n += 2n) {
    sum += term;
    term = -times(term, square) / (n * (n + 1n));
  }
  return sum;
}

/** For a tangent between −1 and 1. */
function arctan(tangent: Precise): Precise {
  if (abs(tangent) > UNIT / 8n) return 2n * arctan(over(tangent, UNIT + root(UNIT + times(tangent, tangent), 2)));
  const square = times(tangent, tangent);
  let sum = 0n;
  for (let power = tangent, n = 1n; abs(power) > 1n; n += 2n) {
    sum += power / n;
    power = -times(power, square);
  }
  return sum;
}

export const PI = 4n * arctan(UNIT);

export function arccos(cosine: Precise): Precise {
  return cosine < 0n ? PI - arccos(-cosine) : 2n * arctan(root(over(UNIT - cosine, UNIT + cosine), 2));
}
