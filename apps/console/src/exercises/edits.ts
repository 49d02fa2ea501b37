import { coefficientsOf, cubicOfExercise, type Exercise, type ExerciseTask } from '@curve-sketch/content/documents';
import { nextExerciseId } from '@curve-sketch/content/exchange';
import { type Parsed, parseTerm, termText } from '@curve-sketch/core/input';
import { type Difficulty, type TaskType } from '@curve-sketch/core/practice';
import { type Edit } from '../server/draft';
import { expectUnchanged, findItem, withItem } from '../server/items';

/** An exercise before it has an id. */
export type NewTask = Omit<ExerciseTask, 'id'>;

export interface TypedTask {
  readonly term: string;
  readonly taskType: TaskType;
  readonly difficulty: Difficulty;
}

export const typedFrom = (task: NewTask): TypedTask => ({
  term: task.term ?? termText(cubicOfExercise(task)),
  taskType: task.taskType,
  difficulty: task.difficulty,
});

/** The term is kept only where students must see it as typed. Left as it was in `seen`, it stays the same task. */
export function readTask({ term, taskType, difficulty }: TypedTask, seen?: NewTask): Parsed<NewTask> {
  if (seen && term === typedFrom(seen).term) return { ok: true, value: { ...seen, taskType, difficulty } };
  const parsed = parseTerm(term);
  if (!parsed.ok) return parsed;
  const { cubic, written } = parsed.value;
  return { ok: true, value: { ...coefficientsOf(cubic), ...(written && { term: term.trim() }), taskType, difficulty } };
}

export const addTasks =
  (tasks: readonly NewTask[]): Edit =>
  ({ exercises_v }) => {
    const all: ExerciseTask[] = [...exercises_v];
    for (const task of tasks) all.push({ ...task, id: nextExerciseId(all.map(({ id }) => id)) });
    return { exercises_v: all };
  };

/** `seen` is what the author started from, or nothing for an exercise that another tab has deleted. */
export const replaceTask =
  (task: ExerciseTask, seen: Exercise | undefined): Edit =>
  ({ exercises_v }) => {
    expectUnchanged(findItem(exercises_v, task.id), seen);
    return { exercises_v: withItem<ExerciseTask>(exercises_v, task) };
  };
