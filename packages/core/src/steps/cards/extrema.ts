import { valueAt } from '../../algebra';
import { type Analysis } from '../../analysis';
import { call, type Chain, pointClaim, statement, X } from '../../formula';
import { type Quadratic } from '../../number';
import { derivativeOf, signChain } from '../board/arithmetic';
import { againstZero, type Board } from '../board/board';
import { solveQuadratic } from '../equations/quadratic';
import { NOUGHT, solutionClaim, unknown, writeCondition } from '../equations/rearrange';
import { type SentenceKey } from '../sentenceKeys';
import { extremumClaim, writeY } from './points';
import { writeSignTable } from './signTable';

export const stationaryPlaces = ({ extrema, saddle }: Analysis): Quadratic[] =>
  saddle ? [saddle.x] : extrema.map(({ x }) => x);

/** Solves f′(x) = 0. */
export function writeStationaryPlaces(board: Board, why: SentenceKey): Quadratic[] {
  solveQuadratic(board, writeCondition(board, 1, why), 'f1', 1);
  return stationaryPlaces(board.analysis);
}

/** f‴(x) = 6a ≠ 0 at the x with this index. */
export const thirdDerivativeTest = (board: Board, index: number): Chain =>
  againstZero(statement(call('f', unknown(index), 3), [board.exact(board.analysis.derivatives.f3)]), '≠');

function testBySecondDerivative(board: Board, places: readonly Quadratic[]): void {
  const f2 = derivativeOf(board, 2);
  board.write('secondDerivativeDecides', statement(call('f', X, 2), [board.polynomial(f2)]), {
    answer: { kind: 'polynomial', value: f2 },
  });
  places.forEach((x, index) => {
    const params = { x: unknown(index + 1) };
    const kind = board.analysis.extrema[index]?.kind;
    board.write(
      { key: kind ? `${kind}BySecondDerivative` : 'secondDerivativeUndecided', params },
      signChain(board, 2, x, params.x),
      {
        ask: { key: 'askSecondDerivative', params },
        role: 'kind',
        answer: { kind: 'number', value: valueAt(f2, x) },
      },
    );
  });
  if (board.analysis.saddle)
    board.write('saddleByThirdDerivative', thirdDerivativeTest(board, 1), { ask: 'askThirdDerivative' });
}

function testBySignChange(board: Board, places: readonly Quadratic[]): void {
  writeSignTable(board, 1, places, 1);
  places.forEach((x, index) => {
    const params = { x: unknown(index + 1) };
    const kind = board.analysis.extrema[index]?.kind ?? 'saddle';
    board.write({ key: `${kind}BySignChange`, params }, solutionClaim(board, index + 1, x, 'f1'), {
      ask: { key: 'askSignChange', params },
      role: 'kind',
    });
  });
}

export function writeExtrema(board: Board): void {
  const { extrema, saddle } = board.analysis;
  const places = writeStationaryPlaces(board, 'extremaCondition');
  if (places.length === 0) {
    const neverZero: Chain = {
      kind: 'chain',
      start: call('f', X, 1),
      work: [],
      result: [{ relation: '≠', to: NOUGHT }],
    };
    return board.write('noExtrema', neverZero, { ask: 'askExtrema', role: 'point', isResult: true });
  }
  (board.options.extremumTest === 'secondDerivative' ? testBySecondDerivative : testBySignChange)(board, places);
  places.forEach((x, index) => {
    const extremum = extrema[index];
    const point = extremum ?? saddle;
    if (!point) return;
    writeY(board, x, index + 1);
    const claim = extremum ? extremumClaim(board, extremum) : pointClaim('saddle', point, board.form);
    board.write(`${extremum?.kind ?? 'saddle'}Point`, claim, {
      role: 'point',
      isResult: true,
      answer: { kind: 'point', value: point },
    });
  });
}
