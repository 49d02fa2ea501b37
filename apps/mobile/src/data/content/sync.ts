import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { onConnectivityChange } from '../connectivity';
import type { SyncOutcome } from './runSync';

export type SyncState = SyncOutcome | 'syncing';

const listeners = new Set<() => void>();
// A sync follows every start, so until it has ended an empty list is not yet known to be empty.
let state: SyncState = 'syncing';
let queue: Promise<unknown> = Promise.resolve();

function setState(next: SyncState): void {
  state = next;
  listeners.forEach((listener) => listener());
}

/** One sync at a time, so that a slow old reply never replaces a newer one. */
function sync(force: boolean): Promise<SyncOutcome> {
  const outcome = queue.then(async () => {
    setState('syncing');
    const result = await import('./runSync').then(({ runSync }) => runSync(force)).catch(() => 'unavailable' as const);
    setState(result);
    return result;
  });
  queue = outcome;
  return outcome;
}

/** Fetches everything, however recently it was fetched. Never rejects. */
export const refreshContent = (): Promise<SyncOutcome> => sync(true);

/** Fetches what is due now, and again whenever the connection or the app comes back. Returns how to stop. */
export function startContentSync(): () => void {
  const syncIf = (condition: boolean): void => void (condition && sync(false));
  void sync(false);
  const stopWatching = onConnectivityChange((online) => syncIf(online));
  const appState = AppState.addEventListener('change', (status) => syncIf(status === 'active'));
  return () => {
    stopWatching();
    appState.remove();
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSyncState = (): SyncState => useSyncExternalStore(subscribe, () => state);
