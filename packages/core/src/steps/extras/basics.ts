import { ZERO } from '../../number';
import { valueChain } from '../board/arithmetic';
import { type Board, rows } from '../board/board';
import { limitClaim } from '../cards/infinity';
import { yInterceptClaim } from '../cards/points';

export function writeDomain(board: Board): void {
  board.write('domainIsAll', { kind: 'allReals', set: 'domain' }, { ask: 'askDomain', isResult: true });
  board.write('endsAreOpposite', rows([limitClaim(board, -1), limitClaim(board, 1)]));
  board.write('rangeIsAll', { kind: 'allReals', set: 'range' }, { ask: 'askRange', isResult: true });
}

export function writeYIntercept(board: Board): void {
  const y = board.analysis.cubic.d;
  board.write('yInterceptAtZero', valueChain(board, 0, ZERO), { role: 'y', answer: { kind: 'number', value: y } });
  board.write('yInterceptPoint', yInterceptClaim(board), {
    role: 'point',
    isResult: true,
    answer: { kind: 'point', value: { x: ZERO, y } },
  });
}
