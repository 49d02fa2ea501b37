import { expect, test } from 'vitest';
import { valueAt } from '../../src/algebra';
import { analyse } from '../../src/analysis';
import { powerOfTen, rational, type Rational, toNumber } from '../../src/number';
import {
  CURVE_NAMES,
  distance,
  moved,
  nearestOnSegment,
  type Picture,
  type Pixel,
  pixelOf,
  pointAt,
  segmentsOf,
  traceCurve,
  type View,
  viewOfPoint,
  wholePicture,
} from '../../src/plot';
import { cubicFrom, sampleCubics, termFrom } from '../reference';
import { fittedView, PHONE, pictureFor } from './support';

function exactly(value: number): Rational {
  const [digits, exponent] = value.toExponential(30).split('e');
  const shift = Number(exponent) - 30;
  return rational(BigInt(digits!.replace('.', '')) * powerOfTen(Math.max(0, shift)), powerOfTen(Math.max(0, -shift)));
}

/** The farthest that a point of the true curve, in exact arithmetic, lies from the drawn line. */
function worstError(picture: Picture, name: (typeof CURVE_NAMES)[number], view: View): number {
  const curve = picture.curves[name];
  const segments = traceCurve(curve, view, view.viewport).flatMap(segmentsOf);
  let worst = 0;
  for (let column = 0; column <= PHONE.width; column += 16) {
    const { x } = pointAt(view, [column, 0]);
    const pixel = pixelOf(view, { x, y: toNumber(valueAt(curve.polynomial, exactly(x))) });
    if (pixel[1] < 0 || pixel[1] > PHONE.height) continue;
    worst = Math.max(worst, Math.min(...segments.map((segment) => distance(pixel, nearestOnSegment(segment, pixel)))));
  }
  return worst;
}

function zoomedToTheLimit(view: View): View {
  const centre: Pixel = [PHONE.width / 2, PHONE.height / 2];
  return { ...view, viewport: moved(view, { from: centre, to: centre, zoom: { x: 1e30, y: 1e30 } }) };
}

test('the drawn curves stay within half a pixel of the true ones, down to the limit of precision', () => {
  for (const entry of sampleCubics(4)) {
    const picture = wholePicture(analyse(cubicFrom(entry)));
    const closeUps = picture.points.map((point) => ({ viewport: viewOfPoint(picture, point), size: PHONE }));
    for (const name of CURVE_NAMES)
      expect(worstError(picture, name, fittedView(picture)), termFrom(entry)).toBeLessThan(0.5);
    for (const view of [...closeUps, ...closeUps.map(zoomedToTheLimit)]) {
      expect(worstError(picture, 'f', view), termFrom(entry)).toBeLessThan(0.5);
    }
  }
});

test('a triple zero stays smooth where plain doubles give only noise', () => {
  const viewport = { x: { from: 9.99999, to: 10.00001 }, y: { from: -1e-15, to: 1e-15 } };
  expect(worstError(pictureFor('1 -30 300 -1000'), 'f', { viewport, size: PHONE })).toBeLessThan(0.5);
});

test('the curve never ends inside the plot, however steep it is', () => {
  const picture = pictureFor('0.0001 1000 0 -1000');
  const view = { viewport: { x: { from: -2e7, to: 1e7 }, y: { from: -2000, to: 2000 } }, size: PHONE };
  const rows = traceCurve(picture.curves.f, view, view.viewport).map((line) => line.map(([, row]) => Math.round(row)));
  expect(rows.map((line) => [line[0], Math.max(...line), line[line.length - 1]])).toEqual([
    [300, 300, 0],
    [0, 225, 0],
  ]);
});
