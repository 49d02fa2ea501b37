import { METHODS } from '@curve-sketch/core/analysis';
import { CARDS, EXTRAS } from '@curve-sketch/core/steps';
import { LANGUAGES } from '@curve-sketch/language/catalogue';
import * as v from 'valibot';
import { IdSchema, problem } from './fields';
import { LIMITS } from './limits';

/** What a topic can explain, and so which step screen links to it. */
export const SUBJECTS = [...CARDS, ...EXTRAS, ...METHODS] as const;
export type Subject = (typeof SUBJECTS)[number];

/** An uploaded video is addressed relative to the backend, so that content can move to another host. */
export const isUploadedVideo = (videoUrl: string): boolean => /^videos\/[\w-]+\.(mp4|webm)$/.test(videoUrl);

const isWebAddress = (text: string): boolean => /^https?:\/\/[^\s/?#\\]+([/?#]\S*)?$/i.test(text);

/** Where a player finds a topic's video. `backend` is the address under which `content/` lies. */
export const videoAddress = (videoUrl: string, backend: string): string =>
  isUploadedVideo(videoUrl) ? `${backend.replace(/\/$/, '')}/${videoUrl}` : videoUrl;

export const VideoUrlSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(LIMITS.addressLength, problem('tooLong')),
  v.check((text) => isUploadedVideo(text) || isWebAddress(text), problem('badVideoAddress')),
);

export const TopicSchema = v.pipe(
  v.object({
    /** Unique across both languages. */
    id: IdSchema,
    title: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(problem('titleMissing')),
      v.maxLength(LIMITS.titleLength, problem('tooLong')),
    ),
    textMarkdown: v.pipe(v.string(), v.maxLength(LIMITS.textLength, problem('tooLong'))),
    videoUrl: v.nullish(VideoUrlSchema, null),
    order: v.pipe(v.number(), v.finite()),
    language: v.picklist(LANGUAGES),
    // A subject that only a later app knows costs the link, not the topic.
    explains: v.fallback(v.optional(v.picklist(SUBJECTS)), undefined),
  }),
  v.forward(
    v.check(({ textMarkdown, videoUrl }) => textMarkdown.trim() !== '' || videoUrl !== null, problem('emptyTopic')),
    ['textMarkdown'],
  ),
);
export type Topic = v.InferOutput<typeof TopicSchema>;
