import { API_PATHS, type ReleaseSummary } from '@curve-sketch/content/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { RotateCcw } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useDraft } from '../server/draft';
import { authorRequest } from '../server/request';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { useMessages } from '../ui/language';
import { Loading } from '../ui/Loading';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { pageOf, Pager } from '../ui/Pager';
import { messages } from './messages';
import { RestoreDialog } from './RestoreDialog';

export function HistoryPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const { live } = useDraft();
  const [page, setPage] = useState(1);
  const [restoring, setRestoring] = useState<number | null>(null);
  const history = useQuery({
    queryKey: ['releases', live.number],
    queryFn: () => authorRequest<ReleaseSummary[]>('GET', API_PATHS.releases),
    placeholderData: keepPreviousData,
  });
  const paged = pageOf(history.data ?? [], page);

  function titleOf({ number, note, restoredFrom }: ReleaseSummary): string {
    if (restoredFrom !== null) return t('copyOf', { number: restoredFrom });
    return note || (number === 1 ? t('starter') : t('edition', { number }));
  }

  return (
    <Page title={t('history')} intro={t('historyIntro')}>
      {history.isPending && <Loading />}
      <Failure error={history.error} />
      {history.error && <Button label={t('tryAgain')} onClick={() => history.refetch()} />}
      <ol className="entries">
        {paged.items.map((release) => {
          const { number, publishedAt, exercises, topics, changes } = release;
          return (
            <li key={number}>
              <span className="number">{number}</span>
              <div className="grow">
                <p className="entry-title">{titleOf(release)}</p>
                <p className="caption">
                  {t('when', { date: new Date(publishedAt) })} · {t('size', { exercises, topics })}
                  {number > 1 && ` · ${t('counts', { ...changes })}`}
                </p>
              </div>
              {number === live.number ? (
                <span className="tag added">{t('isLive')}</span>
              ) : (
                <Button
                  icon={RotateCcw}
                  label={t('restore')}
                  aria-label={t('restoreEdition', { number })}
                  onClick={() => setRestoring(number)}
                />
              )}
            </li>
          );
        })}
      </ol>
      <Pager paged={paged} onTurn={setPage} />
      {restoring !== null && <RestoreDialog number={restoring} onClose={() => setRestoring(null)} />}
    </Page>
  );
}
