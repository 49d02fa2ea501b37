export * from './names';
export * from './say';
export * from './transcript';
