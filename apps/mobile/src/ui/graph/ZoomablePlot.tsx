import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { createCamera } from './camera';
import { type ZoomablePictureProps } from './props';
import { Surface } from './Surface';
import { useSize } from './useSize';
import { ZoomButtons } from './ZoomButtons';

export function ZoomablePlot({ picture, caption }: ZoomablePictureProps): ReactElement {
  const [size, onLayout] = useSize();
  const [camera] = useState(createCamera);
  useLayoutEffect(() => camera.show(null), [camera, picture]);
  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={onLayout}>
        {size && <Surface picture={picture} camera={camera} size={size} />}
      </View>
      <View style={styles.tools}>
        <Text variant="caption" tone="quiet" testID="graph-caption" style={styles.fill}>
          {caption}
        </Text>
        <ZoomButtons camera={camera} picture={picture} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, tools: { flexDirection: 'row', alignItems: 'center' } });
