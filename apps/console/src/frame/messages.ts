import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  unpublished: {
    en: '{count, plural, one {# change} other {# changes}} not yet published',
    de: '{count, plural, one {# Änderung} other {# Änderungen}} noch nicht veröffentlicht',
  },
  count: { en: '{count, number}', de: '{count, number}' },
  openApp: { en: 'Open the app', de: 'App öffnen' },
  signOut: { en: 'Sign out', de: 'Abmelden' },
} satisfies Catalogue;
