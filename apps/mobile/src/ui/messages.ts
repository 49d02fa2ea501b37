import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  cancel: { en: 'Cancel', de: 'Abbrechen' },
  dismiss: { en: 'Dismiss', de: 'Schließen' },
  loading: { en: 'Loading', de: 'Wird geladen' },
} satisfies Catalogue;
