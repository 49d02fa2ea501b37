import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';
import { type Mail, mailtoLink } from './question';

export type MailOutcome = 'sent' | 'opened' | 'noMailApp';

export async function openMailApp(mail: Mail, address: string): Promise<MailOutcome> {
  try {
    if (await isAvailableAsync()) {
      const { status } = await composeAsync({ ...mail, recipients: [address] });
      // Android reports "sent" even for a mail that was abandoned.
      return Platform.OS === 'ios' && status === MailComposerStatus.SENT ? 'sent' : 'opened';
    }
    // On iOS the composer knows only Apple's Mail, while a link also reaches other mail apps.
    await Linking.openURL(mailtoLink(mail, address));
    return 'opened';
  } catch {
    return 'noMailApp';
  }
}
