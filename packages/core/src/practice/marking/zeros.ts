import { divideOutZero, type Polynomial, polynomialOf, scalePolynomial, smallestIntegers } from '../../algebra';
import { type Analysis } from '../../analysis';
import { isRational, isZero, type Rational, type Real, signOf } from '../../number';
import { type Replay } from '../mistakes';
import { areTheZeros, zeroLists } from '../tolerance';
import { quadraticReplays } from './quadratics';
import { type Question, question } from './question';
import { distinct, judgeSolutions } from './solutions';

export const stationaryXs = ({ extrema, saddle }: Analysis): Real[] =>
  saddle ? [saddle.x] : extrema.map(({ x }) => x);

/** What is left once a zero is divided out: of f as it stands, or of f scaled to whole numbers first. */
export function remainingQuadratics({ cubic, zeros }: Analysis): { zero: Rational; quadratic: Polynomial }[] {
  const f = polynomialOf(cubic);
  const scaled = scalePolynomial(f, smallestIntegers(cubic).factor.inverse());
  const rationalZeros = zeros.map(({ x }) => x).filter(isRational);
  // Nobody guesses a zero when x can be factored out.
  const found = isZero(cubic.d) ? rationalZeros.filter(isZero) : rationalZeros;
  return found.flatMap((zero) => [f, scaled].map((of) => ({ zero, quadratic: divideOutZero(of, zero) })));
}

export function zeroReplays(analysis: Analysis): Replay<Real[]>[] {
  const [, all] = zeroLists(analysis.zeros);
  const replays: Replay<Real[]>[] = [
    { code: 'linearFactorSign', result: all.map((x) => (isRational(x) ? x.neg() : x)) },
    { code: 'zeroLostByDividing', result: all.filter((x) => signOf(x) !== 0) },
    ...remainingQuadratics(analysis).flatMap(({ zero, quadratic }) =>
      quadraticReplays(quadratic).map(({ code, result }) => ({ code, result: [zero, ...result] })),
    ),
  ];
  const stationary = stationaryXs(analysis);
  if (stationary.length > 0) replays.push({ code: 'solvedDerivative', result: stationary });
  return replays.filter(({ result }) => !areTheZeros(distinct(result), analysis.zeros));
}

export const zerosQuestion = (analysis: Analysis): Question =>
  question(['x'], 'any', (rows) =>
    judgeSolutions(
      rows.map(({ x }) => x),
      analysis.zeros,
      'zeros',
      () => zeroReplays(analysis),
    ),
  );
