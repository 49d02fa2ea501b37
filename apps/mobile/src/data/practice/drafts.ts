import type { Answers } from '@curve-sketch/core/practice';
import { type AttemptedTask, taskKeyOf } from './task';

/** Answers that were typed and not yet solved, kept while the app runs so that going back loses nothing. */
const drafts = new Map<string, Answers>();

export const draftOf = (task: AttemptedTask): Answers | undefined => drafts.get(taskKeyOf(task));

export function keepDraft(task: AttemptedTask, answers: Answers | undefined): void {
  if (answers) drafts.set(taskKeyOf(task), answers);
  else drafts.delete(taskKeyOf(task));
}

export const forgetDrafts = (): void => drafts.clear();
