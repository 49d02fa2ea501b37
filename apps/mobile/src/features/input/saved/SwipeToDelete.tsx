import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';
import { Icon, space, useTheme } from '../../../ui';

/** How far a finger travels before it counts as a swipe, and before letting go asks to delete. */
const SLOP = 12;
const THRESHOLD = 72;

/** Follows a swipe to the left. `onSwipe` must keep its identity while the finger is down. */
export function SwipeToDelete({
  onSwipe,
  children,
}: PropsWithChildren<{ readonly onSwipe: () => void }>): ReactElement {
  const { colors } = useTheme();
  const [offset, setOffset] = useState(0);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => -dx > SLOP && -dx > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_event, { dx }) => setOffset(Math.max(0, -dx)),
        onPanResponderRelease(_event, { dx }) {
          setOffset(0);
          if (-dx >= THRESHOLD) onSwipe();
        },
        onPanResponderTerminate: () => setOffset(0),
      }),
    [onSwipe],
  );

  return (
    <View {...panHandlers} testID="swipeable" style={styles.frame}>
      {offset > 0 && (
        <View
          style={[styles.behind, { width: offset, backgroundColor: colors[offset >= THRESHOLD ? 'wrong' : 'outline'] }]}
        >
          <Icon as={Trash} color="page" />
        </View>
      )}
      {/* A mouse that drags the row would otherwise also click it. */}
      <View style={{ transform: [{ translateX: -offset }], pointerEvents: offset > 0 ? 'none' : 'auto' }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', userSelect: 'none', ...(Platform.OS === 'web' && { touchAction: 'pan-y' }) },
  behind: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: space.xl,
    overflow: 'hidden',
  },
});
