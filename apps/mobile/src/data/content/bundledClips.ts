import extremaDe from '@curve-sketch/content/clips/extrema-de.mp4';
import extremaEn from '@curve-sketch/content/clips/extrema-en.mp4';
import hornerDe from '@curve-sketch/content/clips/horner-de.mp4';
import hornerEn from '@curve-sketch/content/clips/horner-en.mp4';

/** The starter clips, for a build without a backend. */
export const bundledClips: Readonly<Record<string, number>> = {
  'videos/extrema-de.mp4': extremaDe,
  'videos/extrema-en.mp4': extremaEn,
  'videos/horner-de.mp4': hornerDe,
  'videos/horner-en.mp4': hornerEn,
};
