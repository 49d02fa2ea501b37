export * from './content';
export * from './exercise';
export { ContactAddressSchema, IdSchema, type ProblemCode } from './fields';
export * from './limits';
export * from './readDocument';
export * from './topic';
