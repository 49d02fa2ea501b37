import { type Expr, type FunctionName, type Term } from './expression';

export const symbol = (name: string, index?: string | number): Expr =>
  index === undefined ? { kind: 'symbol', name } : { kind: 'symbol', name, index: String(index) };

export const X = symbol('x');
export const HIDDEN: Expr = { kind: 'hidden' };

export const signed = (sign: Term['sign'], value: Expr): Expr => ({ kind: 'sum', terms: [{ sign, value }] });

/** −value, keeping any sign that it has: −(−3). */
export const negative = (value: Expr): Expr => signed('-', value);

export const whole = (value: number | bigint): Expr =>
  value < 0 ? negative({ kind: 'number', digits: String(-value) }) : { kind: 'number', digits: String(value) };

export const termsOf = (expr: Expr): readonly Term[] =>
  expr.kind === 'sum' ? expr.terms : [{ sign: '+', value: expr }];

export function sumOfTerms(terms: readonly Term[]): Expr {
  const [first] = terms;
  if (!first) return whole(0);
  return terms.length === 1 && first.sign === '+' ? first.value : { kind: 'sum', terms };
}

/** Writes the parts in a row, each with its own signs: 2 and −3 give 2 − 3. */
export const sum = (...parts: readonly Expr[]): Expr => sumOfTerms(parts.flatMap(termsOf));

const joined =
  (sign: Term['sign']) =>
  (left: Expr, right: Expr): Expr => ({ kind: 'sum', terms: [...termsOf(left), { sign, value: right }] });

/** These keep the right side's signs inside brackets: 2 + (−3). */
export const plus = joined('+');
export const minus = joined('-');
export const plusMinus = joined('±');

/** With a dot between the factors. */
export const times = (...factors: readonly Expr[]): Expr => ({ kind: 'product', factors, dots: true });

/** Side by side, as in 3x². */
export const product = (...factors: readonly Expr[]): Expr => ({ kind: 'product', factors, dots: false });

export const isNumber = (expr: Expr, digits: string): boolean =>
  expr.kind === 'number' && expr.digits === digits && !expr.rounded;

/** coefficient · rest as a term of a sum: the sign goes in front, and a 1 is left out. */
export function scaled(coefficient: Expr, rest: Expr, multiply: typeof times = product): Expr {
  const [term, more] = termsOf(coefficient);
  if (!term || more) return multiply(coefficient, rest);
  const value = isNumber(term.value, '1') ? rest : multiply(term.value, rest);
  return term.sign === '+' && value.kind !== 'sum' ? value : signed(term.sign, value);
}

export const fraction = (top: Expr, bottom: Expr): Expr => ({ kind: 'fraction', top, bottom });

export const quotient = (dividend: Expr, divisor: Expr): Expr => ({ kind: 'quotient', dividend, divisor });

export const power = (base: Expr, exponent: Expr | number): Expr =>
  exponent === 1 ? base : { kind: 'power', base, exponent: typeof exponent === 'number' ? whole(exponent) : exponent };

export const root = (radicand: Expr, degree: 2 | 3 = 2): Expr => ({ kind: 'root', degree, radicand });

export const call = (name: FunctionName, argument: Expr, primes: 0 | 1 | 2 | 3 = 0): Expr => ({
  kind: 'call',
  name,
  primes,
  argument,
});

export const derivative = (of: Expr): Expr => ({ kind: 'derivative', of });

export const group = (inner: Expr): Expr => ({ kind: 'group', inner });

export const infinity = (sign: 1 | -1): Expr => ({ kind: 'infinity', sign });

export function childrenOf(expr: Expr): readonly Expr[] {
  switch (expr.kind) {
    case 'sum':
      return expr.terms.map(({ value }) => value);
    case 'product':
      return expr.factors;
    case 'fraction':
      return [expr.top, expr.bottom];
    case 'quotient':
      return [expr.dividend, expr.divisor];
    case 'power':
      return [expr.base, expr.exponent];
    case 'root':
      return [expr.radicand];
    case 'call':
      return [expr.argument];
    case 'derivative':
      return [expr.of];
    case 'group':
      return [expr.inner];
    default:
      return [];
  }
}

export const contains = (expr: Expr, matches: (part: Expr) => boolean): boolean =>
  matches(expr) || childrenOf(expr).some((child) => contains(child, matches));

export const isRounded = (expr: Expr): boolean => contains(expr, (part) => part.kind === 'number' && !!part.rounded);

/** The same terms with every sign turned: −3 gives 3. */
export const opposite = (expr: Expr): Expr =>
  isNumber(expr, '0')
    ? expr
    : sumOfTerms(termsOf(expr).map(({ sign, value }) => ({ sign: sign === '-' ? '+' : '-', value })));

function hasSameHead(left: Expr, right: Expr): boolean {
  if (left.kind === 'number' && right.kind === 'number') {
    return left.digits === right.digits && left.tenTo === right.tenTo && !left.rounded === !right.rounded;
  }
  if (left.kind === 'symbol' && right.kind === 'symbol') return left.name === right.name && left.index === right.index;
  if (left.kind === 'sum' && right.kind === 'sum')
    return left.terms.every(({ sign }, at) => sign === right.terms[at]?.sign);
  if (left.kind === 'call' && right.kind === 'call') return left.name === right.name && left.primes === right.primes;
  if (left.kind === 'root' && right.kind === 'root') return left.degree === right.degree;
  if (left.kind === 'infinity' && right.kind === 'infinity') return left.sign === right.sign;
  return left.kind === right.kind;
}

/** Whether the two are written alike, but for the dots of a product. */
export function isSame(left: Expr, right: Expr | undefined): boolean {
  if (left === right) return true;
  if (!right || !hasSameHead(left, right)) return false;
  const [ours, theirs] = [childrenOf(left), childrenOf(right)];
  return ours.length === theirs.length && ours.every((child, at) => isSame(child, theirs[at]));
}
