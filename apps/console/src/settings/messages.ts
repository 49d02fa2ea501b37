import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  contact: { en: 'Your e-mail address for questions', de: 'Deine E-Mail-Adresse für Fragen' },
  contactHint: {
    en: '“Ask the author” in the app writes to this address. Anyone who has the app can see it. Leave it empty to take no questions.',
    de: 'Fragen aus der App gehen an diese Adresse. Alle, die die App haben, können sie sehen. Lass das Feld leer, wenn du keine Fragen bekommen möchtest.',
  },
  videos: { en: 'Show videos in the app', de: 'Videos in der App zeigen' },
  videosHint: {
    en: 'When this is off, students see the texts only. No video is deleted.',
    de: 'Ohne dieses Häkchen zeigt die App nur die Texte. Kein Video wird gelöscht.',
  },
  noContact: { en: 'No e-mail address', de: 'Keine E-Mail-Adresse' },
  videosOn: { en: 'Videos are shown', de: 'Videos werden gezeigt' },
  videosOff: { en: 'Videos are hidden', de: 'Videos sind ausgeblendet' },
} satisfies Catalogue;
