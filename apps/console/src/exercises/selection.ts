import { type Exercise } from '@curve-sketch/content/documents';
import { useMemo } from 'react';
import { createStore, useStore } from '../ui/store';

/** Outside the page, so that a choice for a worksheet survives a visit to the editor. */
const selectedIds = createStore<ReadonlySet<string>>(new Set());

export function setSelected(exercises: readonly Exercise[], isSelected: boolean): void {
  const ids = new Set(selectedIds.get());
  for (const { id } of exercises) {
    if (isSelected) ids.add(id);
    else ids.delete(id);
  }
  selectedIds.set(ids);
}

/** In the order in which they were ticked. */
export function useSelected(exercises: readonly Exercise[]): ReadonlySet<Exercise> {
  const ids = useStore(selectedIds);
  const byId = useMemo(() => new Map(exercises.map((exercise) => [exercise.id, exercise])), [exercises]);
  return useMemo(() => new Set([...ids].flatMap((id) => byId.get(id) ?? [])), [ids, byId]);
}
