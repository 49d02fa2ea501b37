import { addPolynomials, type Polynomial, valueAt } from '../../algebra';
import { type Analysis } from '../../analysis';
import { isRational, isZero, rational, type Rational } from '../../number';
import { type Random } from '../random';
import { type Difficulty } from '../task';
import {
  type Draft,
  inOrder,
  poly,
  productOf,
  type Recipe,
  type Recipes,
  schoolFraction,
  through,
  wholeLead,
} from './draft';
import { areWhole, isWhole } from './neatness';
import { expanded, guessable } from './zeroRecipes';

/** The cubic through the origin with f′(x) = 3a·((x − centre)² − square). It has its inflection point at the centre. */
const centredAt = (a: Rational, centre: Rational, square: Rational): Polynomial =>
  productOf(a, poly(1, centre.mul(rational(-3)), centre.mul(centre).sub(square).mul(rational(3)), 0));

function turningAt(a: Rational, left: Rational, right: Rational): Polynomial {
  const centre = left.add(right).div(rational(2));
  return centredAt(a, centre, right.sub(centre).mul(right.sub(centre)));
}

const whole = (random: Random, limit: number): Rational => rational(random.integer(-limit, limit));
const wholeNonZero = (random: Random, limit: number): Rational => rational(random.nonZero(limit));
const anyLead = (random: Random): Rational => (random.fraction() < 0.5 ? wholeLead(random, 4) : schoolFraction(random));

const shifted = (of: Polynomial, random: Random): Draft => inOrder(addPolynomials(of, poly(random.integer(-8, 8))));

const withZeroAt = (of: Polynomial, zero: number): Draft =>
  inOrder(addPolynomials(of, [valueAt(of, rational(zero)).neg()]));

const hasExtrema = ({ extrema }: Analysis): boolean => extrema.length === 2;
const hasWholeExtrema = (analysis: Analysis): boolean => hasExtrema(analysis) && areWhole(analysis.extrema);
const hasWholeCoefficients = ({ cubic: { a, b, c, d } }: Analysis): boolean => [a, b, c, d].every(isWhole);
const needsQuadraticFormula = ({ cubic }: Analysis): boolean => !isZero(cubic.b) && !isZero(cubic.c);

const fractionalExtrema: Recipe = {
  draft: (random) =>
    shifted(
      turningAt(anyLead(random), wholeNonZero(random, 3), rational(random.nonZero(6), random.integer(1, 3))),
      random,
    ),
  keep: (analysis) => hasExtrema(analysis) && needsQuadraticFormula(analysis) && !areWhole(analysis.extrema),
};

const extremaWithRoots: Recipe = {
  draft: (random) => shifted(centredAt(anyLead(random), whole(random, 1), rational(random.pick([2, 3, 5]))), random),
};

export const extremaRecipes: Record<Difficulty, Recipes> = {
  // f′(x) = 0 yields to a square root or to factoring out.
  easy: [
    {
      draft: (random) =>
        shifted(centredAt(wholeLead(random, 3), rational(0), rational(random.pick([1, 1, 4, 9]))), random),
    },
    {
      draft: (random) => shifted(turningAt(wholeLead(random, 2), rational(0), wholeNonZero(random, 4)), random),
      keep: hasWholeCoefficients,
    },
  ],
  medium: [
    {
      draft: (random) =>
        shifted(turningAt(wholeLead(random, 2), wholeNonZero(random, 3), wholeNonZero(random, 5)), random),
      keep: (analysis) =>
        hasWholeExtrema(analysis) && hasWholeCoefficients(analysis) && needsQuadraticFormula(analysis),
    },
  ],
  hard: [
    fractionalExtrema,
    fractionalExtrema,
    extremaWithRoots,
    extremaWithRoots,
    // A saddle point, or no horizontal tangent at all.
    {
      draft: (random) =>
        shifted(centredAt(anyLead(random), wholeNonZero(random, 3), rational(random.pick([0, 0, -1]))), random),
    },
  ],
};

const bendingAt = (a: Rational, x: Rational, random: Random): Draft =>
  shifted(poly(a, a.mul(x).mul(rational(-3)), random.integer(-9, 9), 0), random);

export const inflectionRecipes: Record<Difficulty, Recipes> = {
  easy: [{ draft: (random) => bendingAt(wholeLead(random, 1), wholeNonZero(random, 2), random) }],
  medium: [
    { draft: (random) => bendingAt(rational(random.pick([2, -2, 3, -3])), wholeNonZero(random, 2), random) },
    {
      draft: (random) => bendingAt(schoolFraction(random), wholeNonZero(random, 4), random),
      keep: ({ inflection }) => areWhole([inflection]),
    },
  ],
  hard: [
    {
      draft: (random) => bendingAt(anyLead(random), rational(random.nonZero(5), random.integer(2, 3)), random),
      keep: ({ inflection }) => !isWhole(inflection.x),
    },
  ],
};

const hasRationalZeros = ({ zeros }: Analysis): boolean => zeros.every(({ x }) => isRational(x));
const hasWholePoints = ({ extrema, inflection }: Analysis): boolean => areWhole([...extrema, inflection]);
const needsAGuess = ({ cubic }: Analysis): boolean => !isZero(cubic.d);

const fromTheOrigin: Recipe = {
  draft: (random) => inOrder(turningAt(anyLead(random), whole(random, 4), whole(random, 6))),
  keep: (analysis) => hasExtrema(analysis) && hasWholePoints(analysis) && hasRationalZeros(analysis),
};

const fromAGuess = (random: Random): Draft =>
  withZeroAt(turningAt(anyLead(random), whole(random, 3), whole(random, 4)), guessable(random));

export const fullRecipes: Record<Difficulty, Recipes> = {
  easy: [
    fromTheOrigin,
    fromTheOrigin,
    fromTheOrigin,
    {
      draft: (random) => inOrder(centredAt(wholeLead(random, 2), whole(random, 2), rational(-random.integer(1, 4), 3))),
    },
  ],
  medium: [
    {
      draft: fromAGuess,
      keep: (analysis) =>
        needsAGuess(analysis) && hasExtrema(analysis) && hasWholePoints(analysis) && hasRationalZeros(analysis),
    },
  ],
  hard: [
    { draft: fromAGuess, keep: (analysis) => needsAGuess(analysis) && !hasRationalZeros(analysis) },
    {
      draft: (random) =>
        expanded(anyLead(random), through(guessable(random)), through(random.nonZero(4)), through(random.nonZero(5))),
      keep: (analysis) => hasExtrema(analysis) && !analysis.extrema.every(({ x }) => isWhole(x)),
    },
  ],
};
