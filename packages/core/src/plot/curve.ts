import { derive, type Polynomial, polynomialOf } from '../algebra';
import { type Analysis, type Point } from '../analysis';
import { lcm, numeratorOf, toDouble, toNumber } from '../number';
import { clamp, distance, nearestOnSegment, type Pixel } from './geometry';
import { pixelOf, type View, type Viewport } from './viewport';

export interface Curve {
  readonly at: (x: number) => number;
  /** Ascending. Between two of them the curve neither turns nor changes its bend. */
  readonly breaks: readonly number[];
}

export const CURVE_NAMES = ['f', 'f1', 'f2'] as const;
export type CurveName = (typeof CURVE_NAMES)[number];

export interface PolynomialCurve extends Curve {
  readonly polynomial: Polynomial;
}

const SPLITTER = 134_217_729;

const upperHalf = (value: number): number => value * SPLITTER - (value * SPLITTER - value);

/** Horner's scheme with every rounding error carried along, which doubles the digits that survive cancellation. */
function compensatedHorner(descending: readonly number[], x: number): number {
  const xHigh = upperHalf(x);
  const xLow = x - xHigh;
  let value = 0;
  let error = 0;
  for (let index = 0; index < descending.length; index++) {
    const coefficient = descending[index] ?? 0;
    const high = upperHalf(value);
    const low = value - high;
    const product = value * x;
    const productError = high * xHigh - product + high * xLow + low * xHigh + low * xLow;
    value = product + coefficient;
    const added = value - product;
    error = error * x + productError + (product - (value - added) + (coefficient - added));
  }
  return value + error;
}

function polynomialCurve(polynomial: Polynomial, breaks: readonly number[]): PolynomialCurve {
  // As integers the coefficients of a legal cubic are exact in a double.
  const denominator = polynomial.reduce((common, coefficient) => lcm(common, coefficient.d), 1n);
  const integers = polynomial.map((value) => toDouble(numeratorOf(value) * (denominator / value.d))).reverse();
  const divisor = toDouble(denominator);
  return { polynomial, breaks, at: (x) => compensatedHorner(integers, x) / divisor };
}

export function curvesOf({ cubic, extrema, inflection }: Analysis): Record<CurveName, PolynomialCurve> {
  const f = polynomialOf(cubic);
  const centre = toNumber(inflection.x);
  const breaks = [centre, ...extrema.map(({ x }) => toNumber(x))].sort((left, right) => left - right);
  return {
    f: polynomialCurve(f, breaks),
    f1: polynomialCurve(derive(f), [centre]),
    f2: polynomialCurve(derive(derive(f)), []),
  };
}

export const straightLine = (through: Point<number>, slope: number): Curve => ({
  at: (x) => through.y + slope * (x - through.x),
  breaks: [],
});

/** How far the middle of a drawn segment may lie from the true curve, in pixels. */
export const PIXEL_ERROR = 0.1;

const MOST_HALVINGS = 12;

/** The visible stretches of a curve inside `area`, each as a line of pixels. */
export function traceCurve({ at, breaks }: Curve, view: View, area: Viewport): Pixel[][] {
  const { from: low, to: high } = area.y;
  const pixelAt = (x: number): Pixel => pixelOf(view, { x, y: clamp(at(x), low, high) });

  /** Where a monotonic stretch comes into the area on the way from `start` to `end`, to the last digit. */
  const entry = (start: number, end: number): number => {
    const level = clamp(at(start), low, high);
    const side = Math.sign(at(start) - level);
    if (side === 0) return start;
    for (let middle = (start + end) / 2; middle !== start && middle !== end; middle = (start + end) / 2) {
      if (Math.sign(at(middle) - level) === side) start = middle;
      else end = middle;
    }
    return start;
  };

  const refine = (line: Pixel[], from: number, to: number, start: Pixel, end: Pixel, halvings: number): void => {
    const x = (from + to) / 2;
    const middle = pixelAt(x);
    if (halvings === 0 || distance(middle, nearestOnSegment([start, end], middle)) <= PIXEL_ERROR) {
      line.push(end);
    } else {
      refine(line, from, x, start, middle, halvings - 1);
      refine(line, x, to, middle, end, halvings - 1);
    }
  };

  const lines: Pixel[][] = [];
  let line: Pixel[] = [];
  let reached = NaN;
  let left = area.x.from;
  for (const right of [...breaks.filter((x) => x > area.x.from && x < area.x.to), area.x.to]) {
    if (Math.max(at(left), at(right)) >= low && Math.min(at(left), at(right)) <= high) {
      const [from, to] = [entry(left, right), entry(right, left)];
      if (from !== reached) lines.push((line = [pixelAt(from)]));
      refine(line, from, to, pixelAt(from), pixelAt(to), MOST_HALVINGS);
      reached = to;
    }
    left = right;
  }
  return lines;
}
