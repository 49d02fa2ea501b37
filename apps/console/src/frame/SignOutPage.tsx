import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { signOut } from '../server/session';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { messages } from './messages';

/** A page of its own, so that going there asks about unsaved work as any other way out does. */
export function SignOutPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const { mutate, error } = useMutation({ mutationFn: signOut });
  useEffect(() => mutate(), [mutate]);
  return (
    <Page title={t('signOut')}>
      <Failure error={error} />
      {error && <Button label={t('tryAgain')} kind="primary" onClick={() => mutate()} />}
    </Page>
  );
}
