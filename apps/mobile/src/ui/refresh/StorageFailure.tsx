import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactElement } from 'react';
import { refreshContent } from '../../data/content';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useMessages } from '../locale';
import { messages } from './messages';

/** Stands where a list would, had the database opened. */
export function StorageFailure({ retry }: { readonly retry: () => void }): ReactElement {
  const t = useMessages(messages);
  const tryAgain = (): void => {
    retry();
    void refreshContent();
  };
  return (
    <EmptyState icon={DatabaseZap} title={t('storageFailed')} message={t('storageAdvice')} testID="storage-failure">
      <Button kind="secondary" label={t('retry')} onPress={tryAgain} />
    </EmptyState>
  );
}
