import { type Analysis } from '../analysis';
import { Board } from './board/board';
import { writeDerivatives } from './cards/derivatives';
import { writeExtrema } from './cards/extrema';
import { writeInfinity } from './cards/infinity';
import { writeInflection } from './cards/inflection';
import { writeSketch } from './cards/sketch';
import { writeSymmetry } from './cards/symmetry';
import { writeDomain, writeYIntercept } from './extras/basics';
import { inputOf } from './extras/defaults';
import { writeInflectionTangent, writeTangentAndNormal } from './extras/lines';
import { writeCurvature, writeMonotonicity } from './extras/stretches';
import { writeIntervalExtremes, writeValueTable } from './extras/values';
import { type Section } from './options';
import { type Step, type StepOptions } from './step';
import { writeZeros, writeZerosBy } from './zeros';
import { shortcutOf } from './zeros/shortcut';

const SCRIPTS: Record<Section, (board: Board) => void> = {
  derivatives: writeDerivatives,
  symmetry: writeSymmetry,
  zeros: writeZeros,
  infinity: writeInfinity,
  extrema: writeExtrema,
  inflection: writeInflection,
  graph: writeSketch,
  domain: writeDomain,
  yIntercept: writeYIntercept,
  monotonicity: writeMonotonicity,
  curvature: writeCurvature,
  inflectionTangent: writeInflectionTangent,
  tangent: (board) => writeTangentAndNormal(board, inputOf(board, 'tangentAt')),
  valueTable: (board) => writeValueTable(board, inputOf(board, 'table')),
  interval: (board) => writeIntervalExtremes(board, inputOf(board, 'interval')),
};

/** Empty for a zero method that does not apply, and for a value table's range that is refused. */
export function stepsFor(section: Section, analysis: Analysis, options: StepOptions): Step[] {
  const board = new Board(analysis, options);
  SCRIPTS[section](board);
  return board.finish();
}

/** A quicker way to the zeros than any of the four methods; empty unless `shortcutOf` names one. */
export function shortcutSteps(analysis: Analysis, options: StepOptions): Step[] {
  const board = new Board(analysis, options);
  const shortcut = shortcutOf(analysis.cubic);
  if (shortcut) writeZerosBy(board, shortcut);
  return board.finish();
}
