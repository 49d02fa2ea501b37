import { divideOutZero, type Polynomial, smallestIntegers, valueAt } from '../../algebra';
import { call, type Chain, hasExactForm, type ListClaim, product, whole } from '../../formula';
import { type IntegerCubic, isRational, isZero, ONE, rational, type Rational, ZERO } from '../../number';
import { putInto, substitution } from '../board/arithmetic';
import { againstZero, type Board } from '../board/board';
import { solveQuadratic } from '../equations/quadratic';
import { divideBothSides, NOUGHT, solutionClaim } from '../equations/rearrange';
import { LISTED_CANDIDATES, searchCandidates } from './candidates';
import { divideByHornerTable, divideLong, linearFactor } from './division';

const SHOWN_FAILURES = 4;

const divisorList = (of: ListClaim['of'], divisors: readonly number[]): ListClaim => ({
  kind: 'list',
  of,
  values: divisors.slice(0, LISTED_CANDIDATES).map(whole),
  complete: divisors.length <= LISTED_CANDIDATES,
});

/** The left side's value at a candidate. It is f only where nothing was scaled. */
function trial(board: Board, left: Polynomial, x: Rational, isF: boolean): Chain {
  // A candidate too long to work by hand goes into the calculator whole, never rounded.
  const byHand = hasExactForm(x) || isZero(valueAt(left, x));
  const [putIn = NOUGHT, ...work] = byHand ? substitution(board, left, x) : [putInto(board, left, board.exact(x))];
  const value = valueAt(left, x);
  const result = [board.show(value)];
  const chain = isF
    ? board.chain(call('f', board.exact(x)), [putIn, ...work], result)
    : board.chain(putIn, work, result);
  return isZero(value) ? chain : againstZero(chain, '≠');
}

function guess(board: Board, integers: IntegerCubic, left: Polynomial, zero: Rational, isF: boolean): void {
  const { constantDivisors, leadingDivisors, smallest, total, failures } = searchCandidates(integers, zero);
  const params = { leading: whole(integers[0]), constant: whole(integers[3]), total };
  if (integers[0] > 1n) {
    board.write({ key: 'numeratorDivides', params }, divisorList('constantDivisors', constantDivisors));
    board.write({ key: 'denominatorDivides', params }, divisorList('leadingDivisors', leadingDivisors));
  }
  board.write(
    { key: integers[0] > 1n ? 'fractionCandidates' : 'integerCandidates', params },
    {
      kind: 'list',
      of: 'candidates',
      values: smallest.map((x) => board.exact(x)),
      complete: total === 2 * smallest.length,
    },
    { role: 'guess' },
  );
  const tried = smallest.flatMap((x) => [x, x.neg()]).slice(0, Math.min(failures, SHOWN_FAILURES));
  for (const x of [...tried, zero]) {
    const values = { x: board.exact(x), skipped: x === zero ? failures - tried.length : 0 };
    board.write({ key: x === zero ? 'trialWorks' : 'trialFails', params: values }, trial(board, left, x, isF), {
      ask: { key: 'askTrial', params: values },
      answer: { kind: 'number', value: valueAt(left, x) },
    });
  }
}

/** For a cubic with a rational zero. */
export function findZerosByHorner(board: Board): void {
  const { integers, factor } = smallestIntegers(board.analysis.cubic);
  const left = integers.map((coefficient) => rational(coefficient)).reverse();
  const isF = factor.equals(ONE);
  if (!isF) divideBothSides(board, factor, 'integers', [board.polynomial(left), NOUGHT, 'f']);

  const [zero = ZERO] = board.analysis.zeros
    .map(({ x }) => x)
    .filter(isRational)
    .sort((first, second) => first.abs().compare(second.abs()) || second.compare(first));
  if (!isZero(zero)) guess(board, integers, left, zero, isF);
  board.write(isZero(zero) ? 'noAbsoluteTerm' : 'firstZero', solutionClaim(board, 1, zero, 'f'), {
    ...(isZero(zero) ? { role: 'guess', ask: 'askObviousZero' } : { isGiven: true }),
  });

  const rest = divideOutZero(left, zero);
  (board.options.division === 'horner' ? divideByHornerTable : divideLong)(board, left, zero, rest);
  board.equation(
    board.options.division === 'horner' ? 'productFromTable' : 'productFromDivision',
    product(linearFactor(board, zero), board.polynomial(rest)),
    NOUGHT,
    'f',
  );
  board.equation('secondFactorIsZero', board.polynomial(rest), NOUGHT, 'factor');
  solveQuadratic(board, rest, 'factor', 2);
}
