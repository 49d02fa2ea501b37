export type Command = 'backspace' | 'left' | 'right' | 'enter' | 'hide';
export type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`;
export type Sign =
  | 'separator'
  | 'minus'
  | 'plus'
  | 'times'
  | 'over'
  | 'open'
  | 'close'
  | 'root'
  | 'x'
  | 'x2'
  | 'x3'
  | 'squared'
  | 'cubed';
export type KeyName = Command | Digit | Sign;

/** What each sign types. The separator depends on the student's setting. */
export const signTexts: Readonly<Record<Exclude<Sign, 'separator'>, string>> = {
  minus: '−',
  plus: '+',
  times: '·',
  over: '/',
  open: '(',
  close: ')',
  root: '√',
  x: 'x',
  x2: 'x²',
  x3: 'x³',
  squared: '²',
  cubed: '³',
};

/** A key that is named twice in a row is twice as wide. */
export const layouts = {
  number: [
    ['7', '8', '9', 'over', 'backspace'],
    ['4', '5', '6', 'minus', 'hide'],
    ['1', '2', '3', 'left', 'right'],
    ['0', '0', 'separator', 'enter', 'enter'],
  ],
  answer: [
    ['root', '7', '8', '9', 'over', 'backspace'],
    ['open', '4', '5', '6', 'times', 'left'],
    ['close', '1', '2', '3', 'minus', 'right'],
    ['hide', '0', '0', 'separator', 'plus', 'enter'],
  ],
  term: [
    ['x3', 'open', '7', '8', '9', 'over', 'backspace'],
    ['x2', 'close', '4', '5', '6', 'times', 'left'],
    ['x', 'squared', '1', '2', '3', 'minus', 'right'],
    ['hide', 'cubed', '0', '0', 'separator', 'plus', 'enter'],
  ],
} as const satisfies Record<string, readonly (readonly KeyName[])[]>;

export type KeypadLayout = keyof typeof layouts;
