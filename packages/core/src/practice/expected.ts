import { type Analysis, type Limit, type Point } from '../analysis';
import { decimalText, powerOfTen, rational, type Rational, type Real } from '../number';
import { type Part, partsOf, type TaskType } from './task';
import { areTheZeros, areWithin } from './tolerance';

export const signOfLimit = (limit: Limit): 1 | -1 => (limit === '+∞' ? 1 : -1);

const coordinates = (points: readonly Point<Real>[]): Real[] => points.flatMap(({ x, y }) => [x, y]);

export function valuesOf({ derivatives, zeros, extrema, inflection, limits }: Analysis, part: Part): Real[] {
  switch (part) {
    case 'derivatives':
      return [...derivatives.f1, ...derivatives.f2, derivatives.f3];
    case 'zeros':
      return zeros.map(({ x }) => x);
    case 'extrema':
      return coordinates(extrema);
    case 'inflection':
      return coordinates([inflection]);
    case 'infinity':
      return [limits.minusInf, limits.plusInf].map((limit) => rational(signOfLimit(limit)));
  }
}

const toKeyNumber = (value: Real): number => Number(decimalText(value));

/** The answer key as the content format writes it, rounded to four decimals. */
export const expectedFor = (analysis: Analysis, taskType: TaskType): number[] =>
  partsOf(taskType).flatMap((part) => valuesOf(analysis, part).map(toKeyNumber));

/** The digits that JSON shows for a number, so that 1.01 is 101/100 and not the double beside it. */
function asWritten(value: number): Rational {
  const [mantissa = '', exponent = ''] = value.toExponential().split('e');
  const [whole = '', decimals = ''] = mantissa.split('.');
  const digits = BigInt(whole + decimals);
  const shift = Number(exponent) - decimals.length;
  return shift < 0 ? rational(digits, powerOfTen(-shift)) : rational(digits * powerOfTen(shift));
}

function matchesPart(analysis: Analysis, part: Part, key: readonly Real[]): boolean {
  if (part === 'zeros') return areTheZeros(key, analysis.zeros);
  const values = valuesOf(analysis, part);
  if (areWithin(key, values)) return true;
  if (part === 'derivatives') return areWithin(key, analysis.derivatives.f1);
  return part === 'extrema' && areWithin(key, coordinates([...analysis.extrema].reverse()));
}

/** Whether an answer key lies within 0.01 of the true answers, in one of the orders and lengths allowed. */
export function matchesExpected(analysis: Analysis, taskType: TaskType, numbers: readonly number[]): boolean {
  // Beyond about 10¹³ no JSON number comes within 0.01, and the nearest one has to do.
  const own = expectedFor(analysis, taskType);
  if (own.length === numbers.length && own.every((value, index) => value === numbers[index])) return true;
  if (!numbers.every(Number.isFinite)) return false;

  const key = numbers.map(asWritten);
  if (taskType !== 'full') return matchesPart(analysis, taskType, key);
  const zeroCount = key.length - 2 * analysis.extrema.length - 2;
  return (
    zeroCount > 0 &&
    matchesPart(analysis, 'zeros', key.slice(0, zeroCount)) &&
    matchesPart(analysis, 'extrema', key.slice(zeroCount, -2)) &&
    matchesPart(analysis, 'inflection', key.slice(-2))
  );
}
