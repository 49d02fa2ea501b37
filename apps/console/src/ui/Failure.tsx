import { failureText, problemText } from '@curve-sketch/content/api';
import { PROBLEM_CODES } from '@curve-sketch/content/documents';
import { type Language, translate } from '@curve-sketch/language/catalogue';
import { type ReactNode } from 'react';
import { Refused, Unreachable } from '../server/errors';
import { useLanguage } from './language';
import { common } from './messages';
import { Notice } from './Notice';

export function errorText(error: unknown, language: Language): string {
  if (!(error instanceof Refused)) {
    return translate(error instanceof Unreachable ? common.unreachable : common.unexpected, language);
  }
  const codes = [...new Set(error.failure.problems?.map(({ code }) => code))];
  return codes.map((code) => problemText(code, language)).join(' ') || failureText(error.failure, language);
}

/** The shared schemas give a problem's code as their message. */
export function fieldProblem(error: { message?: string } | undefined, language: Language): string | undefined {
  return error && problemText(PROBLEM_CODES.find((code) => code === error.message) ?? 'malformed', language);
}

export function Failure({ error }: { error: unknown }): ReactNode {
  const language = useLanguage();
  return error ? <Notice wrong>{errorText(error, language)}</Notice> : null;
}
