import { type ReactNode } from 'react';
import { type NavigateOptions, useBeforeUnload, useBlocker } from 'react-router';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useMessages } from './language';
import { common } from './messages';

/** For the navigation that follows a save, which starts before the page has rendered as saved. */
export const AFTER_SAVING: NavigateOptions = { state: 'saved' };

/** Asks before unsaved work is left, within the console or by closing or reloading the tab. */
export function UnsavedGuard({ when }: { when: boolean }): ReactNode {
  const t = useMessages(common);
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) => when && (historyAction === 'POP' || nextLocation.state !== AFTER_SAVING.state),
  );
  useBeforeUnload((event) => when && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title={t('leaveTitle')} onClose={blocker.reset}>
      <p>{t('leaveText')}</p>
      <div className="row end">
        <Button label={t('keepEditing')} kind="primary" onClick={blocker.reset} />
        <Button label={t('discard')} kind="danger" onClick={blocker.proceed} />
      </div>
    </Dialog>
  );
}
