import { type Analysis } from '@curve-sketch/core/analysis';
import { type Diagnosis, type Part, placeOf, questionFor } from '@curve-sketch/core/practice';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { getSettings } from '../../../data/settings';
import { type Navigation } from '../../../navigation/routes';
import { DiagnosisNote, PartAnswer } from '../../../ui/answers';
import { Revealed } from './Revealed';
import { type AttemptState } from './useAttempt';

interface PartViewProps {
  readonly part: Part;
  readonly term: string;
  readonly analysis: Analysis;
  readonly attempt: AttemptState;
  /** Whether this part is scrolled into view after a check. */
  readonly needsAttention: boolean;
  readonly onSubmit?: () => void;
}

/** The fields of one part of a task, and what the latest check had to say about them. */
export function PartView({ part, term, analysis, attempt, needsAttention, onSubmit }: PartViewProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const question = useMemo(() => questionFor(analysis, part), [analysis, part]);
  const { checked } = attempt;
  const [rows, marking] = [checked?.answers[part], checked?.marking.parts[part]];
  const openStep = (diagnosis: Diagnosis): void =>
    navigation.navigate('Steps', { f: term, ...placeOf(diagnosis, analysis, getSettings()) });
  return (
    <Revealed cause={needsAttention && checked}>
      <PartAnswer
        part={part}
        question={question}
        rows={attempt.rowsOf(part)}
        onChange={(changed) => attempt.setRows(part, changed)}
        checked={rows && marking && { rows, marking }}
        onSubmit={onSubmit}
      />
      <DiagnosisNote diagnoses={marking?.diagnoses ?? []} onOpenStep={openStep} />
    </Revealed>
  );
}
