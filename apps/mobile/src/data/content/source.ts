import type { ContentKey } from '@curve-sketch/content/documents';

/** Where the author's documents come from. */
export interface ContentSource {
  /** Resolves to JSON that has not been validated, and rejects if there is none to be had. */
  get(key: ContentKey): Promise<unknown>;
}
