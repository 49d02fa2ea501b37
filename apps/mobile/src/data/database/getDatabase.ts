import { type Database } from './collections';

let opening: Promise<Database> | undefined;

/** Opens the database once. After a failure, the next call tries again. */
export function getDatabase(): Promise<Database> {
  opening ??= import('./open')
    .then(({ openDatabase }) => openDatabase())
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
