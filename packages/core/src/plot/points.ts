import { type Analysis, type Point } from '../analysis';
import { type PointName } from '../formula';
import { compare, placesToTellApart, type Real, RESULT_PLACES, toNumber, ZERO } from '../number';

/** What a point is. `index` numbers the zeros where there are several. */
export interface Role {
  readonly name: PointName | 'greatest' | 'least';
  readonly index?: number;
}

/** A marked point with all that it is: a zero may be an extremum too. */
export interface PlotPoint extends Point<number> {
  readonly exact: Point<Real>;
  readonly roles: readonly Role[];
  /** The decimal places that tell its x from its neighbours'. */
  readonly places: number;
}

export const plotPoint = (exact: Point<Real>, role: Role, places: number = RESULT_PLACES): PlotPoint => ({
  x: toNumber(exact.x),
  y: toNumber(exact.y),
  exact,
  roles: [role],
  places,
});

/** Orders points of one graph by x, and makes one of those that coincide exactly. */
export function merged(points: readonly PlotPoint[]): PlotPoint[] {
  const distinct: PlotPoint[] = [];
  for (const point of points) {
    const index = distinct.findIndex(({ exact }) => compare(exact.x, point.exact.x) === 0);
    const twin = distinct[index];
    if (twin) distinct[index] = { ...twin, roles: [...twin.roles, ...point.roles] };
    else distinct.push(point);
  }
  return distinct.sort((left, right) => compare(left.exact.x, right.exact.x));
}

/** The zeros, the extrema and the inflection or saddle point. */
export function specialPoints({ zeros, extrema, saddle, inflection }: Analysis): PlotPoint[] {
  const places = placesToTellApart(zeros.map(({ x }) => x));
  return merged([
    ...zeros.map(({ x }, index) =>
      plotPoint({ x, y: ZERO }, { name: 'zero', index: zeros.length > 1 ? index + 1 : undefined }, places[index]),
    ),
    ...extrema.map((extremum) => plotPoint(extremum, { name: extremum.kind })),
    plotPoint(inflection, { name: saddle ? 'saddle' : 'inflection' }),
  ]);
}
