import { type NumberForm } from '../algebra';
import { contains, type Expr, termsOf } from '../formula';

/** A decimal or a fraction, with or without a sign. */
export function isPlainNumber(expr: Expr, mayBeFraction = true): boolean {
  if (expr.kind === 'sum')
    return expr.terms.length === 1 && expr.terms.every(({ value }) => isPlainNumber(value, mayBeFraction));
  if (expr.kind === 'fraction')
    return mayBeFraction && isPlainNumber(expr.top, false) && isPlainNumber(expr.bottom, false);
  return expr.kind === 'number';
}

/** The n of a term such as 2xⁿ or xⁿ/12, or NaN if there is anything to work out in it. */
function exponentOf(term: Expr): number {
  if (isPlainNumber(term)) return 0;
  switch (term.kind) {
    case 'symbol':
      return 1;
    case 'power':
      return term.base.kind === 'symbol' && term.exponent.kind === 'number' ? Number(term.exponent.digits) : NaN;
    case 'fraction':
      return (term.bottom.kind === 'number' && term.top.kind !== 'fraction' && exponentOf(term.top)) || NaN;
    case 'product': {
      const [coefficient, rest, more] = term.factors;
      const isPower = rest?.kind === 'symbol' || rest?.kind === 'power';
      return coefficient && isPlainNumber(coefficient) && isPower && !more ? exponentOf(rest) : NaN;
    }
    case 'sum':
      return term.terms.length === 1 && term.terms[0] ? exponentOf(term.terms[0].value) : NaN;
    default:
      return NaN;
  }
}

/** Whether the term already reads ax³ + bx² + cx + d, in that order. */
export function isStandardForm(expr: Expr): boolean {
  const exponents = termsOf(expr).map(({ value }) => exponentOf(value));
  return exponents.every((exponent, index) => exponent < (exponents[index - 1] ?? 4));
}

const isDecimal = (expr: Expr): boolean =>
  expr.kind === 'number' && (/\.\d*[1-9]/.test(expr.digits) || (expr.tenTo ?? 0) < 0);

/** The working follows the student: decimals only where they wrote decimals and no fraction. */
export const formOf = (written: readonly Expr[]): NumberForm =>
  written.some((expr) => contains(expr, isDecimal)) &&
  !written.some((expr) => contains(expr, ({ kind }) => kind === 'fraction'))
    ? 'decimal'
    : 'fraction';
