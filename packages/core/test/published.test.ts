import { describe, expect, it } from 'vitest';
import { divideOutZero, polynomialOf, valueAt } from '../src/algebra';
import {
  analyse,
  type Analysis,
  curvature,
  extremesOn,
  monotonicity,
  runNewton,
  type Stretch,
  tangentAt,
} from '../src/analysis';
import { parseAnswer, parsePolynomial } from '../src/input';
import {
  compare,
  decimalText,
  fractionText,
  isRational,
  type Rational,
  rationalFromText,
  type Real,
} from '../src/number';
import { cubicFrom, type PublishedAnswers, publishedCases } from './reference';

/** A decimal agrees to as many places as were printed; any other number exactly. */
function agrees(value: Real, printed: string): boolean {
  const parsed = parseAnswer(printed);
  if (!parsed.ok) throw new Error(`${printed} is no number`);
  const places = /[.,](\d+)$/.exec(printed)?.[1]?.length;
  return places ? decimalText(value, places) === decimalText(parsed.value, places) : compare(value, parsed.value) === 0;
}

const expectToAgree = (value: Real, printed: string | undefined): void =>
  expect(printed === undefined || agrees(value, printed), `${decimalText(value, 10)} is not ${printed}`).toBe(true);

function expectPolynomial(ascending: readonly Rational[], printed: string): void {
  const parsed = parsePolynomial(printed);
  expect(ascending.map(fractionText)).toEqual(parsed.ok && parsed.value.map(fractionText));
}

/** Against `up x<-1, down -1<x<1`, `up for x<1/2`, or just `up, down, up`. */
function expectStretches(stretches: readonly Stretch<string>[], printed: string): void {
  const described = stretches.map(({ from, to, property }) => {
    const direction = property === 'increasing' || property === 'concaveUp' ? 'up' : 'down';
    if (!printed.includes('x')) return direction;
    const [left, right] = [from, to].map((end) => end && fractionText(end as Rational));
    return `${direction} ${left && right ? `${left}<x<${right}` : left ? `x>${left}` : `x<${right}`}`;
  });
  expect(described.join(', ')).toBe(printed.replaceAll(' for', ''));
}

type Checks = {
  [Kind in keyof PublishedAnswers]-?: (
    analysis: Analysis,
    printed: NonNullable<PublishedAnswers[Kind]>,
    all: PublishedAnswers,
  ) => void;
};

const checks: Checks = {
  zeros({ zeros }, printed) {
    const counts = zeros.map(({ x }) => printed.filter((text) => agrees(x, text)).length);
    expect(counts.reduce((sum, count) => sum + count)).toBe(printed.length);
    // A source names a multiple zero once, or as often as it counts.
    zeros.forEach(({ multiplicity }, index) => expect([1, multiplicity]).toContain(counts[index]));
  },
  rational_zeros: ({ zeros }, printed) =>
    expect(
      zeros
        .map(({ x }) => x)
        .filter(isRational)
        .map(fractionText),
    ).toEqual(printed),
  zero_brackets: ({ zeros }, printed) =>
    expect(zeros.map(({ x }, index) => printed[index]?.map((end) => compare(x, rationalFromText(end))))).toEqual(
      printed.map(() => [1, -1]),
    ),
  quotient: ({ cubic }, printed, { zeros }) =>
    expectPolynomial(divideOutZero(polynomialOf(cubic), rationalFromText(zeros![0]!)), printed),
  stationary: ({ extrema }, printed) => printed.forEach((x, index) => expectToAgree(extrema[index]!.x, x)),
  extrema: ({ extrema }, printed) =>
    printed.forEach(({ kind, x, y }) => {
      const extremum = extrema.find((candidate) => candidate.kind === kind)!;
      expectToAgree(extremum.x, x);
      expectToAgree(extremum.y, y);
    }),
  inflection({ inflection }, { x, y }) {
    expectToAgree(inflection.x, x);
    expectToAgree(inflection.y, y);
  },
  inflection_tangent(analysis, printed) {
    const { intercept, slope } = tangentAt(analysis, analysis.inflection.x);
    expectPolynomial([intercept, slope], printed);
  },
  y_intercept: ({ cubic }, printed) => expectToAgree(valueAt(polynomialOf(cubic), rationalFromText('0')), printed),
  values: ({ cubic }, printed) =>
    Object.entries(printed).forEach(([x, y]) => expectToAgree(valueAt(polynomialOf(cubic), rationalFromText(x)), y)),
  monotonicity: (analysis, printed) => expectStretches(monotonicity(analysis), printed),
  concavity: (analysis, printed) => expectStretches(curvature(analysis), printed),
  limits: ({ limits }, printed) =>
    expect([limits.minusInf, limits.plusInf]).toEqual(printed.map((limit) => limit.replace('inf', '∞'))),
  newton: (analysis, printed) =>
    printed.forEach(({ start, iterates, cycles }) => {
      const run = runNewton(analysis, rationalFromText(start));
      iterates.forEach((x, index) => expectToAgree(run.iterations[index + 1]!.x, x));
      expect(run.cause).toBe(cycles ? 'cycle' : null);
    }),
  absolute: (analysis, printed) =>
    Object.entries(printed).forEach(([interval, { max, min }]) => {
      const [from, to] = interval.slice(1, -1).split(',').map(rationalFromText);
      const { greatest, least } = extremesOn(analysis, from!, to!);
      expectToAgree(greatest[0]!.y, max);
      expectToAgree(least[0]!.y, min);
    }),
};

describe.each(publishedCases)('$typed', (entry) => {
  it.each(Object.keys(entry.published) as (keyof PublishedAnswers)[])('has the published %s', (kind) => {
    checks[kind](analyse(cubicFrom(entry)), entry.published[kind] as never, entry.published);
  });
});
