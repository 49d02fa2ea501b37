import { type Analysis, type Point } from '../analysis';
import { type IntervalClaim } from '../formula';
import { type CurveName, curvesOf, type PolynomialCurve } from './curve';
import { type PlotPoint, specialPoints } from './points';
import { automaticRange } from './ranges';
import { type Stroke } from './shapes';
import { type Range, rangeOver, spanOf, type Viewport } from './viewport';

/** An aid drawn with the curve. */
export type Overlay =
  | {
      readonly kind: 'line';
      readonly through: Point<number>;
      /** Infinity for a vertical line. */
      readonly slope: number;
      readonly stroke: Stroke;
      readonly name?: string;
    }
  | { readonly kind: 'segment'; readonly from: Point<number>; readonly to: Point<number>; readonly stroke: Stroke }
  /** Its ends may be infinite. */
  | { readonly kind: 'stretch'; readonly range: Range; readonly property?: IntervalClaim['property'] }
  | { readonly kind: 'dot'; readonly at: Point<number>; readonly name?: string };

/** What a plot shows, whatever its size and viewport. */
export interface Picture {
  readonly analysis: Analysis;
  readonly curves: Readonly<Record<CurveName, PolynomialCurve>>;
  readonly shown: readonly CurveName[];
  readonly points: readonly PlotPoint[];
  readonly overlays: readonly Overlay[];
  readonly range: Viewport;
  /** A point around which both axes get the same scale, so that a right angle there looks like one. */
  readonly trueAnglesAt?: Point<number>;
}

/** The graph with all its special points. */
export function wholePicture(analysis: Analysis): Picture {
  const curves = curvesOf(analysis);
  const points = specialPoints(analysis);
  return { analysis, curves, shown: ['f'], points, overlays: [], range: automaticRange(curves.f, points) };
}

/** With other curves shown, and room for the vertex of f′ if that curve would otherwise stay out of view. */
export function withCurves(picture: Picture, shown: readonly CurveName[]): Picture {
  const { analysis, curves, range } = picture;
  const vertices = shown.includes('f1') && analysis.extrema.length === 0 ? curves.f1.breaks.map(curves.f1.at) : [];
  const room = spanOf(range.y) / 5;
  const y = rangeOver([range.y.from, range.y.to, ...vertices.flatMap((vertex) => [vertex - room, vertex + room])]);
  return { ...picture, shown, range: { x: range.x, y } };
}

/** The words and numerals of one student's plot. */
export interface Wording {
  /** From ASCII such as `-2.5e7`. */
  readonly number: (text: string) => string;
  /** Ways to label the points of one marker, the fullest first, each as its lines. */
  readonly labels: (points: readonly PlotPoint[]) => readonly (readonly string[])[];
  readonly property: (property: IntervalClaim['property']) => string;
}
