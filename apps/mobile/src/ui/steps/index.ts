export { Findings, useSpokenFindings } from './Findings';
export { StepList } from './StepList';
export { spokenStep } from './spokenStep';
