export * from './diagnoses';
export * from './tasks';
