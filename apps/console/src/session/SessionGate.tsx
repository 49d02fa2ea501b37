import { SETUP_PARAMETER } from '@curve-sketch/content/api';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, Suspense, useSyncExternalStore } from 'react';
import { resumeRequests, waitingForSignIn } from '../server/request';
import { sessionQuery, setUp } from '../server/session';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { useMessages } from '../ui/language';
import { Loading } from '../ui/Loading';
import { common } from '../ui/messages';
import { useStore } from '../ui/store';
import { Doorway, FailedToOpen } from './Doorway';
import { messages } from './messages';
import { NewPasswordForm } from './NewPasswordForm';
import { RESET_COMMAND, SignInForm } from './SignInForm';

const setupToken = (): string | null => new URLSearchParams(location.hash.slice(1)).get(SETUP_PARAMETER);

/** Pasting the link into a tab that already shows the console changes only the fragment. */
function onLinkChange(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

function Setup(): ReactNode {
  const t = useMessages(messages);
  const token = useSyncExternalStore(onLinkChange, setupToken);
  return token ? (
    <Doorway title={t('welcome')} intro={t('welcomeText')}>
      <NewPasswordForm replaces={false} onSubmit={({ password }) => setUp(token, password)} />
    </Doorway>
  ) : (
    <Doorway title={t('needsLink')} intro={t('needsLinkText')}>
      <pre>{RESET_COMMAND}</pre>
    </Doorway>
  );
}

function SignInAgain(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const isAsked = useStore(waitingForSignIn).length > 0;
  const giveUp = (): void => resumeRequests(false);
  if (!isAsked) return null;
  return (
    <Dialog title={t('expired')} onClose={giveUp}>
      <p>{t('expiredText')}</p>
      <SignInForm>
        <Button label={t('cancel')} onClick={giveUp} />
      </SignInForm>
    </Dialog>
  );
}

/** Shows its children to the signed-in author only. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const t = useMessages(messages);
  const { data: session, error } = useQuery(sessionQuery);
  if (!session) return error ? <FailedToOpen error={error} /> : <Loading />;
  if (session.state === 'needsSetup') return <Setup />;
  if (session.state === 'signedOut') {
    return (
      <Doorway title={t('signIn')}>
        <SignInForm />
      </Doorway>
    );
  }
  return (
    <>
      <Suspense fallback={<Loading />}>{children}</Suspense>
      <SignInAgain />
    </>
  );
}
