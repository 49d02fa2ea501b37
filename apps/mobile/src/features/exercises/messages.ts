import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  practise: { en: 'Practise', de: 'Üben' },
  progress: { en: 'Progress', de: 'Fortschritt' },
  difficulty: { en: 'Difficulty', de: 'Schwierigkeit' },
  new: { en: 'New', de: 'Neu' },
  attempted: { en: 'Attempted', de: 'Versucht' },
  solved: { en: 'Solved', de: 'Gelöst' },
  solvedCount: { en: '{solved, number} of {total, number} solved', de: '{solved, number} von {total, number} gelöst' },
  nothingLoaded: {
    en: 'No exercises loaded yet – connect once to download',
    de: 'Noch keine Aufgaben geladen – geh einmal online, um sie herunterzuladen',
  },
  nothingPublished: { en: 'No exercises at this difficulty yet', de: 'In dieser Stufe gibt es noch keine Aufgaben' },
  practiseInstead: {
    en: '“Practise” makes up tasks for you, and needs no connection.',
    de: 'Mit „Üben“ bekommst du immer neue Aufgaben, auch ohne Verbindung.',
  },
  gone: { en: 'This exercise is not in the list', de: 'Diese Aufgabe steht nicht in der Liste' },
  toList: { en: 'All exercises', de: 'Alle Aufgaben' },

  numberAdvice: {
    en: 'Type exact values, or round to two decimals.',
    de: 'Gib exakte Werte an oder runde auf zwei Nachkommastellen.',
  },
  hint: { en: 'Give me a hint', de: 'Gib mir einen Tipp' },
  nextHint: { en: 'Next hint', de: 'Noch ein Tipp' },
  noMoreHints: { en: 'That was the last hint', de: 'Das war der letzte Tipp' },
  hintNumber: { en: 'Hint {n}', de: 'Tipp {n}' },
  showSolution: { en: 'Show solution', de: 'Lösung zeigen' },
  skip: { en: 'Another task', de: 'Andere Aufgabe' },
  next: { en: 'Next task', de: 'Nächste Aufgabe' },
  right: { en: 'Correct. Well done!', de: 'Richtig. Gut gemacht!' },
  wrong: { en: 'Not right yet', de: 'Noch nicht richtig' },
  notSaved: {
    en: 'Your answer was checked, but could not be saved on this device.',
    de: 'Deine Antwort wurde geprüft, ließ sich aber auf diesem Gerät nicht speichern.',
  },
  saveAgain: { en: 'Save again', de: 'Noch einmal speichern' },

  strength: { en: 'Right at the first try', de: 'Im ersten Versuch richtig' },
  strengthDetail: {
    en: '{right} of {total} · Level: {level}',
    de: '{right} von {total} · Stufe: {level}',
  },
  untried: { en: 'Not tried yet', de: 'Noch nicht versucht' },
  practiseType: { en: '{name}, {detail}. Practise', de: '{name}, {detail}. Üben' },
  mistakes: { en: 'Your most frequent mistakes', de: 'Deine häufigsten Fehler' },
  noMistakes: {
    en: 'None so far. When an answer shows a typical mistake, it is listed here.',
    de: 'Bisher keine. Zeigt eine Antwort einen typischen Fehler, steht er hier.',
  },
  mistakeCount: { en: '{count, plural, one {once} other {# times}}', de: '{count, number}-mal' },
} satisfies Catalogue;
