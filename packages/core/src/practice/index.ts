export * from './expected';
export * from './task';
