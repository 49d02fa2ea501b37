import { type ReactElement } from 'react';
import { Button } from '../Button';
import { useMessages } from '../locale';
import { messages } from '../messages';
import { createStore, useStore } from '../../store';
import { Text } from '../Text';
import { Dialog } from './Dialog';

interface Question {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly destructive?: boolean;
}

const pending = createStore<(Question & { readonly answer: (isConfirmed: boolean) => void }) | null>(null);

/** Asks before something that cannot be undone. `Alert.alert` would do nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  pending.get()?.answer(false);
  return new Promise((resolve) =>
    pending.set({
      ...question,
      answer(isConfirmed) {
        pending.set(null);
        resolve(isConfirmed);
      },
    }),
  );
}

export function ConfirmHost(): ReactElement | null {
  const t = useMessages(messages);
  const question = useStore(pending);
  if (!question) return null;
  const { title, message, confirmLabel, destructive, answer } = question;
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button kind="secondary" label={t('cancel')} testID="cancel" onPress={() => answer(false)} />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            testID="confirm"
            onPress={() => answer(true)}
          />
        </>
      }
    >
      {message ? <Text tone="quiet">{message}</Text> : null}
    </Dialog>
  );
}
