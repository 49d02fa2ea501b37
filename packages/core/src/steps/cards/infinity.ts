import { polynomialOf } from '../../algebra';
import {
  call,
  type Expr,
  fraction,
  infinity,
  isWrittenAsDecimal,
  type LimitClaim,
  monomial,
  power,
  product,
  signed,
  statement,
  sum,
  symbol,
  termsWithExponents,
  whole,
  X,
} from '../../formula';
import { type Rational } from '../../number';
import { againstZero, type Board } from '../board/board';

export function limitClaim(board: Board, towards: 1 | -1, via: readonly Expr[] = []): LimitClaim {
  const { minusInf, plusInf } = board.analysis.limits;
  return {
    kind: 'limit',
    towards,
    of: [call('f', X), ...via],
    result: infinity((towards < 0 ? minusInf : plusInf) === '+∞' ? 1 : -1),
  };
}

function overPowerOfX(board: Board, coefficient: Rational, exponent: number): Expr {
  if (exponent === 0) return board.exact(coefficient);
  const size = isWrittenAsDecimal(coefficient, board.form)
    ? fraction(board.exact(coefficient.abs()), power(X, exponent))
    : fraction(whole(coefficient.n), product(whole(coefficient.d), power(X, exponent)));
  return signed(coefficient.s < 0n ? '-' : '+', size);
}

export function writeInfinity(board: Board): void {
  const { cubic } = board.analysis;
  const f = polynomialOf(cubic);
  const terms = termsWithExponents(f);
  const leading = monomial(board.exact(cubic.a), 3);
  if (terms.length > 1) {
    const bracket = sum(...terms.map(([coefficient, exponent]) => overPowerOfX(board, coefficient, 3 - exponent)));
    const chain = board.chain(call('f', X), [], [product(power(X, 3), bracket)]);
    board.write({ key: 'leadingTermDecides', params: { leading } }, chain, { ask: 'askFactorOutCube' });
  }
  const sign = cubic.a.s > 0n ? 'positive' : 'negative';
  board.write(
    'signOfLeading',
    againstZero(statement(symbol('a'), [board.exact(cubic.a)]), cubic.a.s > 0n ? '>' : '<'),
    {
      role: 'leadingTerm',
      answer: { kind: 'number', value: cubic.a },
    },
  );
  for (const towards of [-1, 1] as const) {
    const role = towards < 0 ? 'limitLeft' : 'limitRight';
    board.write({ key: role, params: { sign } }, limitClaim(board, towards, [leading]), {
      ask: towards < 0 ? 'askLimitLeft' : 'askLimitRight',
      role,
      isResult: true,
      answer: { kind: 'limit', sign: towards * Number(cubic.a.s) > 0 ? 1 : -1 },
    });
  }
}
