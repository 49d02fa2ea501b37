import type { Equation, Expr, Subject } from '../../src/formula';
import type { StepOptions } from '../../src/steps';
import { abs, over, type Precise, precise, raised, same, signOf, tenTo, times, UNIT } from './precise';
import { type Order, polynomialAt, type Truth } from './truth';
import { type Ball, ballOf, ensure, SAMPLES, type Scope } from './value';

export const fromRational = ({ s, n, d }: { s: bigint; n: bigint; d: bigint }): Precise => precise(`${s * n}/${d}`);

export const nearest = (candidates: readonly Precise[], to: Precise): Precise | undefined =>
  [...candidates].sort((left, right) => (abs(left - to) < abs(right - to) ? -1 : 1))[0];

/** The coefficients, highest power first, of a function that has to be a polynomial of degree 3 at most. */
export function coefficientsOf(at: (x: Precise) => Precise): Precise[] {
  const [d, right, left, far] = [at(0n), at(UNIT), at(-UNIT), at(2n * UNIT)];
  const b = (right + left) / 2n - d;
  const a = (far - d - 4n * b - (right - left)) / 6n;
  const coefficients = [a, b, (right - left) / 2n - a, d];
  ensure(same(polynomialAt(coefficients, SAMPLES[0]!), at(SAMPLES[0]!)), 'is no polynomial of degree 3 or less');
  const leading = coefficients.findIndex((coefficient) => signOf(coefficient) !== 0);
  return leading < 0 ? [] : coefficients.slice(leading);
}

export const monic = (coefficients: readonly Precise[]): Precise[] =>
  coefficients.map((coefficient) => over(coefficient, coefficients[0]!));

export const sameValues = (left: readonly Precise[], right: readonly Precise[]): boolean =>
  left.length === right.length && left.every((value, index) => same(value, right[index]!));

export const ORDER_OF: Readonly<Record<Subject, Order>> = { f: 0, factor: 0, depressed: 0, f1: 1, f1Factor: 1, f2: 2 };

/** What a reader of one section knows so far. Names hold their true values, never the rounded ones. */
export class Sheet {
  readonly named = new Map<string, Precise>();
  /** Left minus right of the equation being solved. */
  equation: Precise[] = [];
  /** An equation whose margin announces an operation. */
  announced: Equation | null = null;
  failedTrials = 0;
  /** Where Newton's table ended, and how much keeping only 24 places may have moved that. */
  lastIterate: (Ball & { readonly n: number }) | null = null;

  constructor(
    readonly truth: Truth,
    readonly options: StepOptions,
  ) {}

  scope(x: Precise = SAMPLES[0]!, branch: 1n | -1n = 1n): Scope {
    return {
      x,
      branch,
      symbol: (name) => this.valueOfName(name),
      call: (name, order, at) => this.call(name, order, at),
    };
  }

  value(expr: Expr, x?: Precise): Precise {
    return ballOf(expr, this.scope(x)).middle;
  }

  /** f(t − b/3a), divided by a. */
  get depressed(): Precise[] {
    return monic(coefficientsOf((t) => this.truth.at(t + this.truth.inflection)));
  }

  /** The letters whose value follows from the function and the equation, whatever the steps say. */
  meaningOf(name: string): Precise | undefined {
    const [f] = this.truth.coefficients;
    const isQuadratic = this.equation.length === 3;
    if (/^[abc]$/.test(name)) return (isQuadratic ? this.equation : f)['abc'.indexOf(name)];
    if (/^[ABC]$/.test(name)) return monic(f)['ABC'.indexOf(name) + 1];
    if (!/^[pqDΔ]$/.test(name)) return undefined;
    const [p = 0n, q = 0n] = (isQuadratic ? monic(this.equation) : this.depressed).slice(-2);
    if (name === 'Δ') return raised(q / 2n, 2) + raised(p / 3n, 3);
    if (name !== 'D') return name === 'p' ? p : q;
    const [a = 0n, b = 0n, c = 0n] = this.equation;
    return this.options.quadratic === 'pq' ? raised(p / 2n, 2) - q : raised(b, 2) - 4n * times(a, c);
  }

  newtonStep({ middle, radius }: Ball): Ball {
    const next = (x: Precise): Precise => x - over(this.truth.at(x), this.truth.at(x, 1));
    return { middle: next(middle), radius: 2n * abs(next(middle + radius) - next(middle)) + tenTo(-23) };
  }

  private valueOfName(name: string): Precise {
    const value = this.named.get(name) ?? this.meaningOf(name);
    ensure(value !== undefined, `uses ${name}, which has no value yet`);
    return value;
  }

  private call(name: 'f' | 't' | 'n', order: Order, at: Precise): Precise {
    if (name === 'f') return this.truth.at(at, order);
    // The inflection tangent's result stands without its x₀.
    const x0 =
      this.named.get('x_0') ?? (this.options.tangentAt ? fromRational(this.options.tangentAt) : this.truth.inflection);
    const slope = this.truth.at(x0, 1);
    return this.truth.at(x0) + times(name === 't' ? slope : -over(UNIT, slope), at - x0);
  }
}
