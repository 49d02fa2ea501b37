import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';

/** The phone's disk. It outlives `jest.resetModules()`, as a real one outlives a restart of the app. */
interface Disk {
  readonly folder: string;
  readonly connections: DatabaseSync[];
}

const device = globalThis as { sqliteDisk?: Disk };
const disk = (device.sqliteDisk ??= { folder: mkdtempSync(join(tmpdir(), 'curve-sketch-')), connections: [] });

/** A fresh install. */
export function wipeDisk(): void {
  disk.connections.splice(0).forEach((connection) => connection.close());
  rmSync(disk.folder, { recursive: true, force: true });
}

/** Makes SQLite itself refuse every write, or take them again. */
export function refuseWrites(refuse: boolean): void {
  disk.connections.forEach((connection) => connection.exec(`PRAGMA query_only = ${refuse}`));
}

class NativeStatement {
  prepared!: StatementSync;
  private rows: unknown[] = [];

  runSync(_database: unknown, values: Record<string, SQLInputValue>) {
    this.prepared.setReturnArrays(true);
    const [firstRowValues = [], ...rest] = this.prepared.all(...Object.values(values));
    this.rows = rest;
    return { firstRowValues, lastInsertRowId: 0, changes: 0 };
  }
  stepSync = () => this.rows.shift();
  getAllSync = () => this.rows.splice(0);
  getColumnNamesSync = () => this.prepared.columns().map(({ name }) => name);
  finalizeSync = () => undefined;
}

class NativeDatabase {
  private readonly connection: DatabaseSync;

  constructor(path: string) {
    this.connection = new DatabaseSync(path);
    disk.connections.push(this.connection);
  }
  initSync = () => undefined;
  execSync = (source: string) => this.connection.exec(source);
  prepareSync = (statement: NativeStatement, source: string) => (statement.prepared = this.connection.prepare(source));
}

/** Stands in for the native half of expo-sqlite only: its JavaScript half and SQLite are the real ones. */
export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: disk.folder,
  ensureDatabasePathExistsSync: (path: string) => mkdirSync(dirname(path), { recursive: true }),
};
