import { type Cubic } from '@curve-sketch/core/algebra';
import { definitionOf, toText } from '@curve-sketch/core/formula';
import { type Locale, type MessageValues, translate } from '@curve-sketch/language/catalogue';
import { messages } from './messages';

export const MESSAGE_LENGTH = { min: 10, max: 2000 } as const;
export const MAX_TOPIC_LENGTH = 120;

export interface Attachment {
  readonly cubic: Cubic;
  readonly step?: string;
}

export interface Question {
  readonly topic: string;
  readonly message: string;
  readonly attachment: Attachment | null;
}

export interface Mail {
  readonly subject: string;
  readonly body: string;
}

/** Counts an emoji once, and the space around the text not at all. */
export const lengthOf = (message: string): number => Array.from(message.trim()).length;

export function problemOf(message: string): 'tooShort' | 'tooLong' | null {
  const length = lengthOf(message);
  if (length < MESSAGE_LENGTH.min) return 'tooShort';
  return length > MESSAGE_LENGTH.max ? 'tooLong' : null;
}

const lines = (...all: readonly (string | null | undefined)[]): string => all.filter(Boolean).join('\n');

export function mailFor({ topic, message, attachment }: Question, locale: Locale): Mail {
  const t = (key: keyof typeof messages, values?: MessageValues): string =>
    translate(messages[key], locale.language, values);
  // A line break in a subject would start another header.
  const oneLineTopic = topic.replace(/\s+/g, ' ').trim();
  const attached =
    attachment &&
    lines(
      t('mailFunction', { formula: toText(definitionOf(attachment.cubic), locale) }),
      attachment.step && t('mailStep', { step: attachment.step }),
    );
  return {
    subject: oneLineTopic ? `${t('subject')}: ${oneLineTopic}` : t('subject'),
    body: attached ? `${message.trim()}\n\n${attached}` : message.trim(),
  };
}

/** The whole mail as one text, to paste into webmail. */
export function mailAsText({ subject, body }: Mail, address: string, { language }: Locale): string {
  const head = lines(
    address && translate(messages.mailTo, language, { address }),
    translate(messages.mailSubject, language, { subject }),
  );
  return `${head}\n\n${body}`;
}

export function mailtoLink({ subject, body }: Mail, address: string): string {
  const query = new URLSearchParams({ subject, body: body.replace(/\r?\n/g, '\r\n') }).toString();
  // Mail apps do not read a plus as a space.
  return `mailto:${address}?${query.replace(/\+/g, '%20')}`;
}
