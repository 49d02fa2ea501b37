import { type Step } from '@curve-sketch/core/steps';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, Touchable, useMessages } from '../../../ui';
import { StepList } from '../../../ui/steps';
import { messages } from '../messages';

interface ExpansionProps {
  readonly steps: readonly Step[];
  readonly isLinked: boolean;
}

/** Every section rests on it, so it is folded away unless a link points at it. */
export function Expansion({ steps, isLinked }: ExpansionProps): ReactElement {
  const t = useMessages(messages);
  const [isOpen, setOpen] = useState(isLinked);
  return (
    <View testID="expansion">
      <Touchable label={t('expansion')} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.row}>
        <Text tone="accent" style={styles.label}>
          {t('expansion')}
        </Text>
        <Icon as={isOpen ? ChevronUp : ChevronDown} color="accent" size={20} />
      </Touchable>
      {isOpen && <StepList steps={steps} highlighted={isLinked ? 0 : undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { flex: 1 },
});
