export { expectedFor, matchesExpected } from './expected';
export * from './generator';
export * from './task';
