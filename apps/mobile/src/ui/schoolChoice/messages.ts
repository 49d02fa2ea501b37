import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  quadratic: { en: 'Solve quadratics with the', de: 'Quadratische Gleichungen lösen mit' },
  pq: { en: 'pq formula', de: 'pq-Formel' },
  abc: { en: 'abc formula', de: 'abc-Formel' },
  division: { en: 'Divide out a zero by', de: 'Nullstelle abspalten mit' },
  horner: { en: 'Horner table', de: 'Horner-Schema' },
  long: { en: 'Long division', de: 'Polynomdivision' },
  extremumTest: { en: 'Tell maximum from minimum by', de: 'Hoch- oder Tiefpunkt entscheiden mit' },
  secondDerivative: { en: 'Second derivative', de: '2. Ableitung' },
  signChange: { en: 'Sign change', de: 'Vorzeichenwechsel' },
} satisfies Catalogue;
