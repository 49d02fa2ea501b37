import { cubicOfExercise } from '@curve-sketch/content/documents';
import { difficultyNames, taskNames } from '@curve-sketch/language/practice';
import { definitionAsSet } from '@curve-sketch/core/input';
import { type ReactNode } from 'react';
import { Link } from 'react-router';
import { Formula } from '../ui/Formula';
import { useMessages } from '../ui/language';
import { type NewTask } from './edits';
import { messages } from './messages';

export const Definition = ({ task }: { task: NewTask }): ReactNode => (
  <Formula claim={definitionAsSet(cubicOfExercise(task), task.term)} />
);

interface ExerciseSummaryProps {
  readonly task: NewTask & { readonly id?: string; readonly version?: number };
  /** Makes it a link. */
  readonly to?: string;
  readonly children?: ReactNode;
}

export function ExerciseSummary({ task, to, children }: ExerciseSummaryProps): ReactNode {
  const t = useMessages({ ...messages, ...taskNames, ...difficultyNames });
  const { id, version = 1, taskType, difficulty } = task;
  const facts = [t(taskType), t(difficulty), id, version > 1 && t('version', { version })];
  return (
    <>
      {to ? (
        <Link className="entry-title" to={to}>
          <Definition task={task} />
        </Link>
      ) : (
        <Definition task={task} />
      )}
      <p className="caption">
        {facts.filter(Boolean).join(' · ')} {children}
      </p>
    </>
  );
}
