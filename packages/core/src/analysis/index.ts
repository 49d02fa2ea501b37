export * from './analyse';
export * from './methods';
