import { polynomial } from '../../algebra';
import { type Line, normalAt, tangentAt } from '../../analysis';
import {
  call,
  type Expr,
  fraction,
  hasExactForm,
  isRounded,
  minus,
  monomial,
  negative,
  opposite,
  plus,
  roundedExpr,
  statement,
  sum,
  symbol,
  times,
  whole,
  X,
} from '../../formula';
import { isZero, magnitudeOf, type Rational } from '../../number';
import { addingUp, derivativeOf, substitution } from '../board/arithmetic';
import { type Board } from '../board/board';
import { significant } from '../board/precision';
import { writeInflectionPlace } from '../cards/inflection';
import { writeY } from '../cards/points';
import { unknown } from '../equations/rearrange';

const X0 = unknown(0);
const [TANGENT_SLOPE, NORMAL_SLOPE] = [symbol('m'), symbol('m', 'n')];

/** A slope that is not 0 must not round to a level line. */
const decimalOf = (value: Rational): Expr => (magnitudeOf(value) < -3 ? significant(value, 5) : roundedExpr(value));

const isExactLine = ({ slope, intercept }: Line): boolean => hasExactForm(slope) && hasExactForm(intercept);

function lineExpr({ slope, intercept }: Line, write: (value: Rational) => Expr): Expr {
  return sum(...(isZero(slope) ? [] : [monomial(write(slope), 1)]), ...(isZero(intercept) ? [] : [write(intercept)]));
}

/** Exact where a student would write it so, with the decimals beside it where they had to be cut. */
export function lineForms(board: Board, line: Line): Expr[] {
  const decimals = lineExpr(line, decimalOf);
  if (!isExactLine(line)) return [decimals];
  const exact = lineExpr(line, (value) => board.exact(value));
  return isRounded(decimals) ? [exact, decimals] : [exact];
}

function writeLine(board: Board, name: 't' | 'n', line: Line, shownSlope: Expr): void {
  const { through, slope, intercept } = line;
  const show = board.numbersFor(slope, intercept);
  const [x, y] = [show(through.x), show(through.y)];
  const pointSlope = (m: Expr, x0: Expr, y0: Expr): Expr => plus(times(m, minus(X, x0)), y0);
  const work = [
    pointSlope(name === 't' ? TANGENT_SLOPE : NORMAL_SLOPE, X0, call('f', X0)),
    pointSlope(shownSlope, x, y),
  ];
  if (!isZero(slope)) board.recomputable(decimalOf(slope), shownSlope);
  if (!isZero(slope) && !isZero(through.x)) {
    const offset = slope.mul(through.x);
    const constants = addingUp(board, [offset.neg(), through.y], [opposite(show(offset, times(shownSlope, x))), y]);
    work.push(...constants.map((constant) => sum(monomial(shownSlope, 1), constant)));
    if (!isZero(intercept)) board.recomputable(decimalOf(intercept), constants[0]);
  }
  board.write(name === 't' ? 'tangentLine' : 'normalLine', board.chain(call(name, X), work, lineForms(board, line)), {
    isResult: true,
    answer: isExactLine(line) ? { kind: 'polynomial', value: polynomial([intercept, slope]) } : undefined,
  });
}

/** From x₀, which stands on the board, to the tangent. */
function writeTangentAt(board: Board, x: Rational): Line {
  const line = tangentAt(board.analysis, x);
  writeY(board, x, 0);
  const slope = board.show(line.slope);
  const work = [call('f', X0, 1), ...substitution(board, derivativeOf(board, 1), x)];
  board.write('tangentSlope', board.chain(TANGENT_SLOPE, work, [slope]), {
    answer: { kind: 'number', value: line.slope },
  });
  writeLine(board, 't', line, slope);
  return line;
}

export function writeInflectionTangent(board: Board): void {
  writeInflectionPlace(board, 'inflectionTangentCondition');
  writeTangentAt(board, board.analysis.inflection.x);
}

export function writeTangentAndNormal(board: Board, x: Rational): void {
  board.write('tangentPlace', statement(X0, [board.exact(x)]), { isGiven: true });
  const tangent = writeTangentAt(board, x);
  const normal = normalAt(board.analysis, x);
  if (!normal) {
    const say = { key: 'verticalNormal', params: { x: board.exact(x) } } as const;
    return board.write(say, statement(TANGENT_SLOPE, [whole(0)]), { ask: 'askNormal', isResult: true });
  }
  const slope = board.show(normal.slope);
  const work = [TANGENT_SLOPE, board.numbersFor(normal.slope)(tangent.slope)].map((m) =>
    negative(fraction(whole(1), m)),
  );
  board.write('normalSlope', board.chain(NORMAL_SLOPE, work, [slope]), {
    answer: { kind: 'number', value: normal.slope },
  });
  writeLine(board, 'n', normal, slope);
}
