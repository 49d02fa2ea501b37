import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addPolynomials, divideOutZero, multiplyPolynomials, polynomial, valueAt } from '../src/algebra';
import {
  add,
  compare,
  cubeRootIfRational,
  decimalText,
  divisorsOf,
  exactText,
  fractionText,
  integerRoot,
  magnitudeOf,
  multiply,
  ONE,
  rational,
  rationalFromText,
  splitSquareRoot,
  squareRoot,
  toNumber,
} from '../src/number';
import { decimalOf, precise, root, signOf, times } from './evaluator/precise';

const run = { seed: 21, numRuns: 500 };
const anyRational = fc
  .tuple(fc.integer({ min: -5000, max: 5000 }), fc.integer({ min: 1, max: 200 }))
  .map(([top, bottom]) => rational(top, bottom));

/** p + q√r, exactly and numerically. */
const anySurd = fc.tuple(anyRational, anyRational, anyRational).map(([p, q, r]) => ({
  exact: add(p, multiply(q, squareRoot(r.abs()))),
  close: precise(fractionText(p)) + times(precise(fractionText(q)), root(precise(fractionText(r.abs())), 2)),
}));

describe('rounding', () => {
  it.each([
    ['0.00005', '0.0001'],
    ['-0.00005', '-0.0001'],
    ['1.00005', '1.0001'],
    ['-0.00004', '0'],
    ['9.99995', '10'],
    ['2.50', '2.5'],
    ['-2/3', '-0.6667'],
  ])('writes %s as %s', (text, expected) => {
    expect(decimalText(rationalFromText(text))).toBe(expected);
  });

  it('agrees with an independent computation on square roots', async () => {
    await fc.assert(
      fc.property(anySurd, fc.nat(25), ({ exact, close }, places) => {
        expect(decimalText(exact, places)).toBe(decimalOf(close, places));
        expect(toNumber(exact)).toBeCloseTo(Number(decimalOf(close, 30)), 9);
      }),
      run,
    );
  });

  it.each([
    ['1', 0],
    ['-10', 1],
    ['-9.99999', 0],
    ['-0.001', -3],
    ['1/27000', -5],
  ])('finds the magnitude of %s', (text, expected) => {
    expect(magnitudeOf(rationalFromText(text))).toBe(expected);
  });

  it('stores a number without loss', async () => {
    await fc.assert(
      fc.property(anyRational, (value) => rationalFromText(exactText(value)).equals(value)),
      run,
    );
  });
});

describe('comparing', () => {
  it('orders roots with different radicands', async () => {
    await fc.assert(
      fc.property(anySurd, anySurd, (left, right) => {
        expect(compare(left.exact, right.exact)).toBe(signOf(left.close - right.close));
        expect(compare(left.exact, left.exact)).toBe(0);
      }),
      run,
    );
  });
});

describe('integers', () => {
  const large = fc.bigInt({ min: 1n, max: 10n ** 70n });

  it('have exact square and cube roots, also right beside a power', async () => {
    await fc.assert(
      fc.property(large, fc.constantFrom(2 as const, 3 as const), (n, degree) => {
        expect(integerRoot(n ** BigInt(degree), degree)).toBe(n);
        expect(integerRoot(n ** BigInt(degree) - 1n, degree)).toBe(n - 1n);
      }),
      run,
    );
    expect(cubeRootIfRational(rational(-27, 8))?.toFraction()).toBe('-3/2');
    expect(cubeRootIfRational(rational(9))).toBeNull();
  });

  it('leave no square under a short root', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999 }), fc.bigInt({ min: 1n, max: 999n }), (n, factor) => {
        const { outside, inside } = splitSquareRoot(BigInt(n) * factor * factor);
        expect(outside * outside * inside).toBe(BigInt(n) * factor * factor);
        for (let k = 2n; k * k <= inside; k++) if (inside % (k * k) === 0n) throw new Error(`${k}² divides ${inside}`);
      }),
      run,
    );
  });

  it.each([1, -12, 997, 3600, 9991])('list the divisors of %i', (n) => {
    const tried = Array.from({ length: Math.abs(n) }, (_, index) => index + 1).filter((k) => n % k === 0);
    expect(divisorsOf(BigInt(n))).toEqual(tried);
  });
});

describe('a polynomial', () => {
  it('is its quotient times the divisor, plus its value there', async () => {
    await fc.assert(
      fc.property(fc.array(anyRational, { minLength: 2, maxLength: 4 }), anyRational, (coefficients, x) => {
        const dividend = polynomial(coefficients);
        const product = multiplyPolynomials(divideOutZero(dividend, x), [x.neg(), ONE]);
        expect(addPolynomials(product, [valueAt(dividend, x)]).map(fractionText)).toEqual(dividend.map(fractionText));
      }),
      run,
    );
  });
});
