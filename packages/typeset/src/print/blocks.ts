import { type Cell, cellTex, cellText, type Claim, type Table, toTexRows, toText } from '@curve-sketch/core/formula';
import { type Finding, type Step } from '@curve-sketch/core/steps';
import { type Locale } from '@curve-sketch/language/catalogue';
import { say } from '@curve-sketch/language/steps';
import { EM, setLines } from '../drawing';
import { drawPiece, drawRows, svgMarkup } from '../formula';
import { element, escaped } from '../markup';

/** The width in em of the column that a step's formula stands in. A wider piece is scaled down by the page. */
const FORMULA_COLUMN = 26;
export const FULL_COLUMN = 32;

export function formulaBlock(claim: Claim, locale: Locale, name = 'formula', column = FORMULA_COLUMN): string {
  const drawing = setLines(drawRows(toTexRows(claim, locale)), column * EM);
  return element('div', { class: name }, svgMarkup(drawing, toText(claim, locale)));
}

export const paragraph = (text: string): string => element('p', {}, escaped(text));

export const numberInMargin = (number: number): string => element('span', { class: 'number' }, String(number));

function tableBlock({ kind, rows, ruledRows }: Table, locale: Locale): string {
  const hasHead = kind !== 'horner' && kind !== 'division';
  const isText = kind === 'newton' || kind === 'values';
  const content = (cell: Cell, row: number): string => {
    const text = cellText(cell, locale);
    return text === '' || (isText && row > 0) ? escaped(text) : svgMarkup(drawPiece(cellTex(cell, locale)), text);
  };
  // In a long division the line runs only below what was subtracted.
  const isRuled = (row: number, column: number): boolean => {
    const above = (rows[row - 1] ?? []).map(Boolean);
    const isBelow = column >= above.indexOf(true) && column <= above.lastIndexOf(true);
    return ruledRows.includes(row) && (kind !== 'division' || isBelow);
  };
  const [first = '', ...others] = rows.map((cells, row) => {
    const tag = hasHead && row === 0 ? 'th' : 'td';
    const attributes = (column: number): { class?: string } => (isRuled(row, column) ? { class: 'ruled' } : {});
    return element('tr', {}, ...cells.map((cell, column) => element(tag, attributes(column), content(cell, row))));
  });
  const body = hasHead ? [element('thead', {}, first), ...others] : [first, ...others];
  return element('table', { class: kind }, ...body);
}

/** A table of more rows may run on to the next page; all else stays in one piece. */
const LONGEST_WHOLE_TABLE = 16;

export function stepBlock({ say: sentence, claim, table, isResult }: Step, index: number, locale: Locale): string {
  const row = element(
    'div',
    { class: table ? 'row tabled' : 'row' },
    numberInMargin(index + 1),
    paragraph(say(sentence, locale)),
    formulaBlock(claim, locale, isResult ? 'formula result' : 'formula'),
  );
  if (!table) return row;
  const name = table.rows.length <= LONGEST_WHOLE_TABLE ? 'whole' : undefined;
  return element('div', { class: name }, row, tableBlock(table, locale));
}

export function findingBlock({ say: sentence, claim }: Finding, locale: Locale): string {
  const label = paragraph(say(sentence, locale));
  const parts = claim ? [label, formulaBlock(claim, locale)] : [element('div', {}, label)];
  return element('div', { class: 'row' }, ...parts);
}
