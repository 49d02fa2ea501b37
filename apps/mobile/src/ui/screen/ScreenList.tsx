import { type ReactElement, useCallback } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { space } from '../theme';
import { column } from './column';
import { type ScrollViewHandle, useScroller } from './scroller';

/** A virtualised list as the body of a `<Screen scroll={false}>`. */
export function ScreenList<Item>({ contentContainerStyle, ...rest }: FlatListProps<Item>): ReactElement {
  const { attach, scrollProps } = useScroller();
  const attachList = useCallback(
    (list: FlatList<Item> | null) => attach((list?.getScrollResponder() ?? null) as ScrollViewHandle | null),
    [attach],
  );
  return (
    <FlatList
      ref={attachList}
      {...scrollProps}
      removeClippedSubviews={false}
      {...rest}
      contentContainerStyle={[column, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: space.s, paddingBottom: space.xl } });
