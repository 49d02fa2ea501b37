export * from './cubic';
export * from './polynomial';
export * from './zeros';
