import * as v from 'valibot';
import { LIMITS } from './limits';

/** The message of every rule in the schemas is one of these codes. */
export const PROBLEM_CODES = [
  'malformed',
  'badId',
  'duplicateId',
  'badFunction',
  'termDiffers',
  'wrongExpected',
  'titleMissing',
  'emptyTopic',
  'badVideoAddress',
  'videoMissing',
  'badContactAddress',
  'tooLong',
  'tooMany',
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

export const problem = (code: ProblemCode): string => code;

export const IdSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(LIMITS.idLength, problem('badId')),
  // eslint-disable-next-line no-control-regex -- control characters are what an id must not hold
  v.regex(/^[^\u0000-\u001f\u007f"]+$/, problem('badId')),
);

/** Empty until the author has published an address. */
export const ContactAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(LIMITS.contactLength, problem('tooLong')),
  v.check(
    (text) => text === '' || (text.length <= LIMITS.contactLength && v.EMAIL_REGEX.test(text)),
    problem('badContactAddress'),
  ),
);
