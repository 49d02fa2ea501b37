import { COEFFICIENT_NAMES, type Cubic } from '@curve-sketch/core/algebra';
import { analyse } from '@curve-sketch/core/analysis';
import { parseAnswer, parseCoefficients, parseTerm, type ParsedTerm } from '@curve-sketch/core/input';
import { toNumber } from '@curve-sketch/core/number';
import { matchesExpected, type TaskType } from '@curve-sketch/core/practice';
import * as v from 'valibot';
import { coefficientsOf, type ExerciseTask, IdSchema, sameCubic } from '../documents';
import { Unreadable } from './problems';
import { type Cells } from './table';
import { type Column, DIFFICULTY_WORDS, readerOf, TASK_WORDS } from './vocabulary';

export type RowTask = Omit<ExerciseTask, 'id'> & { readonly id: string | undefined };

const difficultyNamed = readerOf(DIFFICULTY_WORDS);
const taskNamed = readerOf(TASK_WORDS);

/** What spreadsheets make of a typed 1/3 or 1.5: 01. Mrz, 3-Jan, Jan 50, 01.03.2027, 1/3/27. */
const DATE = /^(\d{1,2}[. -]+\p{L}{3,9}\.?|\p{L}{3,9}[. -]+\d{2,4}|\d{1,4}([./-])\d{1,2}\2\d{1,4})$/u;
const MAX_EXPECTED_LENGTH = 500;

function required(cells: Cells, column: Column): string {
  const text = cells[column];
  if (!text) throw new Unreadable({ code: 'noValue', column });
  return text;
}

function readId(text: string | undefined): string | undefined {
  if (text && !v.is(IdSchema, text)) throw new Unreadable({ code: 'rule', rule: 'badId' });
  return text || undefined;
}

function readTerm(text: string): ParsedTerm {
  const parsed = parseTerm(text);
  if (!parsed.ok) throw new Unreadable({ code: 'refused', column: 'term', detail: text, refusal: parsed.refusal });
  return parsed.value;
}

/** An empty b, c or d counts as 0. A row that ends before that cell may have been cut off, and does not. */
function readCoefficients(cells: Cells): Cubic {
  const texts = { a: required(cells, 'a'), b: '', c: '', d: '' };
  for (const column of COEFFICIENT_NAMES) {
    const text = cells[column];
    if (text === undefined) throw new Unreadable({ code: 'noValue', column });
    if (DATE.test(text)) throw new Unreadable({ code: 'becameDate', column, detail: text });
    // Accounting formats write −6 as (6), and mathematics reads that as 6.
    if (/^\([\d.,]+\)$/.test(text)) throw new Unreadable({ code: 'bracketed', column, detail: text });
    texts[column] = text;
  }
  const parsed = parseCoefficients(texts);
  if (parsed.ok) return parsed.value;
  const column = COEFFICIENT_NAMES.find((name) => parsed.refusals[name]) ?? 'a';
  throw new Unreadable({ code: 'refused', column, detail: texts[column], refusal: parsed.refusal });
}

/** A term that stands alone is kept only if it says more than its coefficients, by its brackets or its order. */
function readFunction(cells: Cells): { cubic: Cubic; term?: string } {
  const { term } = cells;
  if (!term && cells.a !== undefined) return { cubic: readCoefficients(cells) };
  const { cubic, written } = readTerm(required(cells, 'term'));
  if (!COEFFICIENT_NAMES.some((name) => cells[name])) return written ? { cubic, term } : { cubic };
  const fromCoefficients = readCoefficients(cells);
  if (!sameCubic(cubic, fromCoefficients)) throw new Unreadable({ code: 'rule', rule: 'termDiffers' });
  return { cubic: fromCoefficients, term };
}

function numberIn(text: string): number {
  if (Number.isFinite(Number(text))) return Number(text);
  const parsed = parseAnswer(text);
  return parsed.ok ? toNumber(parsed.value) : NaN;
}

/** Answers are computed, so those in a file are only checked. A comma may part them or be a decimal comma. */
function checkExpected(text: string, cubic: Cubic, taskType: TaskType): void {
  const list = text.replace(/[[\]{}]/g, '');
  const analysis = analyse(cubic);
  const matches = (separator: RegExp): boolean =>
    matchesExpected(analysis, taskType, list.split(separator).filter(Boolean).map(numberIn));
  if (list.length > MAX_EXPECTED_LENGTH || ![/\s*[;|]\s*|,?\s+/, /[,;|\s]+/].some(matches)) {
    throw new Unreadable({ code: 'rule', rule: 'wrongExpected' });
  }
}

export function readRow(cells: Cells): RowTask {
  const id = readId(cells.id);
  const difficulty = difficultyNamed(required(cells, 'difficulty'));
  if (!difficulty) throw new Unreadable({ code: 'unknownDifficulty', detail: cells.difficulty });
  const taskType = taskNamed(required(cells, 'taskType'));
  if (!taskType) throw new Unreadable({ code: 'unknownTask', detail: cells.taskType });
  const { cubic, ...written } = readFunction(cells);
  if (cells.expected) checkExpected(cells.expected, cubic, taskType);
  return { id, difficulty, ...coefficientsOf(cubic), ...written, taskType };
}
