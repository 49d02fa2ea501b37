import { describe, expect, it } from 'vitest';
import { type Cubic } from '../src/algebra';
import { toText } from '../src/formula';
import {
  parseAnswer,
  parseCoefficients,
  type Parsed,
  parsePolynomial,
  parseRational,
  parseTerm,
  type RefusalCode,
  termText,
} from '../src/input';
import { decimalText, fractionText } from '../src/number';
import { cubicFrom, publishedCases, referenceCubics, termFrom } from './reference';
import { REFUSED_TERMS, SPELLINGS } from './typedTerms';

const coefficients = ({ a, b, c, d }: Cubic): string => [a, b, c, d].map(fractionText).join(' ');

function valueOf<Value>(parsed: Parsed<Value>): Value {
  if (!parsed.ok) throw new Error(JSON.stringify(parsed.refusal));
  return parsed.value;
}

const refusalOf = (parsed: Parsed<unknown>) => (parsed.ok ? null : [parsed.refusal.code, parsed.refusal.place?.found]);

describe('a whole term', () => {
  const rows = Object.entries(SPELLINGS).flatMap(([expected, texts]) => texts.map((text) => [text, expected]));
  it.each(rows)('reads %s', (text, expected) => {
    expect(coefficients(valueOf(parseTerm(text)).cubic)).toBe(expected);
  });

  it.each(REFUSED_TERMS)('refuses %s as %s', (text, code, found) => {
    expect(refusalOf(parseTerm(text))).toEqual([code, found]);
  });

  it('accepts a term right at the limits', () => {
    expect(parseTerm(' x^3' + '+0'.repeat(248)).ok).toBe(true);
    expect(parseTerm('('.repeat(20) + 'x^3' + ')'.repeat(20)).ok).toBe(true);
    expect(parseTerm('-1000x^3 + 1/1000000').ok).toBe(true);
  });

  it('counts a position in characters, not in code units', () => {
    expect(parseTerm('𝑥³ + ?')).toMatchObject({ refusal: { place: { start: 6, end: 7, position: 6 } } });
  });

  it.each<[string, string | null]>([
    ['f(x) = -1/3x^3 + 3*x', null],
    ['x³/12 - (3/2)x² + -3x - 1/2 = 0', null],
    ['4 - x^3', '4 − x³'],
    ['x^3 + x + x', 'x³ + x + x'],
    ['0,4(2t^3 - 39t)', '0.4(2x³ − 39x)'],
    ['(x−2)²·(x+1,5)', '(x − 2)²·(x + 1.5)'],
    ['(2x)^3 - (x - 1)', '(2x)³ − (x − 1)'],
    ['x³ − 2x = x - 5', 'x³ − 2x − (x − 5)'],
    ['(x^3 + 1)/2', '(x³ + 1)/2'],
  ])('keeps %s as written only where there is something to work out', (text, expected) => {
    const { written } = valueOf(parseTerm(text));
    expect(written && toText(written, { language: 'en', decimalSeparator: 'point' })).toBe(expected);
  });

  it.each([
    ['x^3 - 2', 'fraction'],
    ['x^3/2', 'fraction'],
    ['0.5x^3 + 1/3', 'fraction'],
    ['0.5x^3', 'decimal'],
  ])('works %s in the form %s', (text, form) => {
    expect(valueOf(parseTerm(text)).cubic.form).toBe(form);
  });

  it.each(publishedCases)('reads $typed as published', (published) => {
    const parsed = parseTerm(published.typed);
    if (published.c === '5521')
      expect(parsed).toMatchObject({ refusal: { code: 'outOfRange', details: { name: 'c' } } });
    else expect(coefficients(valueOf(parsed).cubic)).toBe(coefficients(cubicFrom(published)));
  });

  it('reads every reference cubic from a term, from four fields and from its own text', () => {
    for (const entry of referenceCubics) {
      const cubic = cubicFrom(entry);
      expect(valueOf(parseTerm(termFrom(entry)))).toEqual({ cubic, written: null });
      expect(valueOf(parseCoefficients(entry))).toEqual(cubic);
      expect(valueOf(parseTerm(termText(cubic)))).toEqual({ cubic, written: null });
    }
  });

  it('writes a term as a person would', () => {
    expect(termText(cubicFrom({ a: '-1', b: '1/2', c: '1', d: '-1' }))).toBe('-x^3 + 1/2x^2 + x - 1');
  });
});

