import { compareCubicRoot, type CubicRoot, floorOfScaledCubicRoot } from './cubicRoot';
import { floorDivide, type Sign, signOfInteger } from './integer';
import { isRational, numeratorOf, rational, type Rational, signOfRational, ZERO } from './rational';
import { floorOfScaledSurd, type Quadratic, signOfSurd, type Surd } from './surd';

/** Any number that an analysis can give. A `CubicRoot` here is never rational or quadratic. */
export type Real = Quadratic | CubicRoot;

export const isQuadratic = (value: Real): value is Quadratic => isRational(value) || value.kind === 'surd';

/** ⌊value · scale⌋ for scale > 0. */
export function floorOfScaled(value: Real, scale: bigint): bigint {
  if (isRational(value)) return floorDivide(numeratorOf(value) * scale, value.d);
  return value.kind === 'surd' ? floorOfScaledSurd(value, scale) : floorOfScaledCubicRoot(value, scale);
}

function compareWithRational(left: Real, right: Rational): Sign {
  if (isRational(left)) return signOfInteger(numeratorOf(left) * right.d - numeratorOf(right) * left.d);
  if (left.kind === 'surd') return signOfSurd({ ...left, p: left.p.sub(right) });
  return compareCubicRoot(left, numeratorOf(right), right.d);
}

function equalIrrationals(left: Surd | CubicRoot, right: Surd | CubicRoot): boolean {
  if (left.kind === 'surd' && right.kind === 'surd') {
    const signedSquare = ({ q, r }: Surd): Rational => q.mul(q.abs()).mul(rational(r));
    return left.p.equals(right.p) && signedSquare(left).equals(signedSquare(right));
  }
  if (left.kind === 'cubicRoot' && right.kind === 'cubicRoot') {
    return left.position === right.position && left.cubic.every((value, index) => value === right.cubic[index]);
  }
  return false;
}

/** The exact sign of left − right. */
export function compare(left: Real, right: Real): Sign {
  if (isRational(right)) return compareWithRational(left, right);
  if (isRational(left)) return compareWithRational(right, left) > 0 ? -1 : 1;
  if (equalIrrationals(left, right)) return 0;
  for (let scale = 1000n; ; scale *= scale) {
    const difference = floorOfScaled(left, scale) - floorOfScaled(right, scale);
    if (difference !== 0n) return signOfInteger(difference);
  }
}

export function signOf(value: Real): Sign {
  if (isRational(value)) return signOfRational(value);
  return value.kind === 'surd' ? signOfSurd(value) : compareWithRational(value, ZERO);
}
