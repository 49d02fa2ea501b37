import { polynomialOf, type Polynomial, valueAt } from '../../algebra';
import { type Analysis, type Point } from '../../analysis';
import { isQuadratic, type Quadratic, type Real, ZERO } from '../../number';
import { type Replay } from '../mistakes';
import { areWithin } from '../tolerance';
import { nthDerivative } from './polynomials';
import { quadraticReplays } from './quadratics';
import { distinct } from './solutions';
import { stationaryXs } from './zeros';

export type PointPart = 'extrema' | 'inflection';

export const pointsOf = (analysis: Analysis, part: PointPart): readonly Point<Quadratic>[] =>
  part === 'extrema' ? analysis.extrema : [analysis.inflection];

/** The wrong x values that a student may arrive at when looking for these points. */
export function xReplays(analysis: Analysis, part: PointPart): Replay<Real[]>[] {
  const stationary = stationaryXs(analysis);
  const replays: Replay<Real[]>[] =
    part === 'inflection'
      ? [stationary, ...stationary.map((x) => [x])].map((result) => ({ code: 'wrongDerivative', result }))
      : [
          // At a saddle point f′ and f″ share their zero, and the likelier slip is to skip the test.
          { code: analysis.saddle ? 'saddleAsExtremum' : 'wrongDerivative', result: [analysis.inflection.x] },
          { code: 'wrongDerivative', result: analysis.zeros.map(({ x }) => x) },
          ...quadraticReplays(nthDerivative(analysis, 1)),
        ];
  const rightXs = part === 'inflection' ? [analysis.inflection.x] : stationary;
  return replays
    .map(({ code, result }) => ({ code, result: distinct(result) }))
    .filter(({ code, result }) => code === 'saddleAsExtremum' || (result.length > 0 && !areWithin(result, rightXs)));
}

/** The only x here that is not quadratic is a zero of f. */
export const onGraph = ({ cubic }: Analysis, x: Real): Point<Real> => ({
  x,
  y: isQuadratic(x) ? valueAt(polynomialOf(cubic), x) : ZERO,
});

/** Mistakes made after the right x values have been found. */
export function coordinateReplays(analysis: Analysis, points: readonly Point<Quadratic>[]): Replay<Point<Real>[]>[] {
  const yFrom = (of: Polynomial): Replay<Point<Real>[]> => ({
    code: 'yFromDerivative',
    result: points.map(({ x }) => ({ x, y: valueAt(of, x) })),
  });
  return [
    yFrom(nthDerivative(analysis, 1)),
    yFrom(nthDerivative(analysis, 2)),
    { code: 'coordinatesSwapped', result: points.map(({ x, y }) => ({ x: y, y: x })) },
  ];
}
