import { derive, type Polynomial, polynomialOf } from '@curve-sketch/core/algebra';
import { type Analysis, runNewton } from '@curve-sketch/core/analysis';
import { floorOfScaled, rational, type Real } from '@curve-sketch/core/number';
import { type Scope } from './evaluateTex';

export const toNumber = (value: Real): number => Number(floorOfScaled(value, 10n ** 12n)) / 1e12;

const asFunction =
  (of: Polynomial) =>
  (x: number): number =>
    of.reduceRight((value, coefficient) => value * x + toNumber(coefficient), 0);

/** The function and its three derivatives, under the given name. */
export function functionsOf(name: string, { cubic }: Analysis): Scope['functions'] {
  const f = polynomialOf(cubic);
  const all = [f, derive(f), derive(derive(f)), derive(derive(derive(f)))];
  return Object.fromEntries(all.map((each, primes) => [name + "'".repeat(primes), asFunction(each)]));
}

const numbered = (values: readonly Real[], first = 1): Scope['letters'] =>
  Object.fromEntries(values.map((value, index) => [`x_${first + index}`, toNumber(value)]));

/** The zeros in the order in which the text finds them, given as places from the left. */
const zerosIn = ({ zeros }: Analysis, ...places: number[]): Scope['letters'] =>
  numbered(places.map((place) => zeros[place]!.x));

function cardanoLetters(analysis: Analysis): Scope['letters'] {
  const f = functionsOf('f', analysis);
  const [shift, a] = [toNumber(analysis.inflection.x), toNumber(analysis.cubic.a)];
  const [p, q] = [f["f'"]!(shift) / a, f.f!(shift) / a];
  const discriminant = (q / 2) ** 2 + (p / 3) ** 3;
  const [u, v] = [1, -1].map((sign) => Math.cbrt(-q / 2 + sign * Math.sqrt(discriminant)));
  const { x_1 } = zerosIn(analysis, 0);
  return { p, q, '\\Delta': discriminant, u: u!, v: v!, t: x_1! - shift, x_1: x_1! };
}

function tangentScope(analysis: Analysis, at: number): Scope {
  const f = functionsOf('f', analysis);
  const [y, m] = [f.f!(at), f["f'"]!(at)];
  return { letters: { x_0: at, m }, functions: { t: (x) => m * (x - at) + y, n: (x) => (at - x) / m + y } };
}

/** What a topic's letters stand for. Its equations in x must be solved by the numbered x. */
export function scopeOf(topic: string, analysis: Analysis): Scope {
  const { cubic, extrema, inflection } = analysis;
  const stationary = extrema.map(({ x }) => x);
  const { a, b, c } = { a: toNumber(cubic.a), b: toNumber(cubic.b), c: toNumber(cubic.c) };
  const letters: Record<string, () => Scope['letters']> = {
    derivatives: () => ({ n: 5, d: toNumber(cubic.d) }),
    zeros: () => zerosIn(analysis, 0, 1),
    factoring: () => ({ ...zerosIn(analysis, 0, 2, 1), p: b / a, q: c / a }),
    horner: () => zerosIn(analysis, 0, 2, 1),
    division: () => zerosIn(analysis, 2, 1, 0),
    formula: () => cardanoLetters(analysis),
    newton: () => {
      const iterates = runNewton(analysis, rational(2)).iterations.map(({ x }) => x);
      return { n: 1, ...numbered(iterates, 0) };
    },
    extrema: () => numbered(stationary),
    monotonicity: () => numbered(stationary),
    inflection: () => numbered([inflection.x]),
    curvature: () => numbered([inflection.x]),
    mistakes: () => ({ ...zerosIn(analysis, 1, 2, 0), ...numbered(stationary, 4) }),
  };
  const own = topic === 'tangent' ? tangentScope(analysis, 2) : { letters: letters[topic]?.(), functions: {} };
  return { letters: { a, b, ...own.letters }, functions: { ...functionsOf('f', analysis), ...own.functions } };
}
