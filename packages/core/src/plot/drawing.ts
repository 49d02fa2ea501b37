import { type Curve, type CurveName, straightLine, traceCurve } from './curve';
import { boxOf, clamp, grown, holds, type Pixel, type Segment, segmentsOf } from './geometry';
import { type LabelWish } from './labels';
import { type Overlay, type Wording } from './picture';
import { type Paint, type Shape, type Stroke, STROKES } from './shapes';
import { columnOf, pixelOf, pointAt, rowOf, type View, withMargin } from './viewport';

/** One curve or overlay in pixels. */
export interface Drawing {
  readonly shapes: readonly Shape[];
  /** The lines that labels should keep off. */
  readonly segments: readonly Segment[];
  readonly wishes: readonly LabelWish[];
}

const NOTHING: Drawing = { shapes: [], segments: [], wishes: [] };

export const CURVE_SYMBOLS: Readonly<Record<CurveName, string>> = { f: 'f', f1: 'f′', f2: 'f″' };

const wishFor = (name: string | undefined, anchors: readonly Pixel[], paint: Paint): LabelWish[] =>
  name === undefined ? [] : [{ anchors, clearance: 6, wordings: [[name]], paint, isNeeded: false }];

/** A name stands near where its line leaves the plot. */
function exitsOf(curve: Curve, view: View): Pixel[] {
  return [-22, -48, -80]
    .filter((inset) => Math.min(view.size.width, view.size.height) > -2 * inset)
    .flatMap((inset) => traceCurve(curve, view, withMargin(view, inset)).reverse())
    .flatMap((line) => [...line.slice(-1), ...line.slice(0, 1)]);
}

function drawLines(lines: readonly Pixel[][], stroke: Stroke, wishes: readonly LabelWish[] = []): Drawing {
  return { shapes: [{ kind: 'lines', lines, stroke }], segments: lines.flatMap(segmentsOf), wishes };
}

export function drawCurve(curve: Curve, view: View, margin: number, stroke: Stroke, name?: string): Drawing {
  const lines = traceCurve(curve, view, withMargin(view, margin + stroke.width));
  return drawLines(lines, stroke, name ? wishFor(name, exitsOf(curve, view), stroke.paint) : []);
}

export function drawOverlay(overlay: Overlay, f: Curve, view: View, margin: number, wording: Wording): Drawing {
  const { width, height } = view.size;
  const sheet = grown(boxOf(view.size), margin);
  const column = (x: number): number => clamp(columnOf(view, x), -margin - 2, width + margin + 2);
  const row = (y: number): number => clamp(rowOf(view, y), -margin - 2, height + margin + 2);
  const upright = (x: number, from = -Infinity, to = Infinity): Pixel[] => [
    [column(x), row(from)],
    [column(x), row(to)],
  ];

  switch (overlay.kind) {
    case 'line': {
      const { through, slope, stroke, name } = overlay;
      if (Number.isFinite(slope)) return drawCurve(straightLine(through, slope), view, margin, stroke, name);
      const anchors = [24, height - 24].map((y): Pixel => [columnOf(view, through.x), y]);
      const visible = anchors.filter((anchor) => holds(boxOf(view.size), anchor));
      return drawLines([upright(through.x)], stroke, wishFor(name, visible, stroke.paint));
    }
    case 'segment': {
      const { from, to, stroke } = overlay;
      if (from.x === to.x) return drawLines([upright(from.x, from.y, to.y)], stroke);
      const { x, y } = withMargin(view, margin);
      const part = { from: Math.max(x.from, Math.min(from.x, to.x)), to: Math.min(x.to, Math.max(from.x, to.x)) };
      const line = straightLine(to, (to.y - from.y) / (to.x - from.x));
      return part.from < part.to ? drawLines(traceCurve(line, view, { x: part, y }), stroke) : NOTHING;
    }
    case 'dot': {
      const centre = pixelOf(view, overlay.at);
      if (!holds(sheet, centre)) return NOTHING;
      return {
        shapes: [{ kind: 'circle', centre, radius: 4.5, fill: 'aid', stroke: { paint: 'page', width: 1.5 } }],
        segments: [],
        wishes: holds(boxOf(view.size), centre) ? wishFor(overlay.name, [centre], 'aid') : [],
      };
    }
    case 'stretch': {
      const { range, property } = overlay;
      const [left, right] = [column(range.from), column(range.to)];
      const isTinted = property !== 'decreasing' && property !== 'concaveDown';
      const band = { ...sheet, left, width: right - left };
      const [from, to] = [clamp(left, 0, width), clamp(right, 0, width)];
      const middle = (from + to) / 2;
      const rows = f.at(pointAt(view, [middle, 0]).x) > 0 ? [height, 0] : [0, height];
      const anchors = to - from < 24 ? [] : rows.map((y): Pixel => [middle, y]);
      const borders = [range.from, range.to].filter(Number.isFinite).map((x) => upright(x));
      const drawing = drawLines(
        borders,
        STROKES.guide,
        wishFor(property && wording.property(property), anchors, 'aid'),
      );
      const tint: Shape[] = isTinted ? [{ kind: 'boxes', boxes: [band], fill: 'aid', opacity: 0.1 }] : [];
      return { ...drawing, shapes: [...tint, ...drawing.shapes] };
    }
  }
}
