export { expectedFor, matchesExpected } from './expected';
export * from './generator';
export * from './marking';
export { type Diagnosis, type DiagnosisCode, isMistake, type Mistake, MISTAKES } from './mistakes';
export * from './nextTask';
export * from './progress';
export * from './task';
export * from './hints';
export { questionForStep } from './marking/step';
