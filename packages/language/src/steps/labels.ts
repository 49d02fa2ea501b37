import type { LabelKey } from '@curve-sketch/core/steps';
import { type Catalogue } from '../catalogue';

export const labels: Catalogue<LabelKey> = {
  f1Label: { en: 'First derivative', de: 'Erste Ableitung' },
  f2Label: { en: 'Second derivative', de: 'Zweite Ableitung' },
  f3Label: { en: 'Third derivative', de: 'Dritte Ableitung' },
  originLabel: { en: 'Point-symmetric about the origin', de: 'Punktsymmetrisch zum Ursprung' },
  aboutInflectionLabel: {
    en: 'Not symmetric about the origin or the y-axis; point-symmetric about the inflection point',
    de: 'Nicht symmetrisch zum Ursprung oder zur y-Achse; punktsymmetrisch zum Wendepunkt',
  },
  threeZerosLabel: { en: 'Three simple zeros', de: 'Drei einfache Nullstellen' },
  multiplicity1Label: { en: 'Simple zero', de: 'Einfache Nullstelle' },
  multiplicity2Label: { en: 'Double zero', de: 'Doppelte Nullstelle' },
  multiplicity3Label: { en: 'Triple zero', de: 'Dreifache Nullstelle' },
  leftLabel: { en: 'Far to the left', de: 'Weit links' },
  rightLabel: { en: 'Far to the right', de: 'Weit rechts' },
  maxLabel: { en: 'Maximum', de: 'Hochpunkt' },
  minLabel: { en: 'Minimum', de: 'Tiefpunkt' },
  saddleLabel: { en: 'Saddle point, no extrema', de: 'Sattelpunkt, keine Extrempunkte' },
  noExtremaLabel: { en: 'No extrema and no saddle point', de: 'Keine Extrempunkte und kein Sattelpunkt' },
  inflectionLabel: {
    en: 'From concave {sign, select, positive {down to concave up} other {up to concave down}}',
    de: 'Von der {sign, select, positive {Rechtskurve in die Linkskurve} other {Linkskurve in die Rechtskurve}}',
  },
  courseLabel: {
    en: 'From {sign, select, positive {bottom left to top right} other {top left to bottom right}}',
    de: 'Von {sign, select, positive {links unten nach rechts oben} other {links oben nach rechts unten}}',
  },
  domainLabel: { en: 'Domain', de: 'Definitionsmenge' },
  rangeLabel: { en: 'Range', de: 'Wertemenge' },
  yInterceptLabel: { en: 'Point on the y-axis', de: 'Schnittpunkt mit der y-Achse' },
  boundariesLabel: { en: 'It changes at', de: 'Wechsel bei' },
  increasingLabel: { en: 'Strictly increasing', de: 'Streng monoton steigend' },
  decreasingLabel: { en: 'Strictly decreasing', de: 'Streng monoton fallend' },
  concaveUpLabel: { en: 'Concave up', de: 'Linksgekrümmt' },
  concaveDownLabel: { en: 'Concave down', de: 'Rechtsgekrümmt' },
  inflectionTangentLabel: { en: 'Tangent at the inflection point', de: 'Tangente im Wendepunkt' },
  tangentLabel: { en: 'Tangent at x = {x}', de: 'Tangente bei x = {x}' },
  normalLabel: { en: 'Normal', de: 'Normale' },
  verticalNormalLabel: {
    en: 'The normal is the vertical line x = {x}',
    de: 'Die Normale ist die senkrechte Gerade x = {x}',
  },
  valueTableLabel: { en: 'From {from} to {to} in steps of {step}', de: 'Von {from} bis {to} mit Schrittweite {step}' },
  greatestLabel: { en: 'Highest point from x = {from} to {to}', de: 'Höchster Punkt von x = {from} bis {to}' },
  leastLabel: { en: 'Lowest point from x = {from} to {to}', de: 'Tiefster Punkt von x = {from} bis {to}' },
};
