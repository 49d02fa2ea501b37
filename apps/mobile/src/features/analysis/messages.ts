import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  expansion: { en: 'First: the standard form', de: 'Vorab: die allgemeine Form' },
  more: { en: 'More about this function', de: 'Mehr zu dieser Funktion' },
  share: { en: 'Take it along', de: 'Mitnehmen' },
  tangentTeaser: { en: 'At any x you choose', de: 'An einer Stelle deiner Wahl' },
  valueTableTeaser: { en: 'You choose the range and the step', de: 'Bereich und Schrittweite wählst du' },
  intervalTeaser: { en: 'Between two ends you choose', de: 'Zwischen zwei Grenzen deiner Wahl' },

  method: { en: 'Method', de: 'Verfahren' },
  quickest: { en: 'Quickest by hand', de: 'Von Hand am schnellsten' },
  unavailable: { en: 'Not possible here: {reason}', de: 'Geht hier nicht: {reason}' },
  useInstead: { en: 'Switch to {method}', de: 'Zu {method} wechseln' },
  compare: { en: 'Compare methods', de: 'Verfahren vergleichen' },
  stepCount: {
    en: '{count, plural, one {# step} other {# steps}}',
    de: '{count, plural, one {# Schritt} other {# Schritte}}',
  },

  start: { en: 'Start value x₀', de: 'Startwert x₀' },
  at: { en: 'Touching at x', de: 'Berührstelle x' },
  from: { en: 'From x', de: 'Von x' },
  to: { en: 'To x', de: 'Bis x' },
  step: { en: 'Step', de: 'Schritt' },
  range: { en: 'Between −10¹⁰ and 10¹⁰', de: 'Zwischen −10¹⁰ und 10¹⁰' },
  rangeAndRows: {
    en: 'Between −10¹⁰ and 10¹⁰, at most {rows} rows',
    de: 'Zwischen −10¹⁰ und 10¹⁰, höchstens {rows} Zeilen',
  },
  notAscending: { en: 'The end must be greater than the start.', de: 'Das Ende muss größer sein als der Anfang.' },
  stepNotPositive: { en: 'The step must be greater than 0.', de: 'Die Schrittweite muss größer als 0 sein.' },
  tooManyRows: {
    en: 'That makes more than {rows} rows. Choose a larger step or a smaller range.',
    de: 'Das ergibt mehr als {rows} Zeilen. Wähle größere Schritte oder einen kleineren Bereich.',
  },
  goodStarts: { en: 'Safe start values', de: 'Sichere Startwerte' },
  startFrom: { en: 'Start from {value}', de: 'Bei {value} starten' },
  coach: { en: 'Newton coach', de: 'Newton-Trainer' },
  coachDetail: { en: 'Watch the tangents close in', de: 'Sieh zu, wie sich die Tangenten nähern' },

  tryYourself: { en: 'Try yourself', de: 'Selbst versuchen' },
  reveal: { en: 'Reveal step {number} of {count}', de: 'Schritt {number} von {count} aufdecken' },
  revealed: { en: 'Step {number}: {step}', de: 'Schritt {number}: {step}' },
  yourTurn: { en: 'Your turn, step {number}: {step}', de: 'Du bist dran, Schritt {number}: {step}' },
  right: { en: 'Right!', de: 'Richtig!' },
  finished: { en: 'That was the last step.', de: 'Das war der letzte Schritt.' },
  again: { en: 'Start again', de: 'Noch einmal' },
  next: { en: 'Next: {section}', de: 'Weiter: {section}' },

  openGraph: { en: 'Open the graph', de: 'Graphen öffnen' },
  explanation: { en: 'Explanation', de: 'Erklärung' },
  ask: { en: 'Ask the author', de: 'Frage stellen' },
  askDetail: { en: 'The function and the step go with it', de: 'Funktion und Schritt werden angehängt' },
  whichStep: { en: 'Which step is unclear?', de: 'Welcher Schritt ist unklar?' },
  noParticularStep: { en: 'No particular step', de: 'Kein bestimmter Schritt' },
  cancel: { en: 'Cancel', de: 'Abbrechen' },
} satisfies Catalogue;
