import {
  type Box,
  boxOf,
  centreOf,
  driftOf,
  grown,
  type Scene,
  textBox,
  type TextShape,
} from '@curve-sketch/core/plot';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from '../../store';
import { useTheme } from '../theme';
import { type Camera, SHEET_MARGIN } from './camera';
import { Chart } from './chart/Chart';
import { fontFamily } from './chart/library';
import { sheetStyle } from './desktop';

interface SheetProps {
  readonly scene: Scene;
  readonly camera: Camera;
}

interface LayerProps extends SheetProps {
  readonly box: Box;
  /** The one direction in which it moves, if not in both. */
  readonly along?: 'x' | 'y';
  readonly children: ReactNode;
}

/** All that renders on each frame of a gesture: it carries a finished drawing to where the fingers are. */
function Layer({ scene, camera, box, along, children }: LayerProps): ReactElement {
  const { scale, shift } = driftOf(scene, useStore(camera.live) ?? scene.viewport);
  const [x, y] = centreOf(box);
  const across = along === 'y' ? [] : [{ translateX: shift.x + (scale.x - 1) * x }, { scaleX: scale.x }];
  const down = along === 'x' ? [] : [{ translateY: shift.y + (scale.y - 1) * y }, { scaleY: scale.y }];
  return <View style={[styles.layer, box, { transform: [...across, ...down] }]}>{children}</View>;
}

const EdgeNumbers = memo(function EdgeNumbers({ texts }: { readonly texts: readonly TextShape[] }): ReactNode {
  const { colors } = useTheme();
  return texts.map((shape) => {
    const box = textBox(shape);
    const look = { color: colors[shape.paint], backgroundColor: colors.page, fontSize: shape.fontSize };
    return (
      <Text key={shape.text} allowFontScaling={false} style={[styles.number, box, look, { lineHeight: box.height }]}>
        {shape.text}
      </Text>
    );
  });
});

/** A scene, drawn larger than the plot so that it can be dragged without being drawn again. */
export function Sheet(props: SheetProps): ReactElement {
  const { size, shapes, edgeNumbers } = props.scene;
  const sheet = grown(boxOf(size), SHEET_MARGIN);
  return (
    <View aria-hidden style={styles.stack}>
      <Layer {...props} box={sheet}>
        <Chart shapes={shapes} {...sheet} />
      </Layer>
      {(['x', 'y'] as const)
        .filter((axis) => edgeNumbers[axis].length > 0)
        .map((axis) => (
          <Layer key={axis} {...props} box={boxOf(size)} along={axis}>
            <EdgeNumbers texts={edgeNumbers[axis]} />
          </Layer>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  layer: { position: 'absolute', ...sheetStyle },
  number: { position: 'absolute', textAlign: 'center', fontFamily },
});
