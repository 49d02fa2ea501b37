import { CURVE_SYMBOLS } from '@curve-sketch/core/plot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { setSetting, useSetting } from '../../data/settings';
import { Icon } from '../Icon';
import { useMessages } from '../locale';
import { Marker } from '../Marker';
import { Text } from '../Text';
import { mathFont, space, textSize } from '../theme';
import { Touchable } from '../Touchable';
import { messages } from './messages';

/** Switches a derivative's curve on and off, and is its legend. */
export function CurveToggle({ curve }: { readonly curve: 'f1' | 'f2' }): ReactElement {
  const t = useMessages(messages);
  const setting = curve === 'f1' ? 'showF1' : 'showF2';
  const isShown = useSetting(setting);
  return (
    <Touchable
      testID={`graph-${curve}`}
      role="checkbox"
      aria-checked={isShown}
      label={t(curve)}
      onPress={() => setSetting(setting, !isShown)}
      style={styles.toggle}
    >
      <Icon as={isShown ? SquareCheck : Square} color={isShown ? curve : 'outline'} size={20} />
      <Text tone={curve} style={styles.symbol}>
        {CURVE_SYMBOLS[curve]}
      </Text>
      <Marker idea={curve} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.s },
  symbol: { ...mathFont, fontStyle: 'italic', fontSize: textSize(19), letterSpacing: 2 },
});
