import { API_PATHS, type PasswordRequest } from '@curve-sketch/content/api';
import { KeyRound } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { authorRequest } from '../server/request';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { showToast } from '../ui/Toast';
import { messages } from './messages';
import { NewPasswordForm } from './NewPasswordForm';

export function ChangePassword(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  async function change(passwords: PasswordRequest): Promise<void> {
    await authorRequest('PUT', API_PATHS.password, passwords);
    close();
    showToast(t('changed'));
  }

  return (
    <>
      <Button label={t('changePassword')} icon={KeyRound} onClick={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('changePassword')} onClose={close}>
          <p>{t('changeText')}</p>
          <NewPasswordForm replaces onSubmit={change}>
            <Button label={t('cancel')} onClick={close} />
          </NewPasswordForm>
        </Dialog>
      )}
    </>
  );
}
