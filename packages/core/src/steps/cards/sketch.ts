import { definitionOf, pointClaim } from '../../formula';
import { type Board, rows } from '../board/board';
import { limitClaim } from './infinity';
import { extremumClaim, yInterceptClaim, zeroClaims } from './points';

export function writeSketch(board: Board): void {
  const { cubic, zeros, extrema, saddle, inflection } = board.analysis;
  const answer = { kind: 'numbers', values: zeros.map(({ x }) => x) } as const;
  board.write('sketchZeros', rows(zeroClaims(board)), { answer });
  board.write('sketchYIntercept', yInterceptClaim(board));
  if (extrema.length > 0) board.write('sketchExtrema', rows(extrema.map((extremum) => extremumClaim(board, extremum))));
  board.write(
    saddle ? 'sketchSaddle' : 'sketchInflection',
    pointClaim(saddle ? 'saddle' : 'inflection', inflection, board.form),
    {
      answer: { kind: 'point', value: inflection },
    },
  );
  const params = { sign: cubic.a.s > 0n ? 'positive' : 'negative' };
  board.write({ key: 'sketchEnds', params }, rows([limitClaim(board, -1), limitClaim(board, 1)]), {
    ask: 'askSketchEnds',
  });
  board.write({ key: extrema.length > 0 ? 'sketchWave' : 'sketchSlope', params }, definitionOf(cubic), {
    isGiven: true,
    isResult: true,
  });
}
