import { type Polynomial } from '../../algebra';
import { type Analysis } from '../../analysis';
import { isRational, ONE, type Rational } from '../../number';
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
import { isWhole } from './neatness';

export const expanded = (factor: Rational, ...factors: readonly Polynomial[]): Draft =>
  inOrder(productOf(factor, ...factors));

/** One of the first values that anyone tries. */
export const guessable = (random: Random): number => random.nonZero(2);

/** (x − centre)² − square, whose zeros are centre ± √square. */
const around = (centre: number, square: number): Polynomial => poly(1, -2 * centre, centre * centre - square);

const withoutZeros = (random: Random): Polynomial => around(random.integer(-2, 2), -random.integer(1, 5));

const hasThreeZeros = ({ zeros }: Analysis): boolean => zeros.length === 3;

const factorOut: Recipe = {
  draft: (random) => expanded(wholeLead(random, 3), through(0), through(random.nonZero(6)), through(random.nonZero(6))),
  keep: hasThreeZeros,
};

const guessAndDivide: Recipe = {
  draft: (random) =>
    expanded(wholeLead(random, 2), through(guessable(random)), through(random.nonZero(5)), through(random.nonZero(5))),
  keep: hasThreeZeros,
};

export const zeroRecipes: Record<Difficulty, Recipes> = {
  easy: [
    factorOut,
    factorOut,
    factorOut,
    factorOut,
    { draft: (random) => expanded(wholeLead(random, 3), through(0), around(0, random.pick([1, 4, 9, 16, 25]))) },
    { draft: (random) => expanded(wholeLead(random, 2), through(0), withoutZeros(random)) },
  ],
  medium: [
    guessAndDivide,
    guessAndDivide,
    guessAndDivide,
    guessAndDivide,
    { draft: (random) => expanded(wholeLead(random, 2), through(guessable(random)), withoutZeros(random)) },
  ],
  hard: [
    {
      draft: (random) =>
        expanded(
          ONE,
          through(guessable(random)),
          through(random.nonZero(4)),
          poly(random.integer(2, 4), random.nonZero(5)),
        ),
      keep: (analysis) => hasThreeZeros(analysis) && !analysis.zeros.every(({ x }) => isWhole(x)),
    },
    {
      draft: (random) =>
        expanded(wholeLead(random, 2), through(guessable(random)), around(random.integer(-3, 3), random.integer(2, 7))),
      keep: ({ zeros }) => !zeros.every(({ x }) => isRational(x)),
    },
    {
      draft: (random) => {
        const double = through(random.nonZero(3));
        return expanded(schoolFraction(random), double, double, through(random.nonZero(5)));
      },
      keep: ({ zeros }) => zeros.length === 2,
    },
  ],
};
