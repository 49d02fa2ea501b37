import {
  fillWithDefaultSettings,
  getPrimaryKeyOfInternalDocument,
  getRxReplicationMetaInstanceSchema,
  INTERNAL_CONTEXT_MIGRATION_STATUS,
  type RxCollectionCreator,
} from 'rxdb/plugins/core';
import { type Database } from './collections';

async function removeCheckpoints(database: Database, name: string, { schema }: RxCollectionCreator): Promise<void> {
  for (let version = 0; version < schema.version; version++) {
    const checkpoints = await database.storage.createStorageInstance({
      databaseName: database.name,
      collectionName: `rx-migration-state-meta-${name}-${version}`,
      databaseInstanceToken: database.token,
      multiInstance: database.multiInstance,
      options: {},
      schema: getRxReplicationMetaInstanceSchema(fillWithDefaultSettings({ ...schema, version }), false),
      devMode: false,
    });
    await checkpoints.remove();
  }
}

/**
 * Makes a migration that failed start from the first row. Left alone, RxDB takes the stored failure for the new run's,
 * and its checkpoint lies beyond the rows that failed, which would be lost.
 */
export async function resetFailedMigrations(
  database: Database,
  creators: Record<string, RxCollectionCreator>,
): Promise<void> {
  for (const [name, creator] of Object.entries(creators)) {
    if (creator.schema.version === 0) continue;
    const id = getPrimaryKeyOfInternalDocument(
      `${name}-v-${creator.schema.version}`,
      INTERNAL_CONTEXT_MIGRATION_STATUS,
    );
    const [previous] = await database.internalStore.findDocumentsById([id], false);
    if (previous?.data.status !== 'ERROR') continue;
    await removeCheckpoints(database, name, creator);
    const document = { ...previous, data: { ...previous.data, status: 'RUNNING' } };
    await database.internalStore.bulkWrite([{ previous, document }], 'restart-migration');
  }
}
