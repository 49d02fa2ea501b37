import * as v from 'valibot';
import { ExerciseSchema, ExerciseTaskSchema } from './exercise';
import { ContactAddressSchema, problem, PROBLEM_CODES, type ProblemCode } from './fields';
import { LIMITS } from './limits';
import { TopicSchema } from './topic';

export const CONTENT_KEYS = ['exercises_v', 'explanations_v', 'contact_address', 'feature_video_enabled'] as const;
export type ContentKey = (typeof CONTENT_KEYS)[number];

function listOf<Item extends { id: string }>(
  item: v.GenericSchema<unknown, Item>,
  limit: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    // Counted first, so that an endless list is refused before any item is analysed.
    v.custom<unknown>((list) => !Array.isArray(list) || list.length <= limit, problem('tooMany')),
    v.array(item),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const seen = new Set<string>();
      dataset.value.forEach((value, key, input) => {
        const path: [v.ArrayPathItem] = [{ type: 'array', origin: 'value', input, key, value }];
        if (seen.has(value.id)) addIssue({ message: problem('duplicateId'), path });
        seen.add(value.id);
      });
    }),
  );
}

/** The four documents, strictly: one bad item fails the whole. The app reads with `readDocument` instead. */
export const ContentSchema = v.object({
  exercises_v: listOf(ExerciseSchema, LIMITS.exercises),
  explanations_v: listOf(TopicSchema, LIMITS.topics),
  contact_address: ContactAddressSchema,
  feature_video_enabled: v.boolean(),
});
export type Content = v.InferOutput<typeof ContentSchema>;

/** The four documents as the author writes them: exercises have no answers and no version yet. */
export const AuthoredContentSchema = v.object({
  ...ContentSchema.entries,
  exercises_v: listOf(ExerciseTaskSchema, LIMITS.exercises),
});
export type AuthoredContent = v.InferOutput<typeof AuthoredContentSchema>;

/** `path` leads to the offending value, such as `['explanations_v', 3, 'title']`. */
export interface Problem {
  readonly code: ProblemCode;
  readonly path: readonly (string | number)[];
}

export const problemsOf = (issues: readonly v.BaseIssue<unknown>[]): Problem[] =>
  issues.map(({ message, path = [] }) => ({
    code: PROBLEM_CODES.find((code) => code === message) ?? 'malformed',
    path: path.map(({ key }) => (typeof key === 'number' ? key : String(key))),
  }));
