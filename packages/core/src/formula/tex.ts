import { contains } from './build';
import { type Cell, type Claim, type Mark, type Relation } from './claim';
import { type Dialect, listMark, type Locale, pointLetter, withSeparator } from './dialect';
import { type Expr } from './expression';
import { type Layout, layOut, printCell, printRows } from './printClaim';

const SYMBOLS: Record<string, string> = { Δ: '\\Delta ', φ: '\\varphi ', π: '\\pi ' };
const OPERATORS = { '+': '+', '-': '-', '±': '\\pm ', '·': '\\cdot ', ':': ':' };
const RELATIONS: Record<Relation, string> = {
  '=': '=',
  '≈': '\\approx ',
  '≠': '\\ne ',
  '<': '<',
  '>': '>',
  '≤': '\\le ',
  '≥': '\\ge ',
};
const MARKS: Record<Mark, string> = {
  positive: '+',
  negative: '-',
  rising: '\\nearrow',
  falling: '\\searrow',
  level: '\\rightarrow',
  cup: '\\cup',
  cap: '\\cap',
};

const subscript = (index: string | number | undefined): string => (index === undefined ? '' : `_{${index}}`);
const infinityTex = (sign: 1 | -1): string => (sign < 0 ? '{-\\infty}' : '{+\\infty}');

const brackets = (inner: string, content: Expr): string =>
  contains(content, ({ kind }) => kind === 'fraction' || kind === 'root') ? `\\left(${inner}\\right)` : `(${inner})`;

/** The empty group before a sign or relation keeps its spacing when the piece is typeset on its own. */
function texDialect(locale: Locale): Dialect {
  const german = locale.language === 'de';
  const separator = `{${listMark(locale)}}\\;`;
  return {
    locale,
    linear: false,
    hidden: '\\square ',
    ellipsis: '\\ldots ',
    listSeparator: separator,
    dividedBy: german ? ':' : '\\div ',
    inReals: '{}\\in \\mathbb{R}',
    reals: '\\mathbb{R}',
    number: (digits) => withSeparator(digits, locale, '{,}'),
    symbol: (name, index) => (SYMBOLS[name] ?? name) + subscript(index),
    sign: (sign, isFirst) => (isFirst ? (sign === '+' ? '' : `{${OPERATORS[sign]}}`) : `{}${OPERATORS[sign]}`),
    times: (withDot) => (withDot ? '\\cdot ' : ''),
    brackets,
    loneBracket: (side, tall) => (tall ? `\\bigg${side === '(' ? 'l' : 'r'}${side}` : side),
    fraction: (top, bottom) => `\\frac{${top}}{${bottom}}`,
    power: (base, exponent) => `${base}^{${exponent}}`,
    root: (radicand, degree) => `\\sqrt${degree === 2 ? '' : '[3]'}{${radicand}}`,
    call: (name, primes, argument, content) =>
      (name.length > 1 ? `\\${name}` : name + "'".repeat(primes)) + brackets(argument, content),
    derivative: (bracketed) => `${bracketed}'`,
    infinity: infinityTex,
    relation: (relation) => `{}${RELATIONS[relation]}`,
    limit: (towards) => `\\lim\\limits_{x\\to ${infinityTex(towards)}}`,
    pointName: (name, index) => (german ? pointLetter(name, locale) + subscript(index) : ''),
    coordinateSeparator: (tall) => (german ? `\\;${tall ? '\\bigg' : ''}|\\;` : separator),
    marginNote: (operator, operand) => `\\quad|\\;{${OPERATORS[operator]}}\\,${operand}`,
    mark: (mark) => MARKS[mark],
  };
}

/** Each piece is valid TeX on its own, and brings the space that it needs on its left. */
export const toTexRows = (claim: Claim | Expr, locale: Locale): Layout => layOut(claim, texDialect(locale));

export function toTex(claim: Claim | Expr, locale: Locale): string {
  const rows = printRows(claim, texDialect(locale));
  return rows.length === 1 ? rows.join('') : `\\begin{aligned}&${rows.join('\\\\&')}\\end{aligned}`;
}

export const cellTex = (cell: Cell, locale: Locale): string => printCell(cell, texDialect(locale));
