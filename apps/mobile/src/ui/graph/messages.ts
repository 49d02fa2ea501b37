import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  f1: { en: 'f′, the first derivative', de: 'f′, die erste Ableitung' },
  f2: { en: 'f″, the second derivative', de: 'f″, die zweite Ableitung' },
  zoomIn: { en: 'Zoom in', de: 'Vergrößern' },
  zoomOut: { en: 'Zoom out', de: 'Verkleinern' },
  fit: { en: 'Fit the graph', de: 'Graph einpassen' },
  zoomTo: { en: 'Zooms to this point', de: 'Zoomt zu diesem Punkt' },
  reading: { en: 'Read off the curve', de: 'An der Kurve abgelesen' },
  limit: {
    en: 'This is as close as the graph goes: 11 digits. The list has the exact values.',
    de: 'Näher geht es nicht: Der Graph zeigt 11 Stellen. Die exakten Werte stehen in der Liste.',
  },
  hint: {
    en: 'Tap the curve to read off a value. Drag to move and pinch to zoom; a pinch along one axis stretches only that axis.',
    de: 'Tippe auf die Kurve, um einen Wert abzulesen. Mit einem Finger verschiebst du, mit zwei zoomst du. Liegen beide entlang einer Achse, wird nur diese gestreckt.',
  },
} satisfies Catalogue;

export const stepLinks = {
  zeros: { en: 'Steps for the zeros', de: 'Lösungsweg: Nullstellen' },
  extrema: { en: 'Steps for the extrema', de: 'Lösungsweg: Extrempunkte' },
  inflection: { en: 'Steps for the inflection point', de: 'Lösungsweg: Wendepunkt' },
} satisfies Catalogue;
