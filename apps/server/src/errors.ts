import { type ApiFailure } from '@curve-sketch/content/api';

/** A request that the rules refuse. The API sends `failure` to the console. */
export class Refused extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.code);
  }
}

/** Something that whoever runs the command can put right. The message says how, and needs no stack trace. */
export class OperatorError extends Error {}

export const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof Error && 'code' in error && codes.includes(String(error.code));

/** For `.catch`: a file that is not there gives null, and every other failure stays one. */
export function nullIfMissing(error: unknown): null {
  if (hasCode(error, 'ENOENT', 'ENOTDIR', 'ENAMETOOLONG')) return null;
  throw error;
}
