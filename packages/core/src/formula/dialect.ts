import { type Equation, type Mark, type PointName, type Relation } from './claim';
import { type Expr, type FunctionName, type Term } from './expression';

/** How one student reads mathematics. */
export interface Locale {
  readonly language: 'de' | 'en';
  readonly decimalSeparator: 'comma' | 'point';
}

/** The words of one printer. Where brackets and line breaks go is decided once, for all of them. */
export interface Dialect {
  readonly locale: Locale;
  /** Whether fractions and roots run along the line, and so need brackets of their own. */
  readonly linear: boolean;
  readonly hidden: string;
  readonly ellipsis: string;
  readonly listSeparator: string;
  readonly dividedBy: string;
  readonly inReals: string;
  readonly reals: string;
  number(digits: string): string;
  symbol(name: string, index: string | undefined): string;
  sign(sign: Term['sign'], isFirst: boolean): string;
  times(withDot: boolean): string;
  brackets(inner: string, content: Expr): string;
  /** A bracket whose partner is printed in another piece or cell. */
  loneBracket(side: '(' | ')', tall: boolean): string;
  fraction(top: string, bottom: string): string;
  power(base: string, exponent: string): string;
  root(radicand: string, degree: 2 | 3): string;
  call(name: FunctionName, primes: number, argument: string, content: Expr): string;
  derivative(bracketed: string): string;
  infinity(sign: 1 | -1): string;
  relation(relation: Relation): string;
  limit(towards: 1 | -1): string;
  pointName(name: PointName, index: number | undefined): string;
  coordinateSeparator(tall: boolean): string;
  marginNote(operator: NonNullable<Equation['next']>['operator'], operand: string): string;
  mark(mark: Mark): string;
}

export const withSeparator = (digits: string, { decimalSeparator }: Locale, comma = ','): string =>
  decimalSeparator === 'comma' ? digits.replace('.', comma) : digits;

export const listMark = ({ decimalSeparator }: Locale): string => (decimalSeparator === 'comma' ? ';' : ',');

const GERMAN_LETTERS: Record<PointName, string> = {
  zero: 'N',
  max: 'H',
  min: 'T',
  inflection: 'W',
  saddle: 'S',
  yIntercept: 'Y',
  onGraph: 'P',
};

/** German books give each kind of point a letter; English ones write the bare pair. */
export const pointLetter = (name: PointName, { language }: Locale): string =>
  language === 'de' ? GERMAN_LETTERS[name] : '';
