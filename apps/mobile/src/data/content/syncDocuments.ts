import { CONTENT_KEYS, type ContentKey, readDocumentInSteps } from '@curve-sketch/content/documents';
import { type Database } from '../database/collections';
import { type CachedDocument } from './collection';
import { type ContentSource } from './source';

const FETCH_INTERVAL_MS = 12 * 60 * 60 * 1000;
const WORK_SLICE_MS = 12;

export interface SyncRequest {
  readonly source: ContentSource;
  /** Names the source. A copy that came from another one is always due. */
  readonly origin: string;
  /** Fetches even what was fetched within the last 12 hours. */
  readonly force: boolean;
}

export type KeyOutcome = 'fresh' | 'fetched' | 'unavailable' | 'notStored';

function isFresh({ origin, fetchedAt }: CachedDocument, request: SyncRequest): boolean {
  // A negative age means that the clock was set back.
  const age = Date.now() - fetchedAt;
  return origin === request.origin && age >= 0 && age < FETCH_INTERVAL_MS;
}

/** Checking thousands of answer keys takes seconds on a phone, so the screen gets a turn in between. */
async function withPauses<Result>(steps: Generator<void, Result>): Promise<Result> {
  let sliceStart = performance.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (performance.now() - sliceStart < WORK_SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  }
}

async function fetchValidJson(source: ContentSource, key: ContentKey): Promise<string> {
  const reading = await withPauses(readDocumentInSteps(key, await source.get(key)));
  if (reading.dropped > 0) console.warn(`Content ${key}: dropped ${reading.dropped} invalid item(s).`);
  if (!reading.ok) throw new Error(`The document was refused (${reading.reason}).`);
  return JSON.stringify(reading.value);
}

async function syncKey({ cachedContent }: Database, key: ContentKey, request: SyncRequest): Promise<KeyOutcome> {
  let json: string | undefined;
  try {
    const stored = await cachedContent.findOne(key).exec();
    if (stored && !request.force && isFresh(stored, request)) return 'fresh';
    json = await fetchValidJson(request.source, key);
    await cachedContent.upsert({ key, json, origin: request.origin, fetchedAt: Date.now() });
    return 'fetched';
  } catch (error) {
    console.warn(`Content ${key}: keeping the stored copy. ${String(error)}`);
    return json === undefined ? 'unavailable' : 'notStored';
  }
}

/** Replaces each document on its own, so one that fails neither harms its stored copy nor holds back the others. */
export const syncDocuments = (database: Database, request: SyncRequest): Promise<KeyOutcome[]> =>
  Promise.all(CONTENT_KEYS.map((key) => syncKey(database, key, request)));
