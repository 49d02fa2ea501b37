import { type Point } from '../analysis';
import { type Curve } from './curve';
import { clamp, type Size } from './geometry';
import { type Picture } from './picture';
import { limited, middleOf, type Range, rangeAround, rangeOver, spanOf, type Viewport, widened } from './viewport';

const X_MARGIN = 2;
const Y_MARGIN_SHARE = 0.35;

export const withHeadroom = (range: Range): Range => widened(range, Y_MARGIN_SHARE * spanOf(range));

/** x spans the points ±2; y holds them and the x-axis with a margin. */
export function automaticRange(f: Curve, points: readonly Point<number>[]): Viewport {
  // Where the points huddle together, a unit either side of the inflection point still shows the curve's shape.
  const centre = middleOf(rangeOver(f.breaks));
  const heights = [0, f.at(centre - 1), f.at(centre + 1), ...points.map(({ y }) => y)];
  return { x: widened(rangeOver(points.map(({ x }) => x)), X_MARGIN), y: withHeadroom(rangeOver(heights)) };
}

/** Pixels between a marker and the edge. A margin of 2 is nothing where the zeros are millions apart. */
const LEAST_GUTTER = 24;

/** The picture's range on a plot of this size. */
export function fitted({ range, points, trueAnglesAt }: Picture, size: Size): Viewport {
  const gutter = (spanOf(range.x) * LEAST_GUTTER) / Math.max(LEAST_GUTTER, size.width - 2 * LEAST_GUTTER);
  const x = rangeOver([range.x.from, range.x.to, ...points.flatMap((point) => [point.x - gutter, point.x + gutter])]);
  if (!trueAnglesAt) return limited({ x, y: range.y });
  const height = (spanOf(x) * size.height) / size.width;
  const middle = clamp(middleOf(range.y), trueAnglesAt.y - height / 4, trueAnglesAt.y + height / 4);
  return limited({ x, y: rangeAround(middle, height) });
}

/** A view in which points that shared a marker stand apart. */
export function viewOfGroup(points: readonly Point<number>[]): Viewport {
  const x = rangeOver(points.map((point) => point.x));
  const y = rangeOver(points.map((point) => point.y));
  return limited({ x: widened(x, spanOf(x) / 2), y: widened(y, spanOf(y)) });
}

/** A view with one point in its middle, as close as its nearest neighbour calls for. */
export function viewOfPoint({ curves, points, range }: Picture, point: Point<number>): Viewport {
  const gaps = points.filter((other) => other !== point).map((other) => Math.abs(other.x - point.x));
  const around = (width: number, height: number): Viewport =>
    limited({ x: rangeAround(point.x, width), y: rangeAround(point.y, height) });
  const width = spanOf(around(3 * Math.min(spanOf(range.x) / 5, ...gaps), 1).x);
  const rise = (towards: number): number => Math.abs(curves.f.at(point.x + (towards * width) / 3) - point.y);
  return around(width, 3 * Math.max(rise(-1), rise(1)));
}
