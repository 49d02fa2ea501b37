import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  refresh: { en: 'Refresh', de: 'Aktualisieren' },
  upToDate: { en: 'Everything is up to date.', de: 'Alles ist auf dem neuesten Stand.' },
  offline: {
    en: 'You are offline. Connect and try again.',
    de: 'Du bist offline. Geh online und versuch es noch einmal.',
  },
  unavailable: {
    en: 'Not everything could be downloaded. Try again later.',
    de: 'Es konnte nicht alles geladen werden. Versuch es später noch einmal.',
  },
  notStored: {
    en: 'The download could not be stored. Is your device’s storage full?',
    de: 'Die Inhalte ließen sich nicht speichern. Ist der Speicher deines Geräts voll?',
  },
  storageFailed: { en: 'The storage cannot be opened', de: 'Der Speicher lässt sich nicht öffnen' },
  storageAdvice: {
    en: 'It may be full, or blocked for this app. You can still analyse functions.',
    de: 'Vielleicht ist er voll oder für diese App gesperrt. Funktionen kannst du trotzdem analysieren.',
  },
  retry: { en: 'Try again', de: 'Noch einmal versuchen' },
} satisfies Catalogue;
