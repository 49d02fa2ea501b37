import { DIFFICULTIES, TASK_TYPES } from '@curve-sketch/core/practice';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { ExerciseSchema, sameTask } from '../src/documents';
import { starterDocuments } from '../src/starter';

const exercises = v.parse(v.array(ExerciseSchema), starterDocuments.exercises_v);

describe('the starter exercises', () => {
  it('are at least 90, and no two set the same task', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(90);
    expect(new Set(exercises.map(({ id }) => id)).size).toBe(exercises.length);
    expect(exercises.filter((one, index) => exercises.slice(0, index).some((other) => sameTask(one, other)))).toEqual(
      [],
    );
  });

  it.each(TASK_TYPES)('ask for %s at least five times at every difficulty', (type) => {
    for (const level of DIFFICULTIES) {
      const matching = exercises.filter(({ taskType, difficulty }) => taskType === type && difficulty === level);
      expect(matching.length, level).toBeGreaterThanOrEqual(5);
    }
  });

  it('include the example of the content format', () => {
    expect(exercises).toContainEqual({
      id: 'ex-014',
      difficulty: 'easy',
      a: 1,
      b: -6,
      c: 11,
      d: -6,
      taskType: 'zeros',
      expected: [1, 2, 3],
      version: 1,
    });
  });
});
