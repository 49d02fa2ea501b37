import { type Catalogue } from '@curve-sketch/language/catalogue';
import { type RouteName, type TabName } from './routes';

export const titles = {
  AnalyseTab: { en: 'Analyse', de: 'Analyse' },
  ExercisesTab: { en: 'Exercises', de: 'Aufgaben' },
  ExplanationsTab: { en: 'Explanations', de: 'Erklärungen' },
  MoreTab: { en: 'More', de: 'Mehr' },
  Input: { en: 'Curve Sketching', de: 'Kurvendiskussion' },
  Overview: { en: 'Analysis', de: 'Übersicht' },
  Steps: { en: 'Steps', de: 'Lösungsweg' },
  Compare: { en: 'Compare methods', de: 'Verfahren vergleichen' },
  NewtonCoach: { en: 'Newton coach', de: 'Newton-Trainer' },
  Graph: { en: 'Graph', de: 'Graph' },
  Share: { en: 'Take it along', de: 'Mitnehmen' },
  Exercises: { en: 'Exercises', de: 'Aufgaben' },
  Exercise: { en: 'Exercise', de: 'Aufgabe' },
  Practice: { en: 'Practise', de: 'Üben' },
  Progress: { en: 'Progress', de: 'Fortschritt' },
  Topics: { en: 'Explanations', de: 'Erklärungen' },
  Topic: { en: 'Explanation', de: 'Erklärung' },
  More: { en: 'More', de: 'Mehr' },
  Ask: { en: 'Ask the author', de: 'Frage stellen' },
  About: { en: 'About', de: 'Über die App' },
  Licences: { en: 'Licences', de: 'Lizenzen' },
} satisfies Catalogue<RouteName | TabName>;

export const messages = {
  appName: { en: 'Curve Sketching Study', de: 'Kurvendiskussion lernen' },
  back: { en: 'Back', de: 'Zurück' },
  failed: { en: 'Something went wrong', de: 'Da ist etwas schiefgegangen' },
  failedAdvice: {
    en: 'Your saved functions and your progress are safe. If you are offline, connect and try again.',
    de: 'Deine gespeicherten Funktionen und dein Fortschritt bleiben erhalten. Falls du offline bist, geh online und versuch es noch einmal.',
  },
  retry: { en: 'Try again', de: 'Noch einmal versuchen' },
} satisfies Catalogue;
