import { isOnline } from '../connectivity';
import { getDatabase } from '../database/getDatabase';
import { backendAddress } from './backendAddress';
import { httpSource } from './httpSource';
import { syncDocuments, type SyncRequest } from './syncDocuments';

export type SyncOutcome = 'upToDate' | 'offline' | 'unavailable' | 'notStored';

async function requestFor(force: boolean): Promise<SyncRequest> {
  if (backendAddress !== null) return { source: httpSource(backendAddress), origin: backendAddress, force };
  // An update of the app may bring new content, which should not wait for 12 hours.
  return { source: (await import('./bundledSource')).bundledSource, origin: '', force: true };
}

export async function runSync(force: boolean): Promise<SyncOutcome> {
  if (backendAddress !== null && !(await isOnline())) return 'offline';
  const database = await getDatabase().catch(() => null);
  if (!database) return 'notStored';
  const outcomes = await syncDocuments(database, await requestFor(force));
  return outcomes.find((outcome) => outcome === 'notStored' || outcome === 'unavailable') ?? 'upToDate';
}
