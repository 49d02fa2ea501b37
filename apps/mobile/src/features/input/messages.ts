import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  analyse: { en: 'Analyse', de: 'Untersuchen' },
  clear: { en: 'Clear the function', de: 'Funktion leeren' },
  coefficient: { en: 'Coefficient {name}', de: 'Koeffizient {name}' },
  coefficientsHint: {
    en: 'Decimals or fractions. Empty counts as 0.',
    de: 'Dezimalzahl oder Bruch. Leer zählt als 0.',
  },
  term: { en: 'Or type the whole function', de: 'Oder gib den ganzen Term ein' },
  termPlaceholder: { en: 'e.g. x³ − 2x² + 4', de: 'z. B. x³ − 2x² + 4' },
  examples: { en: 'Try an example', de: 'Probier ein Beispiel' },
  symmetric: { en: 'Symmetric', de: 'Symmetrisch' },
  guessZero: { en: 'Guess a zero', de: 'Nullstelle raten' },
  doubleZero: { en: 'Double zero', de: 'Doppelte Nullstelle' },
  saddle: { en: 'Saddle point', de: 'Sattelpunkt' },
  entered: { en: 'Entered: {formula}', de: 'Eingetragen: {formula}' },
} satisfies Catalogue;
