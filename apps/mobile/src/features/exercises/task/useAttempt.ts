import { type Analysis } from '@curve-sketch/core/analysis';
import {
  type Answers,
  blankRows,
  markTask,
  type Part,
  partsOf,
  questionFor,
  type TaskMarking,
  type TypedRow,
  withoutUnusedRows,
} from '@curve-sketch/core/practice';
import { useEffect, useState } from 'react';
import { keepDraft, prepareAttempt, draftOf, unfinishedAnswers } from '../../../data/practice';
import { useAnnounceMarking } from '../../../ui/answers';
import { type SetTask } from '../setTask';

export interface Checked {
  readonly answers: Answers;
  readonly marking: TaskMarking;
}

export interface AttemptState {
  readonly rowsOf: (part: Part) => readonly TypedRow[];
  readonly setRows: (part: Part, rows: readonly TypedRow[]) => void;
  readonly check: () => void;
  /** The latest check. It stays while the student corrects their answer. */
  readonly checked?: Checked;
  /** The outcome of the latest check, as long as nothing has been changed since. */
  readonly outcome?: TaskMarking['outcome'];
  /** There while an attempt could not be stored. */
  readonly saveAgain?: () => void;
}

type Save = () => Promise<void>;

/** The student's work on one task, from typing to the stored attempt. */
export function useAttempt(task: SetTask, analysis: Analysis): AttemptState {
  const announceMarking = useAnnounceMarking();
  const [answers, setAnswers] = useState<Answers | undefined>(draftOf(task));
  const [checked, setChecked] = useState<Checked>();
  const [unsaved, setUnsaved] = useState<readonly Save[]>([]);
  const isUnchanged = checked !== undefined && checked.answers === answers;

  useEffect(() => {
    unfinishedAnswers(task).then(
      (unfinished) => setAnswers((typed) => typed ?? unfinished),
      (error: unknown) => console.warn('The last attempt could not be read.', error),
    );
  }, [task]);

  const rowsOf = (part: Part): readonly TypedRow[] => answers?.[part] ?? blankRows(questionFor(analysis, part));

  const store = (save: Save): void => {
    save().catch((error: unknown) => {
      console.warn('The attempt could not be stored.', error);
      setUnsaved((others) => [...others, save]);
    });
  };

  const setRows = (part: Part, rows: readonly TypedRow[]): void => {
    const changed = { ...answers, [part]: rows };
    setAnswers(changed);
    keepDraft(task, changed);
  };

  const check = (): void => {
    const used: Answers = Object.fromEntries(
      partsOf(task.taskType).map((part) => [part, withoutUnusedRows(questionFor(analysis, part), rowsOf(part))]),
    );
    const marking = markTask(analysis, task.taskType, used);
    setAnswers(used);
    setChecked({ answers: used, marking });
    announceMarking(marking);
    if (marking.outcome === 'right') keepDraft(task, undefined);
    if (marking.outcome !== 'unreadable' && !isUnchanged) store(prepareAttempt(task, used, marking));
  };

  const saveAgain = (): void => {
    setUnsaved([]);
    unsaved.forEach(store);
  };

  return {
    rowsOf,
    setRows,
    check,
    checked,
    outcome: isUnchanged ? checked.marking.outcome : undefined,
    saveAgain: unsaved.length > 0 ? saveAgain : undefined,
  };
}
