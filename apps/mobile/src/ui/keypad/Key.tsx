import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { useLocale, useMessages } from '../locale';
import { mathFont, sizes, useTheme } from '../theme';
import { type Command, type Digit, type KeyName, signTexts } from './layouts';
import { messages } from './messages';

const icons: Readonly<Record<Command, IconSource>> = {
  backspace: Delete,
  left: ArrowLeft,
  right: ArrowRight,
  enter: CornerDownLeft,
  hide: KeyboardOff,
};

const isCommand = (name: KeyName): name is Command => name in icons;
const isDigit = (name: KeyName): name is Digit => /^\d$/.test(name);

export type KeyAction = Command | { readonly insert: string };

interface KeyProps {
  readonly name: KeyName;
  readonly span: number;
  readonly onPress: (action: KeyAction) => void;
}

function useMeaning(name: KeyName): { label: string; action: KeyAction } {
  const t = useMessages(messages);
  const { decimalSeparator } = useLocale();
  if (isDigit(name)) return { label: name, action: { insert: name } };
  if (name === 'separator')
    return { label: t(decimalSeparator), action: { insert: decimalSeparator === 'comma' ? ',' : '.' } };
  return { label: t(name), action: isCommand(name) ? name : { insert: signTexts[name] } };
}

export function Key({ name, span, onPress }: KeyProps): ReactElement {
  const { colors } = useTheme();
  const { label, action } = useMeaning(name);
  const isNumeral = isDigit(name) || name === 'separator';
  const restingColor = isNumeral ? colors.page : colors.rule;
  return (
    // Whoever has a Tab key has the other keys too, so these are not tab stops.
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={-1}
      testID={`key-${name}`}
      onPress={() => onPress(action)}
      style={[styles.cell, { flex: span }]}
    >
      {({ pressed }) => (
        <View style={[styles.face, { backgroundColor: pressed ? colors.outline : restingColor }]}>
          {typeof action === 'string' ? (
            <Icon as={icons[action]} />
          ) : (
            <Text
              allowFontScaling={false}
              style={[styles.glyph, name.startsWith('x') && styles.variable, { color: colors.ink }]}
            >
              {name === 'squared' || name === 'cubed' ? `( )${action.insert}` : action.insert}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { height: 48 },
  face: { flex: 1, margin: 2, alignItems: 'center', justifyContent: 'center', borderRadius: sizes.radius },
  glyph: { fontSize: 21, userSelect: 'none' },
  variable: { ...mathFont, fontSize: 24, fontStyle: 'italic' },
});
