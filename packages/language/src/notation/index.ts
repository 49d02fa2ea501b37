import { type Cell, type Claim, type Dialect, type Expr, printCell, printRows } from '@curve-sketch/core/formula';
import { type Locale } from '../catalogue';
import { words } from './words';

type Word = keyof typeof words;

const isWord = (text: string): text is Word => text in words;
const PRIMES = [null, 'prime1', 'prime2', 'prime3'] as const;

function speechDialect(locale: Locale): Dialect {
  const word = (key: Word): string => ` ${words[key][locale.language]} `;
  const name = (text: string): string => (isWord(text) ? word(text) : ` ${text} `);
  const brackets = (inner: string): string => word('(') + inner + word(')');
  const infinity = (sign: 1 | -1): string => word(sign < 0 ? '-' : '+') + word('infinity');
  return {
    locale,
    linear: true,
    hidden: word('hidden'),
    ellipsis: word('ellipsis'),
    listSeparator: '; ',
    dividedBy: word(':'),
    inReals: word('inReals'),
    reals: word('reals'),
    // A voice reads only its own language's separator as a decimal, whichever the student sees.
    number: (digits) => (locale.language === 'de' ? digits.replace('.', ',') : digits),
    symbol: (text, index = '') => name(text) + index.replace(',', word('and')).replace('+', word('+')),
    sign: (sign, isFirst) => (isFirst && sign === '+' ? '' : word(sign)),
    times: (withDot) => (withDot ? word('·') : ' '),
    brackets,
    loneBracket: word,
    fraction: (top, bottom) => top + word('over') + bottom,
    power: (base, exponent) =>
      base + (exponent === '2' ? word('squared') : exponent === '3' ? word('cubed') : `${word('toThe')}${exponent},`),
    root: (radicand, degree) => word(degree === 2 ? 'squareRoot' : 'cubeRoot') + radicand,
    call: (text, primes, argument, content) => {
      const prime = PRIMES[primes];
      const isSimple = content.kind === 'number' || content.kind === 'symbol';
      return name(text) + (prime ? word(prime) : '') + word('of') + (isSimple ? argument : brackets(argument));
    },
    derivative: (bracketed) => word('derivativeOf') + bracketed,
    infinity,
    relation: word,
    limit: (towards) => `${word('limit')}${infinity(towards)},${word('of')}`,
    pointName: (point, index) => word(point) + (index ?? ''),
    coordinateSeparator: () => '; ',
    marginNote: (operator, operand) => `;${word('next')}${word(operator)}${operand}`,
    mark: word,
  };
}

const tidy = (speech: string): string =>
  speech
    .replace(/ +/g, ' ')
    .replace(/ ([,;])/g, '$1')
    .trim();

/** The formula as a teacher would read it aloud. */
export const toSpeech = (claim: Claim | Expr, locale: Locale): string =>
  tidy(printRows(claim, speechDialect(locale)).join('. '));

export const cellSpeech = (cell: Cell, locale: Locale): string => tidy(printCell(cell, speechDialect(locale)));
