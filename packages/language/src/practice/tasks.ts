import { type Difficulty, type TaskType } from '@curve-sketch/core/practice';
import { type Catalogue } from '../catalogue';

export const taskNames: Catalogue<TaskType> = {
  derivatives: { en: 'Derivatives', de: 'Ableitungen' },
  zeros: { en: 'Zeros', de: 'Nullstellen' },
  extrema: { en: 'Extrema', de: 'Extrempunkte' },
  inflection: { en: 'Inflection point', de: 'Wendepunkt' },
  infinity: { en: 'Behaviour at infinity', de: 'Verhalten im Unendlichen' },
  full: { en: 'Full analysis', de: 'Kurvendiskussion' },
};

/** None of them says how many answers there are. */
export const taskWording: Catalogue<TaskType> = {
  derivatives: { en: 'Find the first three derivatives of f.', de: 'Bilde die ersten drei Ableitungen von f.' },
  zeros: { en: 'Find all zeros of f.', de: 'Berechne alle Nullstellen von f.' },
  extrema: {
    en: 'Find any local maxima and minima of f, and say which is which.',
    de: 'Untersuche den Graphen von f auf Hoch- und Tiefpunkte.',
  },
  inflection: {
    en: 'Find any inflection points of the graph of f.',
    de: 'Untersuche den Graphen von f auf Wendepunkte.',
  },
  infinity: {
    en: 'Say how f(x) behaves as x tends to −∞ and to +∞.',
    de: 'Gib an, wie sich f(x) für x → −∞ und für x → +∞ verhält.',
  },
  full: {
    en: 'Find all zeros, extrema and inflection points of f.',
    de: 'Untersuche f auf Nullstellen, Extrempunkte und Wendepunkte.',
  },
};

export const difficultyNames: Catalogue<Difficulty> = {
  easy: { en: 'Easy', de: 'Leicht' },
  medium: { en: 'Medium', de: 'Mittel' },
  hard: { en: 'Hard', de: 'Schwer' },
};
