// A student who works in floating point with the school formulas. It shares no code with the marking that it tests.
import { analyse, type Analysis } from '../../src/analysis';
import {
  type Answers,
  DIFFICULTIES,
  generateExercise,
  type GeneratedExercise,
  type TaskType,
} from '../../src/practice';

export type Coefficients = readonly number[];
export interface PaperPoint {
  readonly x: number;
  readonly y: number;
  readonly kind?: string;
}

export interface Paper extends GeneratedExercise {
  readonly analysis: Analysis;
  /** Highest power first. */
  readonly f: readonly [number, number, number, number];
}

export function papers(taskType: TaskType, countPerDifficulty: number): Paper[] {
  return DIFFICULTIES.flatMap((difficulty) =>
    Array.from({ length: countPerDifficulty }, (_, seed) => {
      const exercise = generateExercise(seed, taskType, difficulty);
      const { a, b, c, d } = exercise.cubic;
      return { ...exercise, analysis: analyse(exercise.cubic), f: [+a, +b, +c, +d] as const };
    }),
  );
}

export const isNil = (value: number) => Math.abs(value) < 1e-7;
export const at = (f: Coefficients, x: number) => f.reduce((sum, c) => sum * x + c, 0);
export const slopeOf = (f: Coefficients) => f.slice(0, -1).map((c, index) => c * (f.length - 1 - index));
export const unique = (values: readonly number[]) =>
  values.filter((value, index) => values.findIndex((other) => isNil(other - value)) === index).sort((p, q) => p - q);

/** `formula` gets the coefficients and ±√D. */
export function solveQuadratic(
  [a = 0, b = 0, c = 0]: Coefficients,
  formula = (a: number, b: number, root: number) => (-b + root) / (2 * a),
): number[] {
  const discriminant = b * b - 4 * a * c;
  if (isNil(discriminant)) return [formula(a, b, 0), formula(a, b, 0)];
  return discriminant < 0 ? [] : [-1, 1].map((sign) => formula(a, b, sign * Math.sqrt(discriminant)));
}

/** Factors out x or guesses a zero, and divides. */
export function firstZero(f: Paper['f']): { zero: number; rest: [number, number, number] } {
  const zero = [0, 1, -1, 2, -2, 3, -3].find((x) => isNil(at(f, x)));
  if (zero === undefined) throw new Error(`No zero of ${f} can be guessed.`);
  const [a, b, c] = f;
  return { zero, rest: [a, a * zero + b, (a * zero + b) * zero + c] };
}

export function zerosWithRepeats(f: Paper['f']): number[] {
  const { zero, rest } = firstZero(f);
  return [zero, ...solveQuadratic(rest)];
}

export const pointsAt = (f: Coefficients, xs: readonly number[]): PaperPoint[] =>
  unique(xs).map((x) => ({ x, y: at(f, x), kind: at(slopeOf(slopeOf(f)), x) < 0 ? 'max' : 'min' }));

export function extremaOf(f: Coefficients): PaperPoint[] {
  const points = pointsAt(f, solveQuadratic(slopeOf(f)));
  return points.length === 2 ? points : [];
}

export const inflectionOf = (f: Paper['f']): PaperPoint[] => pointsAt(f, [-f[1] / (3 * f[0])]);

export type Writer = (value: number) => string;

export const toPlaces =
  (places: number): Writer =>
  (value) =>
    // A trailing zero keeps "1.250" from reading as a thousands separator.
    value.toFixed(places) + (places === 3 ? '0' : '');

const precisely = toPlaces(4);

export const termOf = (f: Coefficients, write: Writer = toPlaces(6)) =>
  f.map((c, index) => `${c < 0 ? '-' : '+'}${write(Math.abs(c))}x^${f.length - 1 - index}`.replace('x^0', '')).join('');

export const asDerivatives = (derivatives: readonly Coefficients[], write?: Writer): Answers => ({
  derivatives: derivatives.map((f) => ({ term: termOf(f, write) })),
});
export const asZeros = (zeros: readonly number[], write = precisely): Answers => ({
  zeros: zeros.map((x) => ({ x: write(x) })),
});
export const asPoints = (part: string, points: readonly PaperPoint[], write = precisely): Answers => ({
  [part]: points.map(({ x, y, kind }) => ({ x: write(x), y: write(y), kind })),
});
export const asLimits = (signs: readonly number[]): Answers => ({
  infinity: signs.map((sign) => ({ limit: sign < 0 ? '-∞' : '+∞' })),
});
