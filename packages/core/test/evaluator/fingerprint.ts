import type { Expr } from '../../src/formula';
import { decimalOf, PI, type Precise, times, UNIT } from './precise';
import { ballOf, type Scope } from './value';

/** Between 0 and 1, and unrelated for different names. */
const arbitrary = (name: string): Precise =>
  (PI * [...name].reduce((hash, letter) => hash * 131n + BigInt(letter.charCodeAt(0)), 7n)) % UNIT;

const anyScope = (branch: 1n | -1n): Scope => ({
  x: arbitrary('x'),
  branch,
  // These keep Cardano's roots and angles in their domains.
  symbol: (name) => ({ n: 3n * UNIT, p: -arbitrary(name), r: UNIT + arbitrary(name) })[name] ?? arbitrary(name),
  call: (name, order, at) => times(arbitrary(name + order), at) + arbitrary(order + name),
});

/** The same for two formulas exactly if they have the same value whatever their letters stand for. */
export const fingerprint = (expr: Expr): string =>
  ([1n, -1n] as const).map((branch) => decimalOf(ballOf(expr, anyScope(branch)).middle, 65)).join();
