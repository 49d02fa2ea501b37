import { divideOutZero, polynomialOf, scalePolynomial } from '../../algebra';
import {
  call,
  type Chain,
  type Expr,
  hasExactForm,
  isNumber,
  monomial,
  opposite,
  power,
  product,
  roundedExpr,
  scaled,
  statement,
  sum,
  X,
} from '../../formula';
import { isQuadratic, isRational, magnitudeOf, type Real, roundTo, signOf, ZERO } from '../../number';
import { type Board, rows } from '../board/board';
import { significant } from '../board/precision';
import { zeroClaims } from '../cards/points';
import { solutionClaim } from '../equations/rearrange';

const FACTOR_DIGITS = 5;

/** As the result is rounded, but never to 0: a factor x would claim a zero at the origin. */
function factorNumber(board: Board, value: Real): Expr {
  if (isQuadratic(value) && hasExactForm(value)) return board.exact(value);
  return signOf(value) !== 0 && magnitudeOf(value) < -3
    ? significant(value, FACTOR_DIGITS)
    : roundedExpr(value, board.placesOf(value));
}

/** The monic quadratic that is left beside a single real zero. */
function quadraticFactor(board: Board, zero: Real): Expr {
  const { cubic } = board.analysis;
  const normal = scalePolynomial(polynomialOf(cubic), cubic.a.inverse());
  if (isRational(zero)) return board.polynomial(divideOutZero(normal, zero));
  const [constant = ZERO, linear = ZERO] = divideOutZero(normal, roundTo(zero, 60));
  return sum(power(X, 2), monomial(factorNumber(board, linear), 1), factorNumber(board, constant));
}

export function factoredForm(board: Board): Chain {
  const { cubic, zeros } = board.analysis;
  const factors = zeros.map(({ x, multiplicity }) => {
    const shown = factorNumber(board, x);
    return power(isNumber(shown, '0') ? X : sum(X, opposite(shown)), multiplicity);
  });
  // A bare x goes first, where it cannot be misread as an argument.
  const atOrigin = zeros.findIndex(({ x }) => signOf(x) === 0);
  if (atOrigin > 0) factors.unshift(...factors.splice(atOrigin, 1));
  const [only] = zeros;
  if (only && zeros.length === 1 && only.multiplicity === 1) factors.push(quadraticFactor(board, only.x));
  const [single, more] = factors;
  return statement(call('f', X), [scaled(board.exact(cubic.a), single && !more ? single : product(...factors))]);
}

/** All zeros in order, what each means for the graph, and the factored form. */
export function concludeZeros(board: Board, { wasRounded }: { readonly wasRounded: boolean }): void {
  const { zeros } = board.analysis;
  const hasRoots = zeros.some(({ x }) => !isRational(x) && hasExactForm(x));
  const repeated = String(zeros.some(({ multiplicity }) => multiplicity > 1));
  board.write(
    wasRounded && hasRoots ? 'allZerosExactByDivision' : { key: 'allZeros', params: { count: zeros.length, repeated } },
    rows(zeros.map(({ x }, index) => solutionClaim(board, index + 1, x, 'f'))),
    { ask: 'askZeros', role: 'zeros', isResult: true, answer: { kind: 'numbers', values: zeros.map(({ x }) => x) } },
  );
  const allPoints = zeroClaims(board);
  for (const multiplicity of [1, 2, 3] as const) {
    const points = allPoints.filter((_, index) => zeros[index]?.multiplicity === multiplicity);
    if (points.length === 0) continue;
    const key =
      (['simpleZeroCrosses', 'doubleZeroTouches', 'tripleZeroFlattens'] as const)[multiplicity - 1] ??
      'simpleZeroCrosses';
    board.write({ key, params: { count: points.length } }, rows(points), { isGiven: true });
  }
  const hasQuadratic = zeros.length === 1 && zeros[0]?.multiplicity === 1;
  board.write(hasQuadratic ? 'factoredWithQuadratic' : 'factoredForm', factoredForm(board), { role: 'factoredForm' });
}
