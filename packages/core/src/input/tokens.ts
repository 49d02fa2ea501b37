import { plainText } from './characters';
import { characterCount, INPUT_LIMITS, refuse, type Span } from './refusal';

type Mark = '+' | '-' | '*' | '/' | ':' | '^' | '=' | '(' | ')' | '↦' | "'" | '.' | '∈' | '√';

/**
 * One character each, so that a pattern can match a row of tokens: `n` a number, `v` a fraction in one piece such as ½,
 * `l` a letter, `s` a superscript, `_` an index, `F` TeX's \frac, `.` punctuation.
 */
export type TokenKind = Mark | 'n' | 'v' | 'l' | 's' | '_' | 'F';

export interface Token extends Span {
  readonly kind: TokenKind;
  /** In ASCII. Numbers have a point. */
  readonly text: string;
  readonly afterSpace: boolean;
}

type Reading = readonly [TokenKind, string?] | null;
type Rule = readonly [RegExp, (text: string, span: Span) => Reading];

const FRACTION_SIGNS = '½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅐⅛⅜⅝⅞⅑⅒';
const FRACTIONS = '1/2 1/3 2/3 1/4 3/4 1/5 2/5 3/5 4/5 1/6 5/6 1/7 1/8 3/8 5/8 7/8 1/9 1/10'.split(' ');
const SHIFTED = '⁰¹²³⁴⁵⁶⁷⁸⁹₀₁₂₃₄₅₆₇₈₉';

const levelled = (text: string): string =>
  text.replace(/[^/]/g, (character) => (character === '⁻' ? '-' : String(SHIFTED.indexOf(character) % 10)));

const TEX_LAYOUT = /^(left|right|[bB]igg?[lr]?|q?quad|(display|text)style|math(rm|it|bf|bb)|text)$/;
const WORDS = new Map<string, TokenKind>([
  ['cdot', '*'],
  ['times', '*'],
  ['ast', '*'],
  ['div', '/'],
  ['colon', ':'],
  ['approx', '='],
  ['mapsto', '↦'],
  ['to', '↦'],
  ['rightarrow', '↦'],
  ['in', '∈'],
  ['frac', 'F'],
  ['dfrac', 'F'],
  ['tfrac', 'F'],
  ['sqrt', '√'],
]);

function readCommand(text: string, span: Span): Reading {
  const name = text.slice(1);
  if (name === 'pm') refuse('plusMinus', span);
  return TEX_LAYOUT.test(name) ? null : [WORDS.get(name) ?? refuse('unknownWord', span)];
}

function readNumber(text: string, span: Span): Reading {
  const digits = text.replace(/[{}]/g, '').replace(/,/g, '.').toLowerCase();
  if (digits.indexOf('.') !== digits.lastIndexOf('.')) refuse('badNumber', span);
  // Hardly anyone writes 1 as 1.000, and many write 1000 so. 1.125 and 2.500 are taken as decimals.
  if (/^[1-9]\d{0,2}\.000$/.test(digits)) {
    refuse('ambiguousNumber', span, { small: digits.slice(0, -4), large: digits.replace('.', '') });
  }
  return ['n', digits];
}

const NUMBER = /(?:\d|(?:[.,]|\{[.,]\})(?=\d))+/y;

/** Tried in order. */
const RULES: readonly Rule[] = [
  [/(?:[\s$~]|\\[,;:! ()[\]])+/y, () => null],
  [NUMBER, readNumber],
  [/sqrt|wurzel|√/iy, () => ['√']],
  [/(?!([a-z])\1\1)[a-zäöüß]{3,}|ln|lg|pi/iy, (_, span) => refuse('unknownWord', span)],
  [/[a-z]/iy, (text) => ['l', text.toLowerCase()]],
  [/\*\*|\^/y, () => ['^']],
  [/\|?-+>|↦/y, () => ['↦']],
  [/[:=]?=/y, () => ['=']],
  [/[-+*/:'∈]/y, (text) => [text as Mark]],
  [/\\?\{|[([]/y, (text) => ['(', text.slice(-1)]],
  [/\\?\}|[)\]]/y, (text) => [')', text.slice(-1)]],
  [/[.,;]/y, () => ['.']],
  [/[⁰¹²³⁴-⁹]+\/[₀-₉]+/y, (text) => ['v', levelled(text)]],
  [/⁻?[⁰¹²³⁴-⁹]+/y, (text) => ['s', levelled(text)]],
  [/[₀-₉]+|_[a-z\d]|_\{[a-z\d]+\}/iy, () => ['_']],
  [/[¼-¾⅐-⅞]/y, (text) => ['v', FRACTIONS[FRACTION_SIGNS.indexOf(text)]]],
  [/\\[dt]?frac\s*\d\s*\d/y, (text) => ['v', text.replace(/\D*(\d)\s*(\d)/, '$1/$2')]],
  [/\\sqrt\[|[∛∜]/y, (_, span) => refuse('unsupportedRoot', span)],
  [/\\[a-z]+/iy, readCommand],
  [/[±∓]/y, (_, span) => refuse('plusMinus', span)],
];

/** Where there is no variable, the e of a spreadsheet's 1E-04 cannot be one. */
const NUMBER_RULES: readonly Rule[] = [
  [new RegExp(`${NUMBER.source}e[+-]?\\d{1,2}(?!\\d)`, 'iy'), readNumber],
  ...RULES,
];

function matchesAt(pattern: RegExp, text: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(text);
}

export function tokenize(typed: string, expecting: 'term' | 'number'): Token[] {
  const { characters } = INPUT_LIMITS;
  if (typed.length > 2 * characters || (typed.length > characters && characterCount(typed) > characters)) {
    refuse('tooLong');
  }
  const { plain, offsets } = plainText(typed);
  const rules = expecting === 'term' ? RULES : NUMBER_RULES;
  const tokens: Token[] = [];
  let afterSpace = false;
  for (let offset = 0; offset < plain.length;) {
    const start = offsets[offset] ?? 0;
    const rule = rules.find(([pattern]) => matchesAt(pattern, plain, offset));
    if (!rule) {
      const code = typed.codePointAt(start) ?? 0;
      const unicode = `U+${code.toString(16).toUpperCase().padStart(4, '0')}`;
      return refuse('unknownCharacter', { start, end: start + String.fromCodePoint(code).length }, { unicode });
    }
    const next = rule[0].lastIndex;
    const end = offsets[next] ?? typed.length;
    const reading = rule[1](plain.slice(offset, next), { start, end });
    if (reading) tokens.push({ kind: reading[0], text: reading[1] ?? '', start, end, afterSpace });
    afterSpace = !reading;
    offset = next;
  }
  return tokens;
}
