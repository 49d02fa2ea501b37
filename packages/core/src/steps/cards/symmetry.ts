import { polynomialOf, scalePolynomial } from '../../algebra';
import {
  call,
  type Chain,
  type Expr,
  fraction,
  negative,
  pointClaim,
  product,
  type Relation,
  symbol,
  times,
  whole,
  X,
} from '../../formula';
import { rational } from '../../number';
import { putInto } from '../board/arithmetic';
import { type Board } from '../board/board';
import { unknown } from '../equations/rearrange';
import { writeY } from './points';

const MIRRORED = call('f', negative(X));
const TURNED = negative(call('f', X));

const comparison = (relation: Relation, to: Expr): Chain => ({
  kind: 'chain',
  start: MIRRORED,
  work: [],
  result: [{ relation, to }],
});

export const ORIGIN_SYMMETRY = comparison('=', TURNED);

export function writeSymmetry(board: Board): void {
  const { cubic, symmetry, inflection } = board.analysis;
  const f = polynomialOf(cubic);
  const mirrored = f.map((coefficient, exponent) => (exponent % 2 === 1 ? coefficient.neg() : coefficient));
  board.write('mirrorX', board.chain(MIRRORED, [putInto(board, f, negative(X))], [board.polynomial(mirrored)]), {
    answer: { kind: 'polynomial', value: mirrored },
  });
  board.write('notAxisSymmetric', comparison('≠', call('f', X)), { ask: 'askAxisSymmetry' });
  const turned = scalePolynomial(f, rational(-1));
  board.write('turnSigns', board.chain(TURNED, [negative(board.polynomial(f))], [board.polynomial(turned)]), {
    answer: { kind: 'polynomial', value: turned },
  });
  const ask = 'askOriginSymmetry';
  if (symmetry === 'originPoint') return board.write('originSymmetric', ORIGIN_SYMMETRY, { ask, isResult: true });
  board.write('notOriginSymmetric', comparison('≠', TURNED), { ask });

  const [a, b] = [board.exact(cubic.a), board.exact(cubic.b)];
  const work = [
    negative(fraction(symbol('b'), product(whole(3), symbol('a')))),
    negative(fraction(b, times(whole(3), a))),
  ];
  board.write('centreOfSymmetry', board.chain(unknown(0), work, board.result(inflection.x), 'f2'), {
    role: 'inflectionX',
    answer: { kind: 'number', value: inflection.x },
  });
  writeY(board, inflection.x, 0);
  board.write('symmetricAboutInflection', pointClaim('inflection', inflection, board.form), {
    role: 'point',
    isResult: true,
    answer: { kind: 'point', value: inflection },
  });
}
