import { type Point } from '../analysis';
import { clamp, type Pixel, type Size } from './geometry';

export interface Range {
  readonly from: number;
  readonly to: number;
}

/** The part of the plane that is in view. */
export type Viewport = Point<Range>;

/**
 * The limit of precision. A view spans at least this share of its distance from the origin, so that a pixel still
 * covers dozens of doubles.
 */
export const FINEST_SHARE = 1e-11;

/** Wide enough for every special point and every start value of Newton's method. */
const LIMITS = { x: { finest: 1e-11, farthest: 1e12 }, y: { finest: 1e-18, farthest: 1e36 } } as const;

type Axis = keyof typeof LIMITS;

export const spanOf = (range: Range): number => range.to - range.from;

export const middleOf = (range: Range): number => range.from + spanOf(range) / 2;

export const rangeAround = (middle: number, span: number): Range => ({
  from: middle - span / 2,
  to: middle + span / 2,
});

export const rangeOver = (values: readonly number[]): Range => ({ from: Math.min(...values), to: Math.max(...values) });

export const widened = (range: Range, by: number): Range => ({ from: range.from - by, to: range.to + by });

const allowedSpan = (span: number, near: number, axis: Axis): number =>
  clamp(span, Math.max(LIMITS[axis].finest, Math.abs(near) * FINEST_SHARE), 2 * LIMITS[axis].farthest);

function limitedRange(range: Range, axis: Axis): Range {
  const span = allowedSpan(spanOf(range), middleOf(range), axis);
  const reach = LIMITS[axis].farthest - span / 2;
  const middle = clamp(middleOf(range), -reach, reach);
  return span === spanOf(range) && middle === middleOf(range) ? range : rangeAround(middle, span);
}

export const limited = ({ x, y }: Viewport): Viewport => ({ x: limitedRange(x, 'x'), y: limitedRange(y, 'y') });

export const isAtFinest = (viewport: Viewport): boolean =>
  (['x', 'y'] as const).some((axis) => spanOf(viewport[axis]) < 1.01 * allowedSpan(0, middleOf(viewport[axis]), axis));

/** A viewport as it lies on a plot of some size. */
export interface View {
  readonly viewport: Viewport;
  readonly size: Size;
}

export const columnOf = ({ viewport, size }: View, x: number): number =>
  ((x - viewport.x.from) / spanOf(viewport.x)) * size.width;

export const rowOf = ({ viewport, size }: View, y: number): number =>
  ((viewport.y.to - y) / spanOf(viewport.y)) * size.height;

export const pixelOf = (view: View, { x, y }: Point<number>): Pixel => [columnOf(view, x), rowOf(view, y)];

export const pointAt = ({ viewport, size }: View, [column, row]: Pixel): Point<number> => ({
  x: viewport.x.from + (column / size.width) * spanOf(viewport.x),
  y: viewport.y.to - (row / size.height) * spanOf(viewport.y),
});

/** What is in view together with a margin of some pixels around it. */
export const withMargin = ({ viewport, size }: View, pixels: number): Viewport => ({
  x: widened(viewport.x, (pixels / size.width) * spanOf(viewport.x)),
  y: widened(viewport.y, (pixels / size.height) * spanOf(viewport.y)),
});

/** Carries the point under one pixel to another, magnifying around it. */
export interface Move {
  readonly from: Pixel;
  readonly to: Pixel;
  readonly zoom: Point<number>;
}

export const NO_ZOOM: Point<number> = { x: 1, y: 1 };

export function moved(view: View, { from, to, zoom }: Move): Viewport {
  const held = pointAt(view, from);
  const possible = (axis: Axis): number => {
    const span = spanOf(view.viewport[axis]);
    return span / allowedSpan(span / zoom[axis], held[axis], axis);
  };
  let [zoomX, zoomY] = [possible('x'), possible('y')];
  // An even zoom stops as a whole at a limit, so that the curve keeps its shape.
  if (zoom.x === zoom.y) zoomX = zoomY = zoom.x > 1 ? Math.min(zoomX, zoomY) : Math.max(zoomX, zoomY);
  const width = spanOf(view.viewport.x) / zoomX;
  const height = spanOf(view.viewport.y) / zoomY;
  const left = held.x - (to[0] / view.size.width) * width;
  const top = held.y + (to[1] / view.size.height) * height;
  return limited({ x: { from: left, to: left + width }, y: { from: top - height, to: top } });
}

/** The share of its length by which a pinch may lean and still stretch one axis alone. */
const ALONG_AXIS = 0.2;

/** One finger pans. Two also zoom: along one axis if they lie in line with it, else evenly. */
export function moveOfFingers(start: readonly Pixel[], now: readonly Pixel[]): Move {
  const read = ([first = [0, 0], second = first]: readonly Pixel[]): { middle: Pixel; gap: Pixel } => ({
    middle: [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2],
    gap: [Math.abs(second[0] - first[0]), Math.abs(second[1] - first[1])],
  });
  const [before, after] = [read(start), read(now)];
  const length = Math.hypot(...before.gap);
  const factor = length === 0 ? 1 : Math.max(1, Math.hypot(...after.gap)) / length;
  const zoom = {
    x: before.gap[0] < ALONG_AXIS * length ? 1 : factor,
    y: before.gap[1] < ALONG_AXIS * length ? 1 : factor,
  };
  return { from: before.middle, to: after.middle, zoom };
}

/** pixel · scale + shift carries a drawing of one view to where it belongs in another viewport. */
export interface Drift {
  readonly scale: Point<number>;
  readonly shift: Point<number>;
}

export function driftOf(drawn: View, viewport: Viewport): Drift {
  const [x, y] = pixelOf({ viewport, size: drawn.size }, pointAt(drawn, [0, 0]));
  return {
    scale: { x: spanOf(drawn.viewport.x) / spanOf(viewport.x), y: spanOf(drawn.viewport.y) / spanOf(viewport.y) },
    shift: { x, y },
  };
}
