import { type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useMessages } from './language';
import { common } from './messages';

interface ConflictDialogProps {
  /** The other tab's version, or nothing where it was deleted. */
  readonly theirs: ReactNode;
  readonly onReplace: () => void;
  readonly onKeepBoth?: () => void;
  readonly onClose: () => void;
}

export function ConflictDialog({ theirs, onReplace, onKeepBoth, onClose }: ConflictDialogProps): ReactNode {
  const t = useMessages(common);
  return (
    <Dialog title={t('conflictTitle')} onClose={onClose}>
      <p>{t(theirs ? 'conflictText' : 'conflictDeleted')}</p>
      {theirs && (
        <div className="panel excerpt" role="group" aria-label={t('conflictTitle')} tabIndex={0}>
          {theirs}
        </div>
      )}
      <div className="row end">
        <Button label={t('keepEditing')} onClick={onClose} />
        <Button label={t(theirs ? 'replace' : 'saveAnyway')} kind={theirs ? 'danger' : 'primary'} onClick={onReplace} />
        {theirs && onKeepBoth && <Button label={t('keepBoth')} kind="primary" onClick={onKeepBoth} />}
      </div>
    </Dialog>
  );
}
