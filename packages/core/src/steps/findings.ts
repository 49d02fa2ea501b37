import { type Analysis, curvature, extremesOn, monotonicity, normalAt, type Stretch, tangentAt } from '../analysis';
import { call, type IntervalClaim, isRounded, pointClaim, statement, X } from '../formula';
import { type Quadratic, type Rational } from '../number';
import { derivativeOf } from './board/arithmetic';
import { Board, rows } from './board/board';
import { limitClaim } from './cards/infinity';
import { extremumClaim, yInterceptClaim } from './cards/points';
import { ORIGIN_SYMMETRY } from './cards/symmetry';
import { solutionClaim } from './equations/rearrange';
import { inputOf } from './extras/defaults';
import { lineForms } from './extras/lines';
import { byProperty } from './extras/stretches';
import { pointsClaim } from './extras/values';
import { type Section } from './options';
import { type Finding, type Sentence, type StepOptions } from './step';

const finding = (key: Sentence['key'], claim?: Finding['claim'], params?: Sentence['params']): Finding => ({
  say: { key, params },
  claim,
});

const inflectionOf = (board: Board): Finding['claim'] =>
  pointClaim('inflection', board.analysis.inflection, board.form);

/** The stretches, and the values of the ends that go by their names. */
function stretchFindings(
  board: Board,
  stretches: readonly Stretch<IntervalClaim['property']>[],
  ends: readonly Quadratic[],
): Finding[] {
  const named = ends
    .map((x, index) => (ends.length > 1 ? solutionClaim(board, index + 1, x, 'f1') : solutionClaim(board, 0, x, 'f2')))
    .filter(({ result }) => result.slice(0, 1).some(({ to }) => isRounded(to)));
  const findings = byProperty(board, stretches).map(([property, claim]) => finding(`${property}Label`, claim));
  return named.length > 0 ? [finding('boundariesLabel', rows(named)), ...findings] : findings;
}

const tangentClaim = (board: Board, x: Rational): Finding['claim'] =>
  statement(call('t', X), lineForms(board, tangentAt(board.analysis, x)));

const FINDINGS: Record<Section, (board: Board, analysis: Analysis) => Finding[]> = {
  derivatives: (board) =>
    ([1, 2, 3] as const).map((order) =>
      finding(`f${order}Label`, statement(call('f', X, order), [board.polynomial(derivativeOf(board, order))])),
    ),
  symmetry: (board, { symmetry }) => [
    symmetry === 'originPoint'
      ? finding('originLabel', ORIGIN_SYMMETRY)
      : finding('aboutInflectionLabel', inflectionOf(board)),
  ],
  zeros: (board, { zeros }) => {
    const claims = zeros.map(({ x }, index) => solutionClaim(board, index + 1, x, 'f'));
    return zeros.length === 3
      ? [finding('threeZerosLabel', rows(claims))]
      : zeros.map(({ multiplicity }, index) => finding(`multiplicity${multiplicity}Label`, claims[index]));
  },
  infinity: (board) => [finding('leftLabel', limitClaim(board, -1)), finding('rightLabel', limitClaim(board, 1))],
  extrema: (board, { extrema, saddle }) => {
    if (saddle) return [finding('saddleLabel', pointClaim('saddle', saddle, board.form))];
    if (extrema.length === 0) return [finding('noExtremaLabel')];
    return extrema.map((extremum) => finding(`${extremum.kind}Label`, extremumClaim(board, extremum)));
  },
  inflection: (board, { cubic }) => [
    finding('inflectionLabel', inflectionOf(board), { sign: cubic.a.s > 0n ? 'positive' : 'negative' }),
  ],
  graph: (_, { cubic }) => [finding('courseLabel', undefined, { sign: cubic.a.s > 0n ? 'positive' : 'negative' })],
  domain: () => [
    finding('domainLabel', { kind: 'allReals', set: 'domain' }),
    finding('rangeLabel', { kind: 'allReals', set: 'range' }),
  ],
  yIntercept: (board) => [finding('yInterceptLabel', yInterceptClaim(board))],
  monotonicity: (board, analysis) =>
    stretchFindings(
      board,
      monotonicity(analysis),
      analysis.extrema.map(({ x }) => x),
    ),
  curvature: (board, analysis) => stretchFindings(board, curvature(analysis), [analysis.inflection.x]),
  inflectionTangent: (board, { inflection }) => [finding('inflectionTangentLabel', tangentClaim(board, inflection.x))],
  tangent: (board, analysis) => {
    const x = inputOf(board, 'tangentAt');
    const normal = normalAt(analysis, x);
    const params = { x: board.exact(x) };
    return [
      finding('tangentLabel', tangentClaim(board, x), params),
      normal
        ? finding('normalLabel', statement(call('n', X), lineForms(board, normal)))
        : finding('verticalNormalLabel', undefined, params),
    ];
  },
  valueTable: (board) => {
    const { from, to, step } = inputOf(board, 'table');
    return [
      finding('valueTableLabel', undefined, { from: board.exact(from), to: board.exact(to), step: board.exact(step) }),
    ];
  },
  interval: (board, analysis) => {
    const { from, to } = inputOf(board, 'interval');
    const { greatest, least } = extremesOn(analysis, from, to);
    const params = { from: board.exact(from), to: board.exact(to) };
    return [
      finding('greatestLabel', pointsClaim(board, greatest), params),
      finding('leastLabel', pointsClaim(board, least), params),
    ];
  },
};

/** A section's result, without working out its steps. */
export const findingsFor = (section: Section, analysis: Analysis, options: StepOptions): Finding[] =>
  FINDINGS[section](new Board(analysis, options), analysis);
