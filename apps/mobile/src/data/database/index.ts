// Nothing here imports RxDB itself: it loads behind the first screen, when the database is first asked for.
export { type Database } from './collections';
export { getDatabase } from './getDatabase';
export { newId } from './newId';
export { type Live, type LiveQuery, useLiveQuery } from './useLiveQuery';
export { mapped } from './mapped';
