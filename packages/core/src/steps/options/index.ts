// Apart from the steps themselves, so that the settings can load without them.

export const CARDS = ['derivatives', 'symmetry', 'zeros', 'infinity', 'extrema', 'inflection', 'graph'] as const;
export const EXTRAS = [
  'domain',
  'yIntercept',
  'monotonicity',
  'curvature',
  'inflectionTangent',
  'tangent',
  'valueTable',
  'interval',
] as const;
export type Card = (typeof CARDS)[number];
export type Extra = (typeof EXTRAS)[number];
export type Section = Card | Extra;

/** "As my school does it". */
export interface SchoolOptions {
  readonly quadratic: 'pq' | 'abc';
  readonly division: 'horner' | 'long';
  readonly extremumTest: 'secondDerivative' | 'signChange';
}

export const defaultSchoolOptions = (language: 'de' | 'en'): SchoolOptions => ({
  quadratic: language === 'de' ? 'pq' : 'abc',
  division: 'horner',
  extremumTest: 'secondDerivative',
});
