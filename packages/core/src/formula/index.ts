export * from './build';
export * from './claim';
export { type Dialect, type Locale, listMark, pointLetter, withSeparator } from './dialect';
export * from './expression';
export { type Layout, printCell, printRows } from './printClaim';
export * from './tex';
export * from './text';
export * from './values';
