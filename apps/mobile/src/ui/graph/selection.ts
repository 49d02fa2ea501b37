import { call, type Claim, roundedExpr, statement } from '@curve-sketch/core/formula';
import { type CurveName, type Overlay, type Picture, type PlotPoint, STROKES } from '@curve-sketch/core/plot';

interface Reading {
  readonly curve: CurveName;
  readonly point: PlotPoint;
}

/** What the student has tapped: the points of a marker, or a point read off a curve. */
export interface Selection {
  readonly points: readonly PlotPoint[];
  readonly reading?: Reading;
}

export const NO_SELECTION: Selection = { points: [] };

/** The picture with the point that was read off, and its guides to both axes. */
export function withReading(picture: Picture, point: PlotPoint, name: string): Picture {
  const guide = (x: number, y: number): Overlay => ({
    kind: 'segment',
    from: { x, y },
    to: point,
    stroke: STROKES.guide,
  });
  return {
    ...picture,
    overlays: [...picture.overlays, guide(point.x, 0), guide(0, point.y), { kind: 'dot', at: point, name }],
  };
}

const PRIMES = { f: 0, f1: 1, f2: 2 } as const;

/** f(1.5) = −1.125 */
export const readingClaim = ({ curve, point: { exact, places } }: Reading): Claim =>
  statement(call('f', roundedExpr(exact.x, places), PRIMES[curve]), [roundedExpr(exact.y, places)]);
