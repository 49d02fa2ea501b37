export * from './drawing';
export * from './lines';
