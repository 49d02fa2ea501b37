import { type Method, obstacleTo, quickestMethod } from '../../analysis';
import { type Board } from '../board/board';
import { writeCondition } from '../equations/rearrange';
import { findZerosByCardano } from './cardano';
import { concludeZeros } from './conclusion';
import { findZerosByFactoring } from './factoring';
import { findZerosByHorner } from './horner';
import { findZeroByNewton } from './newton';
import { findZeroByCubeRoot, findZerosByGrouping, type Shortcut } from './shortcut';

const SCRIPTS: Record<Exclude<Method, 'newton'> | Shortcut, (board: Board) => void> = {
  factoring: findZerosByFactoring,
  horner: findZerosByHorner,
  formula: findZerosByCardano,
  grouping: findZerosByGrouping,
  cubeRoot: findZeroByCubeRoot,
};

export function writeZerosBy(board: Board, way: Method | Shortcut): void {
  if (way === 'newton') return findZeroByNewton(board);
  writeCondition(board, 0, 'zerosCondition');
  SCRIPTS[way](board);
  concludeZeros(board, { wasRounded: way === 'formula' });
}

/** Writes nothing for a method that does not apply. */
export function writeZeros(board: Board): void {
  const method = board.options.method ?? quickestMethod(board.analysis);
  if (obstacleTo(method, board.analysis) === null) writeZerosBy(board, method);
}
