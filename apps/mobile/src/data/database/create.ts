import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { addRxPlugin, createRxDatabase, type RxCollectionCreator, type RxDatabaseCreator } from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { type Collections, collections, type Database } from './collections';
import { resetFailedMigrations } from './failedMigrations';

addRxPlugin(RxDBMigrationSchemaPlugin);

// RxDB's default needs crypto.subtle, which Hermes lacks, and so does a browser on a plain HTTP address.
async function hashFunction(input: unknown): Promise<string> {
  if (typeof input !== 'string') throw new TypeError('Only text is hashed: the database keeps no attachments.');
  return bytesToHex(sha256(utf8ToBytes(input)));
}

/** Resolves once every collection has been migrated to its schema. */
export async function createDatabase(
  platform: Pick<RxDatabaseCreator, 'storage' | 'multiInstance'>,
  creators: Record<keyof Collections, RxCollectionCreator> = collections,
): Promise<Database> {
  const database = await createRxDatabase<Collections>({ ...platform, name: 'curve-sketch', hashFunction });
  try {
    await resetFailedMigrations(database, creators);
    await database.addCollections(creators);
    return database;
  } catch (error) {
    // Frees the name for another try.
    await database.close();
    throw error;
  }
}
