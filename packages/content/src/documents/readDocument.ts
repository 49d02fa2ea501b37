import * as v from 'valibot';
import { type Content, type ContentKey } from './content';
import { ExerciseSchema } from './exercise';
import { ContactAddressSchema } from './fields';
import { LIMITS } from './limits';
import { TopicSchema } from './topic';

/** A document that is not `ok` must leave the stored copy alone. */
export type DocumentReading<Value> =
  | { readonly ok: true; readonly value: Value; readonly dropped: number }
  | { readonly ok: false; readonly reason: 'malformed' | 'tooMany' | 'allInvalid'; readonly dropped: number };

function* readValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  json: unknown,
): Generator<void, DocumentReading<Value>> {
  const result = v.safeParse(schema, json);
  yield;
  return result.success
    ? { ok: true, value: result.output, dropped: 0 }
    : { ok: false, reason: 'malformed', dropped: 0 };
}

function* readList<Item extends { id: string }>(
  schema: v.GenericSchema<unknown, Item>,
  limit: number,
  json: unknown,
): Generator<void, DocumentReading<Item[]>> {
  if (!Array.isArray(json)) return { ok: false, reason: 'malformed', dropped: 0 };
  if (json.length > limit) return { ok: false, reason: 'tooMany', dropped: 0 };
  const items = new Map<string, Item>();
  for (const candidate of json) {
    const result = v.safeParse(schema, candidate, { abortEarly: true });
    if (result.success && !items.has(result.output.id)) items.set(result.output.id, result.output);
    yield;
  }
  const dropped = json.length - items.size;
  if (items.size === 0 && dropped > 0) return { ok: false, reason: 'allInvalid', dropped };
  return { ok: true, value: Array.from(items.values()), dropped };
}

const readers: { [Key in ContentKey]: (json: unknown) => Generator<void, DocumentReading<Content[Key]>> } = {
  exercises_v: (json) => readList(ExerciseSchema, LIMITS.exercises, json),
  explanations_v: (json) => readList(TopicSchema, LIMITS.topics, json),
  contact_address: (json) => readValue(ContactAddressSchema, json),
  feature_video_enabled: (json) => readValue(v.boolean(), json),
};

/** `readDocument`, pausing after each item so that a long list need not freeze a screen. */
export const readDocumentInSteps = <Key extends ContentKey>(
  key: Key,
  json: unknown,
): Generator<void, DocumentReading<Content[Key]>> => readers[key](json);

/** Reads parsed JSON from a backend. Invalid items and repeated ids are dropped and counted; unknown fields are ignored. */
export function readDocument<Key extends ContentKey>(key: Key, json: unknown): DocumentReading<Content[Key]> {
  const steps = readDocumentInSteps(key, json);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
