import type { CoefficientTexts } from '../reference';
import { abs, ascending, over, type Precise, precise, root, signOf, times, UNIT } from './precise';

export type Order = 0 | 1 | 2 | 3;

export interface Root {
  readonly x: Precise;
  readonly multiplicity: number;
}

/** Highest power first. */
export const polynomialAt = (coefficients: readonly Precise[], x: Precise): Precise =>
  coefficients.reduce((value, coefficient) => times(value, x) + coefficient, 0n);

const derived = (coefficients: readonly Precise[]): Precise[] =>
  coefficients.slice(0, -1).map((coefficient, index) => coefficient * BigInt(coefficients.length - 1 - index));

function bisect(coefficients: readonly Precise[], low: Precise, high: Precise): Precise {
  const negativeAtLow = polynomialAt(coefficients, low) < 0n;
  while (high - low > UNIT >> 140n) {
    const middle = (low + high) >> 1n;
    if (polynomialAt(coefficients, middle) < 0n === negativeAtLow) low = middle;
    else high = middle;
  }
  // From 40 digits on, each tangent doubles them.
  const slope = derived(coefficients);
  const improved = (x: Precise): Precise => x - over(polynomialAt(coefficients, x), polynomialAt(slope, x));
  return improved(improved(improved(low)));
}

/** The real roots, ascending: between two roots of its derivative a polynomial has at most one. */
export function rootsOf(coefficients: readonly Precise[]): Root[] {
  const [leading, ...rest] = coefficients;
  if (leading === undefined || rest.length === 0) return [];
  if (signOf(leading) === 0) return rootsOf(rest);
  const [b = 0n, c = 0n] = rest.map((coefficient) => over(coefficient, leading));
  if (rest.length === 1) return [{ x: -b, multiplicity: 1 }];
  if (rest.length === 2) {
    const radicand = times(b, b) / 4n - c;
    if (signOf(radicand) <= 0) return signOf(radicand) < 0 ? [] : [{ x: -b / 2n, multiplicity: 2 }];
    return [-1n, 1n].map((side) => ({ x: -b / 2n + side * root(radicand, 2), multiplicity: 1 }));
  }
  const turns = rootsOf(derived(coefficients));
  const signAt = (x: Precise): number => signOf(polynomialAt(coefficients, x));
  const roots = turns
    .filter(({ x }) => signAt(x) === 0)
    .map(({ x, multiplicity }) => ({ x, multiplicity: multiplicity + 1 }));
  const bound = rest.reduce((sum, coefficient) => sum + abs(over(coefficient, leading)), UNIT);
  [...turns.map(({ x }) => x), bound].reduce((low, high) => {
    if (signAt(low) * signAt(high) < 0) roots.push({ x: bisect(coefficients, low, high), multiplicity: 1 });
    return high;
  }, -bound);
  return roots.sort((left, right) => ascending(left.x, right.x));
}

/** What is true of a cubic, found numerically and without the product's code. */
export class Truth {
  /** Of f, f′, f″ and f‴, highest power first. */
  readonly coefficients: readonly [Precise[], Precise[], Precise[], Precise[]];
  readonly roots: readonly [Root[], Root[], Root[]];

  constructor(readonly texts: CoefficientTexts) {
    const f = [texts.a, texts.b, texts.c, texts.d].map(precise);
    this.coefficients = [f, derived(f), derived(derived(f)), derived(derived(derived(f)))];
    this.roots = [rootsOf(f), rootsOf(this.coefficients[1]), rootsOf(this.coefficients[2])];
  }

  at(x: Precise, order: Order = 0): Precise {
    return polynomialAt(this.coefficients[order], x);
  }

  get inflection(): Precise {
    return this.roots[2][0]!.x;
  }

  get extrema(): { x: Precise; kind: 'max' | 'min' }[] {
    return this.roots[1]
      .filter(({ multiplicity }) => multiplicity === 1)
      .map(({ x }) => ({ x, kind: this.at(x, 2) < 0n ? 'max' : 'min' }));
  }

  get saddle(): Precise | undefined {
    return this.roots[1].find(({ multiplicity }) => multiplicity === 2)?.x;
  }
}
