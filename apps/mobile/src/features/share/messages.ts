import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  document: { en: 'The analysis with its graph', de: 'Die Kurvendiskussion mit Graph' },
  label: { en: 'Heading (optional)', de: 'Überschrift (optional)' },
  withSteps: { en: 'Every step', de: 'Alle Rechenschritte' },
  withStepsDetail: { en: 'Switch off for the results alone', de: 'Ausgeschaltet: nur die Ergebnisse' },
  withExtras: { en: 'More about this function', de: 'Mehr über diese Funktion' },
  withExtrasDetail: {
    en: 'Monotonicity, curvature, tangents, value table',
    de: 'Monotonie, Krümmung, Tangenten, Wertetabelle',
  },
  method: { en: 'Method for the zeros', de: 'Verfahren für die Nullstellen' },
  sharePdf: { en: 'Share as PDF', de: 'Als PDF teilen' },
  print: { en: 'Print or save as PDF', de: 'Drucken oder als PDF sichern' },
  pdfFailed: {
    en: 'The PDF could not be made. Check that there is free space and try again, or copy the text.',
    de: 'Das PDF ließ sich nicht erstellen. Prüfe den freien Speicher und versuch es noch einmal, oder kopiere den Text.',
  },
  copyText: { en: 'Copy as text', de: 'Als Text kopieren' },
  textCopied: { en: 'Text copied', de: 'Text kopiert' },
  links: { en: 'A link to this function', de: 'Ein Link zu dieser Funktion' },
  webLink: { en: 'Opens in any browser', de: 'Öffnet sich in jedem Browser' },
  appLink: { en: 'Opens in the installed phone app', de: 'Öffnet sich in der installierten Handy-App' },
  copyLink: { en: 'Copy link: {kind}', de: 'Link kopieren: {kind}' },
  linkCopied: { en: 'Link copied', de: 'Link kopiert' },
  copyFailed: { en: 'Copying is not allowed here.', de: 'Kopieren ist hier nicht erlaubt.' },
} satisfies Catalogue;
