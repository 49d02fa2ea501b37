import { coefficientsOf, cubicOfExercise } from '@curve-sketch/content/documents';
import { type Difficulty, generateExercise, type TaskType } from '@curve-sketch/core/practice';
import { type NewTask, readTask } from './edits';

const SUGGESTIONS = 8;
export const SEEDS_PER_ROUND = 400;

/** The same for two tasks on one function, however it is written. */
export const taskKey = (task: NewTask): string =>
  JSON.stringify([task.taskType, coefficientsOf({ ...cubicOfExercise(task), form: 'fraction' })]);

/** Different exercises from the practice generator, none of which is among `taken`. */
export function suggest(
  seed: number,
  taskType: TaskType,
  difficulty: Difficulty,
  taken: readonly NewTask[],
): NewTask[] {
  const keys = new Set(taken.filter((task) => task.taskType === taskType).map(taskKey));
  const found: NewTask[] = [];
  for (let offset = 0; offset < SEEDS_PER_ROUND && found.length < SUGGESTIONS; offset++) {
    const read = readTask(generateExercise(seed + offset, taskType, difficulty));
    if (!read.ok || keys.has(taskKey(read.value))) continue;
    keys.add(taskKey(read.value));
    found.push(read.value);
  }
  return found;
}
