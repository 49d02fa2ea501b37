import { type Drawing, type Letter, type Shape } from '../drawing';
import { attributeOf, childrenOf, type SvgNode, textOf } from './mathjax';
import { type Box, clippedOutline, glyphOutline, ruleOutline } from './outlines';

/** MathJax only translates and scales. */
export interface Frame {
  readonly x: number;
  readonly y: number;
  readonly scaleX: number;
  readonly scaleY: number;
  readonly clip?: Box;
}

/** A shape that remembers where it came from. */
export interface Ink extends Shape {
  readonly glyph?: { readonly code: string; readonly scale: number };
}

export interface Inked {
  readonly shapes: Ink[];
  readonly letters: Letter[];
}

export const PAGE: Frame = { x: 0, y: 0, scaleX: 1, scaleY: 1 };

/** MathJax sets the rules of a table by CSS, which a drawing never sees. */
const TABLE_RULE = 60;

const numberOf = (node: SvgNode, name: string): number => parseFloat(attributeOf(node, name) ?? '0');

/** The frame that a node's `transform` sets up. */
export function frameOf(node: SvgNode, outer: Frame): Frame {
  const transform = attributeOf(node, 'transform');
  if (transform === undefined) return outer;
  let { x, y, scaleX, scaleY } = outer;
  for (const operation of transform.split(')')) {
    const [name = '', values = ''] = operation.trim().split('(');
    const [first = 0, second] = values.split(/[ ,]+/).map(Number);
    if (name === 'translate') {
      x += first * scaleX;
      y += (second ?? 0) * scaleY;
    } else if (name === 'scale') {
      scaleX *= first;
      scaleY *= second ?? first;
    } else if (name !== '') throw new SyntaxError(`Cannot draw the transform ${name}`);
  }
  return { x, y, scaleX, scaleY, clip: outer.clip };
}

function boxIn(frame: Frame, x: number, y: number, width: number, height: number): Box {
  const xs = [x, x + width].map((value) => frame.x + value * frame.scaleX);
  const ys = [y, y + height].map((value) => frame.y + value * frame.scaleY);
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

const ownBox = (node: SvgNode, frame: Frame): Box =>
  boxIn(frame, numberOf(node, 'x'), numberOf(node, 'y'), numberOf(node, 'width'), numberOf(node, 'height'));

const rule = ({ left, top, right, bottom }: Box, spread = 0): Ink => ({
  x: left - spread,
  y: top - spread,
  outline: ruleOutline(right - left + 2 * spread, bottom - top + 2 * spread),
});

function rectangle(node: SvgNode, frame: Frame): Ink[] {
  const box = ownBox(node, frame);
  const isFrame = attributeOf(node, 'fill') === 'none' || attributeOf(node, 'data-frame') !== undefined;
  if (!isFrame) return [rule(box)];
  const edges = [{ bottom: box.top }, { top: box.bottom }, { right: box.left }, { left: box.right }];
  return edges.map((edge) => rule({ ...box, ...edge }, TABLE_RULE / 2));
}

function line(node: SvgNode, frame: Frame): Ink {
  const [x, y] = [numberOf(node, 'x1'), numberOf(node, 'y1')];
  return rule(boxIn(frame, x, y, numberOf(node, 'x2') - x, numberOf(node, 'y2') - y), TABLE_RULE / 2);
}

function glyph(node: SvgNode, { x, y, scaleX, scaleY, clip }: Frame): Ink[] {
  const path = attributeOf(node, 'd');
  if (!path) return [];
  if (clip) {
    const box = { left: clip.left - x, right: clip.right - x, top: clip.top - y, bottom: clip.bottom - y };
    return [{ x, y, outline: clippedOutline(path, scaleX, scaleY, box) }];
  }
  const code = attributeOf(node, 'data-c') ?? path;
  return [{ x, y, outline: glyphOutline(code, path, scaleX, scaleY), glyph: { code, scale: scaleX } }];
}

function viewBoxOfNode(node: SvgNode): { x: number; y: number; width: number; height: number } {
  const viewBox = attributeOf(node, 'viewBox');
  if (viewBox === undefined) throw new SyntaxError('Cannot draw a formula that is as wide as its page');
  const [x = 0, y = 0, width = 0, height = 0] = viewBox.split(' ').map(Number);
  return { x, y, width, height };
}

/** A nested `svg` is a window on a stretched glyph. */
function windowOf(node: SvgNode, frame: Frame): Frame {
  const view = viewBoxOfNode(node);
  return {
    ...frame,
    x: frame.x + (numberOf(node, 'x') - view.x) * frame.scaleX,
    y: frame.y + (numberOf(node, 'y') - view.y) * frame.scaleY,
    clip: ownBox(node, frame),
  };
}

/** Turns nodes into shapes with absolute places, in the order in which MathJax drew them. */
export function flatten(nodes: readonly SvgNode[], outer: Frame, into: Inked = { shapes: [], letters: [] }): Inked {
  for (const node of nodes) {
    const frame = frameOf(node, outer);
    if (node.kind === 'path') into.shapes.push(...glyph(node, frame));
    else if (node.kind === 'rect') into.shapes.push(...rectangle(node, frame));
    else if (node.kind === 'line') into.shapes.push(line(node, frame));
    else if (node.kind === 'text') {
      into.letters.push({
        x: frame.x,
        y: frame.y,
        size: numberOf(node, 'font-size') * frame.scaleX,
        text: textOf(node),
      });
    } else flatten(childrenOf(node), node.kind === 'svg' ? windowOf(node, frame) : frame, into);
  }
  return into;
}

export function sizeOf(svg: SvgNode): Pick<Drawing, 'width' | 'ascent' | 'depth'> {
  const { y, width, height } = viewBoxOfNode(svg);
  return { width, ascent: -y, depth: height + y };
}
