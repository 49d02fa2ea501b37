import { type Claim, type PointName } from '@curve-sketch/core/formula';
import { type Idea } from '../Marker';

const POINTS: Partial<Record<PointName, Idea>> = {
  zero: 'zero',
  max: 'max',
  min: 'min',
  inflection: 'inflection',
  saddle: 'saddle',
};

/** The marker that a result has in the graph, if it has one. */
export function ideaOf(claim: Claim | undefined): Idea | undefined {
  if (claim?.kind === 'rows') return ideaOf(claim.rows[0]);
  if (claim?.kind === 'point') return POINTS[claim.name];
  if (claim?.kind !== 'chain') return undefined;
  const { start, solves } = claim;
  if (solves === 'f') return 'zero';
  if (start.kind !== 'call' || start.argument.kind !== 'symbol') return undefined;
  return start.name === 'f' ? ([undefined, 'f1', 'f2', undefined] as const)[start.primes] : 'aid';
}
