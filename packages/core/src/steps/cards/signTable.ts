import { valueAt } from '../../algebra';
import { clearNeighbourOf, neighbourOf } from '../../analysis';
import { call, type Cell, type Expr, type Mark, statement, whole, X } from '../../formula';
import { compare, type Quadratic, type Rational, signOf, ZERO } from '../../number';
import { derivativeOf, signChain } from '../board/arithmetic';
import { type Board, rows } from '../board/board';
import { NOUGHT, unknown } from '../equations/rearrange';

const COURSES: Record<1 | 2, readonly [Mark, Mark]> = { 1: ['falling', 'rising'], 2: ['cap', 'cup'] };

/** The easiest number to put in between two places; a missing one is unbounded. */
function testValue(from: Quadratic | undefined, to: Quadratic | undefined): Rational {
  if ((!from || signOf(from) < 0) && (!to || signOf(to) > 0)) return ZERO;
  if (from && signOf(from) >= 0) return to ? clearNeighbourOf(from, 1, [to]) : neighbourOf(from, 1, 0);
  return to ? clearNeighbourOf(to, -1, from ? [from] : []) : ZERO;
}

/** The sign of f′ or f″ on each side of its zeros, which ascend and are named from `first` on. */
export function writeSignTable(board: Board, order: 1 | 2, places: readonly Quadratic[], first: number): void {
  const name = call('f', X, order);
  const tests = [undefined, ...places].map((from, index) => testValue(from, places[index]));
  const chains = tests.map((x) => signChain(board, order, x));
  const key = places.length === 0 ? 'oneTestValue' : 'testValues';
  board.write({ key, params: { name } }, rows(chains));

  const cell = (value: Expr): Cell => ({ value });
  const body = tests.flatMap((x, index): Cell[][] => {
    const isPositive = compare(valueAt(derivativeOf(board, order), x), ZERO) > 0;
    const row: Cell[] = [
      cell(board.exact(x)),
      cell(chains[index]?.result[0]?.to ?? whole(0)),
      { mark: isPositive ? 'positive' : 'negative' },
      { mark: COURSES[order][isPositive ? 1 : 0] },
    ];
    return index < places.length
      ? [row, [cell(unknown(first + index)), cell(NOUGHT), null, order === 1 ? { mark: 'level' } : null]]
      : [row];
  });
  board.write(
    order === 1 ? 'slopeSignTable' : 'bendSignTable',
    statement(name, [board.polynomial(derivativeOf(board, order))]),
    {
      table: { kind: 'signs', rows: [[cell(X), cell(name), null, null], ...body], ruledRows: [1] },
    },
  );
}
