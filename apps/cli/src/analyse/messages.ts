import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  startWithoutNewton: {
    en: 'A start value belongs to --method newton.',
    de: 'Ein Startwert gehört zu --method newton.',
  },
  badRange: {
    en: 'Write a range from the smaller number to the larger, as in -3..2.',
    de: 'Schreibe einen Bereich von der kleineren zur größeren Zahl, etwa -3..2.',
  },
  badTable: {
    en: 'A table needs a range, a positive step and at most {rows} rows.',
    de: 'Eine Tabelle braucht einen Bereich, eine positive Schrittweite und höchstens {rows} Zeilen.',
  },
  line: { en: 'Line {number}: {message}', de: 'Zeile {number}: {message}' },
  expansion: { en: 'Standard form', de: 'Normalform' },
  unavailable: {
    en: '{method} cannot be used: {reason}.',
    de: '{method} ist nicht möglich: {reason}.',
  },
} satisfies Catalogue;
