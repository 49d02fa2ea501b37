import { coefficientTexts } from '@curve-sketch/core/algebra';
import { cubicOfExercise, type ExerciseTask, LIMITS, sameTask } from '../documents';
import { freeExerciseIds } from './ids';
import { type ImportProblem, problemIn, Unreadable } from './problems';
import { readRow, type RowTask } from './readRow';
import { readTable, type TableRow } from './table';

export type ImportRow = { readonly row: number } & (
  | { readonly ok: true; readonly task: ExerciseTask; readonly effect: 'new' | 'changed' | 'same' }
  | { readonly ok: false; readonly problem: ImportProblem }
);

export interface ImportPreview {
  readonly rows: readonly ImportRow[];
  /** Headings that mean nothing here, such as a column of notes. */
  readonly ignoredColumns: readonly string[];
  /** Set if the file as a whole cannot be imported. There are then no rows. */
  readonly problem?: ImportProblem;
}

const taskKey = (task: RowTask): string =>
  JSON.stringify([task.taskType, task.term, coefficientTexts({ ...cubicOfExercise(task), form: 'fraction' })]);

/** A row without an id takes that of an exercise with the same task, so that importing twice adds nothing. */
function idGiver(rows: readonly TableRow[], existing: readonly ExerciseTask[]): (task: RowTask) => string {
  const named = new Set(rows.flatMap(({ cells }) => cells.id ?? []));
  const free = freeExerciseIds([...named, ...existing.map(({ id }) => id)]);
  const unclaimed = new Map<string, string[]>();
  for (const exercise of existing.filter(({ id }) => !named.has(id))) {
    const key = taskKey(exercise);
    unclaimed.set(key, [...(unclaimed.get(key) ?? []), exercise.id]);
  }
  return (task) => task.id ?? unclaimed.get(taskKey(task))?.shift() ?? free.next().value;
}

function previewRows(rows: readonly TableRow[], existing: readonly ExerciseTask[]): ImportRow[] {
  const existingById = new Map(existing.map((exercise) => [exercise.id, exercise]));
  const idFor = idGiver(rows, existing);
  const seen = new Set<string>();
  return rows.map(({ row, cells, problem }): ImportRow => {
    if (problem) return { row, ok: false, problem };
    try {
      const read = readRow(cells);
      const task = { ...read, id: idFor(read) };
      if (seen.has(task.id)) throw new Unreadable({ code: 'rule', rule: 'duplicateId' });
      seen.add(task.id);
      const before = existingById.get(task.id);
      if (!before) return { row, ok: true, task, effect: 'new' };
      const isSame = sameTask(before, task) && before.difficulty === task.difficulty;
      return isSame ? { row, ok: true, task: before, effect: 'same' } : { row, ok: true, task, effect: 'changed' };
    } catch (error) {
      return { row, ok: false, problem: problemIn(error) };
    }
  });
}

/** What importing a CSV or JSON file would do to `existing`, row by row. It changes nothing. */
export function readExercises(bytes: Uint8Array, existing: readonly ExerciseTask[]): ImportPreview {
  try {
    const table = readTable(bytes);
    if (table.rows.length === 0) throw new Unreadable({ code: 'noExercises' });
    const rows = previewRows(table.rows, existing);
    const added = rows.filter((row) => row.ok && row.effect === 'new').length;
    if (existing.length + added > LIMITS.exercises) throw new Unreadable({ code: 'rule', rule: 'tooMany' });
    return { rows, ignoredColumns: table.ignoredColumns };
  } catch (error) {
    return { rows: [], ignoredColumns: [], problem: problemIn(error) };
  }
}

/** A known id is replaced where it stands, and a new one goes to the end. Nothing is removed. */
export const mergeExercises = (existing: readonly ExerciseTask[], tasks: readonly ExerciseTask[]): ExerciseTask[] => [
  ...new Map([...existing, ...tasks].map((task) => [task.id, task])).values(),
];
