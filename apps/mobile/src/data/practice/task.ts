import type { Difficulty, TaskType } from '@curve-sketch/core/practice';
import { type Attempt } from './collections';
import { statusKeyOf, type Versioned } from './summary';

export interface AttemptedTask extends Versioned {
  readonly source: Attempt['source'];
  readonly taskType: TaskType;
  readonly difficulty: Difficulty;
}

export const taskKeyOf = (task: AttemptedTask): string => `${task.source}:${statusKeyOf(task)}`;
