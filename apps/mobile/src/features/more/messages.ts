import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  appName: { en: 'Curve Sketching Study', de: 'Kurvendiskussion lernen' },
  ask: { en: 'Ask the author', de: 'Frag den Autor' },
  askDetail: {
    en: 'Stuck? Send your question by e-mail.',
    de: 'Du kommst nicht weiter? Schick deine Frage per E-Mail.',
  },
  display: { en: 'Language and numbers', de: 'Sprache und Zahlen' },
  language: { en: 'Language', de: 'Sprache' },
  decimalSeparator: { en: 'Decimal separator', de: 'Dezimaltrennzeichen' },
  comma: { en: 'Comma: 1,5', de: 'Komma: 1,5' },
  point: { en: 'Point: 1.5', de: 'Punkt: 1.5' },
  school: { en: 'As my school does it', de: 'Wie an meiner Schule' },
  progress: { en: 'Exercises', de: 'Aufgaben' },
  reset: { en: 'Reset progress', de: 'Fortschritt zurücksetzen' },
  resetQuestion: { en: 'Reset your progress?', de: 'Fortschritt zurücksetzen?' },
  resetWarning: {
    en: 'All your attempts are deleted, and every exercise is new again. Your saved functions stay.',
    de: 'Alle deine Versuche werden gelöscht, und jede Aufgabe ist wieder neu. Deine gespeicherten Funktionen bleiben.',
  },
  resetConfirm: { en: 'Reset', de: 'Zurücksetzen' },
  resetDone: { en: 'Your progress has been reset.', de: 'Dein Fortschritt ist zurückgesetzt.' },
  resetFailed: {
    en: 'Your progress could not be reset. Try again.',
    de: 'Dein Fortschritt ließ sich nicht zurücksetzen. Versuch es noch einmal.',
  },
  about: { en: 'About', de: 'Über die App' },
  aboutDetail: { en: 'Version, privacy and licences', de: 'Version, Datenschutz und Lizenzen' },
  version: { en: 'Version {version}', de: 'Version {version}' },
  purpose: {
    en: 'Analyse a cubic function exactly, with every step worked as you would write it in an exam.',
    de: 'Untersuche eine Funktion dritten Grades exakt, mit jedem Schritt, so wie du ihn in der Klausur aufschreibst.',
  },
  privacy: { en: 'Privacy', de: 'Datenschutz' },
  privacyDevice: {
    en: 'There is no account, no advertising and no tracking. Your functions, answers and settings are stored on this device only.',
    de: 'Es gibt kein Konto, keine Werbung und kein Tracking. Deine Funktionen, Antworten und Einstellungen werden nur auf diesem Gerät gespeichert.',
  },
  privacyBackend: {
    en: 'The app downloads exercises and explanations from {address}. Like any website, that server sees your IP address.',
    de: 'Aufgaben und Erklärungen lädt die App von {address}. Wie jede Website sieht dieser Server dabei deine IP-Adresse.',
  },
  privacyBundled: {
    en: 'The exercises and explanations are part of the app, so it downloads nothing.',
    de: 'Aufgaben und Erklärungen sind in der App enthalten. Sie lädt also nichts herunter.',
  },
  privacyLinks: {
    en: 'The address of an analysis contains its function. If you open or reload one, the server sees that function too.',
    de: 'Die Adresse einer Analyse enthält die Funktion. Öffnest du so einen Link oder lädst ihn neu, sieht der Server auch sie.',
  },
  privacyVideo: {
    en: 'A video is loaded only when you play it. It may come from another server that the author chose.',
    de: 'Ein Video wird erst geladen, wenn du es abspielst. Es kann von einem anderen Server kommen, den der Autor gewählt hat.',
  },
  privacyMail: {
    en: 'A question to the author goes through your own mail app, so the author sees your e-mail address.',
    de: 'Eine Frage verschickst du mit deiner eigenen Mail-App. Der Autor sieht dann deine E-Mail-Adresse.',
  },
  licences: { en: 'Licences', de: 'Lizenzen' },
  licencesDetail: {
    en: 'The libraries that this app is built with',
    de: 'Die Bibliotheken, mit denen die App gebaut ist',
  },
} satisfies Catalogue;
