import { useEffect, useState } from 'react';
import { type Database } from './collections';
import { getDatabase } from './getDatabase';
import { type Stream } from './mapped';

export type Live<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly value: Value }
  | { readonly status: 'failed'; readonly retry: () => void };

export type LiveQuery<Value> = (database: Database) => Stream<Value>;

// A screen that opens again shows the last value on its first frame.
const latest = new WeakMap<LiveQuery<unknown>, Live<unknown>>();

/**
 * Follows a reactive query. `query` must keep its identity (a constant, or `useCallback`).
 * When it changes, the old value stays until the new one is there, so a list that grows by a page does not flicker.
 */
export function useLiveQuery<Value>(query: LiveQuery<Value>): Live<Value> {
  const [live, setLive] = useState((latest.get(query) ?? { status: 'loading' }) as Live<Value>);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let subscription: { unsubscribe(): void } | undefined;
    let isCurrent = true;
    const fail = (error: unknown): void => {
      console.warn('The database could not be read.', error);
      if (isCurrent) setLive({ status: 'failed', retry: () => setTries((count) => count + 1) });
    };
    const next = (value: Value): void => {
      const ready = { status: 'ready', value } as const;
      latest.set(query, ready);
      setLive(ready);
    };
    getDatabase()
      .then((database) => {
        if (!isCurrent) return;
        subscription = query(database).subscribe({ next, error: fail });
      })
      .catch(fail);
    return () => {
      isCurrent = false;
      subscription?.unsubscribe();
    };
  }, [query, tries]);

  return live;
}
