import type { Cell, Expr, Mark, Table } from '../../src/formula';
import { abs, type Precise, precise, same, signOf, tenTo, times } from './precise';
import { coefficientsOf, fromRational, monic, sameValues, type Sheet } from './sheet';
import { shows } from './statements';
import { polynomialAt } from './truth';
import { type Ball, ballOf, ensure, holds, nameOf } from './value';

type Rows = Table['rows'];

function exprIn(cell: Cell | undefined): Expr {
  ensure(!!cell && 'value' in cell, 'has a cell without a value');
  return cell.value;
}

const markIn = (cell: Cell | undefined): Mark | null => (cell && 'mark' in cell ? cell.mark : null);

/** A head such as f′(x) as `f1(x)`. */
const headOf = (expr: Expr): string | undefined =>
  expr.kind === 'call' ? `${expr.name}${expr.primes}(${nameOf(expr.argument)})` : nameOf(expr);

const checkHead = (cells: readonly Cell[], expected: string): void =>
  ensure(
    cells.flatMap((cell) => (cell ? [headOf(exprIn(cell))] : [])).join(' ') === expected,
    `has not the head ${expected}`,
  );

function checkHorner(rows: Rows, sheet: Sheet): void {
  const [[x = 0n, ...coefficients] = [], [, ...products] = [], [, ...sums] = []] = rows.map((row) =>
    row.map((cell) => (cell ? sheet.value(exprIn(cell)) : 0n)),
  );
  ensure(sameValues(coefficients, sheet.equation), 'has not the coefficients of the equation');
  ensure(sameValues(products, [0n, ...sums.slice(0, -1).map((sum) => times(sum, x))]), 'has a wrong product');
  ensure(
    sameValues(
      sums,
      coefficients.map((value, column) => value + products[column]!),
    ),
    'has a wrong sum',
  );
  ensure(signOf(sums[3]!) === 0, 'does not end in 0');
}

function checkDivision(rows: Rows, sheet: Sheet): void {
  const [dividend = [], ...below] = rows.map((row) =>
    row.map((cell, column) => {
      if (!cell) return undefined;
      const [coefficient = 0n, ...lower] = coefficientsOf((x) => sheet.value(exprIn(cell), x));
      ensure(
        coefficient === 0n || (lower.length === 3 - column && lower.every((value) => signOf(value) === 0)),
        'has a power in the wrong column',
      );
      return coefficient;
    }),
  );
  const filled = (row: readonly (Precise | undefined)[]): Precise[] => row.map((value) => value ?? 0n);
  ensure(sameValues(filled(dividend), sheet.equation) && below.length === 6, 'does not divide the left side');
  const [, negatedZero = 0n] = monic(filled(below[0]!));
  let rest = filled(dividend);
  for (let round = 0; round < 3; round++) {
    const subtracted = filled(below[2 * round]!);
    ensure(signOf(polynomialAt(subtracted, -negatedZero)) === 0, 'subtracts no multiple of the divisor');
    rest = rest.map((value, column) => value - subtracted[column]!);
    const remains = rest.map((value, column) => (column <= round + 2 ? value : 0n));
    ensure(signOf(rest[round]!) === 0 && sameValues(filled(below[2 * round + 1]!), remains), 'has a wrong remainder');
  }
  ensure(signOf(rest[3]!) === 0, 'leaves a remainder');
}

function checkNewton([head = [], ...body]: Rows, sheet: Sheet): void {
  checkHead(head, 'n x_n f0(x_n) f1(x_n)');
  const { truth, options } = sheet;
  let x: Ball = { middle: options.newtonStart ? fromRational(options.newtonStart) : 0n, radius: 0n };
  body.forEach((row, n) => {
    if (n > 0) x = sheet.newtonStep(x);
    const columns = [
      () => precise(n),
      (at: Precise) => at,
      (at: Precise) => truth.at(at),
      (at: Precise) => truth.at(at, 1),
    ];
    columns.forEach((column, index) => {
      const { middle, radius } = ballOf(exprIn(row[index]), sheet.scope());
      const drift =
        abs(column(x.middle + x.radius) - column(x.middle)) + abs(column(x.middle - x.radius) - column(x.middle));
      ensure(
        holds({ middle, radius: radius + drift }, column(x.middle)),
        `has a wrong value in row ${n}, column ${index}`,
      );
    });
  });
  sheet.lastIterate = { ...x, n: body.length - 1 };
  sheet.named.set(`x_${body.length - 1}`, x.middle);
}

function checkSigns([head = [], ...body]: Rows, sheet: Sheet): void {
  const order = headOf(exprIn(head[1])) === 'f1(x)' ? 1 : 2;
  checkHead(head, `x f${order}(x)`);
  const { truth } = sheet;
  const places = body.map(([x]) => sheet.value(exprIn(x)));
  ensure(
    places.every((x, index) => signOf(x - (places[index - 1] ?? -tenTo(30))) > 0),
    'does not ascend',
  );
  const roots = truth.roots[order].map(({ x }) => x);
  ensure(body.length === 2 * roots.length + 1, 'leaves out a stretch');
  ensure(
    sameValues(
      places.filter((_, index) => index % 2 === 1),
      roots,
    ),
    'leaves out a zero',
  );
  const courses = order === 1 ? ['falling', 'level', 'rising'] : ['cap', null, 'cup'];
  body.forEach(([, value, sign, course], index) => {
    const actual = truth.at(places[index]!, order);
    ensure(
      shows(exprIn(value), actual, sheet) && signOf(sheet.value(exprIn(value))) === signOf(actual),
      'has a wrong value',
    );
    ensure(markIn(sign) === ['negative', null, 'positive'][signOf(actual) + 1], 'has a wrong sign');
    ensure(markIn(course) === courses[signOf(actual) + 1], 'has a wrong course');
  });
}

function checkValues([head = [], ...body]: Rows, sheet: Sheet): void {
  checkHead(head, 'x f0(x)');
  const { table } = sheet.options;
  ensure(table !== undefined, 'needs a range');
  const place = (row: number): Precise => fromRational(table.from) + BigInt(row) * fromRational(table.step);
  const isBeyond = (row: number): boolean => signOf(place(row) - fromRational(table.to)) > 0;
  ensure(isBeyond(body.length) && !isBeyond(body.length - 1), 'does not cover its range');
  body.forEach(([x, y], row) =>
    ensure(
      same(sheet.value(exprIn(x)), place(row)) && shows(exprIn(y), sheet.truth.at(place(row)), sheet),
      `has a wrong row ${row}`,
    ),
  );
}

const CHECKS = {
  horner: checkHorner,
  division: checkDivision,
  newton: checkNewton,
  signs: checkSigns,
  values: checkValues,
};

export function checkTable({ kind, rows }: Table, sheet: Sheet): void {
  ensure(rows.length > 1 && rows.every((row) => row.length === rows[0]!.length), 'is not rectangular');
  CHECKS[kind](rows, sheet);
}
