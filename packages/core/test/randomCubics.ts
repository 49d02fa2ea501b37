import * as fc from 'fast-check';
import { parseCoefficients } from '../src/input';
import { exactText, fractionText, rational, type Rational } from '../src/number';
import { type CoefficientTexts } from './reference';

const ratio = (largest: number, ...denominators: number[]): fc.Arbitrary<Rational> =>
  fc
    .tuple(fc.integer({ min: -largest, max: largest }), fc.constantFrom(...denominators))
    .map(([top, bottom]) => rational(top, bottom));

const fourOf = (coefficient: fc.Arbitrary<Rational>) => fc.tuple(coefficient, coefficient, coefficient, coefficient);

const small = ratio(6, 1, 1, 1, 2, 3, 5, 10);
const mostlyZero = fc.oneof(fc.constant(rational(0)), small);
const extreme = fc.oneof(ratio(10_000_000, 10_000), ratio(3, 10_000, 1_000_000), ratio(1000, 1));

/** a·(x − r)·(x² + px + q) + nudge */
const factored = (a: Rational, r: Rational, p: Rational, q: Rational, nudge = rational(0)): Rational[] => [
  a,
  a.mul(p.sub(r)),
  a.mul(q.sub(p.mul(r))),
  a.mul(q).mul(r).neg().add(nudge),
];

const coefficients = fc.oneof(
  fourOf(ratio(12, 1)),
  fourOf(ratio(40, 1, 2, 3, 4, 7, 12)),
  fourOf(mostlyZero),
  fourOf(extreme),
  fourOf(small).map(([a, r, p, q]) => factored(a, r, p, q)),
  fourOf(small).map(([a, r, s, t]) => factored(a, r, s.add(t), s.mul(t))),
  fc.tuple(small, small, small, ratio(1, 10_000)).map(([a, r, s, nudge]) => factored(a, r, s.mul(2), s.mul(s), nudge)),
);

/** Legal cubics of every kind: neat, sparse, extreme, and with a multiple zero or very nearly one. */
export const anyCubic: fc.Arbitrary<CoefficientTexts> = fc
  .tuple(coefficients, fc.constantFrom(exactText, fractionText))
  .map(([values, text]) => {
    const [a = '', b = '', c = '', d = ''] = values.map(text);
    return { a, b, c, d };
  })
  .filter((texts) => parseCoefficients(texts).ok);

export const randomCubics = (count: number, seed: number): Promise<CoefficientTexts[]> =>
  fc.sample(anyCubic, { numRuns: count, seed });
