import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  intro: {
    en: 'You set the function and the task. The answers are worked out for you.',
    de: 'Du wählst Funktion und Aufgabe. Die Lösungen werden für dich berechnet.',
  },
  newExercise: { en: 'New exercise', de: 'Neue Aufgabe' },
  editExercise: { en: 'Edit exercise {id}', de: 'Aufgabe {id} bearbeiten' },
  suggest: { en: 'Suggest exercises', de: 'Aufgaben vorschlagen' },
  import: { en: 'Import', de: 'Importieren' },
  export: { en: 'Export', de: 'Exportieren' },
  search: { en: 'Search', de: 'Suchen' },
  searchExample: { en: 'Function or id', de: 'Funktion oder Kennung' },
  taskType: { en: 'Task', de: 'Aufgabenart' },
  difficulty: { en: 'Difficulty', de: 'Schwierigkeit' },
  any: { en: 'All', de: 'Alle' },
  none: {
    en: 'There are no exercises yet. Write one, or let the console suggest some.',
    de: 'Es gibt noch keine Aufgaben. Schreib eine, oder lass dir welche vorschlagen.',
  },
  noMatch: {
    en: 'No exercise matches. Try a shorter search or another filter.',
    de: 'Keine Aufgabe passt dazu. Versuche eine kürzere Suche oder einen anderen Filter.',
  },
  version: { en: 'version {version}', de: 'Version {version}' },
  select: { en: 'Select {id}', de: '{id} auswählen' },
  selectAll: {
    en: '{count, plural, one {Select this exercise} other {Select all # exercises}}',
    de: '{count, plural, one {Diese Aufgabe auswählen} other {Alle # Aufgaben auswählen}}',
  },
  selected: { en: '{count, number} selected', de: '{count, number} ausgewählt' },
  selectHint: {
    en: 'Tick exercises to print or delete them.',
    de: 'Hake Aufgaben an, um sie zu drucken oder zu löschen.',
  },
  clearSelection: { en: 'Clear selection', de: 'Auswahl aufheben' },
  deleteQuestion: {
    en: 'Delete {count, plural, one {this exercise} other {# exercises}}?',
    de: '{count, plural, one {Diese Aufgabe} other {# Aufgaben}} löschen?',
  },
  deleteText: {
    en: 'Nothing changes for students until you publish.',
    de: 'Für deine Klasse ändert sich erst etwas, wenn du veröffentlichst.',
  },

  function: { en: 'Function', de: 'Funktion' },
  functionHint: {
    en: 'As in your textbook, such as 0.5x^3 − 2x + 1 or (x − 2)^2(x + 1). Students see brackets and order as you type them.',
    de: 'Wie im Schulbuch, etwa 0,5x^3 − 2x + 1 oder (x − 2)^2(x + 1). Klammern und Reihenfolge bleiben so, wie du sie eintippst.',
  },
  preview: { en: 'The exercise and its answers', de: 'Die Aufgabe und ihre Lösungen' },
  previewEmpty: {
    en: 'Type a function of degree three to see the answers here.',
    de: 'Gib eine Funktion dritten Grades ein, dann stehen hier die Lösungen.',
  },
  newVersion: {
    en: 'This is a different task from the published one. Once you publish, it counts as new for students who had solved it.',
    de: 'Das ist eine andere Aufgabe als die veröffentlichte. Nach dem Veröffentlichen gilt sie auch für alle wieder als neu, die sie schon gelöst hatten.',
  },
  saveAndNext: { en: 'Save and add another', de: 'Speichern und nächste Aufgabe' },

  suggestIntro: {
    en: 'These have neat answers that students can find without a calculator. Tick the ones you like.',
    de: 'Diese Aufgaben haben glatte Lösungen und gehen ohne Taschenrechner. Hake an, was dir gefällt.',
  },
  otherSuggestions: { en: 'Show others', de: 'Andere zeigen' },
  noSuggestions: {
    en: 'You already have every exercise that came up. Try another task or difficulty.',
    de: 'Alle gefundenen Aufgaben hast du schon. Versuche eine andere Aufgabenart oder Schwierigkeit.',
  },
  add: {
    en: 'Add {count, plural, =0 {exercises} one {# exercise} other {# exercises}}',
    de: '{count, plural, =0 {Aufgaben} one {# Aufgabe} other {# Aufgaben}} übernehmen',
  },

  importTitle: { en: 'Import exercises', de: 'Aufgaben importieren' },
  importIntro: {
    en: 'Save your spreadsheet as a CSV file, or use a JSON file exported from here. You see what will happen before anything changes.',
    de: 'Speichere deine Tabelle als CSV-Datei, oder nimm eine von hier exportierte JSON-Datei. Du siehst zuerst, was passieren wird.',
  },
  chooseFile: { en: 'Choose a file', de: 'Datei auswählen' },
  sampleCaption: { en: 'A spreadsheet like this is enough:', de: 'Eine solche Tabelle genügt:' },
  sampleFunction: { en: '0.5x^3 - 6x', de: '0,5x^3 - 6x' },
  sampleNote: {
    en: 'Columns a, b, c and d can stand in for the function. A row with the id of an existing exercise replaces it. Importing never deletes anything.',
    de: 'Statt der Funktion gehen auch die Spalten a, b, c und d. Eine Zeile mit der Kennung einer vorhandenen Aufgabe ersetzt diese. Gelöscht wird beim Importieren nie etwas.',
  },
  importSummary: {
    en: '{added, number} new, {changed, number} changed, {same, number} already there, {wrong, number} with errors',
    de: '{added, number} neu, {changed, number} geändert, {same, number} schon vorhanden, {wrong, number} mit Fehlern',
  },
  ignoredColumns: {
    en: 'These columns are not used: {columns}',
    de: 'Diese Spalten werden nicht verwendet: {columns}',
  },
  errorsLeftOut: {
    en: 'Rows with errors are left out. Correct them in your file and choose it again, now or after importing the rest.',
    de: 'Zeilen mit Fehlern werden ausgelassen. Korrigiere sie in deiner Datei und wähle sie noch einmal aus, jetzt oder nach dem Import der übrigen.',
  },
  row: { en: 'Row {row}', de: 'Zeile {row}' },
  same: { en: 'Already there', de: 'Schon vorhanden' },
  importCount: {
    en: 'Import {count, plural, =0 {exercises} one {# exercise} other {# exercises}}',
    de: '{count, plural, =0 {Aufgaben} one {# Aufgabe} other {# Aufgaben}} importieren',
  },

  exportTitle: {
    en: 'Export {count, plural, one {# exercise} other {# exercises}}',
    de: '{count, plural, one {# Aufgabe} other {# Aufgaben}} exportieren',
  },
  exportText: {
    en: 'The spreadsheet opens in Excel or LibreOffice. The JSON file also holds the answers. You can import either again.',
    de: 'Die Tabelle lässt sich mit Excel oder LibreOffice öffnen. Die JSON-Datei enthält auch die Lösungen. Beide kannst du wieder importieren.',
  },
  csv: { en: 'Spreadsheet (CSV)', de: 'Tabelle (CSV)' },
  json: { en: 'JSON file', de: 'JSON-Datei' },

  worksheet: { en: 'Worksheet', de: 'Arbeitsblatt' },
  worksheetText: {
    en: '{count, plural, one {# exercise} other {# exercises, in the order you ticked them}}. The answer key is a separate sheet. Your print dialog can also save a PDF.',
    de: '{count, plural, one {# Aufgabe} other {# Aufgaben, in der Reihenfolge deiner Auswahl}}. Die Lösungen stehen auf einem eigenen Blatt. Im Druckdialog kannst du auch ein PDF speichern.',
  },
  worksheetTooLong: {
    en: 'A worksheet holds up to {limit} exercises, and you have selected {count, number}.',
    de: 'Auf ein Arbeitsblatt passen bis zu {limit} Aufgaben, ausgewählt sind {count, number}.',
  },
  worksheetTitle: { en: 'Heading (optional)', de: 'Überschrift (freiwillig)' },
  printTasks: { en: 'Print worksheet', de: 'Arbeitsblatt drucken' },
  printKey: { en: 'Print answer key', de: 'Lösungen drucken' },
} satisfies Catalogue;
