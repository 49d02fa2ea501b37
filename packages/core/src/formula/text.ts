import { type Cell, type Claim, type Mark } from './claim';
import { type Dialect, listMark, type Locale, pointLetter, withSeparator } from './dialect';
import { type Expr } from './expression';
import { printCell, printRows } from './printClaim';

const LEVEL = '0123456789n+−';
const shifted = (text: string, alphabet: string): string =>
  text.replace(/./g, (character) => (character === ' ' ? '' : (alphabet[LEVEL.indexOf(character)] ?? character)));

const subscript = (index: string | number | undefined): string => shifted(String(index ?? ''), '₀₁₂₃₄₅₆₇₈₉ₙ₊₋');
const signText = (sign: string): string => (sign === '-' ? '−' : sign);
const infinityText = (sign: 1 | -1): string => (sign < 0 ? '−∞' : '+∞');

const PRIMES = ['', '′', '″', '‴'];
const MARKS: Record<Mark, string> = {
  positive: '+',
  negative: '−',
  rising: '↗',
  falling: '↘',
  level: '→',
  cup: '∪',
  cap: '∩',
};

function textDialect(locale: Locale): Dialect {
  const german = locale.language === 'de';
  return {
    locale,
    linear: true,
    hidden: '□',
    ellipsis: '…',
    listSeparator: `${listMark(locale)} `,
    dividedBy: german ? ' : ' : ' ÷ ',
    inReals: ' ∈ ℝ',
    reals: 'ℝ',
    number: (digits) => withSeparator(digits, locale),
    symbol: (name, index) => name + subscript(index),
    sign: (sign, isFirst) => (isFirst ? (sign === '+' ? '' : signText(sign)) : ` ${signText(sign)} `),
    times: (withDot) => (withDot ? '·' : ''),
    brackets: (inner) => `(${inner})`,
    loneBracket: (side) => side,
    fraction: (top, bottom) => `${top}/${bottom}`,
    power: (base, exponent) =>
      /^[\dn+− ]+$/.test(exponent) ? base + shifted(exponent, '⁰¹²³⁴⁵⁶⁷⁸⁹ⁿ⁺⁻') : `${base}^(${exponent})`,
    root: (radicand, degree) => (degree === 2 ? '√' : '∛') + radicand,
    call: (name, primes, argument) => `${name}${PRIMES[primes]}(${argument})`,
    derivative: (bracketed) => `${bracketed}′`,
    infinity: infinityText,
    relation: (relation) => ` ${relation} `,
    limit: (towards) => `lim(x → ${infinityText(towards)}) `,
    pointName: (name, index) => (german ? pointLetter(name, locale) + subscript(index) : ''),
    coordinateSeparator: () => (german ? ' | ' : `${listMark(locale)} `),
    marginNote: (operator, operand) => `   | ${signText(operator)} ${operand}`,
    mark: (mark) => MARKS[mark],
  };
}

export const toTextRows = (claim: Claim | Expr, locale: Locale): string[] => printRows(claim, textDialect(locale));

/** One line of Unicode, such as `f′(x) = 3x² − 3`. */
export const toText = (claim: Claim | Expr, locale: Locale): string => toTextRows(claim, locale).join('; ');

export const cellText = (cell: Cell, locale: Locale): string => printCell(cell, textDialect(locale));
