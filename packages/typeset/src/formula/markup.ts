import { type Drawing, EM, pathOf, setInline, setLines, viewBoxOf } from '../drawing';
import { element, escaped } from '../markup';
import { drawAuthorTex } from './authorTex';

const inEm = (length: number): string => `${(length / EM).toFixed(3)}em`;

/** An inline `svg` element that takes the size and colour of the text around it and stands on its baseline. */
export function svgMarkup(drawing: Drawing, label: string): string {
  const letters = drawing.letters.map(({ x, y, size, text }) =>
    element('text', { x, y, 'font-size': size, 'font-family': 'serif' }, escaped(text)),
  );
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    role: 'img',
    'aria-label': label,
    viewBox: viewBoxOf(drawing),
    width: inEm(drawing.width),
    height: inEm(drawing.ascent + drawing.depth),
    fill: 'currentColor',
    overflow: 'visible',
    style: `vertical-align:${inEm(-drawing.depth)}`,
  };
  return element('svg', attributes, `<path d="${pathOf(drawing)}"/>`, ...letters);
}

/** The author's TeX as markup, or null where it cannot be drawn. A display formula breaks to fit `widthInEm`. */
export function texToSvg(tex: string, { display = false, widthInEm = Infinity } = {}): string | null {
  const formula = drawAuthorTex(tex, display);
  if (!formula) return null;
  return svgMarkup(display ? setLines([formula.row], widthInEm * EM) : setInline(formula.row), formula.text);
}
