import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { useMessages } from '../locale';
import { messages } from '../messages';
import { announce } from '../platform';
import { createStore, useStore } from '../../store';
import { Text } from '../Text';
import { sizes, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';

interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

const VISIBLE_MS = 5000;
const current = createStore<{ readonly message: string; readonly action?: ToastAction } | null>(null);

export const hideToast = (): void => current.set(null);

/** Shows and announces a short message. One with an action stays until it is used or dismissed. */
export function showToast(message: string, action?: ToastAction): void {
  current.set({ message, action });
  announce(message);
}

export function ToastHost(): ReactElement | null {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const toast = useStore(current);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!toast || toast.action) return undefined;
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isFocused) return null;
  const { message, action } = toast;
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={styles.dock}>
      <View testID="toast" style={[styles.toast, { backgroundColor: colors.ink }, !action && styles.passive]}>
        <Text tone="page" style={styles.message}>
          {message}
        </Text>
        {action && (
          <>
            <Touchable label={action.label} onPress={act} style={styles.action}>
              <Text variant="strong" tone="page" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
            <IconButton label={t('dismiss')} icon={X} color="page" onPress={hideToast} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: space.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    borderRadius: sizes.radius,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.l, paddingVertical: space.m },
  action: { justifyContent: 'center', paddingHorizontal: space.s },
  actionLabel: { textDecorationLine: 'underline' },
});
