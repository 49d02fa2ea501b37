import { termsOf, whole } from './build';
import { type Dialect } from './dialect';
import { type Expr } from './expression';

const isScientific = (expr: Expr): boolean => expr.kind === 'number' && expr.tenTo !== undefined;

const isAtom = (expr: Expr): boolean =>
  expr.kind === 'number' ? !isScientific(expr) : ['symbol', 'call', 'group', 'hidden'].includes(expr.kind);

/** Whether the factor would run into a number on its left. */
function needsDot(expr: Expr): boolean {
  if (expr.kind === 'power') return isAtom(expr.base) && needsDot(expr.base);
  if (expr.kind === 'product') return expr.factors.slice(0, 1).some(needsDot);
  return expr.kind === 'number' || expr.kind === 'fraction' || expr.kind === 'call';
}

const bracketedIf = (needed: boolean, expr: Expr, dialect: Dialect): string =>
  needed ? dialect.brackets(printExpression(expr, dialect), expr) : printExpression(expr, dialect);

/** As the operand of a product or of an operation in the margin. */
export const printFactor = (expr: Expr, dialect: Dialect): string =>
  bracketedIf(
    expr.kind === 'sum' || expr.kind === 'quotient' || (dialect.linear && expr.kind === 'fraction'),
    expr,
    dialect,
  );

/** One piece for each term: a line may break between them. */
export const printTerms = (expr: Expr, dialect: Dialect): string[] =>
  termsOf(expr).map(
    ({ sign, value }, index) => dialect.sign(sign, index === 0) + bracketedIf(value.kind === 'sum', value, dialect),
  );

function printProduct(factors: readonly Expr[], dots: boolean, dialect: Dialect): string {
  return factors
    .map((factor, index) => {
      const previous = factors[index - 1];
      if (!previous) return printFactor(factor, dialect);
      const withDot = dots || needsDot(factor) || previous.kind === 'root' || isScientific(previous);
      return dialect.times(withDot) + printFactor(factor, dialect);
    })
    .join('');
}

export function printExpression(expr: Expr, dialect: Dialect): string {
  switch (expr.kind) {
    case 'number': {
      const digits = dialect.number(expr.digits);
      if (expr.tenTo === undefined) return digits;
      return digits + dialect.times(true) + dialect.power('10', printExpression(whole(expr.tenTo), dialect));
    }
    case 'symbol':
      return dialect.symbol(expr.name, expr.index);
    case 'sum':
      return printTerms(expr, dialect).join('');
    case 'product':
      return printProduct(expr.factors, expr.dots, dialect);
    case 'fraction': {
      const { top, bottom } = expr;
      const looseTop = top.kind === 'sum' || top.kind === 'fraction' || top.kind === 'quotient';
      const looseBottom = !isAtom(bottom) && bottom.kind !== 'power' && bottom.kind !== 'root';
      return dialect.fraction(
        bracketedIf(dialect.linear && looseTop, top, dialect),
        bracketedIf(dialect.linear && looseBottom, bottom, dialect),
      );
    }
    case 'quotient':
      return (
        printFactor(expr.dividend, dialect) +
        dialect.dividedBy +
        bracketedIf(!isAtom(expr.divisor), expr.divisor, dialect)
      );
    case 'power':
      return dialect.power(
        bracketedIf(!isAtom(expr.base), expr.base, dialect),
        printExpression(expr.exponent, dialect),
      );
    case 'root':
      return dialect.root(bracketedIf(dialect.linear && !isAtom(expr.radicand), expr.radicand, dialect), expr.degree);
    case 'call':
      return dialect.call(expr.name, expr.primes, printExpression(expr.argument, dialect), expr.argument);
    case 'derivative':
      return dialect.derivative(bracketedIf(true, expr.of, dialect));
    case 'group':
      return bracketedIf(true, expr.inner, dialect);
    case 'infinity':
      return dialect.infinity(expr.sign);
    case 'hidden':
      return dialect.hidden;
  }
}
