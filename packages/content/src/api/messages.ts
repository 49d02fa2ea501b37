import { type Catalogue, type Language, translate } from '@curve-sketch/language/catalogue';
import { LIMITS, type ProblemCode } from '../documents';
import { type ApiFailure, type ErrorCode } from './errors';

const problemMessages = {
  malformed: { en: 'A value is missing or has the wrong form.', de: 'Ein Wert fehlt oder hat die falsche Form.' },
  badId: {
    en: `An id needs 1 to ${LIMITS.idLength} characters on one line, without double quotation marks.`,
    de: `Eine Kennung braucht 1 bis ${LIMITS.idLength} Zeichen in einer Zeile, ohne Anführungszeichen.`,
  },
  duplicateId: { en: 'This id is used twice.', de: 'Diese Kennung kommt doppelt vor.' },
  badFunction: {
    en: 'This is not a cubic function with coefficients between −1000 and 1000.',
    de: 'Das ist keine Funktion dritten Grades mit Koeffizienten zwischen −1000 und 1000.',
  },
  termDiffers: {
    en: 'The term and the coefficients a, b, c, d describe different functions.',
    de: 'Der Term und die Koeffizienten a, b, c, d beschreiben verschiedene Funktionen.',
  },
  wrongExpected: {
    en: 'The expected answers are not the answers to this task.',
    de: 'Die erwarteten Lösungen passen nicht zu dieser Aufgabe.',
  },
  titleMissing: { en: 'Give the topic a title.', de: 'Gib dem Thema einen Titel.' },
  emptyTopic: { en: 'A topic needs a text or a video.', de: 'Ein Thema braucht einen Text oder ein Video.' },
  badVideoAddress: {
    en: 'A video address starts with https:// and has no spaces.',
    de: 'Eine Videoadresse beginnt mit https:// und enthält keine Leerzeichen.',
  },
  videoMissing: {
    en: 'The video file is no longer on the server. Upload it again.',
    de: 'Die Videodatei liegt nicht mehr auf dem Server. Lade sie noch einmal hoch.',
  },
  badContactAddress: { en: 'This is not an e-mail address.', de: 'Das ist keine E-Mail-Adresse.' },
  tooLong: { en: 'This text is too long.', de: 'Dieser Text ist zu lang.' },
  tooMany: {
    en: 'There is room for {exercises, number} exercises and {topics, number} topics.',
    de: 'Es ist Platz für {exercises, number} Aufgaben und {topics, number} Themen.',
  },
} satisfies Catalogue<ProblemCode>;

const errorMessages = {
  invalid: { en: 'Some entries are not valid.', de: 'Einige Angaben sind ungültig.' },
  weakPassword: {
    en: 'The password needs {passwordMinLength} to {passwordMaxLength} characters.',
    de: 'Das Passwort braucht {passwordMinLength} bis {passwordMaxLength} Zeichen.',
  },
  nothingToPublish: {
    en: 'Students already see exactly this content.',
    de: 'Genau diese Inhalte sind schon veröffentlicht.',
  },
  tooManyVideos: {
    en: 'The server already holds {videos, number} videos.',
    de: 'Auf dem Server liegen schon {videos, number} Videos.',
  },
  notSignedIn: { en: 'Please sign in again.', de: 'Bitte melde dich noch einmal an.' },
  wrongPassword: { en: 'The password is wrong.', de: 'Das Passwort ist falsch.' },
  badSetupLink: {
    en: 'This set-up link is no longer valid. “curve-sketch reset-password” prints a new one.',
    de: 'Dieser Einrichtungslink gilt nicht mehr. „curve-sketch reset-password“ gibt einen neuen aus.',
  },
  foreignOrigin: {
    en: 'The request did not come from this console. Behind a proxy, start the server with --public-url.',
    de: 'Die Anfrage kam nicht von dieser Konsole. Starte den Server hinter einem Proxy mit --public-url.',
  },
  notFound: { en: 'This does not exist.', de: 'Das gibt es nicht.' },
  conflict: {
    en: 'The content was changed somewhere else in the meantime, perhaps in another tab.',
    de: 'Die Inhalte wurden inzwischen woanders geändert, vielleicht in einem anderen Tab.',
  },
  tooLarge: {
    en: 'That is too large. A video may have {videoMegabytes, number} MB, and all texts together {documentMegabytes} MB.',
    de: 'Das ist zu groß. Ein Video darf {videoMegabytes, number} MB haben, alle Texte zusammen {documentMegabytes} MB.',
  },
  notAVideo: {
    en: 'This file is not an MP4, MOV or WebM video.',
    de: 'Diese Datei ist kein MP4-, MOV- oder WebM-Video.',
  },
  throttled: {
    en: 'Too many attempts. Try again in {minutes, plural, one {a minute} other {# minutes}}.',
    de: 'Zu viele Versuche. Versuche es in {minutes, plural, one {einer Minute} other {# Minuten}} wieder.',
  },
  serverError: {
    en: 'The server could not do that. Its log says why.',
    de: 'Der Server konnte das nicht ausführen. Den Grund nennt sein Protokoll.',
  },
  diskFull: {
    en: 'The server’s disk is full. Make room and try again.',
    de: 'Der Speicher des Servers ist voll. Schaffe Platz und versuche es noch einmal.',
  },
} satisfies Catalogue<ErrorCode>;

const limits = {
  ...LIMITS,
  videoMegabytes: LIMITS.videoBytes / 2 ** 20,
  documentMegabytes: LIMITS.documentBytes / 2 ** 20,
};

export const problemText = (code: ProblemCode, language: Language): string =>
  translate(problemMessages[code], language, limits);

export const failureText = ({ code, retryAfterSeconds = 0 }: ApiFailure, language: Language): string =>
  translate(errorMessages[code], language, { ...limits, minutes: Math.ceil(retryAfterSeconds / 60) });
