export { StorageFailure } from './StorageFailure';
export { useRefresh } from './useRefresh';
