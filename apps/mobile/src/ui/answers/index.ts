export { DiagnosisNote } from './DiagnosisNote';
export { messages as answerMessages } from './messages';
export { PartAnswer } from './PartAnswer';
export { useAnnounceMarking } from './useAnnounceMarking';
export { default as StepAnswerForm } from './StepAnswerForm';
