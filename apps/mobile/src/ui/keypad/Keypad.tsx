import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useMessages } from '../locale';
import { keepsFocus } from '../platform';
import { useStore } from '../../store';
import { space, useTheme } from '../theme';
import { useKeypad } from './controller';
import { Key, type KeyAction } from './Key';
import { type KeyName, layouts } from './layouts';
import { messages } from './messages';

/**
 * Opens when a `MathField` takes the focus. It stays when the field loses it, because closing would move the button
 * that the student is just pressing.
 */
export function Keypad(): ReactElement | null {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const keypad = useKeypad();
  const target = useStore(keypad.active);

  useEffect(() => {
    if (!target || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      keypad.close();
      return true;
    });
    return () => subscription.remove();
  }, [keypad, target]);

  if (!target) return null;

  const press = (action: KeyAction): void => {
    if (action === 'hide') keypad.close();
    else if (action === 'enter') target.submit();
    else target.edit(action);
  };
  const rows: readonly (readonly KeyName[])[] = layouts[target.layout];

  return (
    <View
      {...keepsFocus}
      role="group"
      aria-label={t('keypad')}
      testID="keypad"
      onLayout={target.reveal}
      style={[styles.keypad, { backgroundColor: colors.panel }]}
    >
      {rows.map((row) => (
        <View key={row.join()} style={styles.row}>
          {[...new Set(row)].map((name) => (
            <Key key={name} name={name} span={row.lastIndexOf(name) - row.indexOf(name) + 1} onPress={press} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center', padding: space.xs },
  row: { flexDirection: 'row', width: '100%', maxWidth: 480 },
});
