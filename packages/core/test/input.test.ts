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

const coefficients = ({ a, b, c, d }: Cubic): string => [a, b, c, d].map(fractionText).join(' ');

function valueOf<Value>(parsed: Parsed<Value>): Value {
  if (!parsed.ok) throw new Error(JSON.stringify(parsed.refusal));
  return parsed.value;
}

const refusalOf = (parsed: Parsed<unknown>) => (parsed.ok ? null : [parsed.refusal.code, parsed.refusal.place?.found]);

describe('a whole term', () => {
  const spellings: Record<string, string[]> = {
    '1/2 -2 0 4': [
      'f(x) = 0,5x³ − 2x² + 4',
      '0.5*x**3 - 2*x**2 + 4',
      '.5X ^ 3 – 2X ^ 2 + 4',
      '0,5x3 — 2x2 + 4',
      '½x³ ‐ 2x² + 4.',
      '¹⁄₂x³ - 2x² + 4',
      'x³/2 - 2·x² + 4',
      'x³ : 2 - 2 × x² + 8 ÷ 2',
      '1/2x^3-2x^2+4',
      '(1/2)x^(3) + -2x^2 - -4',
      '$f\\left(x\\right) = 0{,}5\\,x^{3} - 2\\cdot x^{2} + 4$',
      '\\(\\frac{1}{2}x^3 - 2x^2 + 4\\)',
      '\\dfrac12 x^3 - \\frac{4x^2}{2} + 4',
      'g(t) = 0,5t³ - 2t² + 4',
      'T(t) := 0,5t³ - 2t² + 4;',
      'f: x ↦ 0,5x³ - 2x² + 4, x ∈ ℝ',
      'f\\colon x \\mapsto 0.5x^3 - 2x^2 + 4',
      'x -> 0.5x^3 - 2x^2 + 4',
      'f: y = 0,5x³ - 2x² + 4',
      'b) y = f₁(x) = 0,5x³ - 2x² + 4',
      'f_2(x)=0.5x^3-2x^2+4=0',
      'Y1=0.5X^3-2X^2+4',
      '0.5x^3 - 2x^2 + 4 = y',
      '0.5x^3 - 2x^2 + 4 = f(x)',
      '0.5x^3 + 4 = 2x^2',
      '𝑓(𝑥) = 0,5𝑥³ − 2𝑥² + 𝟒',
      '０．５ｘ＾３－２ｘ＾２＋４',
      '\ufeff0,5\u2062x³\u00a0−\u20092x²\u200b\t+\u202f4\r\n',
      '0.5xˆ3 - 2xx + 2^2',
      '5·10⁻¹x³ - 2x² + 4',
      '0.50000x^3 - 2.0x^2 + 0x + 004',
    ],
    '-1/3 0 3 0': ['y = -1/3x^3+3x', '-⅓x³ + 3x', '-x(x-3)(x+3)/3', '-1/3[x{x² - 9}]', 'x^3/-3 + x*3'],
    '1/12 -1 3 0': ['x³/12 - x² + 3x'],
    '1 -5/2 -2 6': ['(x−2)²·(x+1,5)', '(x-2)^2(x+1½)'],
    '4/5 -78/5 72 0': ['0,4(2t^3 - 39t^2 + 180t)'],
    '1 0 -2 0': ['x³ − 2x + 5 = 5', 'x3 = 2x', 'xxx - 2x'],
    '1 0 0 -8': ['x3 = 8'],
    '-1 0 1 0': ['x = x^3', 'X = x^3', '-x^3+x'],
    '4 6 4 1': ['(x+1)^4 - x^4'],
    '1/2 0 0 0': ['2/4x^3'],
    '9/8 0 5/2 -1000': ['1.125x^3 + 2,500x - 1000'],
    '1 -3/100 3/10000 -1/1000000': ['(x - 0.01)^3'],
  };
  const rows = Object.entries(spellings).flatMap(([expected, texts]) => texts.map((text) => [text, expected]));
  it.each(rows)('reads %s', (text, expected) => {
    expect(coefficients(valueOf(parseTerm(text)).cubic)).toBe(expected);
  });

  it.each<[string, RefusalCode, string?]>([
    [' ', 'empty'],
    ['f(x) =', 'empty'],
    ['x^3' + '+0'.repeat(249), 'tooLong'],
    ['('.repeat(21) + 'x^3' + ')'.repeat(21), 'tooDeep', '('],
    ['x^3 + 5%', 'unknownCharacter', '%'],
    ['x^3 😀', 'unknownCharacter', '😀'],
    ['2x^2\u00adx', 'unknownCharacter', '\u00ad'],
    ['0,3\u0305x^3', 'unknownCharacter', '\u0305'],
    ['x^3 < 0', 'unknownCharacter', '<'],
    ['x^3 + sin(x)', 'unknownWord', 'sin'],
    ['x^3 + \\pi', 'unknownWord', '\\pi'],
    ['x^3 + 1.000,5', 'badNumber', '1.000,5'],
    ['1.000x^3', 'ambiguousNumber', '1.000'],
    ['x^3 + 1,000', 'ambiguousNumber', '1,000'],
    ['x^3 + 25.000', 'ambiguousNumber', '25.000'],
    ['1 1/2x^3', 'mixedNumber', '1 1/2'],
    ['1\\frac{1}{2}x^3', 'mixedNumber', '1\\frac{1}{2}'],
    ['x^3 + 1 000', 'missingOperator', '000'],
    ['2x 3 - x', 'missingOperator', '3'],
    ['(x-1)2(x+1)', 'missingOperator', '2'],
    ['x^3 + x2,5', 'missingOperator', '2,5'],
    ['x^3 + 6/2(1+2)', 'ambiguousDivision', '6/2(1+2)'],
    ['x^3 + * 2', 'unexpected', '*'],
    ['x^3 + 0, 5', 'unexpected', ','],
    ['x^3 + x + ...', 'unexpected', '.'],
    ['x^3 = x = 1', 'unexpected', '='],
    ['x^3, x ∈ N', 'unexpected', ','],
    ['\\frac{1}23x^3', 'unexpected', '23'],
    ['x^3 -', 'incomplete', '-'],
    ['x^', 'incomplete', '^'],
    ['(x+1]^3', 'unclosedBracket', '('],
    ['x(x^2+1', 'unclosedBracket', '('],
    ['x^3+1)', 'unopenedBracket', ')'],
    ['x^3 ± 1', 'plusMinus', '±'],
    ['ax^3 + 1', 'twoVariables', 'x'],
    ['f(x) = t^3', 'twoVariables', 't'],
    ['x^3 = a', 'twoVariables', 'a'],
    ["f'(x) = x^3", 'derivativeGiven', "'"],
    ['x^3/(2-2)', 'divisionByZero', 'x^3/(2-2)'],
    ['x^3 + 1/x', 'variableInDivisor', '1/x'],
    ['x^3 + x⁻¹', 'variableInDivisor', 'x⁻¹'],
    ['x^3 + 2^x', 'badExponent', 'x'],
    ['x^3,5', 'badExponent', '3,5'],
    ['(x+1)^999999', 'degreeTooHigh', '(x+1)^999999'],
    ['x^3 + 9^9^9', 'tooManyDigits', '9^9^9'],
    ['√2x^3', 'rootInTerm', '√2'],
    ['0x^3 + x^2', 'notCubic'],
    ['x^4 + x^3', 'notCubic'],
    ['x^3 = x^3', 'notCubic'],
    ['x^3 + 1000.0001', 'outOfRange'],
    ['(x+11)^3', 'outOfRange'],
    ['x^3 + 0.00001', 'tooManyDecimals', '0.00001'],
    ['x^3/1001 + x/1000', 'denominatorTooLarge'],
  ])('refuses %s as %s', (text, code, found) => {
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
