import { DatabaseSync } from 'node:sqlite';
import { type Database } from '../../src/data/database/collections';
import { createDatabase } from '../../src/data/database/create';
import { type SqlConnection, type SqlValue } from '../../src/data/database/sqlite/connection';
import { getSqliteStorage } from '../../src/data/database/sqlite/storage';

/** Node's SQLite behind the calls that the storage makes, for code that runs without React Native. */
export function connect(file = ':memory:'): SqlConnection & { close(): void } {
  const sqlite = new DatabaseSync(file);
  return {
    execSync: (source) => sqlite.exec(source),
    runSync: (source, values) => sqlite.prepare(source).run(...values),
    getAllSync: <Row>(source: string, values: SqlValue[]) => sqlite.prepare(source).all(...values) as Row[],
    withTransactionSync(task) {
      sqlite.exec('BEGIN');
      try {
        task();
        sqlite.exec('COMMIT');
      } finally {
        if (sqlite.isTransaction) sqlite.exec('ROLLBACK');
      }
    },
    close: () => sqlite.close(),
  };
}

export const openOn = (connection: SqlConnection, creators?: Parameters<typeof createDatabase>[1]): Promise<Database> =>
  createDatabase({ storage: getSqliteStorage(connection), multiInstance: false }, creators);
