import { derive, polynomialOf, valueAt } from '../algebra';
import { isZero, type Rational } from '../number';
import { type Analysis, type Point } from './analyse';

/** y = slope · x + intercept, through a point of the graph. */
export interface Line {
  readonly through: Point<Rational>;
  readonly slope: Rational;
  readonly intercept: Rational;
}

const lineThrough = (through: Point<Rational>, slope: Rational): Line => ({
  through,
  slope,
  intercept: through.y.sub(slope.mul(through.x)),
});

export function tangentAt({ cubic }: Analysis, x: Rational): Line {
  const f = polynomialOf(cubic);
  return lineThrough({ x, y: valueAt(f, x) }, valueAt(derive(f), x));
}

/** Null where the normal is the vertical line through x. */
export function normalAt(analysis: Analysis, x: Rational): Line | null {
  const { through, slope } = tangentAt(analysis, x);
  return isZero(slope) ? null : lineThrough(through, slope.inverse().neg());
}
