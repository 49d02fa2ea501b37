import { type Analysis } from '@curve-sketch/core/analysis';
import {
  blankRows,
  type Question,
  questionForStep,
  type TypedRow,
  withoutUnusedRows,
} from '@curve-sketch/core/practice';
import { type Section, type Step } from '@curve-sketch/core/steps';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { useKeypad } from '../keypad/controller';
import { useMessages } from '../locale';
import { space } from '../theme';
import { AnswerRows, type CheckedRows } from './AnswerRows';
import { DiagnosisNote } from './DiagnosisNote';
import { messages } from './messages';
import { rowName } from './rowNames';
import { useAnnounceMarking } from './useAnnounceMarking';

interface StepAnswerFormProps {
  readonly analysis: Analysis;
  readonly section: Section;
  readonly step: Step;
  readonly onRight: () => void;
}

function Form({ question, onRight }: { readonly question: Question; readonly onRight: () => void }): ReactElement {
  const t = useMessages(messages);
  const keypad = useKeypad();
  const announceMarking = useAnnounceMarking();
  const [rows, setRows] = useState<readonly TypedRow[]>(blankRows(question));
  const [checked, setChecked] = useState<CheckedRows>();

  const check = (): void => {
    const used = withoutUnusedRows(question, rows);
    const marking = question.mark(used);
    setRows(used);
    setChecked({ rows: used, marking });
    announceMarking(marking);
    if (marking.outcome !== 'unreadable') keypad.close();
    if (marking.outcome === 'right') onRight();
  };

  return (
    <View style={styles.form}>
      <AnswerRows
        question={question}
        nameOf={(index) => rowName(t, question.rowCount === 'any' ? 'solution' : 'result', index)}
        rows={rows}
        onChange={setRows}
        checked={checked}
        onSubmit={check}
        testID="step-answer"
      />
      <DiagnosisNote diagnoses={checked?.marking.diagnoses ?? []} />
      <Button kind="secondary" label={t('check')} onPress={check} testID="check-step" />
    </View>
  );
}

/** Lets the student type a masked step's result. It shows nothing for a step that has none. */
export default function StepAnswerForm({ analysis, section, step, onRight }: StepAnswerFormProps): ReactElement | null {
  const question = useMemo(() => questionForStep(analysis, section, step), [analysis, section, step]);
  return question && <Form question={question} onRight={onRight} />;
}

const styles = StyleSheet.create({ form: { gap: space.s } });
