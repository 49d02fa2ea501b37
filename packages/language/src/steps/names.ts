import type { Method, Obstacle } from '@curve-sketch/core/analysis';
import type { Section, Shortcut } from '@curve-sketch/core/steps';
import { type Catalogue } from '../catalogue';

export const sectionTitles: Catalogue<Section> = {
  derivatives: { en: 'Derivatives', de: 'Ableitungen' },
  symmetry: { en: 'Symmetry', de: 'Symmetrie' },
  zeros: { en: 'Zeros', de: 'Nullstellen' },
  infinity: { en: 'Behaviour at infinity', de: 'Verhalten im Unendlichen' },
  extrema: { en: 'Extrema and saddle point', de: 'Extrem- und Sattelpunkte' },
  inflection: { en: 'Inflection point', de: 'Wendepunkt' },
  graph: { en: 'Graph', de: 'Graph' },
  domain: { en: 'Domain and range', de: 'Definitions- und Wertemenge' },
  yIntercept: { en: 'y-intercept', de: 'y-Achsenabschnitt' },
  monotonicity: { en: 'Monotonicity', de: 'Monotonie' },
  curvature: { en: 'Curvature', de: 'Krümmung' },
  inflectionTangent: { en: 'Inflection tangent', de: 'Wendetangente' },
  tangent: { en: 'Tangent and normal', de: 'Tangente und Normale' },
  valueTable: { en: 'Table of values', de: 'Wertetabelle' },
  interval: { en: 'Greatest and least value', de: 'Größter und kleinster Wert' },
};

export const methodNames: Catalogue<Method> = {
  factoring: { en: 'Factoring', de: 'Ausklammern' },
  horner: { en: 'Horner', de: 'Horner' },
  formula: { en: 'Formula', de: 'Formel' },
  newton: { en: 'Newton', de: 'Newton' },
};

export const obstacleReasons: Catalogue<Obstacle> = {
  absoluteTermNotZero: { en: 'absolute term is not 0', de: 'Absolutglied ist nicht 0' },
  noRationalZero: { en: 'no rational zero to guess', de: 'keine rationale Nullstelle zum Raten' },
};

export const shortcutNames: Catalogue<Shortcut> = {
  grouping: { en: 'Shortcut: factorise by grouping', de: 'Abkürzung: paarweise ausklammern' },
  cubeRoot: { en: 'Shortcut: take a cube root', de: 'Abkürzung: dritte Wurzel ziehen' },
};
