import { type ApiFailure, type ErrorCode, type ErrorReply } from '@curve-sketch/content/api';

/** The server answered, and said no. */
export class Refused extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.code);
  }
}

/** No answer came, or it came from something in between, such as a proxy's error page. */
export class Unreachable extends Error {}

/** Saving would overwrite what another tab saved after this one started editing. */
export class ChangedElsewhere extends Refused {
  constructor() {
    super({ code: 'conflict' });
  }
}

export const isRefusal = (error: unknown, code: ErrorCode): boolean =>
  error instanceof Refused && error.failure.code === code;

/** The body of a successful reply. `body` is null where it was not JSON. */
export function accepted<Reply>(status: number, body: unknown): Reply {
  if (status < 300 && body !== null) return body as Reply;
  const failure = (body as Partial<ErrorReply> | null)?.error;
  throw failure?.code ? new Refused(failure) : new Unreachable();
}
