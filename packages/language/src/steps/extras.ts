import type { ExtraKey } from '@curve-sketch/core/steps';
import { type Catalogue } from '../catalogue';

export const extras: Catalogue<ExtraKey> = {
  askDomain: { en: 'Which numbers may you put in for x?', de: 'Welche Zahlen darfst du für x einsetzen?' },
  domainIsAll: {
    en: 'Nothing is divided by x and no root of x is taken, so the domain is all real numbers.',
    de: 'Es wird weder durch x geteilt noch eine Wurzel daraus gezogen, also umfasst die Definitionsmenge alle reellen Zahlen.',
  },
  endsAreOpposite: {
    en: 'For the range, look at the two ends of the graph.',
    de: 'Sieh dir für die Wertemenge die beiden Enden des Graphen an.',
  },
  askRange: { en: 'Which values does f take?', de: 'Welche Werte nimmt f an?' },
  rangeIsAll: {
    en: 'The graph runs between −∞ and +∞ without a gap, so the range is all real numbers.',
    de: 'Der Graph verläuft ohne Lücke zwischen −∞ und +∞, also umfasst die Wertemenge alle reellen Zahlen.',
  },
  yInterceptAtZero: {
    en: 'On the y-axis x is 0, so put 0 into f.',
    de: 'Auf der y-Achse ist x = 0, also setze 0 in f ein.',
  },
  yInterceptPoint: {
    en: 'The graph meets the y-axis at this point.',
    de: 'In diesem Punkt schneidet der Graph die y-Achse.',
  },
  monotonicityCondition: {
    en: 'The graph can only turn from rising to falling, or back, where the first derivative is zero.',
    de: 'Der Graph kann nur dort zwischen Steigen und Fallen wechseln, wo die erste Ableitung null ist.',
  },
  increasing: {
    en: 'Read off where f is strictly increasing{saddle, select, true {; a single level point does not interrupt that} other {}}.',
    de: 'Lies ab, wo f streng monoton steigt{saddle, select, true {; eine einzelne waagerechte Stelle unterbricht das nicht} other {}}.',
  },
  decreasing: {
    en: 'Read off where f is strictly decreasing{saddle, select, true {; a single level point does not interrupt that} other {}}.',
    de: 'Lies ab, wo f streng monoton fällt{saddle, select, true {; eine einzelne waagerechte Stelle unterbricht das nicht} other {}}.',
  },
  curvatureCondition: {
    en: 'The graph can only change the way it bends where the second derivative is zero.',
    de: 'Die Krümmung kann nur dort wechseln, wo die zweite Ableitung null ist.',
  },
  concaveUp: { en: 'Read off where the graph is concave up (convex).', de: 'Lies ab, wo der Graph linksgekrümmt ist.' },
  concaveDown: { en: 'Read off where the graph is concave down.', de: 'Lies ab, wo der Graph rechtsgekrümmt ist.' },
  inflectionTangentCondition: {
    en: 'The tangent is wanted at the inflection point, so first find where the second derivative is zero.',
    de: 'Die Wendetangente geht durch den Wendepunkt, also suche zuerst die Nullstelle der zweiten Ableitung.',
  },
  tangentPlace: {
    en: 'The tangent is to touch the graph at this x.',
    de: 'An dieser Stelle soll die Tangente den Graphen berühren.',
  },
  tangentSlope: {
    en: 'The tangent’s gradient m is the value of the first derivative there.',
    de: 'Die Steigung m der Tangente ist der Wert der ersten Ableitung an dieser Stelle.',
  },
  tangentLine: {
    en: 'Put the gradient and the point into the equation of a line, and multiply out.',
    de: 'Setze Steigung und Punkt in die Tangentengleichung ein und multipliziere aus.',
  },
  normalSlope: {
    en: 'The normal is perpendicular to the tangent, so its gradient is the negative reciprocal of m.',
    de: 'Die Normale steht senkrecht auf der Tangente, also ist ihre Steigung der negative Kehrwert von m.',
  },
  normalLine: {
    en: 'The normal goes through the same point, so use the same equation with this gradient.',
    de: 'Die Normale geht durch denselben Punkt, also nutze dieselbe Gleichung mit dieser Steigung.',
  },
  askNormal: {
    en: 'Which line is perpendicular to this tangent?',
    de: 'Welche Gerade steht senkrecht auf dieser Tangente?',
  },
  verticalNormal: {
    en: 'The tangent is horizontal, so the normal is the vertical line x = {x}.',
    de: 'Die Tangente ist waagerecht, also ist die Normale die senkrechte Gerade x = {x}.',
  },
  valueExample: {
    en: 'Put each x into f, as shown here for x = {x}.',
    de: 'Setze jeden x-Wert in f ein, hier zum Beispiel x = {x}.',
  },
  valueTable: {
    en: 'Enter the values in a table, rounded to four decimal places.',
    de: 'Trage die Werte in eine Tabelle ein, gerundet auf vier Nachkommastellen.',
  },
  intervalCondition: {
    en: 'The greatest and least values lie at an end of the interval or at an extremum inside it, so look for extrema first.',
    de: 'Der größte und der kleinste Wert liegen am Rand des Intervalls oder an einer Extremstelle im Inneren, also suche zuerst diese.',
  },
  insideInterval: {
    en: '{x} lies between {from} and {to}, so it is a candidate.',
    de: '{x} liegt zwischen {from} und {to} und kommt daher infrage.',
  },
  notInsideInterval: {
    en: '{x} does not lie strictly between {from} and {to}, so it adds no candidate.',
    de: '{x} liegt nicht im Inneren des Intervalls von {from} bis {to} und liefert daher keinen weiteren Kandidaten.',
  },
  saddleIsNoCandidate: {
    en: 'At {x} the derivative has a double zero and keeps its sign, so there is no extremum.',
    de: 'Bei {x} hat die Ableitung eine doppelte Nullstelle ohne Vorzeichenwechsel, also liegt dort kein Extremum.',
  },
  valuesAtEnds: {
    en: 'Work out the values at the two ends of the interval.',
    de: 'Berechne die Funktionswerte an den beiden Rändern des Intervalls.',
  },
  greatestValue: {
    en: 'Compare the y-values: the largest is the greatest value on the interval.',
    de: 'Vergleiche die y-Werte: Der größte ist das globale Maximum auf dem Intervall.',
  },
  leastValue: {
    en: 'The smallest y-value is the least value on the interval.',
    de: 'Der kleinste y-Wert ist das globale Minimum auf dem Intervall.',
  },
};
