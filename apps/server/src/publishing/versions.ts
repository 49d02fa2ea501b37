import { completeExercise, type Exercise, type ExerciseTask, sameTask } from '@curve-sketch/content/documents';

type HighestVersions = [id: string, version: number][];

export function raiseVersions(earlier: HighestVersions, exercises: readonly Exercise[]): HighestVersions {
  const highest = new Map(earlier);
  for (const { id, version } of exercises) highest.set(id, Math.max(version, highest.get(id) ?? 0));
  return [...highest];
}

/**
 * A task that is live keeps its version, and so the students' progress. Any other gets one that its id has never had,
 * so that an attempt at one task cannot count for another.
 */
export function assignVersions(
  tasks: readonly ExerciseTask[],
  live: readonly Exercise[],
  highestVersions: HighestVersions,
): Exercise[] {
  const liveById = new Map(live.map((exercise) => [exercise.id, exercise]));
  const highest = new Map(highestVersions);
  return tasks.map((task) => {
    const published = liveById.get(task.id);
    return published && sameTask(published, task)
      ? { ...task, expected: published.expected, version: published.version }
      : completeExercise(task, (highest.get(task.id) ?? 0) + 1);
  });
}
