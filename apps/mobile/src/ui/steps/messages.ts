import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  horner: { en: 'Horner table', de: 'Horner-Schema' },
  division: { en: 'Long division', de: 'Polynomdivision' },
  newton: { en: 'Iteration table', de: 'Iterationstabelle' },
  signs: { en: 'Sign table', de: 'Vorzeichentabelle' },
  values: { en: 'Table of values', de: 'Wertetabelle' },
  scrolls: { en: 'The table continues to the right →', de: 'Die Tabelle geht rechts weiter →' },
} satisfies Catalogue;
