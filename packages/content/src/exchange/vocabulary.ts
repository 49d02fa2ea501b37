import { type CoefficientName } from '@curve-sketch/core/algebra';
import { type Difficulty, type TaskType } from '@curve-sketch/core/practice';
import { type Language } from '@curve-sketch/language/catalogue';

export type Column = 'id' | 'difficulty' | 'taskType' | 'term' | CoefficientName | 'expected' | 'version';

/** The words of a file. Either language is read; the first word of each is the one that an export writes. */
export type Vocabulary<Meaning extends string> = Record<Meaning, Record<Language, readonly [string, ...string[]]>>;

export const COLUMNS: Vocabulary<Column> = {
  id: { en: ['id', 'exercise id'], de: ['Kennung', 'Aufgaben-ID'] },
  difficulty: { en: ['difficulty', 'level'], de: ['Schwierigkeit', 'Schwierigkeitsgrad', 'Niveau', 'Stufe'] },
  taskType: { en: ['taskType', 'task', 'type'], de: ['Aufgabentyp', 'Aufgabenart', 'Aufgabe', 'Typ'] },
  term: { en: ['function', 'term', 'f(x)'], de: ['Funktion', 'Funktionsterm', 'Funktionsgleichung'] },
  a: { en: ['a'], de: ['a'] },
  b: { en: ['b'], de: ['b'] },
  c: { en: ['c'], de: ['c'] },
  d: { en: ['d'], de: ['d'] },
  expected: { en: ['expected', 'answer', 'answers'], de: ['Lösung', 'Lösungen'] },
  version: { en: ['version'], de: ['Version'] },
};

export const DIFFICULTY_WORDS: Vocabulary<Difficulty> = {
  easy: { en: ['easy'], de: ['leicht', 'einfach'] },
  medium: { en: ['medium'], de: ['mittel', 'mittelschwer'] },
  hard: { en: ['hard', 'difficult'], de: ['schwer', 'schwierig'] },
};

export const TASK_WORDS: Vocabulary<TaskType> = {
  derivatives: { en: ['derivatives', 'derivative'], de: ['Ableitungen', 'Ableitung'] },
  zeros: { en: ['zeros', 'zeroes', 'roots'], de: ['Nullstellen'] },
  extrema: {
    en: ['extrema', 'extreme points', 'turning points'],
    de: ['Extrempunkte', 'Extremwerte', 'Extremstellen'],
  },
  inflection: { en: ['inflection', 'inflection point', 'point of inflection'], de: ['Wendepunkt', 'Wendepunkte'] },
  infinity: {
    en: ['infinity', 'behaviour at infinity', 'limits'],
    de: ['Grenzverhalten', 'Verhalten im Unendlichen', 'Globalverhalten'],
  },
  full: { en: ['full', 'full analysis'], de: ['Kurvendiskussion', 'vollständig'] },
};

const plain = (word: string): string =>
  word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ä/g, 'ae')
    .replace(/ö/g, 'oe')
    .replace(/[\s\u200b\ufeff_\-:.*="]/g, '');

/** Looks words up whatever their case, spacing or punctuation. */
export function readerOf<Meaning extends string>(words: Vocabulary<Meaning>): (word: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning of Object.keys(words) as Meaning[]) {
    for (const word of [...words[meaning].en, ...words[meaning].de]) meanings.set(plain(word), meaning);
  }
  return (word) => meanings.get(plain(word));
}

export const usualWords = <Meaning extends string>(words: Vocabulary<Meaning>, language: Language): string[] =>
  (Object.keys(words) as Meaning[]).map((meaning) => words[meaning][language][0]);
