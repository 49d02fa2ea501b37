import type { Point } from '@curve-sketch/core/analysis';
import { isAtFinest, type Picture, type Size } from '@curve-sketch/core/plot';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { useMessages } from '../locale';
import { showToast } from '../overlays/toast';
import { type Camera, nudged, viewThrough, ZOOM_IN, ZOOM_OUT } from './camera';
import { messages } from './messages';

interface ZoomButtonsProps {
  readonly camera: Camera;
  readonly picture: Picture;
  readonly size: Size | null;
}

export function ZoomButtons({ camera, picture, size }: ZoomButtonsProps): ReactElement {
  const t = useMessages(messages);
  const isAtLimit = useSyncExternalStore(camera.drawn.subscribe, () => {
    const { viewport } = camera.drawn.get();
    return viewport !== null && isAtFinest(viewport);
  });
  useEffect(() => {
    if (isAtLimit) showToast(t('limit'));
  }, [isAtLimit, t]);

  const zoom = (by: Point<number>): void => {
    if (size) camera.show(nudged(viewThrough(camera, picture, size), by));
  };
  return (
    <View style={styles.buttons}>
      <IconButton testID="graph-zoom-out" icon={Minus} label={t('zoomOut')} onPress={() => zoom(ZOOM_OUT)} />
      <IconButton testID="graph-zoom-in" icon={Plus} label={t('zoomIn')} onPress={() => zoom(ZOOM_IN)} />
      <IconButton testID="graph-fit" icon={Scan} label={t('fit')} onPress={() => camera.show(null)} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginLeft: 'auto' } });
