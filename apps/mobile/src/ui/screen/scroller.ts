import { type ComponentRef, createContext, useContext } from 'react';
import { type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { revealIn } from './reveal';

export type ScrollViewHandle = ComponentRef<typeof ScrollView>;
export type Measurable = Pick<ComponentRef<typeof View>, 'measureInWindow'>;

/** The scrolling part of one screen. */
export interface Scroller {
  readonly attach: (scrollView: ScrollViewHandle | null) => void;
  readonly scrollProps: ScrollViewProps;
  /** Scrolls just far enough to show a view or a field, and the line below it. */
  readonly reveal: (target: Measurable) => void;
  readonly scrollTo: (y: number) => void;
}

export function createScroller(): Scroller {
  let view: ScrollViewHandle | null = null;
  let offset = 0;
  return {
    attach(scrollView) {
      view = scrollView;
    },
    scrollProps: {
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 50,
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
      },
    },
    reveal: (target) => view && revealIn(view, offset, target),
    scrollTo: (y) => view?.scrollTo({ y, animated: false }),
  };
}

export const ScrollerContext = createContext(createScroller());

export const useScroller = (): Scroller => useContext(ScrollerContext);
