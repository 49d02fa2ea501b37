import { type Analysis } from '../../analysis';
import { floorOfScaled, ONE, powerOfTen, rational, type Rational } from '../../number';
import { type Board } from '../board/board';
import { type StepOptions } from '../step';

export type ExtraInputs = Required<Pick<StepOptions, 'tangentAt' | 'table' | 'interval'>>;

/** Inputs of the same size as coefficients, so that a student could have typed them. */
const REACH = 1000n;
const MOST_STEPS = 12n;

const within = (x: bigint): bigint => (x < -REACH ? -REACH : x > REACH ? REACH : x);

function roundStep(width: bigint): bigint {
  for (let exponent = 0; ; exponent++) {
    const step = [1n, 2n, 5n].map((size) => size * powerOfTen(exponent)).find((size) => width <= size * MOST_STEPS);
    if (step) return step;
  }
}

/** Whole numbers that reach just past the special points. */
export function defaultInputs({ zeros, extrema, inflection }: Analysis): ExtraInputs {
  const all = [...zeros, ...extrema, inflection].map(({ x }) => floorOfScaled(x, 1n));
  const near = all.filter((x) => within(x) === x);
  const floors = near.length > 0 ? near : [0n];
  const low = floors.reduce((least, x) => (x < least ? x : least)) - 1n;
  const high = floors.reduce((greatest, x) => (x > greatest ? x : greatest)) + 2n;
  const step = rational(roundStep(high - low));
  const end = (x: Rational): Rational => rational(within(floorOfScaled(x.mul(step), 1n)));
  const range = { from: end(rational(low).div(step).floor()), to: end(rational(high).div(step).ceil()) };
  return { tangentAt: ONE, table: { ...range, step }, interval: range };
}

export function inputOf<Name extends keyof ExtraInputs>({ analysis, options }: Board, name: Name): ExtraInputs[Name] {
  const chosen: Partial<ExtraInputs> = options;
  return chosen[name] ?? defaultInputs(analysis)[name];
}
