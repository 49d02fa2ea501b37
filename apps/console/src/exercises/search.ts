import { type Exercise } from '@curve-sketch/content/documents';
import { typedFrom } from './edits';

export interface Filter {
  /** Each is empty to let every exercise through. */
  readonly search: string;
  readonly taskType: string;
  readonly difficulty: string;
}

/** Makes `0,5x³ − 2x` and `0.5x^3-2x` the same text. */
const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/f\(x\)\s*=|[\s^*·]/g, '')
    .replace(/[−–]/g, '-')
    .replaceAll(',', '.');

const searchTexts = new WeakMap<Exercise, string>();

function searchTextOf(exercise: Exercise): string {
  const text = searchTexts.get(exercise) ?? `${plain(exercise.id)} ${plain(typedFrom(exercise).term)}`;
  searchTexts.set(exercise, text);
  return text;
}

export function matching(exercises: readonly Exercise[], { search, taskType, difficulty }: Filter): Exercise[] {
  const wanted = plain(search);
  return exercises.filter(
    (exercise) =>
      (!taskType || exercise.taskType === taskType) &&
      (!difficulty || exercise.difficulty === difficulty) &&
      (!wanted || searchTextOf(exercise).includes(wanted)),
  );
}
