import type { RxCollectionCreator } from 'rxdb/plugins/core';

/** One of the author's documents. Keeping it in a single row is what makes replacing it atomic. */
export interface CachedDocument {
  readonly key: string;
  /** The valid part of the document, as JSON. */
  readonly json: string;
  /** The backend's address, or empty for the bundled content. */
  readonly origin: string;
  readonly fetchedAt: number;
}

export const cachedContent: RxCollectionCreator<CachedDocument> = {
  schema: {
    version: 0,
    primaryKey: 'key',
    type: 'object',
    properties: {
      key: { type: 'string', maxLength: 40 },
      json: { type: 'string' },
      origin: { type: 'string' },
      fetchedAt: { type: 'number' },
    },
    required: ['key', 'json', 'origin', 'fetchedAt'],
  },
  migrationStrategies: {},
};
