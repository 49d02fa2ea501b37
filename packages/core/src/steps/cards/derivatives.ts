import { derive } from '../../algebra';
import {
  call,
  derivative,
  minus,
  monomial,
  power,
  product,
  sum,
  symbol,
  termsWithExponents,
  times,
  signed,
  whole,
  X,
} from '../../formula';
import { derivativeOf, type Order } from '../board/arithmetic';
import { type Board, rows } from '../board/board';

const [K, N] = [symbol('k'), symbol('n')];

function writeDerivative(board: Board, order: 1 | 2 | 3): void {
  const before = derivativeOf(board, (order - 1) as Order);
  const ruleApplied = termsWithExponents(before).map(([coefficient, exponent]) => {
    if (exponent === 0) return signed(coefficient.s < 0n ? '-' : '+', whole(0));
    const shown = board.exact(coefficient);
    if (exponent === 1) return shown;
    const size = board.exact(coefficient.abs());
    const lowered = coefficient.abs().equals(1)
      ? monomial(whole(exponent), exponent - 1)
      : times(whole(exponent), monomial(size, exponent - 1));
    return signed(coefficient.s < 0n ? '-' : '+', lowered);
  });
  const after = derive(before);
  const chain = board.chain(
    call('f', X, order),
    [derivative(board.polynomial(before)), sum(...ruleApplied)],
    [board.polynomial(after)],
  );
  const key = (['firstDerivative', 'secondDerivative', 'thirdDerivative'] as const)[order - 1] ?? 'firstDerivative';
  board.write(key, chain, { role: `f${order}`, isResult: true, answer: { kind: 'polynomial', value: after } });
}

export function writeDerivatives(board: Board): void {
  board.write('powerRule', {
    kind: 'rule',
    left: derivative(product(K, power(X, N))),
    right: times(N, product(K, power(X, minus(N, whole(1))))),
  });
  board.write(
    'linearAndConstantRule',
    rows([
      { kind: 'rule', left: derivative(product(K, X)), right: K },
      { kind: 'rule', left: derivative(K), right: whole(0) },
    ]),
  );
  for (const order of [1, 2, 3] as const) writeDerivative(board, order);
}
