import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  unreadable: { en: 'This function cannot be analysed', de: 'Diese Funktion lässt sich nicht untersuchen' },
  correct: { en: 'Correct the function', de: 'Funktion korrigieren' },
  enter: { en: 'Enter a function', de: 'Funktion eingeben' },
} satisfies Catalogue;
