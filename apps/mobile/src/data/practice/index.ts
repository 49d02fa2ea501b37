export * from './attempts';
export { type Status, type Statuses, statusOf, type Summary, useSummary } from './summary';
export { draftOf, keepDraft } from './drafts';
export { type AttemptedTask, taskKeyOf } from './task';
