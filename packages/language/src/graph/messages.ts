import { type IntervalClaim } from '@curve-sketch/core/formula';
import { type Role } from '@curve-sketch/core/plot';
import { type Catalogue } from '../catalogue';

export const roleNames = {
  zero: { en: 'Zero', de: 'Nullstelle' },
  max: { en: 'Maximum', de: 'Hochpunkt' },
  min: { en: 'Minimum', de: 'Tiefpunkt' },
  inflection: { en: 'Inflection point', de: 'Wendepunkt' },
  saddle: { en: 'Saddle point', de: 'Sattelpunkt' },
  yIntercept: { en: 'y-intercept', de: 'Schnittpunkt mit der y-Achse' },
  onGraph: { en: 'Point on the graph', de: 'Punkt auf dem Graphen' },
  greatest: { en: 'Greatest value', de: 'Größter Wert' },
  least: { en: 'Least value', de: 'Kleinster Wert' },
} satisfies Catalogue<Role['name']>;

/** For labels in the plot, where the notation has no letter for the point. */
export const shortRoleNames: Partial<Catalogue<Role['name']>> = {
  max: { en: 'Max', de: 'Max.' },
  min: { en: 'Min', de: 'Min.' },
  inflection: { en: 'Inflection', de: 'Wendepunkt' },
  saddle: { en: 'Saddle', de: 'Sattelpunkt' },
  onGraph: { en: 'P', de: 'P' },
  greatest: { en: 'Greatest', de: 'Max' },
  least: { en: 'Least', de: 'Min' },
};

export const propertyNames = {
  increasing: { en: 'increasing', de: 'steigend' },
  decreasing: { en: 'decreasing', de: 'fallend' },
  concaveUp: { en: 'concave up', de: 'Linkskurve' },
  concaveDown: { en: 'concave down', de: 'Rechtskurve' },
} satisfies Catalogue<IntervalClaim['property']>;

export const messages = {
  zeros: { en: '{count} zeros', de: '{count} Nullstellen' },
  points: { en: '{count} points', de: '{count} Punkte' },
  both: { en: '{first} and {second}', de: '{first} und {second}' },
  graphOf: { en: 'Graph of {definition}.', de: 'Graph von {definition}.' },
  risesThroughout: {
    en: 'The curve rises all the way from bottom left to top right.',
    de: 'Die Kurve steigt durchgehend von links unten nach rechts oben.',
  },
  fallsThroughout: {
    en: 'The curve falls all the way from top left to bottom right.',
    de: 'Die Kurve fällt durchgehend von links oben nach rechts unten.',
  },
  risesFirst: {
    en: 'The curve comes from the bottom left, rises to a maximum, falls to a minimum and rises again to the top right.',
    de: 'Die Kurve kommt von links unten, steigt bis zum Hochpunkt, fällt bis zum Tiefpunkt und steigt dann nach rechts oben.',
  },
  fallsFirst: {
    en: 'The curve comes from the top left, falls to a minimum, rises to a maximum and falls again to the bottom right.',
    de: 'Die Kurve kommt von links oben, fällt bis zum Tiefpunkt, steigt bis zum Hochpunkt und fällt dann nach rechts unten.',
  },
  marked: { en: 'Marked, from left to right: {points}.', de: 'Markiert, von links nach rechts: {points}.' },
  point: { en: '{name} at x = {x}, y = {y}', de: '{name} bei x = {x}, y = {y}' },
  f1: { en: 'The first derivative is a dashed parabola.', de: 'Die erste Ableitung ist eine gestrichelte Parabel.' },
  f2: { en: 'The second derivative is a dotted line.', de: 'Die zweite Ableitung ist eine gepunktete Gerade.' },
  tangent: { en: 'The tangent at x = {x} is drawn in.', de: 'Die Tangente bei x = {x} ist eingezeichnet.' },
  normal: { en: 'The normal crosses it at a right angle.', de: 'Die Normale schneidet sie im rechten Winkel.' },
  stretches: { en: 'From left to right: {properties}.', de: 'Von links nach rechts: {properties}.' },
} satisfies Catalogue;
