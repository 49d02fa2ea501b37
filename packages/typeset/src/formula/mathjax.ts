import './navigatorShim';
import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import { type LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

export type SvgNode = LiteElement;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const typesetter = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    maxMacros: 500,
    formatError: (_: unknown, error: { message: string }) => {
      throw new SyntaxError(error.message);
    },
  }),
  // MathJax's own line breaks fall inside products.
  OutputJax: new SVG({ fontData: MathJaxTexFont, fontCache: 'none', linebreaks: { inline: false } }),
});

export const childrenOf = (node: SvgNode): SvgNode[] =>
  node.children.filter((child): child is SvgNode => 'children' in child);

export const attributeOf = (node: SvgNode, name: string): string | undefined => node.attributes[name];

/** The character that a glyph draws, or '' for any other node. */
export function characterOf(node: SvgNode): string {
  const code = attributeOf(node, 'data-c');
  return code ? String.fromCodePoint(parseInt(code, 16)) : '';
}

export const textOf = (node: SvgNode): string => adaptor.textContent(node);

/** The `svg` element for some TeX. Throws where the TeX is broken. */
export function convert(tex: string, display: boolean): SvgNode {
  const [svg, ...more] = childrenOf(typesetter.convert(tex, { display }) as SvgNode);
  if (!svg || more.length > 0) throw new SyntaxError(`${tex} is not one formula`);
  return svg;
}
