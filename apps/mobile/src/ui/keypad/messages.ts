import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  keypad: { en: 'Keypad', de: 'Tastenfeld' },
  backspace: { en: 'Backspace', de: 'Rücktaste' },
  left: { en: 'Cursor left', de: 'Cursor nach links' },
  right: { en: 'Cursor right', de: 'Cursor nach rechts' },
  enter: { en: 'Enter', de: 'Eingabetaste' },
  hide: { en: 'Hide keypad', de: 'Tastenfeld ausblenden' },
  comma: { en: 'Decimal comma', de: 'Komma' },
  point: { en: 'Decimal point', de: 'Dezimalpunkt' },
  minus: { en: 'Minus', de: 'Minus' },
  plus: { en: 'Plus', de: 'Plus' },
  times: { en: 'Times', de: 'Mal' },
  over: { en: 'Fraction bar', de: 'Bruchstrich' },
  open: { en: 'Open bracket', de: 'Klammer auf' },
  close: { en: 'Close bracket', de: 'Klammer zu' },
  root: { en: 'Square root', de: 'Wurzel' },
  x: { en: 'x', de: 'x' },
  x2: { en: 'x squared', de: 'x Quadrat' },
  x3: { en: 'x cubed', de: 'x hoch drei' },
  squared: { en: 'Squared', de: 'Hoch zwei' },
  cubed: { en: 'Cubed', de: 'Hoch drei' },
} satisfies Catalogue;
