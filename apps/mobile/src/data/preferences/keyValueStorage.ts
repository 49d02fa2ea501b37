import { Storage } from 'expo-sqlite/kv-store';

export const readItem = (key: string): string | null => Storage.getItemSync(key);

export const writeItem = (key: string, value: string): void => Storage.setItemSync(key, value);

/** On a phone, nothing but this process writes the storage. */
export const onChangeElsewhere: (key: string, listener: () => void) => void = () => undefined;
