export { nextExerciseId } from './ids';
export { excerpt, type ImportProblem, importProblemText } from './problems';
export * from './readExercises';
export * from './writeExercises';