describe('the four fields', () => {
  const fields = (texts: object) => parseCoefficients({ a: '1', b: '', c: '', d: '', ...texts });

  it.each([
    [' −0,5 ', '-1/2'],
    ['+2/4', '1/2'],
    ['-1 / 3', '-1/3'],
    ['1/-3', '-1/3'],
    ['1½', '3/2'],
    ['1E-04', '1/10000'],
    ['5,', '5'],
    ['', '0'],
  ])('read "%s"', (b, expected) => {
    expect(fractionText(valueOf(fields({ b })).b)).toBe(expected);
  });

  it.each<[string, RefusalCode]>([
    ['', 'empty'],
    ['-0,0', 'leadingZero'],
    ['-', 'incomplete'],
    ['1-2', 'notANumber'],
    ['1/2/3', 'notANumber'],
    ['2x', 'notANumber'],
    ['√4', 'notANumber'],
    ['1 1/2', 'mixedNumber'],
    ['-1,000', 'ambiguousNumber'],
    ['1/0', 'divisionByZero'],
    ['-1001', 'outOfRange'],
    ['0.33333', 'tooManyDecimals'],
    ['1e-5', 'tooManyDecimals'],
    ['1/1000001', 'denominatorTooLarge'],
  ])('refuse a = "%s" as %s', (a, code) => {
    expect(fields({ a })).toMatchObject({ refusal: { code }, refusals: { a: { code } } });
  });

  it('give each field its own refusal', () => {
    const parsed = fields({ a: '0', c: 'x', d: '2000' });
    expect(!parsed.ok && Object.keys(parsed.refusals)).toEqual(['a', 'c', 'd']);
  });

  it('blame the finest fraction for too large a common denominator', () => {
    const parsed = fields({ a: '1/997', c: '1/1009' });
    expect(!parsed.ok && Object.keys(parsed.refusals)).toEqual(['c']);
  });
});

describe('a single number', () => {
  it('may have many decimals, and lies within ±10¹⁰', () => {
    expect(fractionText(valueOf(parseRational('x₀ = -0,000001')))).toBe('-1/1000000');
    expect(parseRational('-10000000000').ok).toBe(true);
    expect(refusalOf(parseRational('10000000000.1'))).toEqual(['numberOutOfRange', undefined]);
  });
});

describe('an answer', () => {
  it.each([
    ['-sqrt(3)', '-1.7321'],
    ['1+√2', '2.4142'],
    ['(1 - Wurzel(5))/2', '-0.618'],
    ['2 − √3/3', '1.4226'],
    ['\\frac{2\\sqrt{3}}{9}', '0.3849'],
    ['1/(1+√2)', '0.4142'],
    ['√2·√6 + √3', '5.1962'],
    ['√(1/4)', '0.5'],
    ['x1 = 2,004', '2.004'],
    ['≈ 1.5', '1.5'],
  ])('%s is %s', (text, expected) => {
    expect(decimalText(valueOf(parseAnswer(text)))).toBe(expected);
  });

  it.each<[string, RefusalCode]>([
    ['√-3', 'negativeRoot'],
    ['√2 + √3', 'unsupportedRoot'],
    ['√(1+√2)', 'unsupportedRoot'],
    ['∛2', 'unsupportedRoot'],
    ['1/2√3', 'ambiguousDivision'],
    ['±2', 'plusMinus'],
    ['1; 2', 'unexpected'],
    ['1/2 = 0.5', 'unexpected'],
    ['2x', 'notANumber'],
  ])('%s is refused as %s', (text, code) => {
    expect(parseAnswer(text)).toMatchObject({ refusal: { code } });
  });
});

describe('a typed derivative', () => {
  it.each([
    ["f'(x) = 3x² - 3", '-3 0 3'],
    ['f″(x) = 6(x - 1)', '-6 6'],
    ["y''' = 6000", '6000'],
    ['0', ''],
  ])('%s', (text, expected) => {
    expect(valueOf(parsePolynomial(text)).map(fractionText).join(' ')).toBe(expected);
  });

  it('is no equation', () => {
    expect(refusalOf(parsePolynomial('3x² = 3'))).toEqual(['unexpected', '=']);
  });
});
