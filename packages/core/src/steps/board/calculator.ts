import { type Expr } from '../../formula';
import { abs, integerRoot, powerOfTen, toDouble } from '../../number';

/** Numerator and positive denominator. Left unreduced, since reducing costs more than all the rest. */
export type Ratio = readonly [bigint, bigint];

const ROOT_SCALE = powerOfTen(50);
const UNIT = powerOfTen(50);
const PI = 314159265358979323846264338327950288419716939937511n;

export const subtractRatios = ([a, b]: Ratio, [c, d]: Ratio): Ratio => [a * d - c * b, b * d];
const multiplyRatios = ([a, b]: Ratio, [c, d]: Ratio): Ratio => [a * c, b * d];

/** In units of `UNIT`, by the power series. */
function cosine(angle: bigint): bigint {
  const squared = (angle * angle) / UNIT;
  let total = 0n;
  for (let n = 0n, term = UNIT; term !== 0n; n += 2n) {
    total += term;
    term = -(term * squared) / (UNIT * (n + 1n) * (n + 2n));
  }
  return total;
}

/** One correction of a double's answer triples its digits. */
function arcCosine(cos: bigint): bigint {
  const sin = integerRoot(UNIT * UNIT - cos * cos, 2);
  const angle = BigInt(Math.round(Math.atan2(toDouble(sin), toDouble(cos)) * 1e15)) * powerOfTen(35);
  return angle + (sin * cosine(angle) - cos * cosine(PI / 2n - angle)) / UNIT;
}

function numberRatio(digits: string, tenTo: number): Ratio {
  const [integer = '', decimals = ''] = digits.split('.');
  const shift = tenTo - decimals.length;
  const value = BigInt(integer + decimals);
  return shift < 0 ? [value, powerOfTen(-shift)] : [value * powerOfTen(shift), 1n];
}

/** Rounding has taken a value out of a function's domain. */
export class OutOfDomain extends Error {}

function reciprocal([n, d]: Ratio): Ratio {
  if (n === 0n) throw new OutOfDomain();
  return [n < 0n ? -d : d, abs(n)];
}

function raiseRatio(base: Ratio, exponent: bigint): Ratio {
  // A typed 1 or 0 may carry any exponent, and need not be in its lowest terms.
  if (exponent < 2n) return exponent === 0n ? [1n, 1n] : base;
  const isUnit = base[0] === 0n || abs(base[0]) === base[1];
  const small: Ratio = isUnit ? [base[0] / base[1], 1n] : base;
  const even = raiseRatio(multiplyRatios(small, small), exponent / 2n);
  return exponent % 2n === 0n ? even : multiplyRatios(even, small);
}

/** What a calculator with about 45 digits makes of a formula without letters. */
export function calculate(expr: Expr): Ratio {
  switch (expr.kind) {
    case 'number':
      return numberRatio(expr.digits, expr.tenTo ?? 0);
    case 'group':
      return calculate(expr.inner);
    case 'sum':
      return expr.terms.reduce<Ratio>(
        (total, { sign, value }) => {
          const [n, d] = calculate(value);
          return subtractRatios(total, [sign === '-' ? n : -n, d]);
        },
        [0n, 1n],
      );
    case 'product':
      return expr.factors.map(calculate).reduce(multiplyRatios);
    case 'fraction':
      return multiplyRatios(calculate(expr.top), reciprocal(calculate(expr.bottom)));
    case 'power': {
      const [top, bottom] = calculate(expr.exponent);
      return raiseRatio(top < 0n ? reciprocal(calculate(expr.base)) : calculate(expr.base), abs(top) / bottom);
    }
    case 'root': {
      const [n, d] = calculate(expr.radicand);
      const scale = d * ROOT_SCALE;
      if (expr.degree === 3) return [(n < 0n ? -1n : 1n) * integerRoot(abs(n) * ROOT_SCALE * scale * scale, 3), scale];
      if (n < 0n) throw new OutOfDomain();
      return [integerRoot(n * ROOT_SCALE * scale, 2), scale];
    }
    case 'call': {
      const [n, d] = calculate(expr.argument);
      if (expr.name === 'cos') return [cosine((n * UNIT) / d), UNIT];
      if (abs(n) > d) throw new OutOfDomain();
      return [arcCosine((n * UNIT) / d), UNIT];
    }
    default:
      if (expr.kind === 'symbol' && expr.name === 'π') return [PI, UNIT];
      throw new RangeError(`A ${expr.kind} has no value`);
  }
}
