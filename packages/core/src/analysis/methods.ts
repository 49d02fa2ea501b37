import { isRational, isZero } from '../number';
import { type Analysis } from './analyse';

export const METHODS = ['factoring', 'horner', 'formula', 'newton'] as const;
export type Method = (typeof METHODS)[number];

export type Obstacle = 'absoluteTermNotZero' | 'noRationalZero';

/** Why a method cannot find this cubic's zeros, or null if it can. */
export function obstacleTo(method: Method, { cubic, zeros }: Analysis): Obstacle | null {
  if (method === 'factoring' && !isZero(cubic.d)) return 'absoluteTermNotZero';
  if (method === 'horner' && !zeros.some(({ x }) => isRational(x))) return 'noRationalZero';
  return null;
}

/** Of the methods that find every zero; Newton finds one for each start value. */
export const quickestMethod = (analysis: Analysis): Method =>
  METHODS.find((method) => obstacleTo(method, analysis) === null) ?? 'formula';
