import { lru } from 'tiny-lru';
import { type Drawing, type DrawnRow, EM } from '../drawing';
import { flatten, type Frame, frameOf, PAGE, sizeOf } from './flatten';
import { attributeOf, characterOf, childrenOf, convert, type SvgNode } from './mathjax';
import { plainTextOf } from './plainText';

export interface AuthorFormula {
  readonly row: DrawnRow;
  /** For screen readers, which say its signs in their own language. */
  readonly text: string;
}

export const AUTHOR_TEX_LIMITS = { characters: 2000, widthInEm: 200, heightInEm: 50 } as const;

/** These leak into later formulas, paint areas of any size, or ask for a page's width. */
const BLOCKED =
  /\\(label|ref|eqref|tag|DeclareMathOperator|newcolumntype|rule|Rule|Space|mmlToken)(?![a-zA-Z])|\*\s*\{?\s*\d{3,}\s*\}?\s*\{|at\*?\}\s*\{\s*\d{3}/;

const RELATIONS = '=≈≠<>≤≥⇒⇔⟹⟺';
const SIGNS = '+−±';
const OPENING = '([{';
const CLOSING = ')]}';

function operatorOf(node: SvgNode | undefined): string | null {
  if (!node || attributeOf(node, 'data-mml-node') !== 'mo') return null;
  const [path] = childrenOf(node);
  return path ? characterOf(path) || null : null;
}

interface Run {
  readonly startsLink: boolean;
  readonly nodes: SvgNode[];
}

/** Parts a formula's outermost nodes before each relation and each term, but not within brackets. */
function runsOf(nodes: readonly SvgNode[]): Run[] {
  const runs: Run[] = [];
  let depth = 0;
  nodes.forEach((node, index) => {
    const operator = operatorOf(node);
    const before = operatorOf(nodes[index - 1]);
    const mayBreak = operator !== null && depth <= 0 && (before === null || CLOSING.includes(before));
    const last = runs[runs.length - 1];
    if (!last || (mayBreak && RELATIONS.includes(operator))) runs.push({ startsLink: true, nodes: [node] });
    else if (mayBreak && SIGNS.includes(operator)) runs.push({ startsLink: false, nodes: [node] });
    else last.nodes.push(node);
    if (operator !== null) depth += Number(OPENING.includes(operator)) - Number(CLOSING.includes(operator));
  });
  return runs;
}

/** Descends through the groups that wrap the whole formula. */
function outermost(node: SvgNode, outer: Frame): { nodes: SvgNode[]; frame: Frame } {
  const frame = frameOf(node, outer);
  const nodes = childrenOf(node);
  const [first] = nodes;
  return attributeOf(node, 'data-mml-node') === 'math' || !first ? { nodes, frame } : outermost(first, frame);
}

/** The font has no ä, ö or ü, but it has the dots. */
const withLooseDots = (tex: string): string =>
  tex.replace(/[äöü]/g, (umlaut) => `${'aou'.charAt('äöü'.indexOf(umlaut))}\u0308`);

function draw(tex: string, display: boolean): AuthorFormula | null {
  const svg = convert(withLooseDots(tex), display);
  const size = sizeOf(svg);
  const { widthInEm, heightInEm } = AUTHOR_TEX_LIMITS;
  if (!(size.width <= widthInEm * EM && size.ascent + size.depth <= heightInEm * EM)) return null;

  const { nodes, frame } = outermost(svg, PAGE);
  const runs = runsOf(nodes);
  const starts = runs.map(({ nodes: [first] }, index) => (index > 0 && first ? frameOf(first, frame).x : 0));
  const links: Drawing[][] = [];
  runs.forEach((run, index) => {
    const start = starts[index] ?? 0;
    const ink = flatten(run.nodes, { ...frame, x: frame.x - start });
    if (run.startsLink) links.push([]);
    links[links.length - 1]?.push({ ...size, ...ink, width: (starts[index + 1] ?? size.width) - start });
  });
  return links.length > 0 ? { row: links, text: plainTextOf(svg) } : null;
}

function drawGuarded(tex: string, display: boolean): AuthorFormula | null {
  if (tex.length > AUTHOR_TEX_LIMITS.characters || BLOCKED.test(tex)) return null;
  try {
    return draw(tex, display);
  } catch {
    return null;
  }
}

const drawn = lru<AuthorFormula | null>(400);

/** Draws TeX that a person wrote. Null where it is broken, blocked or too large: show its source instead. */
export function drawAuthorTex(tex: string, display: boolean): AuthorFormula | null {
  const key = `${display} ${tex}`;
  const known = drawn.get(key);
  if (known !== undefined) return known;
  const formula = drawGuarded(tex, display);
  drawn.set(key, formula);
  return formula;
}
