import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  analysis: { en: 'Curve analysis', de: 'Kurvendiskussion' },
  expansion: { en: 'Standard form', de: 'Normalform' },
  more: { en: 'More about this function', de: 'Mehr über diese Funktion' },
  worksheet: { en: 'Worksheet', de: 'Arbeitsblatt' },
  key: { en: 'Answer key', de: 'Lösungen' },
  name: { en: 'Name', de: 'Name' },
  date: { en: 'Date', de: 'Datum' },
} satisfies Catalogue;
