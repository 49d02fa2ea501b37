import { LABEL_FONT_SIZE, type SceneOptions } from '@curve-sketch/core/plot';
import { plotWording } from '@curve-sketch/language/graph';
import { useMemo } from 'react';
import { useLocale } from '../locale';
import { useFontScale } from '../theme';

/** Larger labels would hide the curve. The list of points says the same at the reader's full size. */
const LARGEST_SCALE = 1.3;

export function useLettering(): Pick<SceneOptions, 'wording' | 'fontSize'> {
  const locale = useLocale();
  const fontSize = Math.round(LABEL_FONT_SIZE * Math.min(useFontScale(), LARGEST_SCALE));
  return useMemo(() => ({ wording: plotWording(locale), fontSize }), [locale, fontSize]);
}
