import { type Cubic, type NumberForm, type Polynomial, polynomialOf } from '../algebra';
import {
  decimalPlacesOf,
  decimalText,
  isQuadratic,
  isRational,
  isZero,
  type Quadratic,
  type Rational,
  type Real,
  RESULT_PLACES,
} from '../number';
import { call, fraction, isRounded, negative, power, product, root, scaled, sum, whole, X } from './build';
import { type Chain, type Link, type PointClaim, type PointName, type Subject } from './claim';
import { type Expr } from './expression';

/** No student writes an exact form with an integer of seven digits. */
const TOO_LONG = 1_000_000n;
const HANDY_PLACES = 6;
const MOST_PLACES = 12;

const isShortFraction = ({ n, d }: Rational): boolean => n < TOO_LONG && d < TOO_LONG;

export function hasExactForm(value: Real): boolean {
  if (isRational(value)) return isShortFraction(value);
  return value.kind === 'surd' && value.r < TOO_LONG && isShortFraction(value.p) && isShortFraction(value.q);
}

export function decimalExpr(text: string, rounded: boolean): Expr {
  const digits = text.startsWith('-') ? text.slice(1) : text;
  const number: Expr = rounded ? { kind: 'number', digits, rounded } : { kind: 'number', digits };
  return digits === text ? number : negative(number);
}

/** Whether `num` writes the value without a fraction bar. */
export function isWrittenAsDecimal(value: Rational, form: NumberForm): boolean {
  if (value.d === 1n) return true;
  const places = decimalPlacesOf(value);
  return isShortFraction(value) ? form === 'decimal' && places <= HANDY_PLACES : places <= MOST_PLACES;
}

/** The exact value, however long. */
export function num(value: Quadratic, form: NumberForm): Expr {
  if (!isRational(value)) {
    const { p, q, r } = value;
    const top = q.n === 1n ? root(whole(r)) : product(whole(q.n), root(whole(r)));
    const size = q.d === 1n ? top : fraction(top, whole(q.d));
    const irrational = q.s < 0n ? negative(size) : size;
    return isZero(p) ? irrational : sum(num(p, form), irrational);
  }
  if (value.d === 1n) return whole(value.s * value.n);
  if (isWrittenAsDecimal(value, form)) return decimalExpr(decimalText(value, MOST_PLACES), false);
  const size = fraction(whole(value.n), whole(value.d));
  return value.s < 0n ? negative(size) : size;
}

export const monomial = (coefficient: Expr, exponent: number, variable: Expr = X): Expr =>
  exponent === 0 ? coefficient : scaled(coefficient, power(variable, exponent));

/** The terms that are not 0, highest power first. */
export const termsWithExponents = (of: Polynomial): [coefficient: Rational, exponent: number][] =>
  of
    .map((coefficient, exponent): [Rational, number] => [coefficient, exponent])
    .filter(([coefficient]) => !isZero(coefficient))
    .reverse();

export const polynomialExpr = (of: Polynomial, form: NumberForm, variable: Expr = X): Expr =>
  sum(...termsWithExponents(of).map(([coefficient, exponent]) => monomial(num(coefficient, form), exponent, variable)));

export const cubicExpr = (cubic: Cubic): Expr => polynomialExpr(polynomialOf(cubic), cubic.form);

/** Links each form to the one before it, by `=` where both are exact. */
export const linksOf = (start: Expr, forms: readonly Expr[]): Link[] =>
  forms.map((to, index) => ({ relation: isRounded(to) || isRounded(forms[index - 1] ?? start) ? '≈' : '=', to }));

/** start = result, with no work between. */
export const statement = (start: Expr, forms: readonly Expr[], solves?: Subject): Chain => ({
  kind: 'chain',
  start,
  work: [],
  result: linksOf(start, forms),
  solves,
});

/** f(x) = … */
export const definitionOf = (cubic: Cubic): Chain => statement(call('f', X), [cubicExpr(cubic)]);

export const roundedExpr = (value: Real, places: number = RESULT_PLACES): Expr =>
  decimalExpr(decimalText(value, places), !isRational(value) || decimalPlacesOf(value) > places);

/** The exact form where a student would write one, then the decimal, unless it says the same. */
export function resultForms(value: Real, form: NumberForm, places: number = RESULT_PLACES): Expr[] {
  const decimal = roundedExpr(value, places);
  if (!isQuadratic(value) || !hasExactForm(value)) return [decimal];
  const sameTwice = isRational(value) && isWrittenAsDecimal(value, form) && !isRounded(decimal);
  return sameTwice ? [decimal] : [num(value, form), decimal];
}

export function pointClaim(
  name: PointName,
  point: { readonly x: Real; readonly y: Real },
  form: NumberForm,
  { index, places }: { readonly index?: number; readonly places?: number } = {},
): PointClaim {
  const [firstX = X, decimalX] = resultForms(point.x, form, places);
  const [firstY = X, decimalY] = resultForms(point.y, form);
  const first = { x: firstX, y: firstY };
  const decimals = { x: decimalX ?? firstX, y: decimalY ?? firstY };
  const showBoth = (decimalX ?? decimalY) && !isRounded(firstX) && !isRounded(firstY);
  return { kind: 'point', name, index, forms: showBoth ? [first, decimals] : [decimals] };
}
