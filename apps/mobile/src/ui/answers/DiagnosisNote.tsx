import { type Diagnosis } from '@curve-sketch/core/practice';
import { diagnosisText } from '@curve-sketch/language/practice';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { useLocale, useMessages } from '../locale';
import { Panel } from '../Panel';
import { Text } from '../Text';
import { space } from '../theme';
import { messages } from './messages';

interface DiagnosisNoteProps {
  readonly diagnoses: readonly Diagnosis[];
  /** Opens the step at which the first of them goes wrong. */
  readonly onOpenStep?: (diagnosis: Diagnosis) => void;
}

/** What a tutor would say about a wrong answer. */
export function DiagnosisNote({ diagnoses, onOpenStep }: DiagnosisNoteProps): ReactElement | null {
  const t = useMessages(messages);
  const { language } = useLocale();
  const [first] = diagnoses;
  if (!first) return null;
  return (
    <Panel testID="diagnosis" style={[styles.note, onOpenStep && styles.withLink]}>
      {diagnoses.map((diagnosis) => (
        <Text key={diagnosis.code} tone={diagnosis === first ? 'ink' : 'quiet'} testID={`diagnosis-${diagnosis.code}`}>
          {diagnosisText(diagnosis, language)}
        </Text>
      ))}
      {onOpenStep && (
        <Button
          kind="plain"
          icon={ArrowRight}
          label={t('toStep')}
          onPress={() => onOpenStep(first)}
          testID="to-step"
          style={styles.link}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs },
  withLink: { paddingBottom: space.xs },
  link: { alignSelf: 'flex-start', marginLeft: -space.xs },
});
