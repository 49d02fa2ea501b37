import { openDatabaseSync } from 'expo-sqlite';
import { type Database } from './collections';
import { createDatabase } from './create';
import { getSqliteStorage } from './sqlite/storage';

export const openDatabase = (): Promise<Database> =>
  createDatabase({ storage: getSqliteStorage(openDatabaseSync('curve-sketch.db')), multiInstance: false });
