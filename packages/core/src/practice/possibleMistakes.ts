import { type Analysis } from '../analysis';
import { coordinateReplays, pointsOf, xReplays } from './marking/pointReplays';
import { derivativeReplays, nthDerivative } from './marking/polynomials';
import { zeroReplays } from './marking/zeros';
import { type Mistake, type Replay } from './mistakes';
import { type Part } from './task';

const codesOf = (replays: readonly Replay<unknown>[]): Mistake[] => replays.map(({ code }) => code);

/** The wrong procedures that this question gives a student the chance to avoid. */
export function possibleMistakes(analysis: Analysis, part: Part): Mistake[] {
  switch (part) {
    case 'derivatives':
      return codesOf(derivativeReplays(nthDerivative(analysis, 0)));
    case 'zeros':
      return codesOf(zeroReplays(analysis));
    case 'infinity':
      return analysis.cubic.a.s < 0n ? ['leadingSignIgnored'] : [];
    case 'extrema':
    case 'inflection': {
      const points = pointsOf(analysis, part);
      const withPoints: Mistake[] = [...codesOf(coordinateReplays(analysis, points)), 'kindsSwapped'];
      return [...codesOf(xReplays(analysis, part)), ...(points.length > 0 ? withPoints : [])];
    }
  }
}
