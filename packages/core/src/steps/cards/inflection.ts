import { pointClaim } from '../../formula';
import { type Board } from '../board/board';
import { solveLinear, writeCondition } from '../equations/rearrange';
import { type SentenceKey } from '../sentenceKeys';
import { thirdDerivativeTest } from './extrema';
import { writeY } from './points';

/** Solves f″(x) = 0 for x₀. */
export function writeInflectionPlace(board: Board, why: SentenceKey): void {
  writeCondition(board, 2, why);
  solveLinear(board, board.analysis.derivatives.f2, 'f2', 0, 'inflectionX');
}

export function writeInflection(board: Board): void {
  const { inflection, saddle } = board.analysis;
  writeInflectionPlace(board, 'inflectionCondition');
  board.write('inflectionByThirdDerivative', thirdDerivativeTest(board, 0), {
    ask: 'askThirdDerivative',
    role: 'kind',
  });
  writeY(board, inflection.x, 0);
  board.write(saddle ? 'inflectionIsSaddle' : 'inflectionPoint', pointClaim('inflection', inflection, board.form), {
    ask: 'inflectionPoint',
    role: 'point',
    isResult: true,
    answer: { kind: 'point', value: inflection },
  });
}
