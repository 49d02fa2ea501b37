import { analyse } from '@curve-sketch/core/analysis';
import {
  type Box,
  columnOf,
  fitted,
  type Picture,
  rowOf,
  type Scene,
  sceneOf,
  textBox,
  wholePicture,
  withCurves,
} from '@curve-sketch/core/plot';
import { describe, expect, test } from 'vitest';
import { cubicFrom, familyCubics, hardCubics, termFrom } from '../../core/test/reference';
import { LANGUAGES, usualLocale } from '../src/catalogue';
import { describePicture, plotWording } from '../src/graph';

const pictureFor = (a: string, b: string, c: string, d: string): Picture =>
  wholePicture(analyse(cubicFrom({ a, b, c, d })));

const share = (a: Box, b: Box): boolean =>
  Math.min(a.left + a.width, b.left + b.width) > Math.max(a.left, b.left) &&
  Math.min(a.top + a.height, b.top + b.height) > Math.max(a.top, b.top);

/** What is wrong with a scene's texts: every label, number and axis name counts. */
function flawsOf(scene: Scene): string[] {
  const { width, height } = scene.size;
  const texts = scene.shapes
    .filter((shape) => shape.kind === 'text')
    .filter(({ paint }) => paint !== 'page')
    .map((shape) => ({ name: shape.text, box: textBox(shape) }))
    .map(({ name, box }) => ({ name, box: { ...box, top: box.top + 0.01, height: box.height - 0.02 } }));
  const obstacles = [
    { name: 'the x-axis', box: { left: 0, top: rowOf(scene, 0) - 1, width, height: 2 } },
    { name: 'the y-axis', box: { left: columnOf(scene, 0) - 1, top: 0, width: 2, height } },
    ...scene.markers.map(({ centre: [x, y] }) => ({
      name: 'a marker',
      box: { left: x - 7, top: y - 7, width: 14, height: 14 },
    })),
  ];
  return texts.flatMap(({ name, box }, index) => [
    ...[...texts.slice(0, index), ...obstacles]
      .filter((other) => share(box, other.box))
      .map((other) => `${name} is on ${other.name}`),
    ...(box.left < 0 || box.top < 0 || box.left + box.width > width || box.top + box.height > height
      ? [`${name} is cut off`]
      : []),
  ]);
}

const families = [...new Set(familyCubics.map(({ family }) => family))]
  .map((name) => ({ name, entries: familyCubics.filter(({ family }) => family === name) }))
  .concat({ name: 'hard', entries: [...hardCubics] });

describe.each([
  { place: 'the full screen', size: { width: 320, height: 250 } },
  { place: 'the overview’s card', size: { width: 288, height: 220 } },
])('$place of a 320 px phone', ({ size }) => {
  test.each(families)('holds every point of the $name cubics, labelled, with no text on another', ({ entries }) => {
    for (const entry of entries) {
      const picture = withCurves(wholePicture(analyse(cubicFrom(entry))), ['f', 'f1', 'f2']);
      const { x, y } = fitted(picture, size);
      const term = termFrom(entry);
      expect([x.from, x.to, y.from, y.to].every(Number.isFinite), term).toBe(true);
      for (const point of [...entry.zeros.map((zero) => ({ ...zero, y: '0' })), ...entry.extrema, entry.inflection]) {
        expect(x.from < Number(point.x) && Number(point.x) < x.to, term).toBe(true);
        expect(y.from < Number(point.y) && Number(point.y) < y.to, term).toBe(true);
      }
      for (const language of LANGUAGES) {
        const wording = plotWording(usualLocale(language));
        const scene = sceneOf(picture, { viewport: { x, y }, size }, { wording });
        expect(flawsOf(scene), term).toEqual([]);
        expect(
          scene.markers.flatMap(({ points }) => points),
          term,
        ).toHaveLength(picture.points.length);
        scene.markers.forEach(({ points }, index) =>
          expect(wording.labels(points), term).toContainEqual(scene.labels[index]?.texts.map(({ text }) => text)),
        );
      }
    }
  });
});

test('labels follow each language’s notation and the student’s separator', () => {
  const { points } = pictureFor('1', '0', '-3', '0');
  const labels = (wording: ReturnType<typeof plotWording>) => points.map((point) => wording.labels([point])[0]![0]);
  expect(labels(plotWording(usualLocale('de')))).toEqual([
    'N₁(−1,7321 | 0)',
    'H(−1 | 2)',
    'N₂ = W(0 | 0)',
    'T(1 | −2)',
    'N₃(1,7321 | 0)',
  ]);
  expect(labels(plotWording({ language: 'en', decimalSeparator: 'comma' }))[0]).toBe('Zero (−1,7321; 0)');
  expect(plotWording(usualLocale('de')).number('-2.5e7')).toBe('−2,5·10⁷');
});

test('a screen reader hears the course of the curve and every point', () => {
  const picture = withCurves(pictureFor('-1', '3', '0', '0'), ['f', 'f1']);
  expect(describePicture(picture, usualLocale('en')).replace(/^.*?\. /, '')).toBe(
    'The curve comes from the top left, falls to a minimum, rises to a maximum and falls again to the bottom right. ' +
      'Marked, from left to right: Zero and minimum at x = 0, y = 0; Inflection point at x = 1, y = 2; ' +
      'Maximum at x = 2, y = 4; Zero at x = 3, y = 0. The first derivative is a dashed parabola.',
  );
  expect(describePicture(pictureFor('1', '0', '0', '0'), usualLocale('de'))).toContain(
    'steigt durchgehend von links unten nach rechts oben. Markiert, von links nach rechts: Nullstelle und Sattelpunkt bei x = 0, y = 0.',
  );
});
