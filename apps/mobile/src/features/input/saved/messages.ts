import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  heading: { en: 'Saved functions', de: 'Gespeicherte Funktionen' },
  empty: {
    en: 'Functions that you save appear here, and stay on this device.',
    de: 'Funktionen, die du speicherst, erscheinen hier und bleiben auf diesem Gerät.',
  },
  label: { en: 'Label for saving (optional)', de: 'Name zum Speichern (optional)' },
  labelExample: { en: 'For example: page 42, no. 3', de: 'Zum Beispiel: S. 42, Nr. 3' },
  save: { en: 'Save', de: 'Speichern' },
  update: { en: 'Update', de: 'Ändern' },
  saved: { en: 'Function saved.', de: 'Funktion gespeichert.' },
  updated: { en: 'Saved function updated.', de: 'Gespeicherte Funktion geändert.' },
  notSaved: {
    en: 'Not saved: the storage is full or blocked. Your input is still here.',
    de: 'Nicht gespeichert: Der Speicher ist voll oder gesperrt. Deine Eingabe ist noch da.',
  },
  editing: { en: 'You are editing a saved function.', de: 'Du bearbeitest eine gespeicherte Funktion.' },
  stopEditing: { en: 'Leave it as it was', de: 'Unverändert lassen' },
  edit: { en: 'Edit {name}', de: '{name} bearbeiten' },
  delete: { en: 'Delete', de: 'Löschen' },
  deleteNamed: { en: 'Delete {name}', de: '{name} löschen' },
  deleteQuestion: { en: 'Delete this function?', de: 'Diese Funktion löschen?' },
  deleted: { en: 'Function deleted.', de: 'Funktion gelöscht.' },
  notDeleted: { en: 'The function could not be deleted.', de: 'Die Funktion ließ sich nicht löschen.' },
  more: { en: 'Show more', de: 'Mehr anzeigen' },
} satisfies Catalogue;
