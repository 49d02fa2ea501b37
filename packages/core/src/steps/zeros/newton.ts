import { cycleIn, type NewtonIteration, type NewtonRun, runNewton } from '../../analysis';
import {
  call,
  type Cell,
  type Expr,
  fraction,
  hasExactForm,
  isNumber,
  isRounded,
  minus,
  opposite,
  quotient,
  roundedExpr,
  statement,
  sum,
  symbol,
  type Table,
  whole,
  X,
} from '../../formula';
import { isRational, isZero, magnitudeOf, type Rational, ZERO } from '../../number';
import { addingUp, derivativeOf, substitution } from '../board/arithmetic';
import { type Board, rows } from '../board/board';
import { significant } from '../board/precision';
import { unknown } from '../equations/rearrange';

const TABLE_PLACES = 10;
const ask = 'askNewtonOutcome';

const newtonFormula = (x: Expr): Expr => minus(x, fraction(call('f', x), call('f', x, 1)));

/** Up to ten decimals; a power of ten where they would hide a tiny value or bloat a huge one. */
export function newtonNumber(value: Rational): Expr {
  const magnitude = isZero(value) ? 0 : magnitudeOf(value);
  if (magnitude < -7) return significant(value, 3);
  return magnitude > 11 ? significant(value, 7) : roundedExpr(value, TABLE_PLACES);
}

function tableOf(iterations: readonly NewtonIteration[]): Table {
  const x = unknown('n');
  const cells = (values: readonly Expr[]): Cell[] => values.map((value) => ({ value }));
  const body = iterations.map((row) => cells([whole(row.n), ...[row.x, row.fx, row.dfx].map(newtonNumber)]));
  return { kind: 'newton', rows: [cells([symbol('n'), x, call('f', x), call('f', x, 1)]), ...body], ruledRows: [1] };
}

function writeFirstStep(board: Board, { x, fx, dfx }: NewtonIteration, next: NewtonIteration | undefined): void {
  const [value, slope] = [board.show(fx), board.show(dfx)];
  const at = (order: 0 | 1, result: Expr): ReturnType<Board['chain']> =>
    board.chain(call('f', unknown(0), order), substitution(board, derivativeOf(board, order), x), [result]);
  board.write('newtonValues', rows([at(0, value), at(1, slope)]));
  if (!next) return;
  const step = fx.div(dfx);
  const ratio = fraction(value, slope);
  const added = addingUp(board, [x, step.neg()], [board.exact(x), opposite(board.show(step, ratio))]);
  const result =
    hasExactForm(next.x) && ![value, slope, ...added].some(isRounded)
      ? board.result(next.x)
      : [board.show(next.x, added[0])];
  board.write(
    'newtonFirstStep',
    board.chain(unknown(1), [newtonFormula(unknown(0)), minus(board.exact(x), ratio), ...added], result),
    {
      answer: { kind: 'number', value: next.x },
    },
  );
}

function writeOutcome(board: Board, { outcome, cause, zero }: NewtonRun, last: NewtonIteration): void {
  if (outcome === 'horizontalTangent') {
    const claim = statement(call('f', board.exact(last.x), 1), [whole(0)]);
    return board.write('horizontalTangent', claim, { ask, isResult: true });
  }
  if (!zero) {
    const claim = statement(unknown(last.n), [newtonNumber(last.x)]);
    return board.write({ key: 'noConvergence', params: { cause: cause ?? 'other' } }, claim, { ask, isResult: true });
  }
  const isExact = isRational(zero.x) && hasExactForm(zero.x);
  const decimal = roundedExpr(zero.x, board.placesOf(zero.x));
  const forms = isExact ? board.solution(zero.x) : [decimal];
  board.write(
    isZero(last.fx) ? 'newtonOnZero' : isExact ? 'newtonExact' : 'newtonConverged',
    statement(X, forms, 'f'),
    {
      ask,
      role: 'zeros',
      isResult: true,
      answer: { kind: 'number', value: zero.x },
    },
  );
  const size = forms[0] ?? decimal;
  const divisor = isNumber(size, '0') ? X : sum(X, opposite(size));
  board.write(
    'newtonThenDivide',
    { kind: 'term', term: quotient(board.polynomial(derivativeOf(board, 0)), divisor) },
    { isGiven: true },
  );
}

export function findZeroByNewton(board: Board): void {
  const start = board.options.newtonStart ?? ZERO;
  const run = runNewton(board.analysis, start);
  const [first, second] = run.iterations;
  // A cycle is plain after one round; fifty rows of it would say no more.
  const cycle = run.cause === 'cycle' ? cycleIn(run.iterations) : null;
  const shown = cycle ? run.iterations.slice(0, cycle.first + cycle.length + 2) : run.iterations;
  const last = shown[shown.length - 1];
  if (!first || !last) return;

  board.write('newtonRule', { kind: 'rule', left: unknown('n+1'), right: newtonFormula(unknown('n')) });
  const slope = derivativeOf(board, 1);
  board.write('newtonNeedsSlope', statement(call('f', X, 1), [board.polynomial(slope)]), {
    answer: { kind: 'polynomial', value: slope },
  });
  board.write('newtonStart', statement(unknown(0), [board.exact(start)]), { isGiven: true });
  writeFirstStep(board, first, second);
  board.write(second ? 'newtonRepeat' : 'newtonOneRow', statement(unknown(last.n), [newtonNumber(last.x)]), {
    ask: 'newtonRepeat',
    table: tableOf(shown),
  });
  writeOutcome(board, run, last);
}
