import { type Polynomial } from '../../algebra';
import { rational, type Rational } from '../../number';
import { type Random } from '../random';
import { type Difficulty } from '../task';
import { inBrackets, inOrder, outOfOrder, poly, type Recipes, schoolFraction, through, wholeLead } from './draft';

// For derivatives and limits any cubic has neat answers. What makes them harder is how the term is written.

const wholeNumbers = (random: Random, a: Rational): Polynomial =>
  poly(a, random.integer(-6, 6), random.integer(-9, 9), random.nonZero(9));

const withFractions = (random: Random, a: Rational): Polynomial =>
  poly(a, schoolFraction(random), random.integer(-6, 6), random.nonZero(6));

const eitherSign = (value: Rational, random: Random): Rational => value.abs().mul(rational(random.nonZero(1)));

/** The other coefficients are large, to tempt the eye away from a small leading one. */
const withDecoys = (random: Random, a: Rational): Polynomial =>
  poly(a, -Number(a.s) * random.integer(5, 20), random.integer(-12, 12), 5 * random.nonZero(10));

/** r − x, which hides a minus from whoever reads only the factor in front. */
const turned = (random: Random): Polynomial => poly(-1, random.integer(1, 5));

const squared = (factor: Polynomial): Polynomial[] => [factor, factor];

export const derivativeRecipes: Record<Difficulty, Recipes> = {
  easy: [{ draft: (random) => inOrder(wholeNumbers(random, wholeLead(random, 5))) }],
  medium: [
    { draft: (random) => inOrder(withFractions(random, schoolFraction(random))) },
    { draft: (random) => outOfOrder(wholeNumbers(random, wholeLead(random, 5)), random) },
  ],
  hard: [
    { draft: (random) => outOfOrder(withFractions(random, schoolFraction(random)), random) },
    { draft: (random) => inBrackets(schoolFraction(random), poly(1, 0), ...squared(through(random.nonZero(6)))) },
    { draft: (random) => inBrackets(wholeLead(random, 2), ...squared(through(random.nonZero(3))), turned(random)) },
    {
      draft: (random) => inBrackets(schoolFraction(random), through(random.nonZero(4)), poly(1, 0, random.nonZero(6))),
    },
  ],
};

export const infinityRecipes: Record<Difficulty, Recipes> = {
  easy: [{ draft: (random) => inOrder(wholeNumbers(random, eitherSign(wholeLead(random, 5), random))) }],
  medium: [
    { draft: (random) => inOrder(withDecoys(random, eitherSign(schoolFraction(random), random))) },
    { draft: (random) => outOfOrder(withDecoys(random, eitherSign(wholeLead(random, 3), random)), random) },
  ],
  hard: [
    { draft: (random) => outOfOrder(withDecoys(random, eitherSign(schoolFraction(random), random)), random) },
    {
      draft: (random) =>
        inBrackets(eitherSign(schoolFraction(random), random), poly(1, 0), turned(random), through(random.nonZero(5))),
    },
    {
      draft: (random) =>
        inBrackets(eitherSign(wholeLead(random, 3), random), ...squared(turned(random)), through(random.nonZero(4))),
    },
    {
      draft: (random) =>
        inBrackets(
          eitherSign(schoolFraction(random), random),
          through(random.nonZero(4)),
          poly(-1, 0, random.integer(1, 9)),
        ),
    },
  ],
};
