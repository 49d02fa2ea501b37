/** `ex-091`, `ex-092` and so on, from above the highest such id among `ids`. */
export function* freeExerciseIds(ids: Iterable<string>): Generator<string, never> {
  const taken = new Set(ids);
  let number = 0;
  for (const id of taken) number = Math.max(number, Number(/^ex-(\d{1,9})$/.exec(id)?.[1] ?? 0));
  for (;;) {
    const id = `ex-${String(++number).padStart(3, '0')}`;
    if (!taken.has(id)) yield id;
  }
}

export const nextExerciseId = (ids: Iterable<string>): string => freeExerciseIds(ids).next().value;
