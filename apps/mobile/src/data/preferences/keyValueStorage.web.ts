export const readItem = (key: string): string | null => localStorage.getItem(key);

export const writeItem = (key: string, value: string): void => localStorage.setItem(key, value);

/** Tells of another tab's write. An event without a key means that the storage was cleared. */
export function onChangeElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key || event.key === null) listener();
  });
}
