import { type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Failure } from './Failure';
import { useMessages } from './language';
import { common } from './messages';

interface ConfirmProps {
  readonly title: string;
  readonly action: string;
  readonly kind?: 'danger' | 'primary';
  readonly request: { readonly isPending: boolean; readonly error: Error | null };
  readonly onConfirm: () => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Asks before a request is sent, and stays open to say why if it fails. */
export function Confirm({
  title,
  action,
  kind = 'danger',
  request,
  onConfirm,
  onClose,
  children,
}: ConfirmProps): ReactNode {
  const t = useMessages(common);
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <Failure error={request.error} />
      <div className="row end">
        <Button label={t('cancel')} onClick={onClose} />
        <Button label={action} kind={kind} disabled={request.isPending} onClick={onConfirm} />
      </div>
    </Dialog>
  );
}
