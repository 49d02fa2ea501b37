import { floorDivide, integerRoot, lcm, type Sign, signOfInteger, splitSquareRoot } from './integer';
import { isRational, isZero, numeratorOf, rational, type Rational, signOfRational, ZERO } from './rational';

/** The irrational number p + q√r. */
export interface Surd {
  readonly kind: 'surd';
  readonly p: Rational;
  readonly q: Rational;
  readonly r: bigint;
}

/** What the quadratic formula can give. Arithmetic needs both operands to have the same r, if any. */
export type Quadratic = Rational | Surd;

/** `r` is 1, or has been through `splitSquareRoot`. */
export function surd(p: Rational, q: Rational, r: bigint): Quadratic {
  if (isZero(q)) return p;
  return r === 1n ? p.add(q) : { kind: 'surd', p, q, r };
}

export function squareRoot(value: Rational): Quadratic {
  if (isZero(value)) return value;
  const top = splitSquareRoot(value.n);
  const bottom = splitSquareRoot(value.d);
  return surd(ZERO, rational(top.outside, bottom.outside * bottom.inside), top.inside * bottom.inside);
}

export function cubeRootIfRational(value: Rational): Rational | null {
  const root = rational(value.s * integerRoot(value.n, 3), integerRoot(value.d, 3));
  return root.mul(root).mul(root).equals(value) ? root : null;
}

function sharedRadicand(left: Surd, right: Surd): bigint {
  if (left.r !== right.r) throw new RangeError(`√${left.r} and √${right.r} cannot be combined`);
  return left.r;
}

export const negate = (value: Quadratic): Quadratic =>
  isRational(value) ? value.neg() : { ...value, p: value.p.neg(), q: value.q.neg() };

export function add(left: Quadratic, right: Quadratic): Quadratic {
  if (isRational(left)) return isRational(right) ? left.add(right) : add(right, left);
  if (isRational(right)) return { ...left, p: left.p.add(right) };
  return surd(left.p.add(right.p), left.q.add(right.q), sharedRadicand(left, right));
}

export const subtract = (left: Quadratic, right: Quadratic): Quadratic => add(left, negate(right));

export function multiply(left: Quadratic, right: Quadratic): Quadratic {
  if (isRational(left)) return isRational(right) ? left.mul(right) : multiply(right, left);
  if (isRational(right)) return surd(left.p.mul(right), left.q.mul(right), left.r);
  const r = sharedRadicand(left, right);
  const p = left.p.mul(right.p).add(left.q.mul(right.q).mul(rational(r)));
  return surd(p, left.p.mul(right.q).add(left.q.mul(right.p)), r);
}

/** The same number as (whole + multiple·√r) / denominator, in integers. */
export function overOneDenominator({ p, q }: Surd): { whole: bigint; multiple: bigint; denominator: bigint } {
  const denominator = lcm(p.d, q.d);
  return { whole: numeratorOf(p) * (denominator / p.d), multiple: numeratorOf(q) * (denominator / q.d), denominator };
}

export function signOfSurd({ p, q, r }: Surd): Sign {
  const [wholeSquared, rootSquared] = [p.n * p.n * q.d * q.d, q.n * q.n * r * p.d * p.d];
  return signOfRational(signOfInteger(wholeSquared - rootSquared) > 0 ? p : q);
}

export function floorOfScaledSurd({ p, q, r }: Surd, scale: bigint): bigint {
  const multiple = q.n * p.d * scale;
  const root = integerRoot(multiple * multiple * r, 2);
  return floorDivide(numeratorOf(p) * q.d * scale + (q.s < 0n ? -root - 1n : root), p.d * q.d);
}
