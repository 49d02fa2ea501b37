import { type Content, type Exercise, type Topic } from '../documents';

export interface Change<Value> {
  readonly before: Value;
  readonly after: Value;
}

export interface ListDifferences<Item> {
  readonly added: readonly Item[];
  readonly changed: readonly Change<Item>[];
  readonly removed: readonly Item[];
}

export interface Differences {
  readonly exercises: ListDifferences<Exercise>;
  /** Whether the exercises that both have stand in another order. Topics carry their order as a field. */
  readonly exercisesReordered: boolean;
  readonly topics: ListDifferences<Topic>;
  readonly contactAddress: Change<string> | null;
  readonly videoEnabled: Change<boolean> | null;
}

/** A new order, contact address or video flag each count as one change. */
export interface ChangeCounts {
  readonly added: number;
  readonly changed: number;
  readonly removed: number;
}

const canonical = (item: object): string => JSON.stringify(item, Object.keys(item).sort());
const idsOf = (items: readonly { id: string }[]): Set<string> => new Set(items.map(({ id }) => id));
const changeOf = <Value>(before: Value, after: Value): Change<Value> | null =>
  before === after ? null : { before, after };

function listDifferences<Item extends { id: string }>(earlier: Item[], later: Item[]): ListDifferences<Item> {
  const earlierById = new Map(earlier.map((item) => [item.id, item]));
  const laterIds = idsOf(later);
  return {
    added: later.filter(({ id }) => !earlierById.has(id)),
    changed: later.flatMap((after) => {
      const before = earlierById.get(after.id);
      return before && canonical(before) !== canonical(after) ? [{ before, after }] : [];
    }),
    removed: earlier.filter(({ id }) => !laterIds.has(id)),
  };
}

function isReordered(earlier: Exercise[], later: Exercise[]): boolean {
  const [earlierIds, laterIds] = [idsOf(earlier), idsOf(later)];
  const kept = earlier.filter(({ id }) => laterIds.has(id));
  return later.filter(({ id }) => earlierIds.has(id)).some(({ id }, index) => id !== kept[index]?.id);
}

export const differencesBetween = (before: Content, after: Content): Differences => ({
  exercises: listDifferences(before.exercises_v, after.exercises_v),
  exercisesReordered: isReordered(before.exercises_v, after.exercises_v),
  topics: listDifferences(before.explanations_v, after.explanations_v),
  contactAddress: changeOf(before.contact_address, after.contact_address),
  videoEnabled: changeOf(before.feature_video_enabled, after.feature_video_enabled),
});

export function countChanges({ exercises, topics, ...settings }: Differences): ChangeCounts {
  return {
    added: exercises.added.length + topics.added.length,
    changed: exercises.changed.length + topics.changed.length + Object.values(settings).filter(Boolean).length,
    removed: exercises.removed.length + topics.removed.length,
  };
}

export const hasChanges = ({ added, changed, removed }: ChangeCounts): boolean => added + changed + removed > 0;

export const contentDiffers = (before: Content, after: Content): boolean =>
  hasChanges(countChanges(differencesBetween(before, after)));
