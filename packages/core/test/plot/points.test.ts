import { describe, expect, test } from 'vitest';
import { analyse, runNewton } from '../../src/analysis';
import { decimalText, rationalFromText } from '../../src/number';
import {
  boxOf,
  FINGER_WIDTH,
  holds,
  markersOf,
  newtonPicture,
  type Picture,
  pictureOf,
  pixelOf,
  sceneOf,
  spanOf,
  tangentCount,
  tappedAt,
  type View,
  viewOfGroup,
  viewOfPoint,
  wholePicture,
  withCurves,
} from '../../src/plot';
import { cubicFrom, referenceCubics, termFrom } from '../reference';
import { analysisOf, fittedView, PHONE, pictureFor, plainWording } from './support';

const namesIn = (picture: Picture, view: View = fittedView(picture)): string[] =>
  sceneOf(picture, view, { wording: plainWording }).labels.map(({ texts }) => texts[0]!.text);

describe('markers', () => {
  test('the automatic x-range spans the special points ±2', () => {
    const { x } = fittedView(pictureFor('1 0 -3 0')).viewport;
    expect([x.from, x.to]).toEqual([-Math.sqrt(3) - 2, Math.sqrt(3) + 2]);
  });

  test('points that coincide share a marker that names both', () => {
    expect(namesIn(pictureFor('1 0 -3 0'))).toEqual(['zero', 'max', 'zero+inflection', 'min', 'zero', 'f']);
    expect(pictureFor('1/12 -1 3 0').points.map(({ roles }) => roles.length)).toEqual([1, 1, 1, 2]);
  });

  test('points that merely have the same double stay distinct', () => {
    expect(pictureFor('274.421 -388.0899 -548.842 776.1798').points).toHaveLength(6);
  });

  test('close points share a counted marker, and stand apart after a tap on it', () => {
    const picture = pictureFor('0.0001 1000 0 -1000');
    const markers = markersOf(picture.points, fittedView(picture), FINGER_WIDTH);
    expect(markers.map(({ points }) => points.length)).toEqual([1, 1, 1, 3]);
    expect(namesIn(picture, { viewport: viewOfGroup(markers[3]!.points), size: PHONE })).toEqual([
      'zero',
      'min',
      'zero',
      'f',
    ]);
  });

  test('every point of the list zooms into view, with a marker of its own unless it is beyond the limit', () => {
    for (const entry of referenceCubics) {
      const picture = wholePicture(analyse(cubicFrom(entry)));
      for (const point of picture.points) {
        const view = { viewport: viewOfPoint(picture, point), size: PHONE };
        const marker = markersOf(picture.points, view, FINGER_WIDTH).find(({ points }) => points.includes(point))!;
        expect(holds(boxOf(PHONE), marker.centre), termFrom(entry)).toBe(true);
        for (const other of marker.points) {
          expect(Math.abs(other.x - point.x), termFrom(entry)).toBeLessThanOrEqual(
            2e-12 * Math.max(1, Math.abs(point.x)),
          );
        }
      }
    }
  });

  test('f′ comes into view even where it lies above all of f', () => {
    const picture = pictureFor('1 0 500 -1000');
    expect(
      withCurves({ ...picture, range: { ...picture.range, y: { from: -9, to: 9 } } }, ['f', 'f1']).range.y.to,
    ).toBeGreaterThan(500);
  });
});

describe('a tap', () => {
  const picture = withCurves(pictureFor('1 0 -3 0'), ['f', 'f2']);
  const scene = sceneOf(picture, fittedView(picture), { wording: plainWording });
  const tap = (x: number, y: number) => tappedAt(picture, scene, pixelOf(scene, { x, y }));
  const reading = (x: number, y: number) => {
    const tapped = tap(x, y);
    return (
      tapped?.kind === 'curve' && [tapped.curve, decimalText(tapped.point.exact.x), decimalText(tapped.point.exact.y)]
    );
  };

  test('finds a marker before the curve', () => {
    expect(tap(-0.8, 1.9)).toMatchObject({ marker: { points: [{ x: -1, y: 2 }] } });
  });

  test('reads a round x and its exact value off the nearest curve', () => {
    expect(reading(2.1, 2.05)).toEqual(['f', '2', '2']);
    expect(reading(0.51, -1.36)).toEqual(['f', '0.5', '-1.375']);
    expect(reading(0.41, 2.4)).toEqual(['f2', '0.4', '2.4']);
  });

  test('finds nothing far from both', () => expect(tap(-3, 3)).toBeNull());
});

describe('pictures', () => {
  const analysis = analysisOf('1 0 -3 1');
  const number = rationalFromText;

  test('a tangent and its normal meet at a right angle on the screen', () => {
    const picture = pictureOf('tangent', analysis, { tangentAt: number('2') });
    const { viewport } = fittedView(picture);
    expect(picture.overlays).toMatchObject([{ through: { x: 2, y: 3 }, slope: 9 }, { slope: -1 / 9 }]);
    expect(spanOf(viewport.x) / PHONE.width).toBeCloseTo(spanOf(viewport.y) / PHONE.height, 10);
    expect(holds(boxOf(PHONE), pixelOf({ viewport, size: PHONE }, { x: 2, y: 3 }))).toBe(true);
  });

  test('the stretches of monotonicity and curvature are named in the plot', () => {
    expect(namesIn(pictureOf('monotonicity', analysis))).toEqual([
      'max',
      'min',
      'increasing',
      'decreasing',
      'increasing',
      'f',
    ]);
    expect(namesIn(pictureOf('curvature', analysis))).toEqual(['inflection', 'concaveDown', 'concaveUp', 'f']);
  });

  test('an interval marks its greatest and least value, and a table its points', () => {
    const interval = pictureOf('interval', analysis, { interval: { from: number('0'), to: number('3') } });
    expect(interval.points).toMatchObject([
      { x: 1, y: -1, roles: [{ name: 'least' }] },
      { x: 3, y: 19, roles: [{ name: 'greatest' }] },
    ]);
    const table = pictureOf('valueTable', analysis, {
      table: { from: number('-1'), to: number('1'), step: number('1') },
    });
    expect(table.overlays).toMatchObject([{ at: { x: -1, y: 3 } }, { at: { x: 0, y: 1 } }, { at: { x: 1, y: -1 } }]);
  });

  test.each(['2', '1', '1.0001', '-0.9', '10000000000'])(
    'each Newton tangent from %s is in view, down to the axis',
    (start) => {
      const run = runNewton(analysis, number(start));
      for (let count = 1; count <= tangentCount(run); count++) {
        const picture = newtonPicture(wholePicture(analysis), run, count);
        const [line, other] = picture.overlays.filter((overlay) => overlay.kind === 'line');
        const foot = { x: line!.through.x - (line!.slope === 0 ? 0 : line!.through.y / line!.slope), y: 0 };
        expect(other).toBeUndefined();
        for (const point of [line!.through, foot])
          expect(holds(boxOf(PHONE), pixelOf(fittedView(picture), point))).toBe(true);
      }
    },
  );
});
