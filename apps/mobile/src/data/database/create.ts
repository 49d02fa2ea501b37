import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  addRxPlugin,
  createRxDatabase,
  type RxCollection,
  type RxCollectionCreator,
  type RxDatabaseCreator,
} from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { firstValueFrom } from 'rxjs';
import { type Collections, collections, type Database } from './collections';

addRxPlugin(RxDBMigrationSchemaPlugin);

// RxDB's default needs crypto.subtle, which Hermes lacks, and so does a browser on a plain HTTP address.
async function hashFunction(input: unknown): Promise<string> {
  if (typeof input !== 'string') throw new TypeError('Only text is hashed: the database keeps no attachments.');
  return bytesToHex(sha256(utf8ToBytes(input)));
}

// RxDB's automatic migration takes an earlier run's stored failure for this run's, and so never recovers from one.
async function migrate(collection: RxCollection): Promise<void> {
  if (!(await collection.migrationNeeded())) return;
  const state = collection.getMigrationState();
  await state.startMigration();
  const { status, error } = await firstValueFrom(state.$);
  if (status !== 'DONE') throw new Error(`Migrating ${collection.name} failed: ${error?.message ?? status}`);
}

/** Resolves once every collection has been migrated to its schema. */
export async function createDatabase(
  platform: Pick<RxDatabaseCreator, 'storage' | 'multiInstance'>,
  creators: Record<keyof Collections, RxCollectionCreator> = collections,
): Promise<Database> {
  const database = await createRxDatabase<Collections>({ ...platform, name: 'curve-sketch', hashFunction });
  try {
    const manual = Object.entries(creators).map(([name, creator]) => [name, { ...creator, autoMigrate: false }]);
    const added = await database.addCollections(Object.fromEntries(manual) as typeof creators);
    for (const collection of Object.values<RxCollection>(added)) await migrate(collection);
    return database;
  } catch (error) {
    // Frees the name for another try.
    await database.close();
    throw error;
  }
}
