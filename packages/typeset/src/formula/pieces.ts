import { lru } from 'tiny-lru';
import { type Drawing, type DrawnRow } from '../drawing';
import { flatten, type Inked, PAGE, sizeOf } from './flatten';
import { attributeOf, childrenOf, convert, type SvgNode } from './mathjax';
import { glyphOutline } from './outlines';

/*
 * MathJax is the main cost of a tap, and every cubic's steps have the same few shapes with other digits in them.
 * All digits are equally wide, so a shape is typeset once with blanks, and its digits are put in afterwards.
 */

/** Digits of equal height. They take turns, which shows whether MathJax drew them in the order of the source. */
const BLANKS = '56890';
/** A small exponent, index or degree belongs to the shape, and is drawn out of order. Any other digit is captured. */
const DIGIT = /[_^]\{[1-3](?:\{?,\}?[1-3])*\}|[_^][1-3]|\[3\]|(\d)/g;

type Template = Omit<Drawing, keyof Inked> & Inked;

const templates = lru<Template>(1500);

export function drawDirectly(tex: string): Template {
  const svg = convert(tex, true);
  return { ...sizeOf(svg), ...flatten(childrenOf(svg), PAGE) };
}

function templateFor(tex: string): Template {
  const known = templates.get(tex);
  if (known) return known;
  const template = drawDirectly(tex);
  templates.set(tex, template);
  return template;
}

const codeOf = (digit: string): string => `3${digit}`;
const BLANK_CODES = BLANKS.split('').map(codeOf);

const pathsIn = (node: SvgNode): string[] =>
  node.kind === 'path' ? [attributeOf(node, 'd') ?? ''] : childrenOf(node).flatMap(pathsIn);

let digitPaths: string[] | undefined;

function digitOutline(digit: string, scale: number): string {
  digitPaths ??= pathsIn(convert('0123456789', true));
  return glyphOutline(codeOf(digit), digitPaths[Number(digit)] ?? '', scale, -scale);
}

/** Null where the blanks are not drawn one for one and in order, as with a digit in a length. */
function fillIn(template: Template, digits: readonly string[]): Drawing | null {
  let filled = 0;
  let inOrder = true;
  const shapes = template.shapes.map((shape) => {
    if (!shape.glyph || !BLANK_CODES.includes(shape.glyph.code)) return shape;
    inOrder &&= shape.glyph.code === BLANK_CODES[filled % BLANKS.length];
    return { x: shape.x, y: shape.y, outline: digitOutline(digits[filled++] ?? '0', shape.glyph.scale) };
  });
  return inOrder && filled === digits.length ? { ...template, shapes } : null;
}

/** Draws TeX from our own printer, in display style. Throws where it is broken. */
export function drawPiece(tex: string): Drawing {
  const digits: string[] = [];
  const shape = tex.replace(DIGIT, (match: string, digit: string | undefined) =>
    digit ? BLANKS.charAt((digits.push(digit) - 1) % BLANKS.length) : match,
  );
  return fillIn(templateFor(shape), digits) ?? templateFor(tex);
}

/** Draws the rows, links and pieces of `toTexRows`. */
export const drawRows = (rows: readonly (readonly (readonly string[])[])[]): DrawnRow[] =>
  rows.map((row) => row.map((link) => link.map(drawPiece)));
