import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonsGrow } from '../Button';
import { createKeypadController, KeypadContext } from '../keypad/controller';
import { Keypad } from '../keypad/Keypad';
import { ToastHost } from '../overlays/toast';
import { useStore } from '../../store';
import { space, useIsFlat, useIsWide, useTheme } from '../theme';
import { column } from './column';
import { createScroller, ScrollerContext } from './scroller';

interface ScreenProps {
  /** Replaces the route's usual title. */
  readonly title?: string;
  /** Icon buttons for the header. Keep the element stable with `useMemo`. */
  readonly headerActions?: ReactElement;
  /** Buttons that stay at the bottom, above the keypad. They share its width. */
  readonly actions?: ReactNode;
  /** Stands beside the content on wide windows, and is left out on others. */
  readonly aside?: ReactNode;
  /** False for content that fills the screen or scrolls itself, such as a `ScreenList`. */
  readonly scroll?: boolean;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
  readonly testID?: string;
  readonly children: ReactNode;
}

const NATIVE_HEADER_HEIGHT = Platform.OS === 'ios' ? 44 : 56;

/** The frame of every screen: safe areas, scrolling, the action bar and the keypad. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, headerActions, actions, aside, scroll = true, refreshControl, testID, children } = props;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [keypad] = useState(createKeypadController);
  const [scroller] = useState(createScroller);
  const { attach, scrollProps } = scroller;
  const isKeypadOpen = useStore(keypad.active) !== null;
  const isKeypadBeside = useIsFlat() && isKeypadOpen;

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
  useLayoutEffect(() => {
    if (!headerActions) return undefined;
    navigation.setOptions({ headerRight: () => headerActions });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, headerActions]);
  useEffect(() => navigation.addListener('blur', keypad.close), [navigation, keypad]);

  return (
    <KeypadContext value={keypad}>
      <ScrollerContext value={scroller}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={insets.top + NATIVE_HEADER_HEIGHT}
          testID={testID}
          style={[
            styles.fill,
            isKeypadBeside && styles.row,
            { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View style={styles.fill}>
            <View style={[styles.fill, styles.row]}>
              <View style={styles.fill}>
                {scroll ? (
                  <ScrollView
                    ref={attach}
                    {...scrollProps}
                    tabIndex={Platform.OS === 'web' ? 0 : undefined}
                    refreshControl={refreshControl}
                    contentContainerStyle={[column, styles.content]}
                  >
                    {children}
                  </ScrollView>
                ) : (
                  children
                )}
              </View>
              {isWide && aside ? <View style={[styles.aside, { borderColor: colors.rule }]}>{aside}</View> : null}
              <ToastHost />
            </View>
            {actions ? (
              <View style={[styles.actionBar, { borderColor: colors.rule }]}>
                <View style={[column, styles.actions]}>
                  <ButtonsGrow value>{actions}</ButtonsGrow>
                </View>
              </View>
            ) : null}
          </View>
          <View style={isKeypadBeside && [styles.sideKeypad, { backgroundColor: colors.panel }]}>
            <Keypad />
          </View>
        </KeyboardAvoidingView>
      </ScrollerContext>
    </KeypadContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  content: { flexGrow: 1, gap: space.l, paddingTop: space.s, paddingBottom: space.xl },
  aside: { flex: 1, padding: space.l, borderLeftWidth: 1 },
  actionBar: { borderTopWidth: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingVertical: space.s },
  sideKeypad: { width: 320, justifyContent: 'flex-end' },
});
