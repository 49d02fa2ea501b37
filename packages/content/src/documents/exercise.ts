import { COEFFICIENT_NAMES, type CoefficientName, coefficientTexts, type Cubic } from '@curve-sketch/core/algebra';
import { analyse } from '@curve-sketch/core/analysis';
import { parseCoefficients, parseTerm } from '@curve-sketch/core/input';
import { DIFFICULTIES, expectedFor, matchesExpected, TASK_TYPES } from '@curve-sketch/core/practice';
import * as v from 'valibot';
import { IdSchema, problem } from './fields';

/** A number, or exact text such as `1/3`. */
const CoefficientSchema = v.union([v.pipe(v.number(), v.finite()), v.string()]);
export type Coefficients = Record<CoefficientName, v.InferOutput<typeof CoefficientSchema>>;

const taskEntries = {
  id: IdSchema,
  difficulty: v.picklist(DIFFICULTIES),
  a: CoefficientSchema,
  b: CoefficientSchema,
  c: CoefficientSchema,
  d: CoefficientSchema,
  /** The function as the student should see it, where that is not ax³ + bx² + cx + d: `(x-2)^2(x+1)`. */
  term: v.optional(v.string()),
  taskType: v.picklist(TASK_TYPES),
};

function readCubic({ a, b, c, d }: Coefficients): Cubic | null {
  const parsed = parseCoefficients({ a: String(a), b: String(b), c: String(c), d: String(d) });
  return parsed.ok ? parsed.value : null;
}

/** The function of an exercise that has passed its schema. */
export function cubicOfExercise(exercise: Coefficients): Cubic {
  const cubic = readCubic(exercise);
  if (!cubic) throw new RangeError('The coefficients of this exercise are not those of a legal cubic.');
  return cubic;
}

/** Decimals become JSON numbers, which hold four places without loss. Fractions stay text. */
export function coefficientsOf(cubic: Cubic): Coefficients {
  const { a, b, c, d } = coefficientTexts(cubic);
  const stored = (text: string): string | number => (text.includes('/') ? text : Number(text));
  return { a: stored(a), b: stored(b), c: stored(c), d: stored(d) };
}

export const sameCubic = (left: Cubic, right: Cubic): boolean =>
  COEFFICIENT_NAMES.every((name) => left[name].equals(right[name]));

function termGives(term: string, cubic: Cubic): boolean {
  const parsed = parseTerm(term);
  return parsed.ok && sameCubic(parsed.value.cubic, cubic);
}

function checkMathematics<Task extends v.InferOutput<v.ObjectSchema<typeof taskEntries, undefined>>>(
  expectedOf: (task: Task) => number[] | null,
): v.RawCheckAction<Task> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const task = dataset.value;
    const cubic = readCubic(task);
    if (!cubic) return addIssue({ message: problem('badFunction') });
    if (task.term !== undefined && !termGives(task.term, cubic)) return addIssue({ message: problem('termDiffers') });
    const expected = expectedOf(task);
    if (expected && !matchesExpected(analyse(cubic), task.taskType, expected)) {
      addIssue({ message: problem('wrongExpected') });
    }
  });
}

/** What the author chooses. The answers and the version are worked out from it. */
export const ExerciseTaskSchema = v.pipe(
  v.object(taskEntries),
  checkMathematics(() => null),
);
export type ExerciseTask = v.InferOutput<typeof ExerciseTaskSchema>;

/** An exercise whose key is wrong is invalid, so no student is marked against one. */
export const ExerciseSchema = v.pipe(
  v.object({
    ...taskEntries,
    expected: v.array(v.pipe(v.number(), v.finite())),
    version: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  }),
  checkMathematics(({ expected }) => expected),
);
export type Exercise = v.InferOutput<typeof ExerciseSchema>;

/** Whether both set the student the same work. The difficulty plays no part, nor whether a half is 0.5 or `1/2`. */
export const sameTask = (left: ExerciseTask, right: ExerciseTask): boolean =>
  left.taskType === right.taskType &&
  left.term === right.term &&
  (COEFFICIENT_NAMES.every((name) => left[name] === right[name]) ||
    sameCubic(cubicOfExercise(left), cubicOfExercise(right)));

export const completeExercise = (task: ExerciseTask, version: number): Exercise => ({
  ...task,
  expected: expectedFor(analyse(cubicOfExercise(task)), task.taskType),
  version,
});
