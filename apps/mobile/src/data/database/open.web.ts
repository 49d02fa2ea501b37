import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { first } from 'rxjs';
import { type Database } from './collections';
import { createDatabase } from './create';

export async function openDatabase(): Promise<Database> {
  const storage = getRxStorageDexie({ chromeTransactionDurability: 'strict' });
  const database = await createDatabase({ storage, multiInstance: true });
  // Firefox puts the question to the student, so it waits until there is work of theirs to keep.
  // On a plain HTTP address there is no `navigator.storage`.
  database.$.pipe(first(({ collectionName }) => collectionName !== database.cachedContent.name, null)).subscribe(
    () => void navigator.storage?.persist(),
  );
  return database;
}
