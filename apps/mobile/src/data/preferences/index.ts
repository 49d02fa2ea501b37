import { onChangeElsewhere, readItem, writeItem } from './keyValueStorage';

/** A small text that is remembered on the device, and can be read at once without the database. */
export interface Preference {
  get(): string | null;
  /** Always takes effect for this run. Returns whether the device has also remembered it. */
  set(value: string): boolean;
  subscribe(listener: () => void): () => void;
}

export function createPreference(name: string): Preference {
  const key = `curve-sketch.${name}`;
  const listeners = new Set<() => void>();
  const read = (): string | null => {
    try {
      return readItem(key);
    } catch {
      return null;
    }
  };
  let current = read();
  const change = (value: string | null): void => {
    current = value;
    listeners.forEach((listener) => listener());
  };
  onChangeElsewhere(key, () => change(read()));

  return {
    get: () => current,
    set(value) {
      change(value);
      try {
        writeItem(key, value);
        return true;
      } catch {
        return false;
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
