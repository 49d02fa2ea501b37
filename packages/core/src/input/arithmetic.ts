import { addPolynomials, coefficientAt, degreeOf, multiplyPolynomials, polynomial, type Polynomial } from '../algebra';
import {
  add,
  isRational,
  isZero,
  multiply,
  negate,
  ONE,
  powerOfTen,
  type Quadratic,
  rational,
  type Rational,
  signOf,
  squareRoot,
  type Surd,
  ZERO,
} from '../number';
import { INPUT_LIMITS, refuse, type Span } from './refusal';

/** Exact operations that refuse what they cannot do, or what grows past the limits, and blame `span` for it. */
export interface Arithmetic<Value> {
  constant(value: Rational): Value;
  variable(span?: Span): Value;
  negate(value: Value): Value;
  add(left: Value, right: Value, span?: Span): Value;
  multiply(left: Value, right: Value, span?: Span): Value;
  reciprocal(value: Value, span?: Span): Value;
  squareRoot(value: Value, span?: Span): Value;
}

const TOO_LARGE = powerOfTen(INPUT_LIMITS.digits);

export function limited(value: Rational, span?: Span): Rational {
  return value.n < TOO_LARGE && value.d < TOO_LARGE ? value : refuse('tooManyDigits', span);
}

const inverse = (value: Rational, span?: Span): Rational =>
  isZero(value) ? refuse('divisionByZero', span) : value.inverse();

function limitedPolynomial(value: Polynomial, span?: Span): Polynomial {
  if (degreeOf(value) > INPUT_LIMITS.degree) refuse('degreeTooHigh', span);
  for (const coefficient of value) limited(coefficient, span);
  return value;
}

export const polynomials: Arithmetic<Polynomial> = {
  constant: (value) => polynomial([value]),
  variable: () => [ZERO, ONE],
  negate: (value) => value.map((coefficient) => coefficient.neg()),
  add: (left, right, span) => limitedPolynomial(addPolynomials(left, right), span),
  multiply: (left, right, span) => limitedPolynomial(multiplyPolynomials(left, right), span),
  reciprocal: (value, span) =>
    degreeOf(value) > 0 ? refuse('variableInDivisor', span) : [inverse(coefficientAt(value, 0), span)],
  squareRoot: (_, span) => refuse('rootInTerm', span),
};

function limitedQuadratic(value: Quadratic, span?: Span): Quadratic {
  for (const part of isRational(value) ? [value] : [value.p, value.q, rational(value.r)]) limited(part, span);
  return value;
}

const unlikeRoots = (left: Quadratic, right: Quadratic): [Surd, Surd] | null =>
  !isRational(left) && !isRational(right) && left.r !== right.r ? [left, right] : null;

/** Numbers with at most one square root, which is all that the quadratic formula can give. */
export const numbers: Arithmetic<Quadratic> = {
  constant: (value) => value,
  variable: (span) => refuse('notANumber', span),
  negate,
  add: (left, right, span) =>
    unlikeRoots(left, right) ? refuse('unsupportedRoot', span) : limitedQuadratic(add(left, right), span),
  multiply(left, right, span) {
    const roots = unlikeRoots(left, right);
    if (!roots) return limitedQuadratic(multiply(left, right), span);
    const [first, second] = roots;
    if (!isZero(first.p) || !isZero(second.p)) refuse('unsupportedRoot', span);
    return limitedQuadratic(multiply(first.q.mul(second.q), squareRoot(rational(first.r * second.r))), span);
  },
  reciprocal(value, span) {
    if (isRational(value)) return inverse(value, span);
    const { p, q, r } = value;
    return multiply({ ...value, q: q.neg() }, inverse(p.mul(p).sub(q.mul(q).mul(rational(r))), span));
  },
  squareRoot(value, span) {
    if (signOf(value) < 0) refuse('negativeRoot', span);
    return isRational(value) ? limitedQuadratic(squareRoot(value), span) : refuse('unsupportedRoot', span);
  },
};
