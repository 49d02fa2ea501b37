import { type Cell, cellTex, cellText, contains, type Table } from '@curve-sketch/core/formula';
import { type Locale } from '@curve-sketch/language/catalogue';
import { cellSpeech } from '@curve-sketch/language/notation';
import { type Drawing, EM, setLines } from '@curve-sketch/typeset/drawing';
import { type Typesetter } from '../formula/typesetter';

/** Lengths are in em, so that a table can shrink as a whole. */
export interface CellLayout {
  readonly text: string;
  /** The text, padded so that the decimal separators of its column stand below each other. */
  readonly padded: string;
  readonly spoken: string;
  readonly drawing?: Drawing;
  readonly width: number;
  /** Room on the right, where a cell above or below has a closing bracket. */
  readonly inset: number;
}

export interface TableLayout {
  readonly rows: readonly (readonly CellLayout[])[];
  readonly columnWidths: readonly number[];
  /** On each side of a cell. */
  readonly padding: number;
  readonly width: number;
}

/** The widest digit of the phones' serif faces. */
const CHARACTER_WIDTH = 0.57;
const BRACKET_WIDTH = { plain: 0.389, tall: 0.736 };
const FIGURE_SPACE = '\u2007';

export const isListOfNumbers = ({ kind }: Table): boolean => kind === 'newton' || kind === 'values';

const needsTypesetting = (cell: Cell): boolean =>
  cell !== null && 'value' in cell && contains(cell.value, ({ kind }) => kind === 'fraction' || kind === 'root');

const closesBracket = (cell: Cell | undefined): boolean => !!cell && 'after' in cell && cell.after !== undefined;

const wholeDigitsOf = (text: string): number => text.search(/[^−\d]|$/);

function layOutColumn(table: Table, column: number, locale: Locale, typesetter?: Typesetter): CellLayout[] {
  const cells = table.rows.map((row) => row[column] ?? null);
  const texts = cells.map((cell) => cellText(cell, locale));
  // Fifty rows of long decimals would be megabytes of outlines.
  const isPlainNumber = cells.map((cell, row) => row > 0 && isListOfNumbers(table) && !needsTypesetting(cell));
  const mostWholeDigits = Math.max(0, ...texts.filter((_, row) => isPlainNumber[row]).map(wholeDigitsOf));
  const bracket = cells.find(closesBracket);
  const bracketWidth = bracket ? BRACKET_WIDTH[needsTypesetting(bracket) ? 'tall' : 'plain'] : 0;

  return cells.map((cell, row) => {
    const text = texts[row] ?? '';
    const padded = isPlainNumber[row] ? FIGURE_SPACE.repeat(mostWholeDigits - wholeDigitsOf(text)) + text : text;
    const piece = cell && !isPlainNumber[row] ? typesetter?.drawPiece(cellTex(cell, locale)) : undefined;
    const inset = closesBracket(cell) ? 0 : bracketWidth;
    return {
      text,
      padded,
      inset,
      spoken: cellSpeech(cell, locale),
      drawing: piece && setLines([[[piece]]], Infinity),
      width: inset + (piece ? piece.width / EM : padded.length * CHARACTER_WIDTH),
    };
  });
}

export function layOutTable(table: Table, locale: Locale, typesetter?: Typesetter): TableLayout {
  const padding = table.kind === 'division' ? 0 : 0.5;
  const columns = (table.rows[0] ?? []).map((_, column) => layOutColumn(table, column, locale, typesetter));
  const columnWidths = columns.map((cells) => Math.max(...cells.map(({ width }) => width)) + 2 * padding);
  return {
    rows: table.rows.map((_, row) => columns.flatMap((cells) => cells[row] ?? [])),
    columnWidths,
    padding,
    width: columnWidths.reduce((sum, width) => sum + width, 0),
  };
}
