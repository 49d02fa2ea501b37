import { coefficientAt, type Polynomial } from '../../algebra';
import {
  type Expr,
  fraction,
  isRounded,
  minus,
  negative,
  opposite,
  plus,
  plusMinus,
  power,
  product,
  root,
  type Subject,
  symbol,
  times,
  whole,
} from '../../formula';
import {
  add,
  isRational,
  isZero,
  multiply,
  negate,
  type Quadratic,
  rational,
  type Rational,
  signOf,
  squareRoot,
} from '../../number';
import { addingUp, HALF } from '../board/arithmetic';
import { type Board, rows } from '../board/board';
import { normalise, unknown } from './rearrange';
import { simplifyRoot } from './squareRoot';

const [A, B, C, D, P, Q] = [symbol('a'), symbol('b'), symbol('c'), symbol('D'), symbol('p'), symbol('q')];
const TWO = whole(2);

type Show = (value: Quadratic, from?: Expr) => Expr;

/** Working is exact unless the solutions can only be given as decimals. */
function numbersForSolutions(board: Board, centre: Rational, discriminant: Rational, reach: Rational): Show {
  if (discriminant.s < 0n) return board.numbersFor(discriminant);
  const solution = add(centre, multiply(squareRoot(discriminant), reach));
  return isRational(solution) ? (value) => board.exact(value) : board.numbersFor(solution);
}

/** Writes D and what its sign means. Says whether there is a solution. */
function writeDiscriminant(board: Board, value: Rational, shown: Expr, work: readonly Expr[]): boolean {
  const answer = { kind: 'number', value } as const;
  board.write('discriminant', board.chain(D, work, [shown]), { role: 'discriminant', answer });
  const sign = signOf(value);
  const relation = sign > 0 ? '>' : sign < 0 ? '<' : '=';
  board.write(
    sign > 0 ? 'twoSolutions' : sign < 0 ? 'noSolution' : 'oneSolution',
    { kind: 'chain', start: D, work: [], result: [{ relation, to: whole(0) }] },
    { ask: 'askSolutionCount' },
  );
  return sign >= 0;
}

function writeSolutions(
  board: Board,
  solutions: readonly { readonly value: Quadratic; readonly work: readonly Expr[] }[],
  solves: Subject,
  first: number,
): void {
  const chains = solutions.map(({ value, work }, offset) =>
    board.chain(unknown(first + offset), work, board.solution(value), solves),
  );
  const answer = { kind: 'numbers', values: solutions.map(({ value }) => value) } as const;
  const formula = board.options.quadratic;
  if (chains.length > 1) board.write('splitPlusMinus', rows(chains), { answer });
  else
    board.write({ key: 'formulaWithoutRoot', params: { formula } }, rows(chains), { role: 'quadraticFormula', answer });
}

function writeFormula(board: Board, forms: readonly Expr[], solves: Subject, first: number): void {
  const chain = board.chain(unknown(`${first},${first + 1}`), forms.slice(0, -1), forms.slice(-1), solves);
  board.write({ key: 'useFormula', params: { formula: board.options.quadratic } }, chain, { role: 'quadraticFormula' });
}

