import { add, isZero, multiply, type Quadratic, rational, type Rational, ZERO } from '../number';

/** The coefficient of xⁿ at index n, without leading zeros: the zero polynomial is empty. */
export type Polynomial = readonly Rational[];

export function polynomial(ascending: readonly Rational[]): Polynomial {
  let length = ascending.length;
  while (length > 0 && isZero(ascending[length - 1] ?? ZERO)) length--;
  return ascending.slice(0, length);
}

export const coefficientAt = (of: Polynomial, exponent: number): Rational => of[exponent] ?? ZERO;

/** −1 for the zero polynomial. */
export const degreeOf = (of: Polynomial): number => of.length - 1;

export const addPolynomials = (left: Polynomial, right: Polynomial): Polynomial =>
  polynomial(
    Array.from({ length: Math.max(left.length, right.length) }, (_, exponent) =>
      coefficientAt(left, exponent).add(coefficientAt(right, exponent)),
    ),
  );

export const scalePolynomial = (of: Polynomial, factor: Rational): Polynomial =>
  polynomial(of.map((coefficient) => coefficient.mul(factor)));

export function multiplyPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  const product: Rational[] = [];
  left.forEach((first, i) =>
    right.forEach((second, j) => {
      product[i + j] = coefficientAt(product, i + j).add(first.mul(second));
    }),
  );
  return product;
}

export const derive = (of: Polynomial): Polynomial =>
  of.slice(1).map((coefficient, index) => coefficient.mul(rational(index + 1)));

export function valueAt(of: Polynomial, x: Rational): Rational;
export function valueAt(of: Polynomial, x: Quadratic): Quadratic;
export function valueAt(of: Polynomial, x: Quadratic): Quadratic {
  return of.reduceRight<Quadratic>((value, coefficient) => add(multiply(value, x), coefficient), ZERO);
}

/** The quotient by (x − zero). Its coefficients are the bottom row of the Horner table. */
export function divideOutZero(of: Polynomial, zero: Rational): Polynomial {
  const quotient: Rational[] = [];
  for (let exponent = degreeOf(of); exponent > 0; exponent--) {
    quotient.unshift(coefficientAt(quotient, 0).mul(zero).add(coefficientAt(of, exponent)));
  }
  return quotient;
}
