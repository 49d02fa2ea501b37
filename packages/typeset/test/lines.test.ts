import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Drawing, type DrawnRow, LINE_BOXES, naturalWidth, setLines } from '../src/drawing';

const piece = (name: string, width: number): Drawing => ({
  width,
  ascent: 700,
  depth: 200,
  shapes: [{ x: 0, y: 0, outline: name }],
  letters: [],
});

function linesOf({ shapes }: Drawing): string[] {
  const lines = new Map<number, string[]>();
  for (const { y, outline } of shapes) lines.set(y, [...(lines.get(y) ?? []), outline]);
  return [...lines.values()].map((names) => names.join(' '));
}

const chain: DrawnRow = [
  [piece('f', 2000)],
  [piece('=a', 3000), piece('+b', 3000)],
  [piece('=c', 3000), piece('+d', 3000)],
  [piece('=e', 3000)],
];

describe('setting lines', () => {
  it('keeps a row that fits on one line of the usual height', () => {
    const drawing = setLines([chain], naturalWidth([chain]));
    expect(linesOf(drawing)).toEqual(['f =a +b =c +d =e']);
    expect(drawing).toMatchObject(LINE_BOXES.plain);
  });

  it('breaks before a relation and sets the relations below each other', () => {
    const drawing = setLines([chain], 10_000);
    expect(linesOf(drawing)).toEqual(['f =a +b', '=c +d', '=e']);
    expect(drawing.shapes.filter(({ outline }) => outline.startsWith('=')).map(({ x }) => x)).toEqual([
      2000, 2000, 2000,
    ]);
  });

  it('breaks before a term only where a link is too wide', () => {
    expect(linesOf(setLines([chain], 7000))).toEqual(['f =a', '+b', '=c', '+d', '=e']);
  });

  it('starts each row on a new line', () => {
    expect(linesOf(setLines([[[piece('a', 10)]], [[piece('b', 10)]]], 7000))).toEqual(['a', 'b']);
  });

  it('keeps every piece in order, and is too wide only where one piece is', async () => {
    const widths = fc.array(fc.array(fc.integer({ min: 300, max: 12_000 }), { minLength: 1 }), { minLength: 1 });
    await fc.assert(
      fc.property(widths, fc.integer({ min: 4000, max: 30_000 }), (links, room) => {
        const row = links.map((link, i) => link.map((width, j) => piece(`${i}.${j}`, width)));
        const drawing = setLines([row], room);
        expect(linesOf(drawing).join(' ')).toBe(links.flatMap((link, i) => link.map((_, j) => `${i}.${j}`)).join(' '));
        expect(drawing.width).toBeLessThanOrEqual(Math.max(room, ...links.flat()));
      }),
      { seed: 1 },
    );
  });
});
