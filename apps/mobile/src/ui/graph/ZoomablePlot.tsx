import { type Picture } from '@curve-sketch/core/plot';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCamera } from './camera';
import { Surface } from './Surface';
import { useSize } from './useSize';
import { ZoomButtons } from './ZoomButtons';

export function ZoomablePlot({ picture }: { readonly picture: Picture }): ReactElement {
  const [size, onLayout] = useSize();
  const [camera] = useState(createCamera);
  useLayoutEffect(() => camera.show(null), [camera, picture]);
  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={onLayout}>
        {size && <Surface picture={picture} camera={camera} size={size} />}
      </View>
      <ZoomButtons camera={camera} picture={picture} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
