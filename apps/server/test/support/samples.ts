import { type ExerciseTask, type Topic } from '@curve-sketch/content/documents';

/** x³ − 6x² + 11x − 6, with the zeros 1, 2 and 3. */
export const task = (changes: Partial<ExerciseTask> = {}): ExerciseTask => ({
  id: 'own',
  difficulty: 'easy',
  a: 1,
  b: -6,
  c: 11,
  d: -6,
  taskType: 'zeros',
  ...changes,
});

export const manyTasks = (count: number): ExerciseTask[] =>
  Array.from({ length: count }, (_, index) => task({ id: `many-${index}`, c: index % 97, d: index % 991 }));

export const topic = (changes: Partial<Topic> = {}): Topic => ({
  id: 'own',
  title: 'Nullstellen',
  textMarkdown: 'Löse $f(x) = 0$.',
  videoUrl: null,
  order: 1,
  language: 'de',
  ...changes,
});

/** Starts as a file of the MP4 family does, with the given brand, and goes on with a pattern. */
export function mp4(size = 20_000, brand = 'isom'): Buffer {
  const bytes = Buffer.alloc(size, 'abcdefghijklmnopqrstuvw');
  bytes.write(`\0\0\0\x18ftyp${brand}\0\0\0\0isommp41`, 'latin1');
  return bytes;
}
