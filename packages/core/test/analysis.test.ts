import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  analyse,
  curvature,
  extremesOn,
  monotonicity,
  normalAt,
  quickestMethod,
  tangentAt,
  valueTable,
} from '../src/analysis';
import { decimalText, fractionText, placesToTellApart, rational, rationalFromText, type Real } from '../src/number';
import { answersOf, expectedAnswers } from './answers';
import { ascending, decimalOf, type Precise, precise, signOf, times, UNIT } from './evaluator/precise';
import { Truth } from './evaluator/truth';
import { anyCubic } from './randomCubics';
import { cubicFrom, referenceCubics, termFrom } from './reference';

const PLACES = 30;
const long = (value: Real): string => decimalText(value, PLACES);

function analysisOf(coefficients: string) {
  const [a = '', b = '', c = '', d = ''] = coefficients.split(' ');
  return analyse(cubicFrom({ a, b, c, d }));
}

function trueAnswers(truth: Truth, places: number) {
  const point = (x: Precise) => ({ x: decimalOf(x, places), y: decimalOf(truth.at(x), places) });
  return {
    zeros: truth.roots[0].map(({ x, multiplicity }) => ({ x: decimalOf(x, places), multiplicity })),
    extrema: truth.extrema.map(({ x, kind }) => ({ ...point(x), kind })),
    saddle: truth.saddle === undefined ? null : point(truth.saddle),
    inflection: point(truth.inflection),
  };
}

describe('the reference cubics', () => {
  it('are all answered to the digit', () => {
    expect(referenceCubics.length).toBeGreaterThan(1200);
    for (const entry of referenceCubics) {
      expect(answersOf(analyse(cubicFrom(entry))), termFrom(entry)).toEqual(expectedAnswers(entry));
    }
  });

  it('also confirm the numerical computation that the other tests trust', () => {
    for (const entry of referenceCubics) expect(entry).toMatchObject(trueAnswers(new Truth(entry), 4));
  });
});

describe('a random cubic', () => {
  it('has the zeros and points of an independent computation, to 30 places', async () => {
    await fc.assert(
      fc.property(anyCubic, (texts) => {
        const truth = new Truth(texts);
        const analysis = analyse(cubicFrom(texts));
        expect(answersOf(analysis, PLACES)).toMatchObject(trueAnswers(truth, PLACES));
        const { f1, f2, f3 } = analysis.derivatives;
        expect([...f1, ...f2, f3].map(long)).toEqual(
          truth.coefficients
            .slice(1)
            .flat()
            .map((value) => decimalOf(value, PLACES)),
        );
        expect(analysis.limits).toEqual(
          truth.at(precise(1e12)) > 0n ? { minusInf: '-∞', plusInf: '+∞' } : { minusInf: '+∞', plusInf: '-∞' },
        );
      }),
      { seed: 11, numRuns: 2000 },
    );
  });

  it('rises, falls and bends where the signs of f′ and f″ say so', async () => {
    await fc.assert(
      fc.property(anyCubic, (texts) => {
        const truth = new Truth(texts);
        const analysis = analyse(cubicFrom(texts));
        for (const { from, to, property } of [...monotonicity(analysis), ...curvature(analysis)]) {
          const inside = (precise(from ? long(from) : -1e12) + precise(to ? long(to) : 2e12)) / 2n;
          const sign = signOf(truth.at(inside, property.startsWith('concave') ? 2 : 1));
          expect(sign).toBe(property === 'increasing' || property === 'concaveUp' ? 1 : -1);
        }
      }),
      { seed: 12, numRuns: 300 },
    );
  });

  it('has the tangent, the normal and the extremes on an interval of an independent computation', async () => {
    await fc.assert(
      fc.property(
        anyCubic,
        fc.integer({ min: -9, max: 9 }),
        fc.integer({ min: 1, max: 12 }),
        (texts, halves, width) => {
          const truth = new Truth(texts);
          const analysis = analyse(cubicFrom(texts));
          const [from, x] = [rational(halves, 2), precise(`${halves}/2`)];
          const tangent = tangentAt(analysis, from);
          expect(long(tangent.slope)).toBe(decimalOf(truth.at(x, 1), PLACES));
          expect(long(tangent.intercept)).toBe(decimalOf(truth.at(x) - times(truth.at(x, 1), x), PLACES));
          const normal = normalAt(analysis, from);
          expect(normal && fractionText(normal.slope.mul(tangent.slope))).toBe(signOf(truth.at(x, 1)) ? '-1' : null);

          const end = x + BigInt(width) * UNIT;
          const inside = truth.extrema.map((extremum) => extremum.x).filter((at) => at > x && at < end);
          const values = [x, end, ...inside].map((at) => truth.at(at)).sort(ascending);
          const { least, greatest } = extremesOn(analysis, from, from.add(width));
          expect([least[0]!.y, greatest[0]!.y].map(long)).toEqual(
            [values[0]!, values.at(-1)!].map((y) => decimalOf(y, PLACES)),
          );
        },
      ),
      { seed: 13, numRuns: 300 },
    );
  });
});

describe('cubics that defeat floating point', () => {
  it('keep their double zero and their saddle point', () => {
    expect(answersOf(analysisOf('1 -1 0 0')).zeros).toEqual([
      { x: '0', multiplicity: 2 },
      { x: '1', multiplicity: 1 },
    ]);
    expect(answersOf(analysisOf('1 -6.9 15.87 1'))).toMatchObject({ extrema: [], saddle: { x: '2.3' } });
  });

  it('tell 1/12 from 0.0833', () => {
    expect(analysisOf('1/12 -1 3 0').zeros).toHaveLength(2);
    expect(analysisOf('0.0833 -1 3 0').zeros).toHaveLength(3);
  });

  it('have more digits than a double', () => {
    expect(answersOf(analysisOf('0.0001 1000 0 -1000')).extrema[0]?.y).toBe('14814814814813814.8148');
  });

  it('get as many places as tell their zeros apart', () => {
    const zeros = analysisOf('169 -239 -338 478').zeros.map(({ x }) => x);
    const places = placesToTellApart(zeros);
    expect(zeros.map((x, index) => decimalText(x, places[index]))).toEqual(['-1.4142', '1.4142', '1.41421']);
  });
});

describe('the quickest method', () => {
  it.each([
    ['1 0 -3 0', 'factoring'],
    ['1 -6 11 -6', 'horner'],
    ['989.604 0 0.0001 988.494', 'formula'],
  ])('for %s is %s', (coefficients, method) => {
    expect(quickestMethod(analysisOf(coefficients))).toBe(method);
  });
});

describe('a table of values', () => {
  const table = (range: string) => {
    const [from, to, step] = range.split(' ').map(rationalFromText);
    return valueTable(analysisOf('1 0 0 0'), { from: from!, to: to!, step: step! });
  };

  it('reaches its end in exact steps', () => {
    expect(table('0 0.3 0.1')?.map(({ y }) => decimalText(y))).toEqual(['0', '0.001', '0.008', '0.027']);
  });

  it.each(['0 1 0', '0 1 -1', '1 0 1', '0 51 1'])('is refused for %s', (range) => {
    expect(table(range)).toBeNull();
  });
});
