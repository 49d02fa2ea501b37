import { coefficientAt, type Polynomial } from '../../algebra';
import {
  add,
  isRational,
  isZero,
  multiply,
  negate,
  ONE,
  type Quadratic,
  rational,
  type Rational,
  squareRoot,
  subtract,
} from '../../number';
import { type Mistake, type Replay } from '../mistakes';

/** Ascending, a double solution twice. */
function solve(a: Rational, b: Rational, c: Rational): Quadratic[] {
  const centre = b.div(a).div(rational(-2));
  const square = centre.mul(centre).sub(c.div(a));
  if (square.s < 0n) return [];
  const reach = squareRoot(square);
  return [subtract(centre, reach), add(centre, reach)];
}

const coefficientsOf = (of: Polynomial): [Rational, Rational, Rational] => [
  coefficientAt(of, 2),
  coefficientAt(of, 1),
  coefficientAt(of, 0),
];

export const solutionsOf = (quadratic: Polynomial): Quadratic[] => solve(...coefficientsOf(quadratic));

/**
 * The usual wrong ways to solve a quadratic equation. One that ends with no solution is left out, because an answer
 * that merely lacks values proves nothing about the formula.
 */
export function quadraticReplays(quadratic: Polynomial): Replay<Quadratic[]>[] {
  const [a, b, c] = coefficientsOf(quadratic);
  const solutions = solve(a, b, c);
  const takesARoot = isZero(b) || !solutions.every(isRational);
  const results: [Mistake, Quadratic[]][] = [
    ['pqWithoutDividing', solve(ONE, b, c)],
    ['formulaSign', solutions.map(negate)],
    ['dividedByTwo', solutions.map((x) => multiply(x, a))],
    ['negativeRootLost', takesARoot ? solutions.slice(1) : []],
    ['zeroLostByDividing', isZero(c) && !isZero(b) ? [b.div(a).neg()] : []],
  ];
  return results.filter(([, result]) => result.length > 0).map(([code, result]) => ({ code, result }));
}
