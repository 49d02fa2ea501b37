import {
  fitted,
  type Picture,
  type PlotPoint,
  sceneOf,
  type Size,
  type Tapped,
  tappedAt,
} from '@curve-sketch/core/plot';
import { describePicture } from '@curve-sketch/language/graph';
import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../locale';
import { createStore, useStore } from '../../store';
import { type Camera, viewThrough } from './camera';
import { desktopHandlers, surfaceStyle } from './desktop';
import { Sheet } from './Sheet';
import { touchHandlers } from './touches';
import { useLettering } from './useLettering';

interface SurfaceProps {
  readonly picture: Picture;
  readonly camera: Camera;
  readonly size: Size;
  readonly selected?: readonly PlotPoint[];
  readonly onTap?: (tapped: Tapped | null) => void;
}

/** The plot under the fingers. */
export function Surface({ picture, camera, size, selected, onTap }: SurfaceProps): ReactElement {
  const locale = useLocale();
  const lettering = useLettering();
  const { viewport, margin } = useStore(camera.drawn);
  const description = useMemo(() => describePicture(picture, locale), [picture, locale]);
  const scene = useMemo(
    () => sceneOf(picture, { viewport: viewport ?? fitted(picture, size), size }, { ...lettering, margin, selected }),
    [picture, viewport, size, lettering, margin, selected],
  );

  // The handlers outlive a drawing, because they hold the gesture that causes it.
  const [latest] = useState(() => createStore({ picture, scene, onTap }));
  useLayoutEffect(() => latest.set({ picture, scene, onTap }), [latest, picture, scene, onTap]);
  const handlers = useMemo(() => {
    const currentView = (): ReturnType<typeof viewThrough> =>
      viewThrough(camera, latest.get().picture, latest.get().scene.size);
    return {
      ...desktopHandlers(camera, currentView),
      ...touchHandlers(camera, currentView, (pixel) => {
        const now = latest.get();
        now.onTap?.(tappedAt(now.picture, now.scene, pixel));
      }),
    };
  }, [camera, latest]);

  return (
    <View testID="graph" accessible role="img" aria-label={description} style={styles.surface} {...handlers}>
      <Sheet scene={scene} camera={camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, overflow: 'hidden', ...surfaceStyle },
});
