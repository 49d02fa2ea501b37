import { DIFFICULTIES, type Difficulty, TASK_TYPES, type TaskType } from '@curve-sketch/core/practice';
import { difficultyNames, taskNames } from '@curve-sketch/language/practice';
import { type ReactNode } from 'react';
import { Choice } from '../ui/Choice';
import { useMessages } from '../ui/language';
import { messages } from './messages';

interface Chosen<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function TaskChoice({ value, onChange }: Chosen<TaskType>): ReactNode {
  const t = useMessages({ ...messages, ...taskNames });
  const options = TASK_TYPES.map((each) => ({ value: each, label: t(each) }));
  return <Choice label={t('taskType')} options={options} value={value} onChange={onChange} />;
}

export function DifficultyChoice({ value, onChange }: Chosen<Difficulty>): ReactNode {
  const t = useMessages({ ...messages, ...difficultyNames });
  const options = DIFFICULTIES.map((each) => ({ value: each, label: t(each) }));
  return <Choice label={t('difficulty')} options={options} value={value} onChange={onChange} />;
}

export const Tick = ({ label, value, onChange }: Chosen<boolean> & { label: string }): ReactNode => (
  <label className="tick">
    <input type="checkbox" aria-label={label} checked={value} onChange={({ target }) => onChange(target.checked)} />
  </label>
);
