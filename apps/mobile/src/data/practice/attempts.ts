import { afterAttempt, type Answers, isMistake, type TaskMarking } from '@curve-sketch/core/practice';
import { getDatabase, newId } from '../database';
import { type Attempt, type StoredSummary } from './collections';
import { forgetDrafts } from './drafts';
import { EMPTY_SUMMARY, readSummary, statusKeyOf, statusOf } from './summary';
import { type AttemptedTask, taskKeyOf } from './task';

function summaryAfter(stored: StoredSummary, task: AttemptedTask, marking: TaskMarking): StoredSummary {
  const { statuses, progress } = readSummary(stored);
  const before = statusOf(statuses, task);
  const after = marking.outcome === 'right' || before === 'solved' ? 'solved' : 'attempted';
  const hasChanged = task.source === 'author' && after !== before;
  return {
    ...stored,
    statuses: hasChanged ? JSON.stringify({ ...statuses, [statusKeyOf(task)]: after }) : stored.statuses,
    progress: JSON.stringify(afterAttempt(progress, { ...task, key: taskKeyOf(task) }, marking)),
  };
}

/** Returns the function that stores the attempt. After a failure it can be called again, and counts nothing twice. */
export function prepareAttempt(task: AttemptedTask, answers: Answers, marking: TaskMarking): () => Promise<void> {
  const attempt: Attempt = {
    id: newId(),
    source: task.source,
    exerciseId: task.id,
    version: task.version,
    answers,
    correct: marking.outcome === 'right',
    mistakes: marking.diagnoses.map(({ code }) => code).filter(isMistake),
    createdAt: new Date().toISOString(),
  };
  return async () => {
    const { attempts, attemptSummary } = await getDatabase();
    await attempts.insertIfNotExists(attempt);
    const summary =
      (await attemptSummary.findOne(EMPTY_SUMMARY.id).exec()) ??
      (await attemptSummary.insertIfNotExists(EMPTY_SUMMARY));
    await summary.incrementalModify((stored) => summaryAfter(stored, task, marking));
  };
}

/** What the student typed last time, if that was wrong, so that they can carry on from it. */
export async function unfinishedAnswers(task: AttemptedTask): Promise<Answers | undefined> {
  const { attempts } = await getDatabase();
  const found = await attempts.find({ selector: { exerciseId: task.id }, index: 'exerciseId' }).exec();
  const [latest] = found
    .filter(({ source, version }) => source === task.source && version === task.version)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  return latest && !latest.correct ? latest.toJSON().answers : undefined;
}

/** Deletes every attempt, at the author's exercises and at generated ones. */
export async function resetProgress(): Promise<void> {
  const { attempts, attemptSummary } = await getDatabase();
  const { error } = await attempts.bulkRemove(await attempts.find().exec());
  if (error.length > 0) throw new Error(`${error.length} attempts could not be deleted.`);
  await attemptSummary.incrementalUpsert(EMPTY_SUMMARY);
  forgetDrafts();
  // RxDB only marks rows as deleted, and the student was promised more.
  await attempts.storageInstance.cleanup(0);
}
