import { createHash, randomBytes } from 'node:crypto';
import * as v from 'valibot';

const MAX_TOKENS = 20;

/** Only hashes are kept, so a copy of the data folder signs nobody in. */
export const TokensSchema = v.array(v.object({ hash: v.string(), expiresAt: v.number() }));
export type Tokens = v.InferOutput<typeof TokensSchema>;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

const unexpired = (tokens: Tokens): Tokens => tokens.filter(({ expiresAt }) => expiresAt > Date.now());

export const newToken = (): string => randomBytes(32).toString('base64url');

export const withToken = (tokens: Tokens, token: string, seconds: number): Tokens =>
  [...unexpired(tokens), { hash: hashOf(token), expiresAt: Date.now() + 1000 * seconds }].slice(-MAX_TOKENS);

export const withoutToken = (tokens: Tokens, token: string): Tokens =>
  tokens.filter(({ hash }) => hash !== hashOf(token));

export const holdsToken = (tokens: Tokens, token: string): boolean =>
  unexpired(tokens).some(({ hash }) => hash === hashOf(token));
