import { boxOf, fitted, pictureOf, sceneOf } from '@curve-sketch/core/plot';
import { describePicture } from '@curve-sketch/language/graph';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../locale';
import { Chart } from './chart/Chart';
import { type GraphProps } from './props';
import { useLettering } from './useLettering';
import { useSize } from './useSize';

export function StillPlot({ analysis, section = 'graph', options }: GraphProps): ReactElement {
  const locale = useLocale();
  const lettering = useLettering();
  const [size, onLayout] = useSize();
  const picture = useMemo(() => pictureOf(section, analysis, options), [section, analysis, options]);
  const description = useMemo(() => describePicture(picture, locale), [picture, locale]);
  const scene = useMemo(
    () => size && sceneOf(picture, { viewport: fitted(picture, size), size }, lettering),
    [picture, size, lettering],
  );
  return (
    <View testID="graph-picture" accessible role="img" aria-label={description} onLayout={onLayout} style={styles.plot}>
      {scene && <Chart shapes={scene.shapes} {...boxOf(scene.size)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
