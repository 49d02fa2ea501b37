import {
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  type EventBulk,
  getPrimaryFieldOfPrimaryKey,
  now,
  RXDB_VERSION,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { type SqlConnection } from './connection';
import { DocumentTable } from './table';

function createInstance<Doc>(
  connection: SqlConnection,
  params: RxStorageInstanceCreationParams<Doc, object>,
): RxStorageInstance<Doc, object, object> {
  ensureRxStorageInstanceParamsAreCorrect(params);
  const { databaseName, collectionName, schema, options } = params;
  const table = new DocumentTable(connection, `${databaseName}/${collectionName}/${schema.version}`, schema);
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const idOf = (document: RxDocumentData<Doc>): string => document[primaryKey] as string;
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, RxStorageDefaultCheckpoint>>();

  const instance: RxStorageInstance<Doc, object, object> = {
    databaseName,
    collectionName,
    schema,
    options,
    internals: {},
    async bulkWrite(rows, context) {
      const stored = table.byIds(rows.map((row) => idOf(row.document as RxDocumentData<Doc>)));
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } = categorizeBulkWriteRows(
        instance,
        primaryKey as Extract<keyof Doc, string>,
        new Map(stored.map((document) => [idOf(document), document])),
        rows,
        context,
      );
      table.put([...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document));
      if (newestRow && eventBulk.events.length > 0) {
        changes.next({ ...eventBulk, checkpoint: { id: idOf(newestRow.document), lwt: newestRow.document._meta.lwt } });
      }
      return { error: errors };
    },
    findDocumentsById: async (ids, withDeleted) => table.byIds(ids).filter(({ _deleted }) => withDeleted || !_deleted),
    query: async ({ query }) => ({ documents: table.find(query) }),
    count: async ({ query }) => table.count(query),
    getAttachmentData: () => Promise.reject(new Error('The SQLite storage keeps no attachments.')),
    changeStream: () => changes.asObservable(),
    async cleanup(minimumDeletedTime) {
      table.purgeDeletedBefore(now() - minimumDeletedTime);
      return true;
    },
    close: async () => changes.complete(),
    async remove() {
      table.drop();
      changes.complete();
    },
  };
  return instance;
}

/** RxDB's own storages for Expo are paid for, so phones use this one. A write resolves only once it is on the disk. */
export function getSqliteStorage(connection: SqlConnection): RxStorage<object, object> {
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return {
    name: 'curve-sketch-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: async (params) => createInstance(connection, params),
  };
}
