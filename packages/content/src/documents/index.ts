export * from './content';
export * from './exercise';
export { ContactAddressSchema, IdSchema, PROBLEM_CODES, type ProblemCode } from './fields';
export * from './limits';
export * from './readDocument';
export * from './topic';
