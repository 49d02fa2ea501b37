import { dequal } from 'dequal';
import { ChangedElsewhere } from './errors';

interface Item {
  readonly id: string;
}

export const findItem = <Each extends Item>(list: readonly Each[], id: string | null | undefined): Each | undefined =>
  list.find((each) => each.id === id);

/** Stops an edit whose subject is no longer what the author saw. */
export function expectUnchanged<Value>(now: Value, seen: Value): void {
  if (!dequal(now, seen)) throw new ChangedElsewhere();
}

/** The list with the item in the place of its namesake, or else at the end. */
export const withItem = <Each extends Item>(list: readonly Each[], item: Each): Each[] =>
  findItem(list, item.id) ? list.map((each) => (each.id === item.id ? item : each)) : [...list, item];

export function withoutItems<Each extends Item>(list: readonly Each[], doomed: readonly Each[]): Each[] {
  const seen = new Map(doomed.map((item) => [item.id, item]));
  for (const item of list) if (seen.has(item.id)) expectUnchanged(item, seen.get(item.id));
  return list.filter(({ id }) => !seen.has(id));
}
