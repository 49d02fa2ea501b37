import { coefficientAt, polynomialOf } from '../../algebra';
import {
  type Expr,
  fraction,
  isRounded,
  minus,
  opposite,
  plus,
  power,
  product,
  sum,
  symbol,
  times,
  whole,
  X,
} from '../../formula';
import { isZero, ONE, type Rational, signOf, ZERO } from '../../number';
import { addingUp } from '../board/arithmetic';
import { type Board, rows } from '../board/board';
import { normalise, NOUGHT } from '../equations/rearrange';
import { DELTA, type Depressed, multipleZero, oneRealZero, P, Q, type Shown, threeRealZeros } from './cardanoCases';

const [A, B, C, T] = [symbol('A'), symbol('B'), symbol('C'), symbol('t')];
const over = (top: Expr, bottom: number): Expr => fraction(top, whole(bottom));

type Show = (value: Rational, from?: Expr) => Expr;

function readOff(board: Board, name: Expr, { value, shown }: Shown): ReturnType<Board['chain']> {
  return board.chain(name, isRounded(shown) ? [board.exact(value)] : [], [shown]);
}

/** Substitutes x = t − A/3, which removes the square. */
function depress(board: Board, show: Show, a: Shown, b: Shown, c: Shown): Pick<Depressed, 'p' | 'q' | 'shift'> {
  board.write('readNormalCubic', rows([readOff(board, A, a), readOff(board, B, b), readOff(board, C, c)]));
  const third = a.value.div(3);
  const shift = { value: third.neg(), shown: opposite(show(third, over(a.shown, 3))) };
  board.write('substitute', { kind: 'rule', left: X, right: minus(T, over(A, 3)) });

  const calculate = (
    name: Expr,
    formula: (a: Expr, b: Expr, c: Expr) => Expr,
    terms: readonly [Rational, Expr][],
  ): Shown => {
    const values = terms.map(([value]) => value);
    const value = values.reduce((total, term) => total.add(term));
    const added = addingUp(
      board,
      values,
      terms.map(([term, from]) => ([b.shown, c.shown].includes(from) ? from : show(term, from))),
    );
    const shown = show(value, added[0]);
    const chain = board.chain(name, [formula(A, B, C), formula(a.shown, b.shown, c.shown), ...added], [shown]);
    board.write(name === P ? 'newP' : 'newQ', chain, { answer: { kind: 'number', value } });
    return { value, shown };
  };
  const squareTerm = (of: Expr): Expr => over(power(of, 2), 3);
  const cubeTerm = (of: Expr): Expr => over(times(whole(2), power(of, 3)), 27);
  const p = calculate(P, (first, second) => minus(second, squareTerm(first)), [
    [b.value, b.shown],
    [third.mul(a.value).neg(), opposite(squareTerm(a.shown))],
  ]);
  const q = calculate(Q, (first, second, last) => plus(minus(cubeTerm(first), over(times(first, second), 3)), last), [
    [third.mul(third).mul(third).mul(2), cubeTerm(a.shown)],
    [third.mul(b.value).neg(), opposite(over(times(a.shown, b.shown), 3))],
    [c.value, c.shown],
  ]);
  const left =
    isRounded(p.shown) || isRounded(q.shown)
      ? sum(power(T, 3), product(P, T), Q)
      : board.polynomial([q.value, p.value, ZERO, ONE], T);
  board.equation('depressedEquation', left, NOUGHT, 'depressed');
  return { p, q, shift };
}

export function findZerosByCardano(board: Board): void {
  const { cubic, zeros } = board.analysis;
  const normal = normalise(board, polynomialOf(cubic), 'f');
  // That Δ is exactly 0 cannot be seen from rounded numbers.
  const isMultiple = zeros.some(({ multiplicity }) => multiplicity > 1);
  const show: Show = (value, from) => (isMultiple ? board.exact(value) : board.show(value, from));
  const coefficient = (exponent: number): Shown => {
    const value = coefficientAt(normal, exponent);
    return { value, shown: show(value) };
  };

  const hasSquare = !isZero(cubic.b);
  const { p, q, shift } = hasSquare
    ? depress(board, show, coefficient(2), coefficient(1), coefficient(0))
    : { p: coefficient(1), q: coefficient(0), shift: null };
  if (!hasSquare) board.write('readDepressed', rows([readOff(board, P, p), readOff(board, Q, q)]));

  const [half, third] = [q.value.div(2), p.value.div(3)];
  const halfQ = { value: half, shown: show(half, over(q.shown, 2)) };
  const thirdP = { value: third, shown: show(third, over(p.shown, 3)) };
  const [square, cube] = [half.mul(half), third.mul(third).mul(third)];
  const powers = (first: Expr, second: Expr): Expr => sum(power(first, 2), power(second, 3));
  const work = [
    powers(over(Q, 2), over(P, 3)),
    powers(over(q.shown, 2), over(p.shown, 3)),
    powers(halfQ.shown, thirdP.shown),
    ...addingUp(board, [square, cube], [show(square, power(halfQ.shown, 2)), show(cube, power(thirdP.shown, 3))]),
  ];
  const delta = { value: square.add(cube), shown: show(square.add(cube), work[work.length - 1]) };
  board.write('cardanoDiscriminant', board.chain(DELTA, work, [delta.shown]), {
    role: 'discriminant',
    answer: { kind: 'number', value: delta.value },
  });

  const sign = signOf(delta.value);
  board.write(
    sign > 0 ? 'deltaPositive' : sign < 0 ? 'deltaNegative' : 'deltaZero',
    {
      kind: 'chain',
      start: DELTA,
      work: [],
      result: [{ relation: sign > 0 ? '>' : sign < 0 ? '<' : '=', to: NOUGHT }],
    },
    { ask: 'askDelta' },
  );
  (sign > 0 ? oneRealZero : sign < 0 ? threeRealZeros : multipleZero)(board, { p, q, shift, halfQ, thirdP, delta });
}
