import {
  DIFFICULTIES,
  nextTask,
  NO_PROGRESS,
  type PracticeTask,
  TASK_TYPES,
  type TaskType,
} from '@curve-sketch/core/practice';
import { type Live } from '../../data/database';
import { type Summary } from '../../data/practice';
import { type Routes } from '../../navigation/routes';

type PracticeParams = NonNullable<Routes['Practice']>;

export const taskTypeIn = (text: string | undefined): TaskType | undefined => TASK_TYPES.find((type) => type === text);

/** The address holds the whole task, so a reload or a shared link sets the same one. */
export function taskIn({ task, level, seed = '' }: PracticeParams): PracticeTask | null {
  const taskType = taskTypeIn(task);
  const difficulty = DIFFICULTIES.find((name) => name === level);
  return taskType && difficulty && /^\d{1,9}$/.test(seed) ? { taskType, difficulty, seed: Number(seed) } : null;
}

/** Practice goes on even where the student's progress cannot be read. */
export function nextPracticeParams(summary: Live<Summary>, only?: TaskType): PracticeParams {
  const progress = summary.status === 'ready' ? summary.value.progress : NO_PROGRESS;
  const { taskType, difficulty, seed } = nextTask(progress, Math.floor(Math.random() * 0x7fffffff), only);
  return { task: taskType, level: difficulty, seed: String(seed), ...(only && { only }) };
}
