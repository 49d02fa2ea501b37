import { type ComponentRef, type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useKeypad, useScroller } from '../../../ui';

/** Puts the keypad away and scrolls its content into view, whenever `cause` becomes something new. */
export function Revealed({ cause, children }: PropsWithChildren<{ readonly cause: unknown }>): ReactElement {
  const view = useRef<ComponentRef<typeof View>>(null);
  const keypad = useKeypad();
  const scroller = useScroller();
  useEffect(() => {
    if (!cause) return undefined;
    keypad.close();
    const frame = requestAnimationFrame(() => view.current && scroller.reveal(view.current));
    return () => cancelAnimationFrame(frame);
  }, [cause, keypad, scroller]);
  return (
    <View ref={view} collapsable={false} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: space.s } });
