export { MAX_LABEL_LENGTH, type SavedFunction } from './collection';
export * from './savedFunctions';
