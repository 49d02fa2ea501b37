export * from './differences';
export * from './endpoints';
export * from './errors';
export * from './messages';
