import {
  API_PATHS,
  countChanges,
  differencesBetween,
  hasChanges,
  type Release,
  type RestoreRequest,
} from '@curve-sketch/content/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useDraft, useUnpublished, writeDraft } from '../server/draft';
import { authorRequest } from '../server/request';
import { Confirm } from '../ui/Confirm';
import { Checkbox } from '../ui/Field';
import { useMessages } from '../ui/language';
import { Loading } from '../ui/Loading';
import { showToast } from '../ui/Toast';
import { DifferenceList } from './DifferenceList';
import { messages } from './messages';

export function RestoreDialog({ number, onClose }: { number: number; onClose: () => void }): ReactNode {
  const t = useMessages(messages);
  const { revision, live } = useDraft();
  const hasUnpublished = hasChanges(countChanges(useUnpublished()));
  const [discardsDraft, setDiscardsDraft] = useState(false);
  const { data: release, error } = useQuery({
    queryKey: ['release', number],
    queryFn: () => authorRequest<Release>('GET', `${API_PATHS.releases}/${number}`),
    staleTime: Infinity,
  });
  const differences = useMemo(() => release && differencesBetween(live.content, release.content), [live, release]);
  const changesAnything = differences !== undefined && hasChanges(countChanges(differences));
  const restoring = useMutation({
    mutationFn: (request: RestoreRequest) => writeDraft('POST', API_PATHS.restore, request),
    onSuccess() {
      onClose();
      showToast(t('published'));
    },
  });

  return (
    <Confirm
      title={t('restoreQuestion', { number })}
      action={t('restore')}
      kind="primary"
      request={{ isPending: restoring.isPending || !changesAnything, error: restoring.error ?? error }}
      onConfirm={() => restoring.mutate({ revision, release: number, resetDraft: discardsDraft || !hasUnpublished })}
      onClose={onClose}
    >
      {!release && !error && <Loading />}
      {release && <p>{t(changesAnything ? 'restoreText' : 'sameAsLive')}</p>}
      {changesAnything && (
        <div className="excerpt stack" role="group" aria-label={t('edition', { number })} tabIndex={0}>
          <DifferenceList differences={differences} />
        </div>
      )}
      {changesAnything && hasUnpublished && (
        <Checkbox
          label={t('resetDraft')}
          hint={t('resetDraftHint')}
          checked={discardsDraft}
          onChange={({ target }) => setDiscardsDraft(target.checked)}
        />
      )}
    </Confirm>
  );
}
