import type { Content, ContentKey } from '@curve-sketch/content/documents';
import type { LiveQuery } from '../database';
import { mapped } from '../database/mapped';

/** Follows one document, and parses it once however many screens ask. */
export function contentQuery<Key extends ContentKey>(key: Key): LiveQuery<Content[Key] | null> {
  let parsed: { readonly json: string; readonly value: Content[Key] } | undefined;
  return (database) =>
    mapped(database.cachedContent.findOne(key).$, (stored) => {
      if (!stored) return null;
      if (parsed?.json !== stored.json) parsed = { json: stored.json, value: JSON.parse(stored.json) as Content[Key] };
      return parsed.value;
    });
}
