import { coefficientAt, type Polynomial } from '../../algebra';
import { type Cell, type Expr, group, minus, monomial, plus, quotient, sum, times, X } from '../../formula';
import { ONE, type Rational, ZERO } from '../../number';
import { type Board, rows } from '../board/board';

const COLUMNS = [3, 2, 1, 0];

export const linearFactor = (board: Board, zero: Rational): Expr => board.polynomial([zero.neg(), ONE]);

export function divideByHornerTable(board: Board, cubic: Polynomial, zero: Rational, rest: Polynomial): void {
  const cell = (value: Rational): Cell => ({ value: board.exact(value) });
  const sumBelow = (exponent: number): Rational => (exponent === 0 ? ZERO : coefficientAt(rest, exponent - 1));
  const carried = (exponent: number): Rational => coefficientAt(rest, exponent).mul(zero);
  const head = [cell(zero), ...COLUMNS.map((exponent) => cell(coefficientAt(cubic, exponent)))];
  const products = [null, null, ...COLUMNS.slice(1).map((exponent) => cell(carried(exponent)))];
  const sums = [null, ...COLUMNS.map((exponent) => cell(sumBelow(exponent)))];
  const calculations = COLUMNS.slice(1).map((exponent) => {
    const above = board.exact(coefficientAt(cubic, exponent));
    return board.chain(
      plus(times(board.exact(coefficientAt(rest, exponent)), board.exact(zero)), above),
      [plus(board.exact(carried(exponent)), above)],
      [board.exact(sumBelow(exponent))],
    );
  });
  board.write({ key: 'hornerTable', params: { x: board.exact(zero) } }, rows(calculations), {
    role: 'division',
    table: { kind: 'horner', rows: [head, products, sums], ruledRows: [2] },
  });
}

/** Missing powers are written with a 0, so that every power keeps its column. */
export function divideLong(board: Board, cubic: Polynomial, zero: Rational, rest: Polynomial): void {
  const divisor = linearFactor(board, zero);
  const term = (coefficient: Rational, exponent: number): Expr => monomial(board.exact(coefficient), exponent);
  const pair = (first: Rational, second: Rational, exponent: number): [Expr, Expr] => [
    term(first, exponent),
    term(second, exponent - 1),
  ];
  const placed = (exponent: number, ...cells: Cell[]): Cell[] =>
    COLUMNS.map((column) => cells[exponent - column] ?? null);
  const table: Cell[][] = [
    COLUMNS.map((exponent) => ({
      value: term(coefficientAt(cubic, exponent), exponent),
      before: exponent < 3 ? '+' : undefined,
    })),
  ];

  for (const exponent of [3, 2, 1]) {
    const leading = coefficientAt(rest, exponent - 1);
    const current = pair(leading, coefficientAt(cubic, exponent - 1), exponent);
    const subtracted = pair(leading, leading.mul(zero).neg(), exponent);
    const next = term(leading, exponent - 1);
    const left = exponent > 1 ? term(coefficientAt(rest, exponent - 2), exponent - 1) : board.exact(ZERO);
    board.write(
      { key: exponent === 3 ? 'divisionFirstRound' : 'divisionNextRound', params: { divisor } },
      rows([
        board.chain(quotient(current[0], X), [], [next]),
        board.chain(times(next, divisor), [], [sum(...subtracted)]),
        board.chain(minus(group(sum(...current)), sum(...subtracted)), [], [left]),
      ]),
      exponent === 3 ? { role: 'division' } : {},
    );
    const broughtDown: Cell =
      exponent > 1 ? { value: term(coefficientAt(cubic, exponent - 2), exponent - 2), before: '+' } : null;
    table.push(
      placed(exponent, { value: subtracted[0], before: '-(' }, { value: subtracted[1], before: '+', after: ')' }),
      placed(exponent - 1, { value: left }, broughtDown),
    );
  }
  board.write(
    'divisionOnPaper',
    board.chain(quotient(board.polynomial(cubic), divisor), [], [board.polynomial(rest)]),
    {
      table: { kind: 'division', rows: table, ruledRows: [2, 4, 6] },
      answer: { kind: 'polynomial', value: rest },
    },
  );
}
