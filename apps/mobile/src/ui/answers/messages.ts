import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  check: { en: 'Check', de: 'Prüfen' },
  right: { en: 'Correct', de: 'Richtig' },
  wrong: { en: 'Incorrect', de: 'Falsch' },
  unreadable: {
    en: 'Not checked: look at the marked fields.',
    de: 'Nicht geprüft: Sieh dir die markierten Felder an.',
  },
  empty: { en: 'Fill in this field.', de: 'Fülle dieses Feld aus.' },
  unchosen: { en: 'Choose one of the two.', de: 'Wähle eins von beiden.' },
  fieldProblem: { en: '{field}: {problem}', de: '{field}: {problem}' },
  add: { en: 'Add another', de: 'Weitere Antwort' },
  remove: { en: 'Remove {row}', de: '{row} entfernen' },
  none: { en: 'There are none', de: 'Es gibt keine' },
  max: { en: 'Maximum', de: 'Hochpunkt' },
  min: { en: 'Minimum', de: 'Tiefpunkt' },
  x: { en: '{row}, x', de: '{row}, x' },
  y: { en: '{row}, y', de: '{row}, y' },
  kind: { en: '{row}, kind', de: '{row}, Art' },
  derivativesRow: {
    en: '{n, select, 1 {First} 2 {Second} other {Third}} derivative',
    de: '{n, select, 1 {Erste} 2 {Zweite} other {Dritte}} Ableitung',
  },
  zerosRow: { en: 'Zero {n}', de: 'Nullstelle {n}' },
  extremaRow: { en: 'Extremum {n}', de: 'Extrempunkt {n}' },
  inflectionRow: { en: 'Inflection point {n}', de: 'Wendepunkt {n}' },
  infinityRow: {
    en: 'As x → {n, select, 1 {−∞} other {+∞}}, f(x) tends to',
    de: 'Für x → {n, select, 1 {−∞} other {+∞}} strebt f(x) gegen',
  },
  solutionRow: { en: 'Solution {n}', de: 'Lösung {n}' },
  resultRow: { en: 'Your result', de: 'Dein Ergebnis' },
  toStep: { en: 'Go to that step', de: 'Zu diesem Schritt' },
} satisfies Catalogue;
