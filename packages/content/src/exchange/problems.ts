import { type Refusal } from '@curve-sketch/core/input';
import { type Catalogue, type Language, translate, usualLocale } from '@curve-sketch/language/catalogue';
import { refusalText } from '@curve-sketch/language/refusals';
import { problemText } from '../api';
import { LIMITS, type ProblemCode } from '../documents';
import { type Column, COLUMNS, DIFFICULTY_WORDS, TASK_WORDS, usualWords } from './vocabulary';

const messages = {
  fileTooLarge: { en: 'The file is larger than {megabytes} MB.', de: 'Die Datei ist größer als {megabytes} MB.' },
  notUtf8: {
    en: 'The file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
    de: 'Die Datei ist kein UTF-8-Text. Speichere sie in deiner Tabellenkalkulation als „CSV UTF-8“.',
  },
  badJson: {
    en: 'The file starts like JSON, but is cut off or has a typing error: {detail}',
    de: 'Die Datei beginnt wie JSON, ist aber unvollständig oder enthält einen Tippfehler: {detail}',
  },
  notAList: {
    en: 'The JSON has to be a list of exercises.',
    de: 'Die JSON-Datei muss eine Liste von Aufgaben enthalten.',
  },
  noHeader: {
    en: 'No header row was found. It needs the columns “difficulty”, “task” and “function” (or a, b, c, d).',
    de: 'Es fehlt die Kopfzeile. Sie braucht die Spalten „Schwierigkeit“, „Aufgabentyp“ und „Funktion“ (oder a, b, c, d).',
  },
  noExercises: { en: 'The file holds no exercises.', de: 'Die Datei enthält keine Aufgaben.' },
  missingColumn: { en: 'The column “{column}” is missing.', de: 'Die Spalte „{column}“ fehlt.' },
  repeatedColumn: {
    en: 'Two columns stand for “{column}”. Remove or rename one.',
    de: 'Zwei Spalten stehen für „{column}“. Lösche eine oder benenne sie um.',
  },
  openQuote: {
    en: 'A quotation mark in row {detail} is not closed properly.',
    de: 'Ein Anführungszeichen in Zeile {detail} wird nicht richtig geschlossen.',
  },
  extraCells: {
    en: 'The row has more cells than the header. If commas part the cells, a decimal comma needs quotation marks.',
    de: 'Die Zeile hat mehr Zellen als die Kopfzeile. Wenn Kommas die Zellen trennen, braucht ein Dezimalkomma Anführungszeichen.',
  },
  noValue: { en: 'There is no value for “{column}”.', de: 'Für „{column}“ fehlt der Wert.' },
  unknownDifficulty: {
    en: '“{detail}” is not a difficulty. Write one of: {difficulties}.',
    de: '„{detail}“ ist keine Schwierigkeit. Möglich sind: {difficulties}.',
  },
  unknownTask: {
    en: '“{detail}” is not a task. Write one of: {tasks}.',
    de: '„{detail}“ ist kein Aufgabentyp. Möglich sind: {tasks}.',
  },
  becameDate: {
    en: '{column} is “{detail}”: the spreadsheet seems to have made a date of a number. Format the column as text and type it again.',
    de: '{column} ist „{detail}“: Die Tabellenkalkulation hat wohl aus einer Zahl ein Datum gemacht. Formatiere die Spalte als Text und gib sie neu ein.',
  },
  bracketed: {
    en: '{column} is “{detail}”. Write a negative number with a minus sign, and any number without brackets.',
    de: '{column} ist „{detail}“. Schreibe negative Zahlen mit Minus und alle Zahlen ohne Klammern.',
  },
  refused: { en: '{column} “{detail}”: {reason}', de: '{column} „{detail}“: {reason}' },
} satisfies Catalogue;

/** What is wrong with a file or with one row. `detail` is what stood there. */
export type ImportProblem =
  | { readonly code: 'rule'; readonly rule: ProblemCode }
  | {
      readonly code: keyof typeof messages;
      readonly column?: Column;
      readonly detail?: string;
      readonly refusal?: Refusal;
    };

const SHOWN_CHARACTERS = 80;

/** One short line, which cannot steer a terminal either. */
export const excerpt = (text: string): string =>
  text.slice(0, SHOWN_CHARACTERS).replace(/\p{Cc}/gu, ' ') + (text.length > SHOWN_CHARACTERS ? '…' : '');

export function importProblemText(problem: ImportProblem, language: Language): string {
  if (problem.code === 'rule') return problemText(problem.rule, language);
  const { code, column, detail = '', refusal } = problem;
  return translate(messages[code], language, {
    column: column ? COLUMNS[column][language][0] : '',
    detail: excerpt(detail),
    reason: refusal ? refusalText(refusal, usualLocale(language)).replace(/\p{Cc}/gu, ' ') : '',
    megabytes: LIMITS.importBytes / 2 ** 20,
    difficulties: usualWords(DIFFICULTY_WORDS, language).join(', '),
    tasks: usualWords(TASK_WORDS, language).join(', '),
  });
}

/** Ends the reading of one row, or of the file, from however deep. It never leaves this folder. */
export class Unreadable extends Error {
  constructor(readonly problem: ImportProblem) {
    super(problem.code);
  }
}

export function problemIn(error: unknown): ImportProblem {
  if (error instanceof Unreadable) return error.problem;
  throw error;
}
