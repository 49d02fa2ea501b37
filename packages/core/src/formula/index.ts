export * from './claim';
export * from './expression';
