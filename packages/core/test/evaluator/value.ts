import type { Expr } from '../../src/formula';
import { abs, arccos, cos, NOISE, over, PI, type Precise, precise, root, same, tenTo, times, UNIT } from './precise';
import { type Order } from './truth';

export type NumberExpr = Extract<Expr, { kind: 'number' }>;

/** A value as shown, and how far rounding may have moved it. */
export interface Ball {
  readonly middle: Precise;
  readonly radius: Precise;
}

export interface Scope {
  readonly x: Precise;
  /** What ± stands for. */
  readonly branch: 1n | -1n;
  symbol(name: string): Precise;
  call(name: 'f' | 't' | 'n', order: Order, at: Precise): Precise;
  /** The numbers that may be off by half a unit; if left out, those marked as rounded. */
  readonly loose?: readonly NumberExpr[];
}

/** Transcendental, and of very different sizes: two polynomials that agree on these are the same. */
export const SAMPLES: readonly Precise[] = [PI / 2n, -PI, PI / 30_000n, PI * 10_000n];

export function ensure(holds: boolean, fault: string): asserts holds {
  if (!holds) throw new Error(fault);
}

export function partsOf(expr: Expr, parts: Expr[] = []): Expr[] {
  parts.push(expr);
  for (const field of Object.values(expr)) {
    if (Array.isArray(field)) for (const item of field) partsOf(item.value ?? item, parts);
    else if (typeof field === 'object') partsOf(field, parts);
  }
  return parts;
}

export const nameOf = (expr: Expr): string | undefined =>
  expr.kind === 'symbol' ? expr.name + (expr.index === undefined ? '' : `_${expr.index}`) : undefined;

export const numbersIn = (expr: Expr): NumberExpr[] => partsOf(expr).filter((part) => part.kind === 'number');

export const roundedIn = (expr: Expr): NumberExpr[] => numbersIn(expr).filter(({ rounded }) => rounded);

export const spelling = ({ digits, tenTo = 0 }: NumberExpr): string => `${digits}e${tenTo}`;

/** The number in an expression that is nothing but a number and its sign. */
export function loneNumber(expr: Expr): NumberExpr | undefined {
  const size = expr.kind === 'sum' && expr.terms.length === 1 ? expr.terms[0]!.value : expr;
  return size.kind === 'number' ? size : undefined;
}

/** Half a unit of the last digit. Trailing zeros are cut, so below a million a number stands for four places at least. */
export function halfUnit({ digits, tenTo: exponent }: NumberExpr): Precise {
  const [whole = '', decimals = ''] = digits.split('.');
  const places = exponent === undefined && whole.length <= 6 ? Math.max(4, decimals.length) : decimals.length;
  return tenTo((exponent ?? 0) - places) / 2n;
}

const exactly = (middle: Precise): Ball => ({ middle, radius: 0n });

const product = (left: Ball, right: Ball): Ball => ({
  middle: times(left.middle, right.middle),
  radius:
    left.radius + right.radius &&
    times(abs(left.middle) + left.radius, right.radius) + times(abs(right.middle), left.radius),
});

/** For a function that is monotonic across the ball, whose ends `within` keeps in its domain. */
function through(map: (value: Precise) => Precise, { middle, radius }: Ball, within = (end: Precise) => end): Ball {
  const image = map(middle);
  if (radius === 0n) return exactly(image);
  const [low = 0n, high = 0n] = [middle - radius, middle + radius].map((end) => abs(map(within(end)) - image));
  return { middle: image, radius: low > high ? low : high };
}

const reciprocal = (ball: Ball): Ball => through((value) => over(UNIT, value), ball);

export function ballOf(expr: Expr, scope: Scope): Ball {
  const of = (part: Expr): Ball => ballOf(part, scope);
  switch (expr.kind) {
    case 'number': {
      ensure(/^\d+(\.\d+)?$/.test(expr.digits), `${expr.digits} is no number`);
      const middle = expr.tenTo ? times(precise(expr.digits), tenTo(expr.tenTo)) : precise(expr.digits);
      return { middle, radius: (scope.loose?.includes(expr) ?? expr.rounded) ? halfUnit(expr) : 0n };
    }
    case 'symbol': {
      const name = nameOf(expr)!;
      return exactly(name === 'x' || name === 't' ? scope.x : name === 'π' ? PI : scope.symbol(name));
    }
    case 'group':
      return of(expr.inner);
    case 'sum':
      return expr.terms.reduce((total, { sign, value }) => {
        const { middle, radius } = of(value);
        const factor = sign === '±' ? scope.branch : sign === '-' ? -1n : 1n;
        return { middle: total.middle + factor * middle, radius: total.radius + radius };
      }, exactly(0n));
    case 'product':
      return expr.factors.map(of).reduce(product);
    case 'fraction':
      return product(of(expr.top), reciprocal(of(expr.bottom)));
    case 'quotient':
      return product(of(expr.dividend), reciprocal(of(expr.divisor)));
    case 'power': {
      const exponent = of(expr.exponent).middle;
      const count = (abs(exponent) + NOISE) / UNIT;
      ensure(same(count * UNIT, abs(exponent)), 'has an exponent that is not whole');
      const base = exponent < 0n ? reciprocal(of(expr.base)) : of(expr.base);
      return Array<Ball>(Number(count)).fill(base).reduce(product, exactly(UNIT));
    }
    case 'root':
      return through(
        (value) => root(value, expr.degree),
        of(expr.radicand),
        (end) => (expr.degree === 2 && end < 0n ? 0n : end),
      );
    case 'call': {
      const { name, primes } = expr;
      const argument = of(expr.argument);
      if (name === 'cos') return { middle: cos(argument.middle), radius: argument.radius };
      if (name === 'arccos') return through(arccos, argument, (end) => (end > UNIT ? UNIT : end < -UNIT ? -UNIT : end));
      return through((at) => scope.call(name, primes, at), argument);
    }
    case 'derivative': {
      const step = UNIT >> 160n;
      const at = (x: Precise): Precise => ballOf(expr.of, { ...scope, x }).middle;
      return exactly((at(scope.x + step) - at(scope.x - step)) << 159n);
    }
    default:
      throw new Error(`has a ${expr.kind} where a value belongs`);
  }
}

export const holds = ({ middle, radius }: Ball, value: Precise): boolean => abs(middle - value) <= radius + NOISE;
