import { parseCoefficients, type Parsed, parseTerm, type RefusalCode } from '@curve-sketch/core/input';
import { describe, expect, it } from 'vitest';
import { type Language, LANGUAGES, usualLocale } from '../src/catalogue';
import { refusalText } from '../src/refusals';
import { refusalMessages } from '../src/refusals/messages';

const textOf = (parsed: Parsed<unknown>, language: Language): string =>
  parsed.ok ? '' : refusalText(parsed.refusal, usualLocale(language));

describe('a refusal', () => {
  it('says that a must not be 0', () => {
    const parsed = parseCoefficients({ a: '0', b: '1', c: '', d: '' });
    expect(textOf(parsed, 'en')).toBe('Not a cubic function – a must not be 0');
  });

  it.each<[string, Language, string]>([
    ['x^3 + 1.000', 'en', '1 or 1000? “1.000” at position 7'],
    ['x^3 + 1,000', 'de', '1 oder 1000? „1,000“ an Stelle 7'],
    ['x^3 - 1000,5', 'de', 'd = −1000,5 liegt außerhalb'],
    ['x^2', 'en', 'Not a cubic function – the term is quadratic'],
    ['x^5', 'de', 'der Term hat den Grad 5'],
    ['x^3 + {1', 'en', 'The bracket “{” at position 7 is not closed.'],
    ['x^3\u001b[2J', 'en', 'The character “U+001B” at position 4'],
    [`x^3 + ${'9'.repeat(60)}`, 'en', `“${'9'.repeat(24)}…”`],
  ])('of %j in %s says what and where', (text, language, expected) => {
    expect(textOf(parseTerm(text), language)).toContain(expected);
  });

  it.each(LANGUAGES)('has a value for every placeholder in %s', (language) => {
    const place = { start: 0, end: 1, position: 1, found: '?' };
    const details = { small: '1', large: '1000', variable: 'x', degree: 4, name: 'a', value: '2000' };
    for (const code of Object.keys(refusalMessages) as RefusalCode[]) {
      const text = refusalText({ code, place, details }, usualLocale(language));
      expect(text).not.toMatch(/[{}]|undefined| {2}| [.,]|^ /);
    }
  });
});
