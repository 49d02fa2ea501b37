import { polynomialOf } from '../../algebra';
import { type Analysis, type Point } from '../../analysis';
import { abs, isInteger, isRational, overOneDenominator, type Real } from '../../number';
import { valuesOf } from '../expected';
import { type Part } from '../task';

const LARGEST_COEFFICIENT = 50n;
const LARGEST_COEFFICIENT_DENOMINATOR = 8n;
const LARGEST_ANSWER = 110n;
const LARGEST_ANSWER_DENOMINATOR = 27n;
const LARGEST_RADICAND = 7n;
const LARGEST_BESIDE_A_ROOT = 20n;

export const isWhole = (value: Real): boolean => isRational(value) && isInteger(value);

export const areWhole = (points: readonly Point<Real>[]): boolean =>
  points.every(({ x, y }) => isWhole(x) && isWhole(y));

function isNeat(value: Real): boolean {
  if (isRational(value)) return value.n <= LARGEST_ANSWER && value.d <= LARGEST_ANSWER_DENOMINATOR;
  if (value.kind === 'cubicRoot') return false;
  const { whole, multiple, denominator } = overOneDenominator(value);
  return (
    value.r <= LARGEST_RADICAND &&
    denominator <= 3n &&
    [whole, multiple].every((size) => abs(size) <= LARGEST_BESIDE_A_ROOT)
  );
}

/** Whether the function and the answers to these questions can be worked without a calculator. */
export function isWorkableByHand(analysis: Analysis, parts: readonly Part[]): boolean {
  return (
    polynomialOf(analysis.cubic).every(
      ({ n, d }) => n <= LARGEST_COEFFICIENT && d <= LARGEST_COEFFICIENT_DENOMINATOR,
    ) && parts.every((part) => valuesOf(analysis, part).every(isNeat))
  );
}
