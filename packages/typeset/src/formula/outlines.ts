import svgpath from 'svgpath';
import { lru } from 'tiny-lru';

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

const glyphs = lru<string>(600);

const relative = (path: ReturnType<typeof svgpath>): string => `m${path.round(0).rel().toString().slice(1)}`;

/** A glyph's path from the font, scaled and made relative to its origin. `code` names the glyph. */
export function glyphOutline(code: string, path: string, scaleX: number, scaleY: number): string {
  // One character has a glyph in each of the font's sizes, and their paths differ in length.
  const key = `${code} ${path.length} ${scaleX} ${scaleY}`;
  const known = glyphs.get(key);
  if (known !== undefined) return known;
  const outline = relative(svgpath(path).scale(scaleX, scaleY));
  glyphs.set(key, outline);
  return outline;
}

/** The stretched middle of a tall bracket or a long bar. It is straight, so moving its points into the box cuts it. */
export function clippedOutline(path: string, scaleX: number, scaleY: number, box: Box): string {
  const clampX = (x: number): number => Math.min(box.right, Math.max(box.left, x));
  const clampY = (y: number): number => Math.min(box.bottom, Math.max(box.top, y));
  const { segments } = svgpath(path).scale(scaleX, scaleY).abs().unshort().round(0);
  const clipped = segments.map(
    ([command, ...values]) =>
      command + values.map((value, index) => (command === 'V' || index % 2 ? clampY(value) : clampX(value))).join(' '),
  );
  return relative(svgpath(clipped.join('')));
}

/** Runs clockwise like the font's outlines, so that no hole opens where a rule overlaps a glyph. */
export const ruleOutline = (width: number, height: number): string =>
  `h${Math.round(width)}v${Math.round(height)}h${-Math.round(width)}z`;
