import { type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { useMessages } from '../ui/language';
import { LanguageSwitch } from '../ui/LanguageSwitch';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { Wordmark } from '../ui/Wordmark';
import { messages } from './messages';

/** The narrow page that stands before the console. */
export const Doorway = ({
  title,
  intro,
  children,
}: {
  title: string;
  intro?: string;
  children: ReactNode;
}): ReactNode => (
  <div className="doorway">
    <header>
      <Wordmark />
      <LanguageSwitch />
    </header>
    <main>
      <Page key={title} title={title} intro={intro}>
        {children}
      </Page>
    </main>
  </div>
);

export function FailedToOpen({ error }: { error: unknown }): ReactNode {
  const t = useMessages({ ...common, ...messages });
  return (
    <Doorway title={t('problem')}>
      <Failure error={error} />
      <Button label={t('tryAgain')} kind="primary" onClick={() => location.reload()} />
    </Doorway>
  );
}
