import { useCallback, useMemo, useState } from 'react';
import { useLocale } from '../../ui';
import { EMPTY_ENTRY, type Entry, entryFor, type FieldName, readEntry, type Reading, withText } from './entry';

/** The function in the fields. */
export interface Draft extends Reading {
  readonly entry: Entry;
  readonly type: (field: FieldName, text: string) => void;
  /** Fills the fields from a term. Like `clear`, it keeps its identity while the student types. */
  readonly load: (term: string) => void;
  readonly clear: () => void;
}

/** `linkedTerm` fills the fields whenever it changes. */
export function useDraft(linkedTerm: string | undefined): Draft {
  const locale = useLocale();
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const load = useCallback((term: string) => setEntry(entryFor(term, locale)), [locale]);
  const clear = useCallback(() => setEntry(EMPTY_ENTRY), []);
  const type = useCallback(
    (field: FieldName, text: string) => setEntry((before) => withText(readEntry(before, locale), field, text)),
    [locale],
  );

  const [loadedTerm, setLoadedTerm] = useState<string>();
  if (linkedTerm !== loadedTerm) {
    setLoadedTerm(linkedTerm);
    if (linkedTerm !== undefined) load(linkedTerm);
  }

  return useMemo(() => ({ ...readEntry(entry, locale), entry, type, load, clear }), [entry, locale, type, load, clear]);
}
