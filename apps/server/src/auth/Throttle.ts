import { Refused } from '../errors';

const WINDOW_MS = 15 * 60 * 1000;
const PER_CLIENT = 5;
/** Bounds guessing from many addresses, and this list's memory. */
const IN_ALL = 100;

interface Attempt {
  readonly client: string;
  readonly at: number;
}

/** Limits wrong passwords. An attempt counts from its start, so that parallel ones gain nothing. */
export class Throttle {
  private attempts: Attempt[] = [];

  async attempt<Result>(client: string, check: () => Promise<Result>): Promise<Result> {
    const now = Date.now();
    this.attempts = this.attempts.filter(({ at }) => at <= now && now - at < WINDOW_MS);
    const own = this.attempts.filter((attempt) => attempt.client === client);
    const blocking = own.at(-PER_CLIENT) ?? this.attempts.at(-IN_ALL);
    if (blocking) {
      throw new Refused({ code: 'throttled', retryAfterSeconds: Math.ceil((blocking.at + WINDOW_MS - now) / 1000) });
    }
    this.attempts.push({ client, at: now });
    const result = await check();
    this.attempts = this.attempts.filter((attempt) => attempt.client !== client);
    return result;
  }
}
