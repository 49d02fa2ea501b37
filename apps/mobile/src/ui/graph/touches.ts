import { distance, moved, moveOfFingers, type Pixel, type View } from '@curve-sketch/core/plot';
import { type GestureResponderEvent, type ViewProps } from 'react-native';
import { type Camera } from './camera';

/** A finger that strays less than this many pixels taps. */
const TAP_SLOP = 6;

/** Turns touches and the mouse into pans, pinches and taps. It keeps the state of the gesture under way. */
export function touchHandlers(camera: Camera, currentView: () => View, onTap: (pixel: Pixel) => void): ViewProps {
  let origin: Pixel = [0, 0];
  let start: { view: View; fingers: Pixel[] } | undefined;
  let tap: Pixel | undefined;

  const fingersOf = ({ nativeEvent }: GestureResponderEvent): Pixel[] =>
    nativeEvent.touches.slice(0, 2).map(({ pageX, pageY }) => [pageX - origin[0], pageY - origin[1]]);

  // Whenever a finger comes or goes, the gesture starts again from where the plot is, so that nothing jumps.
  const regrip = (event: GestureResponderEvent): void => {
    start = { view: currentView(), fingers: fingersOf(event) };
    if (start.fingers.length > 1) tap = undefined;
  };

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      origin = [pageX - locationX, pageY - locationY];
      tap = [locationX, locationY];
      regrip(event);
      // Keeps a native scroll view from taking the gesture.
      return true;
    },
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const fingers = fingersOf(event);
      if (start?.fingers.length !== fingers.length) return regrip(event);
      const move = moveOfFingers(start.fingers, fingers);
      if (tap && distance(move.from, move.to) < TAP_SLOP) return;
      tap = undefined;
      camera.follow({ viewport: moved(start.view, move), size: start.view.size });
    },
    onResponderRelease: () => (tap ? onTap(tap) : camera.settle()),
    onResponderTerminate: camera.settle,
  };
}
