import { type Problem } from '../documents';

export const ERROR_STATUS = {
  invalid: 422,
  weakPassword: 422,
  nothingToPublish: 422,
  tooManyVideos: 422,
  notSignedIn: 401,
  wrongPassword: 403,
  badSetupLink: 403,
  foreignOrigin: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  notAVideo: 415,
  throttled: 429,
  serverError: 500,
  diskFull: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ApiFailure {
  readonly code: ErrorCode;
  /** With `invalid`. Paths start at the document's key. */
  readonly problems?: readonly Problem[];
  /** With `throttled`. */
  readonly retryAfterSeconds?: number;
}

export interface ErrorReply {
  readonly error: ApiFailure;
}
