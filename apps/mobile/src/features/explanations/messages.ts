import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  text: { en: 'Text', de: 'Text' },
  video: { en: 'Video', de: 'Video' },
  notLoaded: {
    en: 'No explanations loaded yet – connect once to download',
    de: 'Noch keine Erklärungen geladen – geh einmal online, um sie herunterzuladen',
  },
  none: { en: 'There are no explanations in English yet', de: 'Es gibt noch keine Erklärungen auf Deutsch' },
  missing: { en: 'This explanation is not here', de: 'Diese Erklärung gibt es hier nicht' },
  missingAdvice: {
    en: 'The author may have removed it, or it has not been downloaded yet.',
    de: 'Vielleicht wurde sie entfernt, oder sie ist noch nicht heruntergeladen.',
  },
  play: { en: 'Play video', de: 'Video abspielen' },
  videoOffline: { en: 'Video needs a connection', de: 'Das Video braucht eine Verbindung' },
  videoFailed: { en: 'The video could not be loaded.', de: 'Das Video ließ sich nicht laden.' },
  retry: { en: 'Try again', de: 'Noch einmal versuchen' },
  linkFailed: { en: 'The link could not be opened.', de: 'Der Link ließ sich nicht öffnen.' },
  analyse: { en: 'Analyse this function', de: 'Diese Funktion analysieren' },
  ask: { en: 'Still unclear? Ask the author', de: 'Noch unklar? Frag den Autor' },
} satisfies Catalogue;
