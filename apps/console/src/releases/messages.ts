import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  live: {
    en: 'Students have edition {number}, published on {date, date, long}.',
    de: 'Deine Klasse hat Ausgabe {number}, veröffentlicht am {date, date, long}.',
  },
  upToDate: { en: 'Everything is published', de: 'Alles ist veröffentlicht' },
  upToDateText: {
    en: 'When you change an exercise, an explanation or a setting, it waits here until you publish it.',
    de: 'Wenn du eine Aufgabe, eine Erklärung oder eine Einstellung änderst, wartet die Änderung hier, bis du sie veröffentlichst.',
  },
  contactMissing: {
    en: 'You have not given an e-mail address yet, so students cannot send you questions.',
    de: 'Du hast noch keine E-Mail-Adresse angegeben. Deine Klasse kann dir deshalb keine Fragen schicken.',
  },
  addContact: { en: 'Add an address', de: 'Adresse eintragen' },
  note: { en: 'Note for yourself (optional)', de: 'Notiz für dich (freiwillig)' },
  noteHint: {
    en: 'It helps you find this edition in the history. Students do not see it.',
    de: 'Damit findest du diese Ausgabe im Verlauf wieder. Deine Klasse sieht sie nicht.',
  },
  publishNow: { en: 'Publish now', de: 'Jetzt veröffentlichen' },
  published: {
    en: 'Published. Apps fetch it within 12 hours, or at once with Refresh.',
    de: 'Veröffentlicht. Die Apps holen es innerhalb von 12 Stunden oder sofort mit „Aktualisieren“.',
  },
  discardAll: { en: 'Discard all changes', de: 'Alle Änderungen verwerfen' },
  discardQuestion: { en: 'Discard all unpublished changes?', de: 'Alle unveröffentlichten Änderungen verwerfen?' },
  discardText: {
    en: 'Your draft goes back to what students have now. This cannot be undone.',
    de: 'Dein Entwurf geht auf den Stand zurück, den deine Klasse gerade hat. Das lässt sich nicht rückgängig machen.',
  },
  discarded: { en: 'The changes are discarded.', de: 'Die Änderungen sind verworfen.' },
  reordered: { en: 'The exercises are in a different order.', de: 'Die Aufgaben stehen in einer anderen Reihenfolge.' },
  before: { en: 'Before:', de: 'Vorher:' },
  startsAfresh: {
    en: 'The task is different, so it counts as new for every student.',
    de: 'Die Aufgabe ist eine andere und gilt deshalb für alle wieder als neu.',
  },
  title: { en: 'title', de: 'Titel' },
  textMarkdown: { en: 'text', de: 'Text' },
  videoUrl: { en: 'video', de: 'Video' },
  order: { en: 'place in the list', de: 'Platz in der Liste' },
  topicLanguage: { en: 'language', de: 'Sprache' },
  explains: { en: 'link', de: 'Verlinkung' },
  changedParts: { en: 'changed: {parts}', de: 'geändert: {parts}' },
  historyIntro: {
    en: 'Each time you publish, the console keeps an edition. You can bring any of them back.',
    de: 'Bei jedem Veröffentlichen bewahrt die Konsole eine Ausgabe auf. Du kannst jede davon zurückholen.',
  },
  edition: { en: 'Edition {number}', de: 'Ausgabe {number}' },
  starter: { en: 'Starter content', de: 'Startinhalte' },
  copyOf: { en: 'Edition {number}, brought back', de: 'Ausgabe {number}, zurückgeholt' },
  isLive: { en: 'In the app', de: 'In der App' },
  when: { en: '{date, date, long}, {date, time, short}', de: '{date, date, long}, {date, time, short}' },
  size: {
    en: '{exercises, plural, one {# exercise} other {# exercises}}, {topics, plural, one {# topic} other {# topics}}',
    de: '{exercises, plural, one {# Aufgabe} other {# Aufgaben}}, {topics, plural, one {# Thema} other {# Themen}}',
  },
  counts: {
    en: '{added, number} new, {changed, number} changed, {removed, number} removed',
    de: '{added, number} neu, {changed, number} geändert, {removed, number} entfernt',
  },
  restore: { en: 'Bring back', de: 'Zurückholen' },
  restoreEdition: { en: 'Bring back edition {number}', de: 'Zurückholen: Ausgabe {number}' },
  restoreQuestion: { en: 'Bring back edition {number}?', de: 'Ausgabe {number} zurückholen?' },
  restoreText: {
    en: 'It is published straight away, as a new edition. This is what changes for students:',
    de: 'Sie wird sofort als neue Ausgabe veröffentlicht. Das ändert sich für deine Klasse:',
  },
  sameAsLive: {
    en: 'Students already have exactly this content.',
    de: 'Deine Klasse hat schon genau diese Inhalte.',
  },
  resetDraft: { en: 'Also discard my unpublished changes', de: 'Auch meine unveröffentlichten Änderungen verwerfen' },
  resetDraftHint: {
    en: 'Otherwise your draft stays as it is, and replaces this edition the next time you publish.',
    de: 'Sonst bleibt dein Entwurf, wie er ist, und ersetzt diese Ausgabe beim nächsten Veröffentlichen.',
  },
} satisfies Catalogue;
