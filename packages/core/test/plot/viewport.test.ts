import { describe, expect, test } from 'vitest';
import {
  canStandIn,
  driftOf,
  FINEST_SHARE,
  isAtFinest,
  moved,
  moveOfFingers,
  NO_ZOOM,
  pixelOf,
  pointAt,
  roundStep,
  spanOf,
  ticksIn,
  type View,
} from '../../src/plot';
import { PHONE } from './support';

const view: View = { viewport: { x: { from: -4, to: 4 }, y: { from: -3, to: 3 } }, size: PHONE };

describe('moving', () => {
  test('one finger pans and keeps the scale', () => {
    expect(moved(view, moveOfFingers([[100, 100]], [[140, 150]]))).toEqual({
      x: { from: -5, to: 3 },
      y: { from: -2, to: 4 },
    });
  });

  test('the points under two fingers stay under them', () => {
    const viewport = moved(
      view,
      moveOfFingers(
        [
          [100, 100],
          [140, 160],
        ],
        [
          [90, 60],
          [170, 180],
        ],
      ),
    );
    const [x, y] = pixelOf({ ...view, viewport }, pointAt(view, [140, 160]));
    expect(x).toBeCloseTo(170);
    expect(y).toBeCloseTo(180);
  });

  test('a pinch along an axis stretches only that axis', () => {
    expect(
      moveOfFingers(
        [
          [100, 100],
          [200, 105],
        ],
        [
          [50, 100],
          [250, 110],
        ],
      ).zoom,
    ).toEqual({ x: 2, y: 1 });
    expect(
      moveOfFingers(
        [
          [100, 100],
          [100, 200],
        ],
        [
          [100, 125],
          [100, 175],
        ],
      ).zoom,
    ).toEqual({ x: 1, y: 0.5 });
  });

  test.each([8, 1 / 8])('zooming by %f again and again stops at a limit, with the shape kept', (factor) => {
    let { viewport } = view;
    for (let turn = 0; turn < 100; turn++) {
      viewport = moved({ ...view, viewport }, { from: [240, 100], to: [240, 100], zoom: { x: factor, y: factor } });
    }
    expect(spanOf(viewport.x) / (factor > 1 ? 2 * FINEST_SHARE : 2e12)).toBeCloseTo(1, 2);
    expect(spanOf(viewport.x) / spanOf(viewport.y)).toBeCloseTo(8 / 6, 2);
    expect(isAtFinest(viewport)).toBe(factor > 1);
  });

  test('a drawing stands in while its margin covers the plot and its letters keep their size', () => {
    const drawn = { ...view, margin: 100 };
    const panned = (pixels: number) => moved(view, { from: [0, 0], to: [pixels, 0], zoom: NO_ZOOM });
    const zoomed = (by: number) => moved(view, { from: [160, 150], to: [160, 150], zoom: { x: by, y: by } });
    expect(driftOf(view, panned(80))).toEqual({ scale: NO_ZOOM, shift: { x: 80, y: 0 } });
    expect([99, -99, 101, -101].map((pixels) => canStandIn(drawn, panned(pixels)))).toEqual([true, true, false, false]);
    expect([1.1, 1.5, 0.6].map((by) => canStandIn(drawn, zoomed(by)))).toEqual([true, false, false]);
  });
});

test.each([
  [0.05, 0.45, ['0.1', '0.2', '0.3', '0.4']],
  [-45, 45, ['-40', '-20', '0', '20', '40']],
  [-1.6e7, 1e6, ['-1.5e7', '-1e7', '-5e6', '0']],
  [1.41421356201, 1.41421356239, ['1.4142135621', '1.4142135622', '1.4142135623']],
])('the ticks from %f to %f are round', (from, to, texts) => {
  const range = { from, to };
  expect(ticksIn(range, roundStep(range, 200, 40)).map(({ text }) => text)).toEqual(texts);
});
