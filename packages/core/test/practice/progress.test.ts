import { describe, expect, it } from 'vitest';
import {
  afterAttempt,
  type Difficulty,
  frequentMistakes,
  generateExercise,
  type Mistake,
  nextTask,
  NO_PROGRESS,
  type Progress,
  skillIn,
  TASK_TYPES,
  type TaskType,
} from '../../src/practice';

let tasks = 0;

function after(
  progress: Progress,
  taskType: TaskType,
  results: readonly (boolean | Mistake)[],
  task: { key?: string; difficulty?: Difficulty } = {},
): Progress {
  return results.reduce(
    (before, result) =>
      afterAttempt(
        before,
        { key: task.key ?? String(tasks++), taskType, difficulty: task.difficulty ?? skillIn(before, taskType).level },
        {
          outcome: result === true ? 'right' : 'wrong',
          diagnoses: result === true ? [] : [{ code: result || 'checkAgain', section: 'zeros' }],
        },
      ),
    progress,
  );
}

const times = <T>(count: number, value: T): T[] => Array.from({ length: count }, () => value);
const drawn = (progress: Progress, wanted?: TaskType) =>
  Array.from({ length: 300 }, (_, seed) => nextTask(progress, seed, wanted));

describe('progress', () => {
  it.each<[boolean[], Difficulty]>([
    [[true, true], 'easy'],
    [[true, true, true], 'medium'],
    [[true, true, false, true], 'easy'],
    [times(9, true), 'hard'],
    [[...times(6, true), false], 'hard'],
    [[...times(6, true), false, false], 'medium'],
    [times(4, false), 'easy'],
  ])('after %j is at the level %s', (results, level) => {
    expect(skillIn(after(NO_PROGRESS, 'zeros', results), 'zeros').level).toBe(level);
  });

  it('does not rise through easier tasks', () => {
    const medium = after(NO_PROGRESS, 'zeros', times(3, true));
    expect(skillIn(after(medium, 'zeros', times(5, true), { difficulty: 'easy' }), 'zeros').level).toBe('medium');
  });

  it('counts the first try at a task, and each of its mistakes once', () => {
    const progress = after(NO_PROGRESS, 'zeros', ['formulaSign', 'formulaSign', 'dividedByTwo', true], { key: 'same' });
    expect(skillIn(progress, 'zeros').recent).toEqual([false]);
    expect(frequentMistakes(after(progress, 'zeros', ['dividedByTwo', false]))).toEqual([
      { code: 'dividedByTwo', count: 2 },
      { code: 'formulaSign', count: 1 },
    ]);
  });

  it('forgets all but the last ten tasks', () => {
    expect(skillIn(after(NO_PROGRESS, 'zeros', [...times(50, false), ...times(10, true)]), 'zeros').recent).toEqual(
      times(10, true),
    );
  });
});

describe('the next task', () => {
  it('is easy and no full analysis at first', () => {
    const first = drawn(NO_PROGRESS);
    expect(new Set(first.map(({ difficulty }) => difficulty))).toEqual(new Set(['easy']));
    expect(new Set(first.map(({ taskType }) => taskType))).toEqual(
      new Set(TASK_TYPES.filter((type) => type !== 'full')),
    );
  });

  it.each(TASK_TYPES)('is mostly on %s for a student who gets that wrong', (weak) => {
    const progress = TASK_TYPES.reduce(
      (before, type) => after(before, type, [true, type !== weak, type !== weak, type !== weak]),
      NO_PROGRESS,
    );
    expect(drawn(progress).filter(({ taskType }) => taskType === weak).length).toBeGreaterThan(255);
  });

  it('is one in which the latest mistake could be made again, until a task is right', () => {
    const leads = (progress: Progress) =>
      new Set(
        drawn(progress, 'infinity').map(
          ({ seed, taskType, difficulty }) => generateExercise(seed, taskType, difficulty).cubic.a.s,
        ),
      );
    const slipped = after(NO_PROGRESS, 'infinity', ['leadingSignIgnored']);
    expect(leads(slipped)).toEqual(new Set([-1n]));
    expect(leads(after(slipped, 'infinity', [true]))).toEqual(new Set([-1n, 1n]));
  });
});
