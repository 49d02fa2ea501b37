import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyse, runNewton, suggestStarts } from '../src/analysis';
import { compare, decimalText, fractionText, rational, rationalFromText, signOf } from '../src/number';
import { abs, decimalOf, over, precise, tenTo } from './evaluator/precise';
import { Truth } from './evaluator/truth';
import { anyCubic } from './randomCubics';
import { cubicFrom, referenceCubics, termFrom } from './reference';

function newton(coefficients: string, start: string) {
  const [a = '', b = '', c = '', d = ''] = coefficients.split(' ');
  return runNewton(analyse(cubicFrom({ a, b, c, d })), rationalFromText(start));
}

describe('Newton’s method', () => {
  it.each([
    ['1 0 -3 1', '1', 'horizontalTangent', null],
    ['1 0 -0.03 1', '0.1', 'horizontalTangent', null],
    ['1 0 0 0', '0', 'converged', null],
    ['1 0 0 0', '1', 'noConvergence', 'multipleZero'],
    ['1 0 -2 2', '0', 'noConvergence', 'cycle'],
    ['1/1000000 900 -3/50 1/1000000', '0', 'noConvergence', 'nearMiss'],
    ['1 0 -3 1', '10000000000', 'noConvergence', 'farStart'],
    ['0.0001 1000 0 -1000', '-20000000', 'converged', null],
  ])('on %s from %s ends as %s (%s)', (coefficients, start, outcome, cause) => {
    expect(newton(coefficients, start)).toMatchObject({ outcome, cause });
  });

  it('finds 1.5321 on x³ − 3x + 1 from 2 within ten steps', () => {
    const { zero, iterations } = newton('1 0 -3 1', '2');
    expect(decimalText(zero!.x)).toBe('1.5321');
    expect(iterations.length).toBeLessThanOrEqual(10);
    expect([iterations[0]!.fx, iterations[0]!.dfx, iterations[1]!.x].map(fractionText)).toEqual(['3', '9', '5/3']);
  });

  it('gives up after 50 steps', () => {
    expect(newton('1 0 -2 2', '0').iterations.at(-1)?.n).toBe(50);
  });

  it('follows the tangent at every step, and reports only a zero that is there', async () => {
    await fc.assert(
      fc.property(anyCubic, fc.integer({ min: -100, max: 100 }), (texts, tenths) => {
        const truth = new Truth(texts);
        const { outcome, iterations, zero } = runNewton(analyse(cubicFrom(texts)), rational(tenths, 10));
        const xs = iterations.map(({ x }) => precise(fractionText(x)));
        xs.slice(1).forEach((next, n) => {
          const x = xs[n]!;
          expect(abs(x - over(truth.at(x), truth.at(x, 1)) - next) < tenTo(-20)).toBe(true);
        });
        expect(zero !== null).toBe(outcome === 'converged');
        const near = truth.roots[0].filter(({ x }) => abs(x - xs.at(-1)!) <= tenTo(-9));
        if (zero) expect(near.map(({ x }) => decimalOf(x, 20))).toContain(decimalText(zero.x, 20));
      }),
      { seed: 31, numRuns: 400 },
    );
  });
});

describe('the suggested start values', () => {
  it('lead to each simple zero of every reference cubic, from beside it, and come with a sign change', () => {
    for (const entry of referenceCubics) {
      const analysis = analyse(cubicFrom(entry));
      const suggestions = suggestStarts(analysis);
      const reached = suggestions.map(({ start }) => runNewton(analysis, start).iterations.at(-1)!.x);
      const simple = new Truth(entry).roots[0].filter(({ multiplicity }) => multiplicity === 1);
      expect(reached.length, termFrom(entry)).toBe(simple.length);
      suggestions.forEach(({ zero, start, signChange: { left, right } }, index) => {
        expect(runNewton(analysis, start).zero, termFrom(entry)).toBe(zero);
        expect(abs(precise(fractionText(reached[index]!)) - simple[index]!.x) < tenTo(-9)).toBe(true);
        expect(compare(start, zero.x)).not.toBe(0);
        expect([compare(left.x, zero.x), compare(zero.x, right.x), signOf(left.y) * signOf(right.y)]).toEqual([
          -1, -1, -1,
        ]);
      });
    }
  });
});
