import { type Marking } from '@curve-sketch/core/practice';
import { diagnosisText } from '@curve-sketch/language/practice';
import { useLocale, useMessages } from '../locale';
import { announce } from '../platform';
import { messages } from './messages';

/** Tells a screen reader the verdict, and the diagnosis with it. */
export function useAnnounceMarking(): (marking: Pick<Marking, 'outcome' | 'diagnoses'>) => void {
  const t = useMessages(messages);
  const { language } = useLocale();
  return ({ outcome, diagnoses }) =>
    announce([t(outcome), ...diagnoses.map((diagnosis) => diagnosisText(diagnosis, language))].join('\n'));
}
