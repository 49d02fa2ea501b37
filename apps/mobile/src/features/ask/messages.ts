import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  topic: { en: 'Topic', de: 'Thema' },
  topicExample: { en: 'For example: zeros', de: 'Zum Beispiel: Nullstellen' },
  message: { en: 'Your question', de: 'Deine Frage' },
  messageExample: {
    en: 'What did you try, and where did you get stuck?',
    de: 'Was hast du versucht, und wo kommst du nicht weiter?',
  },
  lengthRule: { en: '{min, number} to {max, number} characters', de: '{min, number} bis {max, number} Zeichen' },
  length: { en: '{count, number} of {max, number} characters', de: '{count, number} von {max, number} Zeichen' },
  tooShort: { en: 'Write at least {min, number} characters.', de: 'Schreib mindestens {min, number} Zeichen.' },
  tooLong: {
    en: 'At most {max, number} characters can be sent. You have {count, number}.',
    de: 'Höchstens {max, number} Zeichen sind möglich. Du hast {count, number}.',
  },
  attachFunction: { en: 'Attach the current function', de: 'Aktuelle Funktion anhängen' },
  attachStep: { en: 'Attach the function and the step', de: 'Funktion und Schritt anhängen' },
  nothingToAttach: {
    en: 'Enter a function under Analyse, and you can attach it here.',
    de: 'Wenn du unter „Analyse“ eine Funktion eingibst, kannst du sie hier anhängen.',
  },
  recipient: {
    en: 'Send opens your mail app with a message to {address}. If you use webmail, copy it instead.',
    de: '„Senden“ öffnet deine Mail-App mit einer Nachricht an {address}. Nutzt du Webmail, kopiere sie.',
  },
  noAddress: {
    en: 'The author has not published an e-mail address yet. You can copy your message and pass it on yourself.',
    de: 'Der Autor hat noch keine E-Mail-Adresse veröffentlicht. Du kannst deine Nachricht kopieren und selbst weitergeben.',
  },
  addressNotLoaded: {
    en: 'The author’s address has not been loaded yet – connect once to download it. You can already copy your message.',
    de: 'Die Adresse des Autors ist noch nicht geladen – geh dafür einmal online. Kopieren kannst du deine Nachricht schon jetzt.',
  },
  draftNotStored: {
    en: 'This draft cannot be stored, and is lost when you close the app.',
    de: 'Dieser Entwurf lässt sich nicht speichern und geht verloren, wenn du die App schließt.',
  },
  send: { en: 'Send', de: 'Senden' },
  copy: { en: 'Copy', de: 'Kopieren' },
  copyMessage: { en: 'Copy message', de: 'Nachricht kopieren' },
  copied: { en: 'Message copied.', de: 'Nachricht kopiert.' },
  notCopied: { en: 'The message could not be copied.', de: 'Die Nachricht ließ sich nicht kopieren.' },
  sent: { en: 'Your question is on its way.', de: 'Deine Frage ist unterwegs.' },
  noMailApp: { en: 'No mail app found', de: 'Keine Mail-App gefunden' },
  discard: { en: 'Discard draft', de: 'Entwurf verwerfen' },
  discardQuestion: { en: 'Discard your draft?', de: 'Entwurf verwerfen?' },
  discardConfirm: { en: 'Discard', de: 'Verwerfen' },
  subject: { en: 'Question about curve sketching', de: 'Frage zur Kurvendiskussion' },
  mailTo: { en: 'To: {address}', de: 'An: {address}' },
  mailSubject: { en: 'Subject: {subject}', de: 'Betreff: {subject}' },
  mailFunction: { en: 'Function: {formula}', de: 'Funktion: {formula}' },
  mailStep: { en: 'Step: {step}', de: 'Schritt: {step}' },
} satisfies Catalogue;
