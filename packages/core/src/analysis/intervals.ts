import { polynomialOf, valueAt } from '../algebra';
import { compare, type Quadratic, rational, type Rational } from '../number';
import { type Analysis, type Point } from './analyse';

/** A missing end is unbounded. */
export interface Stretch<Property> {
  readonly from?: Quadratic;
  readonly to?: Quadratic;
  readonly property: Property;
}

/** A saddle point does not interrupt a stretch: f is strictly monotonic across it. */
export function monotonicity({ cubic, extrema }: Analysis): Stretch<'increasing' | 'decreasing'>[] {
  const [outer, inner] =
    cubic.a.s > 0n ? (['increasing', 'decreasing'] as const) : (['decreasing', 'increasing'] as const);
  const [left, right] = extrema;
  if (!left || !right) return [{ property: outer }];
  return [
    { to: left.x, property: outer },
    { from: left.x, to: right.x, property: inner },
    { from: right.x, property: outer },
  ];
}

export const curvature = ({ cubic, inflection }: Analysis): Stretch<'concaveUp' | 'concaveDown'>[] => [
  { to: inflection.x, property: cubic.a.s > 0n ? 'concaveDown' : 'concaveUp' },
  { from: inflection.x, property: cubic.a.s > 0n ? 'concaveUp' : 'concaveDown' },
];

export interface IntervalExtremes {
  /** The two ends and the extrema between them, ascending. */
  readonly candidates: readonly Point<Quadratic>[];
  /** Two points each where the value is reached twice. */
  readonly greatest: readonly Point<Quadratic>[];
  readonly least: readonly Point<Quadratic>[];
}

export function extremesOn({ cubic, extrema }: Analysis, from: Rational, to: Rational): IntervalExtremes {
  const end = (x: Rational): Point<Quadratic> => ({ x, y: valueAt(polynomialOf(cubic), x) });
  const inside = extrema.filter(({ x }) => compare(x, from) > 0 && compare(x, to) < 0);
  const candidates = [end(from), ...inside, end(to)];
  const unbeaten = (sign: 1 | -1): Point<Quadratic>[] =>
    candidates.filter(({ y }) => candidates.every((other) => compare(other.y, y) !== sign));
  return { candidates, greatest: unbeaten(1), least: unbeaten(-1) };
}

export interface TableRange {
  readonly from: Rational;
  readonly to: Rational;
  readonly step: Rational;
}

export const VALUE_TABLE_MAX_ROWS = 51;

/** Null unless the range runs upwards, by a positive step, in at most `VALUE_TABLE_MAX_ROWS` rows. */
export function valueTable({ cubic }: Analysis, { from, to, step }: TableRange): Point<Rational>[] | null {
  if (step.lte(0) || from.gt(to)) return null;
  const steps = to.sub(from).div(step).floor();
  if (steps.gte(VALUE_TABLE_MAX_ROWS)) return null;
  return Array.from({ length: Number(steps.n) + 1 }, (_, index) => {
    const x = from.add(step.mul(rational(index)));
    return { x, y: valueAt(polynomialOf(cubic), x) };
  });
}
