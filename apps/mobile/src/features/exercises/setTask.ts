import { cubicOfExercise, type Exercise } from '@curve-sketch/content/documents';
import { type Cubic } from '@curve-sketch/core/algebra';
import { call, type Claim, cubicExpr, type Expr, statement, X } from '@curve-sketch/core/formula';
import { parseTerm, termText } from '@curve-sketch/core/input';
import { generateExercise, type PracticeTask } from '@curve-sketch/core/practice';
import { type AttemptedTask } from '../../data/practice';

/** A task as the screens need it, whether the author or the generator set it. */
export interface SetTask extends AttemptedTask {
  readonly cubic: Cubic;
  readonly term: string;
  /** The term as it was set, where it has to be expanded or sorted first. */
  readonly written: Expr | null;
  /** f(x) = …, in the order and the brackets in which it was set. */
  readonly definition: Claim;
}

function asSet(
  cubic: Cubic,
  term: string = termText(cubic),
): Pick<SetTask, 'cubic' | 'term' | 'written' | 'definition'> {
  const parsed = parseTerm(term);
  const { cubic: asWritten, written } = parsed.ok ? parsed.value : { cubic, written: null };
  return { cubic: asWritten, term, written, definition: statement(call('f', X), [written ?? cubicExpr(asWritten)]) };
}

export function authorsTask(exercise: Exercise): SetTask {
  const { id, version, taskType, difficulty, term } = exercise;
  return { source: 'author', id, version, taskType, difficulty, ...asSet(cubicOfExercise(exercise), term) };
}

/** The term is part of the id, so that a stored attempt still says what it answered after the generator has changed. */
export function generatedTask({ seed, taskType, difficulty }: PracticeTask): SetTask {
  const { cubic, term } = generateExercise(seed, taskType, difficulty);
  return { source: 'generator', id: `${taskType} ${term}`, version: 0, taskType, difficulty, ...asSet(cubic, term) };
}
