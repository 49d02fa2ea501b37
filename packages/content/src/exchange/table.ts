import { COEFFICIENT_NAMES } from '@curve-sketch/core/algebra';
import Papa from 'papaparse';
import { LIMITS } from '../documents';
import { type ImportProblem, Unreadable } from './problems';
import { unprotectText } from './textCells';
import { type Column, COLUMNS, readerOf } from './vocabulary';

export type Cells = Partial<Record<Column, string>>;

export interface TableRow {
  /** The spreadsheet's row number, or the place in a JSON list. Both count from 1. */
  readonly row: number;
  readonly cells: Cells;
  readonly problem?: ImportProblem;
}

export interface Table {
  readonly rows: readonly TableRow[];
  readonly ignoredColumns: readonly string[];
}

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const columnNamed = readerOf(COLUMNS);

const knownColumns = (cells: readonly string[]): number =>
  new Set(cells.flatMap((cell) => columnNamed(cell) ?? [])).size;

function requireRoom(rows: number): void {
  if (rows > LIMITS.exercises) throw new Unreadable({ code: 'rule', rule: 'tooMany' });
}

/** Decimal commas make counting separators unreliable. The right one is that which brings out a header. */
function findHeader(text: string): { delimiter: string; index: number } | null {
  let best = { delimiter: '', index: -1, known: 1 };
  for (const delimiter of DELIMITERS) {
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS }).data.forEach(
      (cells, index) => {
        const known = knownColumns(cells);
        if (known > best.known) best = { delimiter, index, known };
      },
    );
  }
  return best.index < 0 ? null : best;
}

/** All four coefficients or none: a misspelt heading must not turn its column into zeros. */
function columnProblem(columns: readonly (Column | undefined)[]): ImportProblem | undefined {
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) return { code: 'repeatedColumn', column: repeated };
  const hasCoefficients = COEFFICIENT_NAMES.some((name) => columns.includes(name));
  const needed: Column[] = ['difficulty', 'taskType', ...(hasCoefficients ? COEFFICIENT_NAMES : ['term' as const])];
  const missing = needed.find((column) => !columns.includes(column));
  return missing && { code: 'missingColumn', column: missing };
}

const cellsOf = (columns: readonly (Column | undefined)[], values: readonly (string | undefined)[]): Cells =>
  Object.fromEntries(columns.flatMap((column, index) => (column ? [[column, values[index]]] : [])));

function readCsv(text: string, { delimiter, index }: { delimiter: string; index: number }): Table {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const [error] = errors;
  if (error) throw new Unreadable({ code: 'openQuote', detail: `${(error.row ?? 0) + 1}` });
  const header = data[index] ?? [];
  const columns = header.map(columnNamed);
  const problem = columnProblem(columns);
  if (problem) throw new Unreadable(problem);

  const rows: TableRow[] = [];
  for (let position = index + 1; position < data.length; position++) {
    const values = (data[position] ?? []).map(unprotectText);
    const repeatsHeader = columns.every((column, place) => columnNamed(values[place] ?? '') === column);
    if (values.every((value) => value === '') || repeatsHeader) continue;
    const overflows = values.slice(header.length).some((value) => value !== '');
    rows.push({
      row: position + 1,
      cells: cellsOf(columns, values),
      problem: overflows ? { code: 'extraCells' } : undefined,
    });
    requireRoom(rows.length);
  }
  return { rows, ignoredColumns: header.filter((name, place) => !columns[place] && name.trim() !== '') };
}

const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

const scalarText = (value: unknown): string => (typeof value === 'string' ? value.trim() : JSON.stringify(value));

/** A null is no value, where an empty cell would count as 0. */
function textOf(value: unknown): string | undefined {
  if (value === null) return undefined;
  if (Array.isArray(value)) return `[${value.map(scalarText).join('; ')}]`;
  return scalarText(value);
}

function readJson(json: unknown): Table {
  const list = Array.isArray(json) ? json : isRecord(json) && (json.exercises_v ?? json.exercises);
  if (!Array.isArray(list)) throw new Unreadable({ code: 'notAList' });
  requireRoom(list.length);
  const ignored = new Set<string>();
  const rows = list.map((item: unknown, index): TableRow => {
    const entries = isRecord(item) ? Object.entries(item) : [];
    const columns = entries.map(([name]) => columnNamed(name));
    for (const [name] of entries) if (!columnNamed(name)) ignored.add(name);
    const values = entries.map(([, value]) => textOf(value));
    return { row: index + 1, cells: cellsOf(columns, values), problem: columnProblem(columns) };
  });
  return { rows, ignoredColumns: [...ignored] };
}

function decode(bytes: Uint8Array): string {
  if (bytes.length > LIMITS.importBytes) throw new Unreadable({ code: 'fileTooLarge' });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Unreadable({ code: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Unreadable({ code: 'badJson', detail: error instanceof Error ? error.message : '' });
  }
}

/** The rows of a CSV or JSON file, as text by column. */
export function readTable(bytes: Uint8Array): Table {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (/^\s*(\{|\[\s*[{\]])/.test(text)) return readJson(parseJson(text));
  const header = findHeader(text);
  if (!header) throw new Unreadable({ code: text.trim() === '' ? 'noExercises' : 'noHeader' });
  return readCsv(text, header);
}
