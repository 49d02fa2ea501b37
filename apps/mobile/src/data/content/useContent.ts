import type { Content, ContentKey } from '@curve-sketch/content/documents';
import { type Live, type LiveQuery, useLiveQuery } from '../database';
import { contentQuery } from './contentQuery';
import { useSyncState } from './sync';

const queries: { readonly [Key in ContentKey]: LiveQuery<Content[Key] | null> } = {
  exercises_v: contentQuery('exercises_v'),
  explanations_v: contentQuery('explanations_v'),
  contact_address: contentQuery('contact_address'),
  feature_video_enabled: contentQuery('feature_video_enabled'),
};

/** The stored copy of a document, or null if there has never been one. It keeps its identity until its content changes. */
export function useContent<Key extends ContentKey>(key: Key): Live<Content[Key] | null> {
  const stored = useLiveQuery<Content[Key] | null>(queries[key]);
  const isSyncing = useSyncState() === 'syncing';
  return stored.status === 'ready' && stored.value === null && isSyncing ? { status: 'loading' } : stored;
}
