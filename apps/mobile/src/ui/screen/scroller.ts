import { type ComponentRef, createContext, useContext } from 'react';
import { type ScrollView, type ScrollViewProps } from 'react-native';
import { type InputHandle } from '../LabelledInput';
import { revealIn } from './reveal';

export type ScrollViewHandle = ComponentRef<typeof ScrollView>;

/** The scrolling part of one screen. */
export interface Scroller {
  readonly attach: (scrollView: ScrollViewHandle | null) => void;
  readonly scrollProps: ScrollViewProps;
  readonly reveal: (field: InputHandle) => void;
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
    reveal: (field) => view && revealIn(view, offset, field),
    scrollTo: (y) => view?.scrollTo({ y, animated: false }),
  };
}

export const ScrollerContext = createContext(createScroller());

export const useScroller = (): Scroller => useContext(ScrollerContext);
