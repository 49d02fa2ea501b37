import { type Expr } from '../formula';
import { isInteger, isRational, ONE, powerOfTen, rational, type Rational } from '../number';
import { type Arithmetic, limited, numbers } from './arithmetic';
import { hasVariable, type Syntax } from './grammar';
import { refuse } from './refusal';

export function literalValue({ digits, tenTo = 0 }: Extract<Expr, { kind: 'number' }>): Rational {
  const [whole = '', decimals = ''] = digits.split('.');
  const shift = tenTo - decimals.length;
  const scaled = BigInt(whole + decimals);
  return shift < 0 ? rational(scaled, powerOfTen(-shift)) : rational(scaled * powerOfTen(shift));
}

function wholeExponent(exponent: Expr, { spans }: Syntax): Rational {
  const value = hasVariable(exponent) ? null : evaluate({ expr: exponent, spans }, numbers);
  return isRational(value) && isInteger(value) ? value : refuse('badExponent', spans.get(exponent));
}

export function evaluate<Value>(syntax: Syntax, arithmetic: Arithmetic<Value>): Value {
  const { spans } = syntax;

  function valueOf(expr: Expr): Value {
    const span = spans.get(expr);
    const times = (left: Value, right: Value): Value => arithmetic.multiply(left, right, span);
    // By squaring, so that an exponent of any size soon meets a limit or an end.
    const raised = (base: Value, exponent: bigint): Value => {
      if (exponent < 2n) return exponent === 0n ? arithmetic.constant(ONE) : base;
      const even = raised(times(base, base), exponent / 2n);
      return exponent % 2n === 0n ? even : times(even, base);
    };
    switch (expr.kind) {
      case 'number':
        return arithmetic.constant(limited(literalValue(expr), span));
      case 'symbol':
        return arithmetic.variable(span);
      case 'group':
        return valueOf(expr.inner);
      case 'sum':
        return expr.terms
          .map(({ sign, value }) => (sign === '-' ? arithmetic.negate(valueOf(value)) : valueOf(value)))
          .reduce((left, right) => arithmetic.add(left, right, span));
      case 'product':
        return expr.factors.map(valueOf).reduce(times);
      case 'fraction':
        return times(valueOf(expr.top), arithmetic.reciprocal(valueOf(expr.bottom), span));
      case 'root':
        return arithmetic.squareRoot(valueOf(expr.radicand), span);
      case 'power': {
        const base = valueOf(expr.base);
        const { s, n } = wholeExponent(expr.exponent, syntax);
        return raised(s < 0n ? arithmetic.reciprocal(base, span) : base, n);
      }
      default:
        throw new RangeError(`The grammar makes no ${expr.kind}.`);
    }
  }

  return valueOf(syntax.expr);
}
