import { API_PATHS, countChanges, hasChanges, type PublishRequest, type SaveRequest } from '@curve-sketch/content/api';
import { LIMITS } from '@curve-sketch/content/documents';
import { useMutation } from '@tanstack/react-query';
import { type FormEvent, type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { PATHS } from '../frame/paths';
import { useDraft, useUnpublished, writeDraft } from '../server/draft';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { TextField } from '../ui/Field';
import { useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { showToast } from '../ui/Toast';
import { UnsavedGuard } from '../ui/UnsavedGuard';
import { DifferenceList } from './DifferenceList';
import { messages } from './messages';

function DiscardAll({ onClose }: { onClose: () => void }): ReactNode {
  const t = useMessages(messages);
  // What another tab saves while this question is open must not be discarded unseen.
  const [{ revision, live }] = useState(useDraft());
  const request: SaveRequest = { revision, changes: live.content };
  const discarding = useMutation({
    mutationFn: () => writeDraft('PUT', API_PATHS.draft, request),
    onSuccess() {
      onClose();
      showToast(t('discarded'));
    },
  });
  return (
    <Confirm
      title={t('discardQuestion')}
      action={t('discardAll')}
      request={discarding}
      onConfirm={discarding.mutate}
      onClose={onClose}
    >
      <p>{t('discardText')}</p>
    </Confirm>
  );
}

export function PublishPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const { revision, content, live } = useDraft();
  const differences = useUnpublished();
  const counts = countChanges(differences);
  const [note, setNote] = useState('');
  const [isDiscarding, setDiscarding] = useState(false);
  // Never retried after a conflict: only what this page has shown gets published.
  const publishing = useMutation({
    mutationFn: (request: PublishRequest) => writeDraft('POST', API_PATHS.releases, request),
    onSuccess() {
      setNote('');
      showToast(t('published'));
    },
  });

  function publish(event: FormEvent): void {
    event.preventDefault();
    publishing.mutate({ revision, note });
  }

  return (
    <Page title={t('publish')} intro={t('live', { number: live.number, date: new Date(live.publishedAt) })}>
      <div className="stack column">
        {content.contact_address === '' && (
          <Notice>
            {t('contactMissing')} <Link to={PATHS.settings}>{t('addContact')}</Link>
          </Notice>
        )}
        {hasChanges(counts) ? (
          <form className="stack" onSubmit={publish}>
            <DifferenceList differences={differences} />
            <TextField
              label={t('note')}
              hint={t('noteHint')}
              maxLength={LIMITS.noteLength}
              value={note}
              onChange={({ target }) => setNote(target.value)}
            />
            <ActionBar status={t('counts', { ...counts })} error={publishing.error}>
              <Button type="submit" kind="primary" label={t('publishNow')} disabled={publishing.isPending} />
              <Button label={t('discardAll')} onClick={() => setDiscarding(true)} />
            </ActionBar>
            <UnsavedGuard when={note !== ''} />
          </form>
        ) : (
          <div className="empty">
            <h2>{t('upToDate')}</h2>
            <p>{t('upToDateText')}</p>
          </div>
        )}
      </div>
      {isDiscarding && <DiscardAll onClose={() => setDiscarding(false)} />}
    </Page>
  );
}
