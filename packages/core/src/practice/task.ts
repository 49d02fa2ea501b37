export const TASK_TYPES = ['derivatives', 'zeros', 'extrema', 'inflection', 'infinity', 'full'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** One question of a task. Each is also a card of the analysis. */
export type Part = Exclude<TaskType, 'full'>;

export const partsOf = (taskType: TaskType): readonly Part[] =>
  taskType === 'full' ? ['zeros', 'extrema', 'inflection'] : [taskType];
