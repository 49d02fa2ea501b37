import { createStore, useStore } from '../store';

/** The term that the student last had analysed, which a question to the author can attach. */
export const currentFunction = createStore<string | null>(null);

export const useCurrentFunction = (): string | null => useStore(currentFunction);
