import { derive, polynomialOf, valueAt, type Zero } from '../algebra';
import { compare, floorOfScaled, powerOfTen, rational, type Rational, type Real, signOfRational } from '../number';
import { type Analysis, type Point } from './analyse';
import { runNewton } from './newton';

export interface SuggestedStart {
  readonly zero: Zero;
  readonly start: Rational;
  /** f has opposite signs at these two, one of which is the start, and no other zero between them. */
  readonly signChange: { readonly left: Point<Rational>; readonly right: Point<Rational> };
}

/** The nearest decimal with that many places strictly on one side of x. */
export function neighbourOf(x: Real, side: -1 | 1, places: number): Rational {
  const scale = powerOfTen(places);
  const floor = floorOfScaled(x, scale);
  if (side > 0) return rational(floor + 1n, scale);
  return rational(compare(x, rational(floor, scale)) === 0 ? floor - 1n : floor, scale);
}

/** Whether none of the obstacles lies between x and the neighbour, or on the neighbour. */
const isClear = (x: Real, neighbour: Rational, obstacles: readonly Real[]): boolean =>
  obstacles.every((obstacle) => compare(obstacle, x) * compare(obstacle, neighbour) > 0 || compare(obstacle, x) === 0);

/** The shortest decimal beside x that none of the obstacles cuts off from it. */
export function clearNeighbourOf(x: Real, side: -1 | 1, obstacles: readonly Real[]): Rational {
  for (let places = 0; ; places++) {
    const neighbour = neighbourOf(x, side, places);
    if (isClear(x, neighbour, obstacles)) return neighbour;
  }
}

function suggestStart(analysis: Analysis, zero: Zero): SuggestedStart {
  const f = polynomialOf(analysis.cubic);
  const pointAt = (x: Rational): Point<Rational> => ({ x, y: valueAt(f, x) });
  const level = [...analysis.extrema, ...(analysis.saddle ? [analysis.saddle] : [])].map(({ x }) => x);
  const zeros = analysis.zeros.map(({ x }) => x);
  // Where the graph bends away from the axis the tangents close in from one side, so that side is tried first.
  const bendsAway = (x: Rational): number => signOfRational(valueAt(f, x).mul(valueAt(derive(derive(f)), x)));
  for (let places = 0; ; places++) {
    const start = [neighbourOf(zero.x, 1, places), neighbourOf(zero.x, -1, places)]
      .filter((candidate) => isClear(zero.x, candidate, level))
      .sort((first, second) => bendsAway(second) - bendsAway(first))
      .find((candidate) => runNewton(analysis, candidate).zero === zero);
    if (!start) continue;
    const isLeft = compare(start, zero.x) < 0;
    const other = clearNeighbourOf(zero.x, isLeft ? 1 : -1, zeros);
    return {
      zero,
      start,
      signChange: { left: pointAt(isLeft ? start : other), right: pointAt(isLeft ? other : start) },
    };
  }
}

/**
 * For each simple zero, the neighbouring decimal with the fewest places from which the graph runs to the zero without
 * levelling off, and from which an exact run converges to it.
 */
export const suggestStarts = (analysis: Analysis): SuggestedStart[] =>
  analysis.zeros.filter(({ multiplicity }) => multiplicity === 1).map((zero) => suggestStart(analysis, zero));
