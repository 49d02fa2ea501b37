import { useEffect, useState } from 'react';
import type { Observable, Subscription } from 'rxjs';
import { type Database } from './collections';
import { getDatabase } from './getDatabase';

export type Live<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly value: Value }
  | { readonly status: 'failed'; readonly retry: () => void };

export type LiveQuery<Value> = (database: Database) => Observable<Value>;

/**
 * Follows a reactive query. `query` must keep its identity (a constant, or `useCallback`).
 * When it changes, the old value stays until the new one is there, so a list that grows by a page does not flicker.
 */
export function useLiveQuery<Value>(query: LiveQuery<Value>): Live<Value> {
  const [live, setLive] = useState<Live<Value>>({ status: 'loading' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let subscription: Subscription | undefined;
    let isCurrent = true;
    const fail = (error: unknown): void => {
      console.warn('The database could not be read.', error);
      if (isCurrent) setLive({ status: 'failed', retry: () => setTries((count) => count + 1) });
    };
    getDatabase()
      .then((database) => {
        if (!isCurrent) return;
        subscription = query(database).subscribe({ next: (value) => setLive({ status: 'ready', value }), error: fail });
      })
      .catch(fail);
    return () => {
      isCurrent = false;
      subscription?.unsubscribe();
    };
  }, [query, tries]);

  return live;
}
