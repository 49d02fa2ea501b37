export * from './analyse';
export * from './intervals';
export * from './lines';
export * from './methods';
export * from './newton';
export * from './newtonStarts';
