import { type ComponentRef, type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type View } from 'react-native';

interface Room {
  /** The view's width where that is less than the content wants, else Infinity. */
  readonly room: number;
  readonly ref: RefObject<ComponentRef<typeof View> | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a view before it is first painted. Content that fits, as most does, is not rendered a second time. */
export function useRoom(wanted: number): Room {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const [room, setRoom] = useState(Infinity);
  useLayoutEffect(() => {
    const width = ref.current?.getBoundingClientRect?.().width;
    if (width) setRoom(roomFor(wanted, width));
  }, [wanted]);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another has no width on the web.
    if (layout.width > 0) setRoom(roomFor(wanted, layout.width));
  };
  return { room, ref, onLayout };
}

const roomFor = (wanted: number, width: number): number => (wanted < width + 1 ? Infinity : Math.round(width));
