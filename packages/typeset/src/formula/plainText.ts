import { attributeOf, characterOf, childrenOf, type SvgNode, textOf } from './mathjax';

const RAISED: Readonly<Record<string, string>> = { '2': '²', '3': '³', '′': '′', '″': '″', '‴': '‴' };
const SPACED = /^[=≈≠<>≤≥⇒⇔→∈+−±]$/;

const grouped = (text = ''): string => (/^(\d+|.)$/.test(text.trim()) ? text.trim() : `(${text.trim()})`);
const raised = (text = ''): string => RAISED[text] ?? `^${grouped(text)}`;

/** The font's italic letters have code points of their own, which screen readers spell out at length. */
const upright = (character: string): string => (character.length > 1 ? character.normalize('NFKC') : character);

function read(node: SvgNode): string {
  if (node.kind === 'path') return upright(characterOf(node));
  if (node.kind === 'text') return textOf(node);
  const parts = childrenOf(node).map(read);
  const [first = '', second, third] = parts;
  switch (attributeOf(node, 'data-mml-node')) {
    case 'mo':
      return SPACED.test(first) ? ` ${first} ` : parts.join('');
    case 'mfrac':
      return `${grouped(first)}/${grouped(second)}`;
    case 'msup':
      return first + raised(second);
    case 'msub':
    case 'munder':
      return `${first}_${grouped(second)}`;
    case 'msubsup':
      return `${first}_${grouped(third)}${raised(second)}`;
    case 'msqrt':
      return `√${grouped(second)}`;
    case 'mroot':
      return `${raised(second)}√${grouped(third)}`;
    case 'mtr':
      return parts.join(' ');
    case 'mtable':
      return parts.filter(Boolean).join('; ');
    default:
      return parts.join('');
  }
}

/** A drawn formula on one line of Unicode. */
export const plainTextOf = (svg: SvgNode): string => read(svg).replace(/\s+/g, ' ').trim();
