import { parseTerm } from '@curve-sketch/core/input';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useContent } from '../../data/content';
import { useCurrentFunction } from '../../data/currentFunction';
import { type ScreenProps } from '../../navigation/routes';
import { Button, confirm, Field, Notice, Screen, showToast, useLocale, useMessages } from '../../ui';
import { AttachmentField } from './AttachmentField';
import { messages } from './messages';
import { openMailApp } from './openMailApp';
import { lengthOf, mailAsText, mailFor, MAX_TOPIC_LENGTH, MESSAGE_LENGTH, problemOf } from './question';
import { useDraft } from './useDraft';

export default function AskScreen({ route }: ScreenProps<'Ask'>): ReactElement {
  const { f, topic = '', step } = route.params ?? {};
  const t = useMessages(messages);
  const locale = useLocale();
  const draft = useDraft(String(topic));
  const current = useCurrentFunction();
  const contact = useContent('contact_address');
  const [isAttached, setAttached] = useState(f !== undefined);
  const [hasLeftMessage, setLeftMessage] = useState(false);

  const parsed = parseTerm(String(f ?? current ?? ''));
  const attachment = parsed.ok ? { cubic: parsed.value.cubic, step: step && String(step) } : null;
  const address = contact.status === 'ready' ? contact.value : null;
  const problem = problemOf(draft.message);
  const counts = { ...MESSAGE_LENGTH, count: lengthOf(draft.message) };
  // A message is short while it is being started, which is no mistake yet.
  const isWrong = problem === 'tooLong' || (problem === 'tooShort' && counts.count > 0 && hasLeftMessage);
  const mail = mailFor({ ...draft, attachment: isAttached ? attachment : null }, locale);

  const copy = async (): Promise<void> => {
    const isCopied = await setStringAsync(mailAsText(mail, address ?? '', locale)).catch(() => false);
    showToast(t(isCopied ? 'copied' : 'notCopied'));
  };
  const send = async (to: string): Promise<void> => {
    const outcome = await openMailApp(mail, to);
    if (outcome === 'noMailApp') showToast(t('noMailApp'), { label: t('copyMessage'), onPress: () => void copy() });
    if (outcome !== 'sent') return;
    draft.discard();
    showToast(t('sent'));
  };
  const discard = async (): Promise<void> => {
    if (await confirm({ title: t('discardQuestion'), confirmLabel: t('discardConfirm'), destructive: true }))
      draft.discard();
  };

  return (
    <Screen
      actions={
        <>
          <Button
            kind="secondary"
            icon={Copy}
            label={t('copy')}
            testID="ask-copy"
            disabled={counts.count === 0}
            onPress={() => void copy()}
          />
          <Button
            icon={Send}
            label={t('send')}
            testID="ask-send"
            disabled={problem !== null || !address}
            onPress={() => address && void send(address)}
          />
        </>
      }
    >
      {contact.status !== 'loading' && !address && (
        <Notice tone="quiet" testID="ask-recipient">
          {t(address === null ? 'addressNotLoaded' : 'noAddress')}
        </Notice>
      )}
      <Field
        label={t('topic')}
        placeholder={t('topicExample')}
        maxLength={MAX_TOPIC_LENGTH}
        testID="ask-topic"
        value={draft.topic}
        onChangeText={(text) => draft.write('topic', text)}
      />
      <Field
        multiline
        label={t('message')}
        placeholder={t('messageExample')}
        testID="ask-message"
        value={draft.message}
        onChangeText={(text) => draft.write('message', text)}
        onBlur={() => setLeftMessage(true)}
        hint={t(counts.count === 0 ? 'lengthRule' : (problem ?? 'length'), counts)}
        error={isWrong ? t(problem, counts) : undefined}
      />
      {!draft.isStored && <Notice tone="wrong">{t('draftNotStored')}</Notice>}
      <AttachmentField attachment={attachment} isAttached={isAttached} onChange={setAttached} />
      {address ? (
        <Notice tone="quiet" testID="ask-recipient">
          {t('recipient', { address })}
        </Notice>
      ) : null}
      {counts.count > 0 && (
        <Button kind="plain" label={t('discard')} testID="ask-discard" onPress={() => void discard()} />
      )}
    </Screen>
  );
}
