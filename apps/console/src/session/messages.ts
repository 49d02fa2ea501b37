import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  signIn: { en: 'Sign in', de: 'Anmelden' },
  password: { en: 'Password', de: 'Passwort' },
  forgotten: { en: 'Forgotten your password?', de: 'Passwort vergessen?' },
  forgottenText: {
    en: 'Run this command on the computer that hosts the server. It prints a link for choosing a new password, and your content stays as it is.',
    de: 'Führe diesen Befehl auf dem Computer aus, auf dem der Server läuft. Er gibt einen Link aus, über den du ein neues Passwort wählst. Deine Inhalte bleiben erhalten.',
  },
  welcome: { en: 'Choose your password', de: 'Wähle dein Passwort' },
  welcomeText: {
    en: 'It protects this console, where you write exercises and explanations. Your students need no password.',
    de: 'Es schützt diese Konsole, in der du Aufgaben und Erklärungen schreibst. Deine Klasse braucht kein Passwort.',
  },
  newPassword: { en: 'New password', de: 'Neues Passwort' },
  newPasswordHint: {
    en: 'At least {length} characters. A short sentence is easy to remember.',
    de: 'Mindestens {length} Zeichen. Ein kurzer Satz lässt sich gut merken.',
  },
  repeat: { en: 'New password again', de: 'Neues Passwort wiederholen' },
  differs: { en: 'The two passwords are not the same.', de: 'Die beiden Passwörter sind nicht gleich.' },
  current: { en: 'Current password', de: 'Bisheriges Passwort' },
  setPassword: { en: 'Set password', de: 'Passwort festlegen' },
  changePassword: { en: 'Change password', de: 'Passwort ändern' },
  changeText: {
    en: 'Other computers that are signed in will be signed out.',
    de: 'Andere angemeldete Computer werden dabei abgemeldet.',
  },
  changed: { en: 'Your password has been changed.', de: 'Dein Passwort ist geändert.' },
  needsLink: { en: 'Open your set-up link', de: 'Öffne deinen Einrichtungslink' },
  needsLinkText: {
    en: 'No password has been chosen yet. The server printed a set-up link when it started: open that link to choose one. If you no longer have it, this command prints a new one.',
    de: 'Es gibt noch kein Passwort. Der Server hat beim Start einen Einrichtungslink ausgegeben: Öffne ihn, um eines zu wählen. Falls du ihn nicht mehr hast, gibt dieser Befehl einen neuen aus.',
  },
  expired: { en: 'Please sign in again', de: 'Bitte melde dich noch einmal an' },
  expiredText: {
    en: 'You have been signed out. Everything you typed is still here, and the console carries on where it stopped.',
    de: 'Du wurdest abgemeldet. Alles, was du eingegeben hast, ist noch da, und die Konsole macht danach einfach weiter.',
  },
  problem: { en: 'That did not work', de: 'Das hat nicht geklappt' },
} satisfies Catalogue;
