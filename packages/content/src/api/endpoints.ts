import * as v from 'valibot';
import { AuthoredContentSchema, type Content, LIMITS } from '../documents';
import { type ChangeCounts } from './differences';

/** The author's API. Bodies are JSON, and a failure answers with an `ErrorReply`. */
export const API_PATHS = {
  /** GET → SessionReply. POST SignInRequest → SessionReply. DELETE signs out → SessionReply. */
  session: '/api/session',
  /** POST SetupRequest → SessionReply. The token comes from the printed link, `/console/#setup=<token>`. */
  setup: '/api/setup',
  /** PUT PasswordRequest → SessionReply. Ends every other session. */
  password: '/api/password',
  /** GET → Draft. PUT SaveRequest → Draft. */
  draft: '/api/draft',
  /** GET → ReleaseSummary[], newest first. POST PublishRequest → Draft. GET `${releases}/7` → Release. */
  releases: '/api/releases',
  /** POST RestoreRequest → Draft. */
  restore: '/api/restore',
  /** POST the file's bytes as the body → UploadReply. */
  videos: '/api/videos',
} as const;

export const CONSOLE_PATH = '/console/';
export const SETUP_PARAMETER = 'setup';

const TypedPasswordSchema = v.pipe(v.string(), v.normalize('NFC'));

export const NewPasswordSchema = v.pipe(
  TypedPasswordSchema,
  v.minLength(LIMITS.passwordMinLength),
  v.maxLength(LIMITS.passwordMaxLength),
);

export const SignInRequestSchema = v.object({ password: TypedPasswordSchema });
export const SetupRequestSchema = v.object({ token: v.string(), password: TypedPasswordSchema });
export const PasswordRequestSchema = v.object({ current: TypedPasswordSchema, password: TypedPasswordSchema });

/** A document that is left out stays as it is. */
export const SaveRequestSchema = v.object({ revision: v.string(), changes: v.partial(AuthoredContentSchema) });

export const PublishRequestSchema = v.object({
  revision: v.string(),
  note: v.optional(v.pipe(v.string(), v.trim(), v.maxLength(LIMITS.noteLength, 'tooLong')), ''),
});

/** Publishes a copy of an earlier release. `resetDraft` also replaces the draft, with its unpublished changes. */
export const RestoreRequestSchema = v.object({
  revision: v.string(),
  release: v.pipe(v.number(), v.safeInteger()),
  resetDraft: v.boolean(),
});

export type SignInRequest = v.InferInput<typeof SignInRequestSchema>;
export type SetupRequest = v.InferInput<typeof SetupRequestSchema>;
export type PasswordRequest = v.InferInput<typeof PasswordRequestSchema>;
export type SaveRequest = v.InferOutput<typeof SaveRequestSchema>;
export type PublishRequest = v.InferInput<typeof PublishRequestSchema>;
export type RestoreRequest = v.InferInput<typeof RestoreRequestSchema>;

export interface SessionReply {
  readonly state: 'needsSetup' | 'signedOut' | 'signedIn';
}

export interface ReleaseSummary {
  /** Counts from 1, the starter content. The highest is live. */
  readonly number: number;
  readonly publishedAt: string;
  readonly note: string;
  readonly restoredFrom: number | null;
  readonly exercises: number;
  readonly topics: number;
  /** Against the release before it. */
  readonly changes: ChangeCounts;
}

export interface Release extends ReleaseSummary {
  readonly content: Content;
}

export interface Draft {
  /** Goes back with the next write, which fails with `conflict` if anyone has saved, published or restored since. */
  readonly revision: string;
  /** With the answers and versions that publishing would give. */
  readonly content: Content;
  readonly live: Release;
}

export interface UploadReply {
  /** For a topic's `videoUrl`. */
  readonly videoUrl: string;
  readonly bytes: number;
}
