import { type ListDifferences } from '@curve-sketch/content/api';
import { type ReactNode } from 'react';
import { useMessages } from './language';
import { common } from './messages';

export type ChangeKind = keyof ListDifferences<unknown>;

/** By id, for the items of the draft that students do not have yet. */
export const changeKinds = ({ added, changed }: ListDifferences<{ id: string }>): Map<string, ChangeKind> =>
  new Map([
    ...added.map(({ id }) => [id, 'added'] as const),
    ...changed.map(({ after }) => [after.id, 'changed'] as const),
  ]);

export function ChangeTag({ kind }: { kind: ChangeKind | undefined }): ReactNode {
  const t = useMessages(common);
  return kind && <span className={`tag ${kind}`}>{t(kind)}</span>;
}
