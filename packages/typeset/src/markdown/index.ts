export * from './parse';
export * from './tree';
