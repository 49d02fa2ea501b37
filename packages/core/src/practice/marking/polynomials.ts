import { addPolynomials, coefficientAt, derive, polynomial, type Polynomial, polynomialOf } from '../../algebra';
import { type Analysis } from '../../analysis';
import { isZero, ONE, rational, type Rational, RESULT_PLACES, ZERO } from '../../number';
import { codesThatGive, conclude, type Diagnosis, type DiagnosisCode, type Mistake, type Replay } from '../mistakes';
import { isRoundingOf, isWithin, TOLERANCE } from '../tolerance';
import { type Question, question } from './question';

export const DERIVATIVE_ROLES = ['f1', 'f2', 'f3'] as const;

/** Within 0.01 and within 1%: a wrong exponent is wrong, and 0 never passes for 0.0003. */
const isCoefficient = (given: Rational, expected: Rational): boolean =>
  isWithin(given, expected, TOLERANCE.mul(expected.abs().lt(ONE) ? expected.abs() : ONE));

const everyCoefficient = (
  given: Polynomial,
  expected: Polynomial,
  fits: (given: Rational, expected: Rational) => boolean,
): boolean =>
  (given.length > expected.length ? given : expected).every((_, exponent) =>
    fits(coefficientAt(given, exponent), coefficientAt(expected, exponent)),
  );

export const isThePolynomial = (given: Polynomial, expected: Polynomial): boolean =>
  everyCoefficient(given, expected, isCoefficient);

export const isRoughlyThePolynomial = (given: Polynomial, expected: Polynomial): boolean =>
  everyCoefficient(
    given,
    expected,
    (typed, exact) => isCoefficient(typed, exact) || (!isZero(typed) && isRoundingOf(typed, exact, RESULT_PLACES)),
  );

const monomial = (coefficient: Rational, exponent: number): Polynomial =>
  polynomial([...Array.from({ length: exponent }, () => ZERO), coefficient]);

/** What each wrong rule makes of c·xⁿ, or null where it does not come into play. */
const WRONG_RULES: readonly [Mistake, (c: Rational, n: number) => Polynomial | null][] = [
  ['exponentNotLowered', (c, n) => (n > 0 ? monomial(c.mul(rational(n)), n) : null)],
  ['factorNotBroughtDown', (c, n) => (n > 1 ? monomial(c, n - 1) : null)],
  ['constantKept', (c, n) => (n === 0 ? monomial(c, 0) : null)],
  ['signLost', (c, n) => (c.s < 0n ? derive(monomial(c.neg(), n)) : null)],
];

/** A student may slip on one term or on all, so each rule is tried on every choice of terms. */
export function derivativeReplays(of: Polynomial): Replay<Polynomial>[] {
  const expected = derive(of);
  return WRONG_RULES.flatMap(([code, rule]) =>
    of
      .reduce<Polynomial[]>(
        (sums, c, n) => {
          const ways = [derive(monomial(c, n)), rule(c, n)].filter((way) => way !== null);
          return sums.flatMap((sum) => ways.map((way) => addPolynomials(sum, way)));
        },
        [[]],
      )
      .filter((result) => !isThePolynomial(result, expected))
      .map((result) => ({ code, result })),
  );
}

export function diagnoseDerivative(given: Polynomial, of: Polynomial): DiagnosisCode {
  const codes = codesThatGive(derivativeReplays(of), (result) => isThePolynomial(given, result));
  if (isRoughlyThePolynomial(given, derive(of))) codes.push('roundedCoarsely');
  return conclude(codes, 'checkTerms');
}

export const nthDerivative = ({ cubic }: Analysis, order: number): Polynomial =>
  DERIVATIVE_ROLES.slice(0, order).reduce((of) => derive(of), polynomialOf(cubic));

export const derivativesQuestion = (analysis: Analysis): Question =>
  question(['term'], DERIVATIVE_ROLES.length, (rows) => {
    const terms = rows.map(({ term }) => term);
    const isRight = terms.map((term, index) => isThePolynomial(term, nthDerivative(analysis, index + 1)));

    // One mistake at a time: the later derivatives rest on the first wrong one.
    const first = isRight.indexOf(false);
    const [wrong, next] = [terms[first], terms[first + 1]];
    const diagnoses: Diagnosis[] = [];
    if (wrong) {
      const code = diagnoseDerivative(wrong, nthDerivative(analysis, first));
      diagnoses.push({ code, section: 'derivatives', role: DERIVATIVE_ROLES[first] });
      if (next && !isRight[first + 1] && isThePolynomial(next, derive(wrong))) {
        diagnoses.push({ code: 'derivativeFitsOwn', section: 'derivatives' });
      }
    }
    return { isRight: isRight.map((term) => ({ term })), diagnoses };
  });
