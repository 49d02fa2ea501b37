import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { NewPasswordSchema } from '@curve-sketch/content/api';
import * as v from 'valibot';
import { Refused } from '../errors';

/** Stored with each hash, so that it can be raised later. One check takes 32 MB. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

export const PasswordHashSchema = v.object({
  scrypt: v.object({ N: v.number(), r: v.number(), p: v.number() }),
  salt: v.string(),
  hash: v.pipe(v.string(), v.hexadecimal(), v.length(2 * KEY_BYTES)),
});
export type PasswordHash = v.InferOutput<typeof PasswordHashSchema>;

const derive = (password: string, salt: string, cost: PasswordHash['scrypt']): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    const options = { ...cost, maxmem: 256 * cost.N * cost.r };
    scrypt(password, salt, KEY_BYTES, options, (error, key) => (error ? reject(error) : resolve(key)));
  });

export async function hashNewPassword(password: string): Promise<PasswordHash> {
  if (!v.is(NewPasswordSchema, password)) throw new Refused({ code: 'weakPassword' });
  const salt = randomBytes(16).toString('hex');
  return { scrypt: COST, salt, hash: (await derive(password, salt, COST)).toString('hex') };
}

export const passwordMatches = async (password: string, stored: PasswordHash): Promise<boolean> =>
  timingSafeEqual(await derive(password, stored.salt, stored.scrypt), Buffer.from(stored.hash, 'hex'));
