import { type NewtonRun, type Point } from '../analysis';
import { symbol, toText } from '../formula';
import { toNumber } from '../number';
import { type Overlay, type Picture } from './picture';
import { STROKES } from './shapes';
import { limited, type Range, rangeOver, spanOf, type Viewport, widened } from './viewport';

/** A horizontal tangent is drawn too, though it leads to no further value. */
export const tangentCount = ({ iterations, outcome }: NewtonRun): number =>
  iterations.length - (outcome === 'horizontalTangent' ? 0 : 1);

const pointsOf = ({ iterations }: NewtonRun): Point<number>[] =>
  iterations.map(({ x, fx }) => ({ x: toNumber(x), y: toNumber(fx) }));

const nameOf = (n: number): string => toText(symbol('x', n), { language: 'en', decimalSeparator: 'point' });

/** So many earlier tangents stay in the picture, in grey. */
const REMEMBERED = 4;

/** The way so far: up or down to the graph, then along the tangent back to the axis. */
export function newtonOverlays(run: NewtonRun, tangents: number): Overlay[] {
  const points = pointsOf(run);
  const last = Math.min(tangents, tangentCount(run)) - 1;
  return points.flatMap((point, n): Overlay[] => {
    if (n > last + 1 || n < last - REMEMBERED) return [];
    const foot = { x: point.x, y: 0 };
    const marks: Overlay[] = [{ kind: 'dot', at: foot, name: n >= last ? nameOf(n) : undefined }];
    if (n > last && n > 0) return marks;
    marks.push({ kind: 'segment', from: foot, to: point, stroke: STROKES.guide }, { kind: 'dot', at: point });
    const [next, iteration] = [points[n + 1], run.iterations[n]];
    if (n < last && next) marks.push({ kind: 'segment', from: point, to: { x: next.x, y: 0 }, stroke: STROKES.past });
    if (n === last && iteration) {
      marks.push({ kind: 'line', through: point, slope: toNumber(iteration.dfx), stroke: STROKES.aid });
    }
    return marks;
  });
}

/** The view stays as it is for as long as a step fits and fills at least this share of it, either way. */
const LEAST_SHARE = 0.07;

/** Closer in, the curve and its tangent are one line, and there is nothing more to see. */
const SMALLEST_STEP_SHOWN = 1e-4;

const suits = (range: Range, step: Range): boolean =>
  step.from > range.from + spanOf(range) / 20 &&
  step.to < range.to - spanOf(range) / 20 &&
  spanOf(step) >= LEAST_SHARE * spanOf(range);

function rangeForTangent({ points: special, curves }: Picture, run: NewtonRun, last: number): Viewport | undefined {
  const points = pointsOf(run);
  let range: Viewport | undefined;
  for (const [n, point] of points.slice(0, last + 1).entries()) {
    const x = rangeOver([point.x, points[n + 1]?.x ?? point.x]);
    const y = rangeOver([0, point.y]);
    const hasArrived =
      spanOf(x) < SMALLEST_STEP_SHOWN && Math.abs(point.y) < (range ? spanOf(range.y) * LEAST_SHARE : 0);
    if (range && (hasArrived || (suits(range.x, x) && suits(range.y, y)))) continue;
    const across = widened(x, spanOf(x) * (n === 0 ? 1 : 0.6) || 2);
    const height = Math.abs(point.y || curves.f.at(point.x + 1)) || 1;
    const turns = special.filter((one) => one.x > across.from && one.x < across.to && Math.abs(one.y) < 4 * height);
    const heights = rangeOver([y.from, y.to, ...turns.map((turn) => turn.y)]);
    range = limited({ x: across, y: widened(heights, 0.5 * Math.max(height, spanOf(heights))) });
  }
  return range;
}

/** A run of Newton's method after some of its tangents, close enough to see the latest. */
export function newtonPicture(whole: Picture, run: NewtonRun, tangents: number): Picture {
  const found = tangents === tangentCount(run) ? run.zero?.x : undefined;
  return {
    ...whole,
    points: whole.points.filter(({ exact }) => exact.x === found),
    overlays: newtonOverlays(run, tangents),
    range: rangeForTangent(whole, run, Math.max(0, tangents - 1)) ?? whole.range,
  };
}
