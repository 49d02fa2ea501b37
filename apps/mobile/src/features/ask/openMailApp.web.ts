import type { MailOutcome } from './openMailApp';
import { type Mail, mailtoLink } from './question';

/** A browser never tells whether a mail app took the link. */
export async function openMailApp(mail: Mail, address: string): Promise<MailOutcome> {
  location.assign(mailtoLink(mail, address));
  return 'opened';
}
