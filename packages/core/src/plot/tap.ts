import { valueAt } from '../algebra';
import { powerOfTen, rational } from '../number';
import { type CurveName, traceCurve } from './curve';
import { distance, leastBy, nearestOnSegment, type Pixel, segmentsOf } from './geometry';
import { type Marker } from './markers';
import { type Picture } from './picture';
import { type PlotPoint, plotPoint } from './points';
import { type Scene } from './scene';
import { pixelOf, pointAt, spanOf } from './viewport';

export type Tapped =
  | { readonly kind: 'marker'; readonly marker: Marker }
  | { readonly kind: 'curve'; readonly curve: CurveName; readonly point: PlotPoint };

/** Half of a 44-point target. */
const TAP_REACH = 22;
/** A reading moves this many pixels along the curve to get a rounder x. */
const SNAP = 8;
const MOST_PLACES = 16;

function readingNear(picture: Picture, scene: Scene, name: CurveName, pixel: Pixel): PlotPoint {
  const curve = picture.curves[name];
  const { x } = pointAt(scene, pixel);
  const digitsAt = (places: number): number => Math.round(x * Math.pow(10, places));
  const isNear = (round: number): boolean => distance(pixel, pixelOf(scene, { x: round, y: curve.at(round) })) <= SNAP;
  let places = -Math.ceil(Math.log10(spanOf(scene.viewport.x)));
  while (places < MOST_PLACES && !isNear(digitsAt(places) / Math.pow(10, places))) places++;
  const exact = rational(BigInt(digitsAt(places)) * powerOfTen(Math.max(0, -places)), powerOfTen(Math.max(0, places)));
  return plotPoint({ x: exact, y: valueAt(curve.polynomial, exact) }, { name: 'onGraph' }, Math.max(4, places));
}

/** The marker under a finger, or else the roundest point of the nearest curve, with its exact coordinates. */
export function tappedAt(picture: Picture, scene: Scene, pixel: Pixel): Tapped | null {
  const marker = leastBy(scene.markers, ({ centre }) => distance(centre, pixel));
  if (marker && distance(marker.centre, pixel) <= TAP_REACH) return { kind: 'marker', marker };

  const feet = picture.shown.flatMap((curve) =>
    traceCurve(picture.curves[curve], scene, scene.viewport)
      .flatMap(segmentsOf)
      .map((segment) => ({ curve, foot: nearestOnSegment(segment, pixel) })),
  );
  const nearest = leastBy(feet, ({ foot }) => distance(foot, pixel));
  if (!nearest || distance(nearest.foot, pixel) > TAP_REACH) return null;
  return { kind: 'curve', curve: nearest.curve, point: readingNear(picture, scene, nearest.curve, nearest.foot) };
}
