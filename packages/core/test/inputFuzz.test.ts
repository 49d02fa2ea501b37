import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Cubic, polynomialOf, valueAt } from '../src/algebra';
import { toText } from '../src/formula';
import {
  parseAnswer,
  parseCoefficients,
  type Parsed,
  parsePolynomial,
  parseRational,
  parseTerm,
  termText,
} from '../src/input';
import { readShorthand } from '../src/input/shorthand';
import { fractionText, rational } from '../src/number';

const PIECES = [
  ..."xxxxtXy0123456789+-−*/·:^²³⁻₁½()()[]{}=.,; √'$\\_∈↦\u200b",
  ...['x^3', 'x³', 'x^2', '**', 'f(x)=', '\\frac', '\\left(', '\\right)', 'sqrt', '{,}', 'e-', '999999', '.000', '𝑥'],
];
const mathLike = fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }).map((pieces) => pieces.join(''));
const nearlyCubic = fc
  .tuple(
    fc.constantFrom('f(x) = 0,5x³ − 2x² + 4', '(x-2)^2(x+1.5)', '\\frac{1}{3}x^{3} = x'),
    fc.nat(22),
    fc.nat(2),
    mathLike,
  )
  .map(([term, at, cut, insert]) => term.slice(0, at) + insert.slice(0, 2) + term.slice(at + cut));
const anyText = fc.oneof(mathLike, nearlyCubic, fc.string({ unit: 'binary', maxLength: 600, size: 'small' }));

const coefficients = (cubic: Cubic): string[] => polynomialOf(cubic).map(fractionText);

function expectPlaceIn(text: string, parsed: Parsed<unknown>): void {
  if (parsed.ok || !parsed.refusal.place) return;
  const { start, end, found } = parsed.refusal.place;
  expect(found).not.toBe('');
  expect(text.slice(start, end)).toBe(found);
}

describe('any text', () => {
  it('gives a legal cubic or a refusal that points into it', async () => {
    let cubics = 0;
    await fc.assert(
      fc.property(anyText, (text) => {
        const parsed = parseTerm(text);
        expectPlaceIn(text, parsed);
        if (!parsed.ok) return;
        cubics++;
        const again = parseTerm(termText(parsed.value.cubic));
        expect(again.ok && coefficients(again.value.cubic)).toEqual(coefficients(parsed.value.cubic));
      }),
      { seed: 1, numRuns: 20_000 },
    );
    expect(cubics).toBeGreaterThan(500);
  });

  it('gives a value or a refusal in every other kind of field', async () => {
    await fc.assert(
      fc.property(anyText, (text) => {
        for (const parse of [parseAnswer, parseRational, parsePolynomial]) expectPlaceIn(text, parse(text));
        expectPlaceIn(text, parseCoefficients({ a: '1', b: text, c: '', d: '' }));
      }),
      { seed: 2, numRuns: 5000 },
    );
  });

  // Each of these would run for hours, or out of memory, without a limit.
  it.each([
    '9^'.repeat(249) + '9',
    '('.repeat(19) + 'x+9' + ')^99'.repeat(19),
    `(1/3)^${'9'.repeat(39)}`,
    `x^${'9'.repeat(490)}`,
    '(x+1)^12'.repeat(60),
    '√'.repeat(499) + '2',
    '\\frac'.repeat(100),
    '('.repeat(500),
    'x'.repeat(10_000_000),
  ])('ends for hostile term %#', (text) => {
    expect(parseTerm(text).ok).toBe(false);
    expect(parseAnswer(text).ok).toBe(false);
  });
});

describe('a random term with brackets', () => {
  interface Sample {
    readonly text: string;
    readonly at: (x: number) => number;
  }
  const small = fc.integer({ min: 1, max: 5 });
  const { term } = fc.letrec<{ term: Sample }>((tie) => ({
    term: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      fc.constant({ text: 'x', at: (x: number) => x }),
      small.map((n) => ({ text: `${n}`, at: () => n })),
      fc
        .tuple(tie('term'), tie('term'))
        .map(([l, r]) => ({ text: `${l.text}+${r.text}`, at: (x: number) => l.at(x) + r.at(x) })),
      fc
        .tuple(tie('term'), tie('term'))
        .map(([l, r]) => ({ text: `${l.text}-(${r.text})`, at: (x: number) => l.at(x) - r.at(x) })),
      fc
        .tuple(tie('term'), tie('term'))
        .map(([l, r]) => ({ text: `(${l.text})(${r.text})`, at: (x: number) => l.at(x) * r.at(x) })),
      fc.tuple(tie('term'), small).map(([l, n]) => ({ text: `(${l.text})/${n}`, at: (x: number) => l.at(x) / n })),
      tie('term').map((l) => ({ text: `(-(${l.text})²)`, at: (x: number) => -(l.at(x) ** 2) })),
    ),
  }));

  it('has the values of the term, and so has the formula that is kept of it', async () => {
    let cubics = 0;
    await fc.assert(
      fc.property(term, ({ text, at }) => {
        const parsed = parseTerm(text);
        if (!parsed.ok) {
          expect(['notCubic', 'outOfRange', 'degreeTooHigh']).toContain(parsed.refusal.code);
          return;
        }
        cubics++;
        const { cubic, written } = parsed.value;
        for (const x of [-2, 0, 1, 3])
          expect(valueAt(polynomialOf(cubic), rational(x)).valueOf()).toBeCloseTo(at(x), 6);
        const printed = written && parseTerm(toText(written, { language: 'de', decimalSeparator: 'comma' }));
        if (printed) expect(printed.ok && coefficients(printed.value.cubic)).toEqual(coefficients(cubic));
      }),
      { seed: 3, numRuns: 5000 },
    );
    expect(cubics).toBeGreaterThan(200);
  });
});

describe('the shorthand for a plain term', () => {
  const sign = fc.constantFrom('+', '-', ' + ', ' - ', '+', '-', '');
  const number = fc.constantFrom(
    ...['', '0', '1', '007', '12', '1001', '0.5', '2,50', '3.0', '1.125', '0.0001', '1/3', '4/2', '5/1009', '1/1000'],
    ...['1.000', '0.000', '1.0000', '0.00001', '1/0', '2*', '1/2*', '*'],
  );
  const term = (power: string) =>
    fc.option(
      fc.tuple(sign, number).map((parts) => parts.join('') + power),
      { nil: '' },
    );

  it('gives what the grammar gives', async () => {
    let shorthands = 0;
    await fc.assert(
      fc.property(fc.tuple(term('x^3'), term('x^2'), term('x'), term('')), (terms) => {
        const text = terms.join('');
        if (!readShorthand(text)) return;
        shorthands++;
        expect(parseTerm(text)).toEqual(parseTerm(text.toUpperCase()));
      }),
      { seed: 4, numRuns: 10_000 },
    );
    expect(shorthands).toBeGreaterThan(1000);
  });
});
