import { type Analysis, clearNeighbourOf, type Point, suggestStarts } from '@curve-sketch/core/analysis';
import { call, type Claim, linksOf, roundedExpr, whole } from '@curve-sketch/core/formula';
import {
  compare,
  decimalPlacesOf,
  decimalText,
  isRational,
  magnitudeOf,
  type Rational,
  RESULT_PLACES,
  signOf,
} from '@curve-sketch/core/number';

/** A start value to offer, and what it has to teach. */
export type Offer = { readonly start: Rational } & (
  | { readonly kind: 'signChange'; readonly left: Point<Rational>; readonly right: Point<Rational> }
  | { readonly kind: 'towardsMultiple'; readonly multiplicity: number }
  | { readonly kind: 'pitfall' }
);

/** One for each zero, then one that fails where there is a simple one. */
export function offersFor(analysis: Analysis): Offer[] {
  const { zeros, extrema, saddle, inflection } = analysis;
  const simple = suggestStarts(analysis).map(({ start, signChange }): Offer => ({
    kind: 'signChange',
    start,
    ...signChange,
  }));
  const multiple = zeros
    .filter(({ multiplicity }) => multiplicity > 1)
    .map(({ x, multiplicity }): Offer => {
      const awayFromTheOthers = compare(x, inflection.x) < 0 ? -1 : 1;
      return { kind: 'towardsMultiple', multiplicity, start: clearNeighbourOf(x, awayFromTheOthers, []) };
    });
  const level = [...extrema, ...(saddle ? [saddle] : [])]
    .flatMap(({ x, y }) => (isRational(x) && decimalPlacesOf(x) <= RESULT_PLACES && signOf(y) !== 0 ? [x] : []))
    .map((start): Offer => ({ kind: 'pitfall', start }));
  return [...simple, ...multiple, ...level.slice(0, 1)];
}

/** All the digits of a decimal, in ASCII. */
export const startText = (start: Rational): string => decimalText(start, decimalPlacesOf(start));

/** f(1) = −1 < 0 */
export function signClaim({ x, y }: Point<Rational>): Claim {
  const start = call('f', roundedExpr(x, decimalPlacesOf(x)));
  const value = roundedExpr(y, Math.max(RESULT_PLACES, 1 - magnitudeOf(y)));
  return {
    kind: 'chain',
    start,
    work: linksOf(start, [value]),
    result: [{ relation: y.s < 0n ? '<' : '>', to: whole(0) }],
  };
}
