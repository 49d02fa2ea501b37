import { type Step } from '@curve-sketch/core/steps';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, Touchable } from '../../../ui';
import { StepList } from '../../../ui/steps';

interface FoldedStepsProps {
  readonly steps: readonly Step[];
  readonly title: string;
  readonly testID: string;
  readonly isLinked?: boolean;
}

/** Working beside the section's own, folded away unless a link points at it. */
export function FoldedSteps({ title, testID, steps, isLinked = false }: FoldedStepsProps): ReactElement {
  const [isOpen, setOpen] = useState(isLinked);
  return (
    <View testID={testID}>
      <Touchable label={title} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.row}>
        <Text tone="accent" style={styles.label}>
          {title}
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
