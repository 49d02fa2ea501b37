import { smallestIntegers, type Zero } from '../algebra';
import {
  abs,
  compare,
  floorDivide,
  isZero,
  numeratorOf,
  powerOfTen,
  rational,
  type Rational,
  roundTo,
  signOfRational,
} from '../number';
import { type Analysis } from './analyse';

export const NEWTON_MAX_STEPS = 50;
/** A start value lies within ± this. */
export const NEWTON_START_LIMIT = rational(powerOfTen(10));

const KEPT_PLACES = 24;
const KEPT_SCALE = powerOfTen(KEPT_PLACES);
const STOP_SCALE = powerOfTen(10);
const ZERO_WITHIN = rational(1, powerOfTen(9));

export interface NewtonIteration {
  readonly n: number;
  readonly x: Rational;
  readonly fx: Rational;
  readonly dfx: Rational;
}

/** `nearMiss`: the steps became tiny where the graph only grazes the axis. `farStart`: still on its way in. */
export type NewtonCause = 'cycle' | 'multipleZero' | 'nearMiss' | 'farStart';

export interface NewtonRun {
  readonly outcome: 'converged' | 'horizontalTangent' | 'noConvergence';
  /** Why it did not converge, where that can be told. */
  readonly cause: NewtonCause | null;
  /** From the start value to the last one reached. */
  readonly iterations: readonly NewtonIteration[];
  /** The exact zero that it converged to. */
  readonly zero: Zero | null;
}

const differByUnder = (left: Rational, right: Rational, inverse: bigint): boolean =>
  abs(numeratorOf(left) * right.d - numeratorOf(right) * left.d) * inverse < left.d * right.d;

function nearestZero({ zeros }: Analysis, x: Rational): { zero: Zero; distance: Rational } {
  return zeros
    .map((zero) => ({ zero, distance: roundTo(zero.x, KEPT_PLACES).sub(x).abs() }))
    .reduce((nearest, other) => (other.distance.lt(nearest.distance) ? other : nearest));
}

/** The first iteration that a later one returns to, and after how many steps. */
export function cycleIn(iterations: readonly NewtonIteration[]): { first: number; length: number } | null {
  for (const later of iterations) {
    const earlier = iterations.find(({ n, x }) => n < later.n - 1 && differByUnder(x, later.x, STOP_SCALE));
    if (earlier) return { first: earlier.n, length: later.n - earlier.n };
  }
  return null;
}

function causeOfFailure(analysis: Analysis, iterations: readonly NewtonIteration[]): NewtonCause | null {
  if (cycleIn(iterations)) return 'cycle';
  const recent = iterations.slice(-8);
  const directions = new Set(recent.map(({ fx, dfx }) => signOfRational(fx) * signOfRational(dfx)));
  const [from, to] = [recent[0], recent[recent.length - 1]].map((last) => last && nearestZero(analysis, last.x));
  if (directions.size > 1 || !from || !to || !to.distance.lt(from.distance)) return null;
  return to.zero.multiplicity > 1 && to.distance.lt(1) ? 'multipleZero' : 'farStart';
}

export function runNewton(analysis: Analysis, start: Rational): NewtonRun {
  const { integers, factor } = smallestIntegers(analysis.cubic);
  const [a, b, c, d] = integers;
  const iterations: NewtonIteration[] = [];
  const end = (outcome: NewtonRun['outcome'], cause: NewtonCause | null, zero: Zero | null = null): NewtonRun => ({
    outcome,
    cause,
    iterations,
    zero,
  });

  for (let n = 0, x = start, settled = false; ; n++) {
    const [top, bottom] = [numeratorOf(x), x.d];
    const squared = bottom * bottom;
    const value = ((a * top + b * bottom) * top + c * squared) * top + d * squared * bottom;
    const slope = (3n * a * top + 2n * b * bottom) * top + c * squared;
    const fx = rational(value * numeratorOf(factor), squared * bottom * factor.d);
    iterations.push({ n, x, fx, dfx: rational(slope * numeratorOf(factor), squared * factor.d) });

    if (settled || isZero(fx)) {
      const { zero } = nearestZero(analysis, x);
      const isNear = compare(zero.x, x.sub(ZERO_WITHIN)) >= 0 && compare(zero.x, x.add(ZERO_WITHIN)) <= 0;
      return isNear ? end('converged', null, zero) : end('noConvergence', 'nearMiss');
    }
    if (slope === 0n) return end('horizontalTangent', null);
    if (n === NEWTON_MAX_STEPS) return end('noConvergence', causeOfFailure(analysis, iterations));

    // Short fractions stay exact, so that a step onto a zero or a horizontal tangent is seen as one.
    const nextTop = (top * slope - value) * (slope < 0n ? -1n : 1n);
    const nextBottom = bottom * abs(slope);
    const next =
      nextBottom < KEPT_SCALE * KEPT_SCALE && rational(nextTop, nextBottom).d <= KEPT_SCALE
        ? rational(nextTop, nextBottom)
        : rational(floorDivide(2n * nextTop * KEPT_SCALE + nextBottom, 2n * nextBottom), KEPT_SCALE);
    settled = differByUnder(next, x, STOP_SCALE);
    x = next;
  }
}
