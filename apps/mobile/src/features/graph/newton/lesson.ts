import { type Analysis, cycleIn, type NewtonRun, runNewton } from '@curve-sketch/core/analysis';
import {
  call,
  type Claim,
  type Expr,
  fraction,
  linksOf,
  minus,
  resultForms,
  roundedExpr,
  statement,
  symbol,
  X,
} from '@curve-sketch/core/formula';
import { isZero, magnitudeOf, type Rational } from '@curve-sketch/core/number';
import { tangentCount } from '@curve-sketch/core/plot';
import { type narration } from './messages';

type Narration = keyof typeof narration;

/** A run of Newton's method as the coach walks through it. */
export interface Lesson {
  readonly run: NewtonRun;
  /** How many tangents there are to see. A cycle is shown once. */
  readonly count: number;
  readonly ending: Narration;
  /** Why the run is slow, if it heads for a multiple zero. */
  readonly slowness: Narration | null;
}

function endingOf({ outcome, cause, iterations }: NewtonRun): Narration {
  if (outcome === 'converged') return iterations.length === 1 ? 'onZero' : outcome;
  return outcome === 'horizontalTangent' ? outcome : (cause ?? 'wandering');
}

export function lessonFrom(analysis: Analysis, start: Rational): Lesson {
  const run = runNewton(analysis, start);
  const cycle = run.cause === 'cycle' ? cycleIn(run.iterations) : null;
  const goal = run.cause === 'multipleZero' ? analysis.zeros.find((zero) => zero.multiplicity > 1) : run.zero;
  const isSlow = goal && goal.multiplicity > 1 && run.iterations.length > 2;
  return {
    run,
    count: cycle ? cycle.first + cycle.length : tangentCount(run),
    ending: endingOf(run),
    slowness: isSlow ? (goal.multiplicity === 2 ? 'slowDouble' : 'slowTriple') : null,
  };
}

const TABLE_PLACES = 10;

/** To the places of the iteration table, and to more where it would otherwise read as 0. */
const decimal = (value: Rational): Expr =>
  roundedExpr(value, isZero(value) ? 0 : Math.max(TABLE_PLACES, 2 - magnitudeOf(value)));

/** The working that goes with the picture after some tangents. */
export function workingAfter({ iterations }: NewtonRun, tangents: number): Claim {
  const n = Math.max(0, tangents - 1);
  const [current, next] = iterations.slice(n);
  if (!current) throw new RangeError(`The run has no tangent ${tangents}`);
  const x = symbol('x', n);
  const [value, slope] = [call('f', x), call('f', x, 1)];
  const rows: Claim[] = [statement(x, [decimal(current.x)]), statement(value, [decimal(current.fx)])];
  if (tangents > 0) rows.push(statement(slope, [decimal(current.dfx)]));
  if (tangents > 0 && next) {
    const rule = minus(x, fraction(value, slope));
    const start = symbol('x', tangents);
    rows.push({ kind: 'chain', start, work: linksOf(start, [rule]), result: linksOf(rule, [decimal(next.x)]) });
  }
  return { kind: 'rows', rows };
}

export const zeroFound = ({ cubic }: Analysis, { zero }: NewtonRun): Claim | null =>
  zero && statement(X, resultForms(zero.x, cubic.form));
