import { describe, expect, it } from 'vitest';
import { countChanges, differencesBetween, ERROR_STATUS, type ErrorCode, failureText } from '../src/api';
import { type Content, type Exercise, LIMITS, readDocument, type Topic, videoAddress } from '../src/documents';

const exercise: Exercise = {
  id: 'ex-014',
  difficulty: 'easy',
  a: 1,
  b: -6,
  c: 11,
  d: -6,
  taskType: 'zeros',
  expected: [1, 2, 3],
  version: 1,
};
const topic: Topic = { id: 't', title: 'Zeros', textMarkdown: 'Text', videoUrl: null, order: 1, language: 'en' };

describe('exercises', () => {
  it.each<[string, object]>([
    ['the zeros in another order', { expected: [3, 1, 2] }],
    ['a key that is 0.01 off', { expected: [1.01, 1.99, 3] }],
    ['a fraction, and a double zero twice', { a: '1/12', b: -1, c: 3, d: 0, expected: [0, 6, 6] }],
    ['the first derivative alone', { taskType: 'derivatives', expected: [3, -12, 11] }],
    ['no extrema', { b: 0, taskType: 'extrema', expected: [] }],
    ['its function in brackets', { term: '(x-1)(x-2)(x-3)' }],
  ])('may have %s', (_, changes) => {
    const item = { ...exercise, ...changes };
    expect(readDocument('exercises_v', [item])).toEqual({ ok: true, value: [item], dropped: 0 });
  });

  it.each<[string, object]>([
    ['a wrong key', { expected: [1, 2, 3.02] }],
    ['a missing zero', { expected: [1, 2] }],
    ['swapped limits', { taskType: 'infinity', expected: [1, -1] }],
    ['a = 0', { a: 0 }],
    ['a coefficient beyond 1000', { d: 1001, taskType: 'infinity', expected: [-1, 1] }],
    ['five decimals', { d: 0.00001, taskType: 'infinity', expected: [-1, 1] }],
    ['a term for another function', { term: 'x^3' }],
    ['an unknown task', { taskType: 'integral' }],
    ['no version', { version: undefined }],
    ['an id over two lines', { id: 'a\nb' }],
    ['an id that came before', { id: 'ex-014' }],
  ])('are dropped and counted for %s', (_, changes) => {
    const reading = readDocument('exercises_v', [exercise, { ...exercise, id: 'other', ...changes }]);
    expect(reading).toEqual({ ok: true, value: [exercise], dropped: 1 });
  });
});

describe('topics', () => {
  it('lose unknown fields and an unknown subject, and stay', () => {
    expect(readDocument('explanations_v', [{ ...topic, colour: 'red', explains: 'integral' }])).toEqual({
      ok: true,
      value: [topic],
      dropped: 0,
    });
  });

  it.each(['javascript:alert(1)', 'file:///video.mp4', '//example.org/a.mp4', 'videos/../author.json', 'https://', ''])(
    'are dropped for the video address "%s"',
    (videoUrl) => expect(readDocument('explanations_v', [topic, { ...topic, id: 'other', videoUrl }]).dropped).toBe(1),
  );

  it('need a text or a video', () => {
    const silent = { ...topic, textMarkdown: ' ' };
    expect(readDocument('explanations_v', [silent]).ok).toBe(false);
    expect(readDocument('explanations_v', [{ ...silent, videoUrl: 'videos/a.mp4' }]).ok).toBe(true);
  });

  it('find an upload at the backend, and any other video where it is', () => {
    expect(videoAddress('videos/a.mp4', 'https://example.org/maths/')).toBe('https://example.org/maths/videos/a.mp4');
    expect(videoAddress('https://example.com/a.mp4', 'https://example.org')).toBe('https://example.com/a.mp4');
  });
});

it.each([
  ['exercises_v', [], { ok: true, value: [] }],
  ['exercises_v', { items: [] }, { ok: false, reason: 'malformed' }],
  ['exercises_v', [null, 7], { ok: false, reason: 'allInvalid', dropped: 2 }],
  ['explanations_v', Array(LIMITS.topics + 1).fill(topic), { ok: false, reason: 'tooMany' }],
  ['contact_address', '', { ok: true, value: '' }],
  ['contact_address', 'author@example.org\nBcc: other@example.org', { ok: false }],
  ['feature_video_enabled', false, { ok: true, value: false }],
  ['feature_video_enabled', 'false', { ok: false }],
] as const)('judges a whole document (%s, case %#)', (key, json, reading) => {
  expect(readDocument(key, json)).toMatchObject(reading);
});

describe('differences', () => {
  const [second, third] = [
    { ...exercise, id: 'second' },
    { ...exercise, id: 'third' },
  ];
  const before: Content = {
    exercises_v: [exercise, second],
    explanations_v: [topic],
    contact_address: '',
    feature_video_enabled: true,
  };

  it('name what was added, changed and removed', () => {
    const harder: Exercise = { ...second, difficulty: 'hard' };
    const differences = differencesBetween(before, {
      ...before,
      exercises_v: [harder, third],
      feature_video_enabled: false,
    });
    expect(differences.exercises).toEqual({
      added: [third],
      changed: [{ before: second, after: harder }],
      removed: [exercise],
    });
    expect(countChanges(differences)).toEqual({ added: 1, changed: 2, removed: 1 });
  });

  it('see a new order of exercises, but not of fields', () => {
    const { id, ...rest } = topic;
    const after = {
      ...before,
      exercises_v: [second, exercise],
      explanations_v: [{ ...rest, id, explains: undefined }],
    };
    expect(differencesBetween(before, after)).toMatchObject({ exercisesReordered: true, topics: { changed: [] } });
  });
});

it('words every refusal with its numbers filled in', () => {
  for (const code of Object.keys(ERROR_STATUS) as ErrorCode[]) {
    for (const language of ['de', 'en'] as const) expect(failureText({ code }, language)).not.toMatch(/[{}]|NaN| {2}/);
  }
  expect(failureText({ code: 'throttled', retryAfterSeconds: 61 }, 'de')).toContain('in 2 Minuten');
});
