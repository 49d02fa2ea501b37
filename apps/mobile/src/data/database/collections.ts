import type { RxCollection, RxCollectionCreator, RxDatabase } from 'rxdb/plugins/core';
import { cachedContent } from '../content/collection';
import { attempts, attemptSummary } from '../practice/collections';
import { savedFunctions } from '../saved/collection';

/** A changed schema needs a higher `version` and an entry in its `migrationStrategies`, or RxDB refuses to open. */
export const collections = { savedFunctions, cachedContent, attempts, attemptSummary };

type CollectionOf<Creator> = Creator extends RxCollectionCreator<infer Doc> ? RxCollection<Doc> : never;

export type Collections = { [Name in keyof typeof collections]: CollectionOf<(typeof collections)[Name]> };
export type Database = RxDatabase<Collections>;