export function solveByPq(board: Board, quadratic: Polynomial, solves: Subject, first: number): void {
  const normal = normalise(board, quadratic, solves);
  const [q, p] = [coefficientAt(normal, 0), coefficientAt(normal, 1)];
  const half = p.mul(HALF);
  const discriminant = half.mul(half).sub(q);
  const show = numbersForSolutions(board, half.neg(), discriminant, rational(1));
  const [shownP, shownQ] = [show(p), show(q)];
  const readOff = (name: Expr, value: Rational, shown: Expr): ReturnType<Board['chain']> =>
    board.chain(name, isRounded(shown) ? [board.exact(value)] : [], [shown]);
  board.write('readPq', rows([readOff(P, p, shownP), readOff(Q, q, shownQ)]));

  const halved = fraction(shownP, TWO);
  const shownHalf = show(half, halved);
  const shownSquare = show(half.mul(half), power(shownHalf, 2));
  // An odd p over 2 is already in its lowest terms.
  const isHalvedAlready = p.d === 1n && half.d === 2n && board.form === 'fraction';
  const work = [
    minus(power(fraction(P, TWO), 2), Q),
    minus(power(halved, 2), shownQ),
    ...(isHalvedAlready ? [] : [minus(power(shownHalf, 2), shownQ)]),
    ...addingUp(board, [half.mul(half), q.neg()], [shownSquare, opposite(shownQ)]),
  ];
  const shownD = show(discriminant, work[work.length - 1]);
  if (!writeDiscriminant(board, discriminant, shownD, work)) return;

  const [letters, putIn, centre] = [negative(fraction(P, TWO)), negative(halved), half.neg()];
  if (isZero(discriminant)) return writeSolutions(board, [{ value: centre, work: [letters, putIn] }], solves, first);
  const reach = squareRoot(discriminant);
  if (!isRounded(shownD)) simplifyRoot(board, discriminant);
  const [shownCentre, shownReach] = [opposite(shownHalf), show(reach, root(shownD))];
  const forms = [plusMinus(letters, root(D)), plusMinus(putIn, root(shownD)), plusMinus(shownCentre, shownReach)];
  writeFormula(board, forms, solves, first);
  const solutions = [negate(reach), reach].map((offset, index) => ({
    value: add(centre, offset),
    work: addingUp(board, [centre, offset], [shownCentre, index === 0 ? negative(shownReach) : shownReach]),
  }));
  writeSolutions(board, solutions, solves, first);
}

export function solveByAbc(board: Board, quadratic: Polynomial, solves: Subject, first: number): void {
  const [c, b, a] = [coefficientAt(quadratic, 0), coefficientAt(quadratic, 1), coefficientAt(quadratic, 2)];
  const [shownA, shownB, shownC] = [board.exact(a), board.exact(b), board.exact(c)];
  board.write(
    'readAbc',
    rows([board.chain(A, [], [shownA]), board.chain(B, [], [shownB]), board.chain(C, [], [shownC])]),
  );

  const [square, rest, twiceA] = [b.mul(b), a.mul(c).mul(rational(-4)), a.mul(rational(2))];
  const discriminant = square.add(rest);
  const show = numbersForSolutions(board, b.neg().div(twiceA), discriminant, twiceA.inverse());
  const work = [
    minus(power(B, 2), product(whole(4), A, C)),
    minus(power(shownB, 2), times(whole(4), shownA, shownC)),
    ...addingUp(board, [square, rest], [show(square), show(rest)]),
  ];
  const shownD = show(discriminant, work[work.length - 1]);
  if (!writeDiscriminant(board, discriminant, shownD, work)) return;

  const [letters, putIn, bottom] = [product(TWO, A), times(TWO, shownA), board.exact(twiceA)];
  const minusB = board.exact(b.neg());
  if (isZero(discriminant)) {
    const steps = [fraction(negative(B), letters), fraction(negative(shownB), putIn), fraction(minusB, bottom)];
    return writeSolutions(board, [{ value: b.neg().div(twiceA), work: steps }], solves, first);
  }
  const reach = squareRoot(discriminant);
  if (!isRounded(shownD)) simplifyRoot(board, discriminant);
  const shownReach = show(reach, root(shownD));
  const forms = [
    fraction(plusMinus(negative(B), root(D)), letters),
    fraction(plusMinus(negative(shownB), root(shownD)), putIn),
    fraction(plusMinus(minusB, shownReach), bottom),
  ];
  writeFormula(board, forms, solves, first);
  const solutions = (a.s > 0n ? [false, true] : [true, false]).map((adds) => {
    const top = add(b.neg(), adds ? reach : negate(reach));
    const written = (adds ? plus : minus)(minusB, shownReach);
    const added = isRational(top) || isRounded(shownReach) ? [fraction(show(top, written), bottom)] : [];
    return { value: multiply(top, twiceA.inverse()), work: [fraction(written, bottom), ...added] };
  });
  writeSolutions(board, solutions, solves, first);
}
