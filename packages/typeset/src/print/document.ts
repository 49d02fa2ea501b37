import { type Language } from '@curve-sketch/language/catalogue';
import { element, escaped } from '../markup';
import { plotPalettes } from '../palette';

/** A page to print. Its styles apply only inside it, so it can also stand in another page. */
export interface PrintDocument {
  readonly title: string;
  readonly language: Language;
  readonly body: string;
  readonly styles: string;
}

/** In points, the unit that a phone's printer takes. */
export const A4 = { width: 595, height: 842, margin: 51 } as const;

const { ink, quiet, rule, outline, zero: accent } = plotPalettes.light;

// Nothing relies on a background, which browsers leave out by default and printers charge for.
const STYLES = `
@page { size: A4; margin: ${A4.margin}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${quiet} } }
.printed { color: ${ink}; font: 9.5pt/1.35 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
.printed :is(h1, h2, h3) { margin: 0; font-family: "Source Serif 4", Georgia, serif; font-weight: 600; break-after: avoid }
.printed h1 { font-size: 21pt; margin-bottom: 6pt }
.printed h2 { font-size: 13.5pt; padding: 14pt 0 3pt; border-bottom: 0.75pt solid ${ink} }
.printed h2 small { font: 9.5pt Helvetica, Arial, sans-serif; color: ${quiet}; margin-left: 8pt }
.printed h2.part { font-size: 17pt; padding-top: 22pt; border: 0 }
.printed p { margin: 0; color: ${quiet} }
.printed svg { max-width: 100%; height: auto }
.printed .formula { font-size: 11pt }
.printed .formula svg { display: block }
.printed .definition { font-size: 15pt }
.printed .whole, .printed tr, .printed figure { break-inside: avoid }
.printed figure { margin: 10pt 0 0; text-align: center }
.printed .row { display: flex; gap: 10pt; align-items: baseline; padding: 4pt 0; border-bottom: 0.5pt solid ${rule}; break-inside: avoid }
.printed .row > * { flex: 1; min-width: 0 }
.printed .row > .number { flex: 0 0 16pt; color: ${accent}; font-weight: 600 }
.printed .row > p { flex: 0 0 33% }
.printed .row > .formula { align-self: center }
.printed .result svg { outline: 0.5pt solid ${outline}; outline-offset: 2pt }
.printed .tabled { border: 0 }
.printed table { border-collapse: collapse; margin: 2pt 0 6pt 26pt; font-size: 10.5pt }
.printed :is(td, th) { padding: 2pt 7pt; text-align: right; font-weight: 400; white-space: nowrap }
.printed :is(td, th) svg { max-width: none }
.printed .ruled { border-top: 0.75pt solid ${ink} }
.printed .horner td:first-child { border-right: 0.75pt solid ${ink} }
.printed .division td { padding: 2pt 1pt }
.printed .signs :is(td, th) { text-align: center }
.printed :is(.newton, .values) td { font: 9pt "Times New Roman", serif; white-space: normal; border-top: 0.5pt solid ${rule} }
.printed .blanks { display: flex; gap: 18pt; margin: 12pt 0 8pt }
.printed .blanks p { flex: 1; border-bottom: 0.5pt solid ${outline} }
.printed .task { padding: 9pt 0 }
.printed .task p { color: inherit; font-size: 10.5pt; margin-bottom: 3pt }
.printed .task .row { border: 0; padding: 1pt 0 }
.printed .task .row p { color: ${quiet}; font-size: 9.5pt }
`;

export const printDocument = (title: string, language: Language, ...parts: readonly string[]): PrintDocument => ({
  title,
  language,
  styles: STYLES,
  body: element('article', { class: 'printed', lang: language }, element('h1', {}, escaped(title)), ...parts),
});

/** A file of its own, with no scripts and nothing to fetch. */
export const htmlOf = ({ title, language, body, styles }: PrintDocument): string =>
  '<!doctype html>' +
  element(
    'html',
    { lang: language },
    element(
      'head',
      {},
      '<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">',
      element('title', {}, escaped(title)),
      element('style', {}, 'body { margin: 0 }', styles),
    ),
    element('body', {}, body),
  );
