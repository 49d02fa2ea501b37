import { countChanges } from '@curve-sketch/content/api';
import { BookOpen, ExternalLink, History, LogOut, PencilLine, Send, Settings } from 'lucide-react';
import { type ReactNode, Suspense } from 'react';
import { Link, NavLink, Outlet, ScrollRestoration } from 'react-router';
import { useUnpublished } from '../server/draft';
import { Icon } from '../ui/Icon';
import { useMessages } from '../ui/language';
import { LanguageSwitch } from '../ui/LanguageSwitch';
import { Loading } from '../ui/Loading';
import { common } from '../ui/messages';
import { Toast } from '../ui/Toast';
import { Wordmark } from '../ui/Wordmark';
import { messages } from './messages';
import { PATHS } from './paths';

const SECTIONS = [
  { name: 'exercises', icon: PencilLine },
  { name: 'topics', icon: BookOpen },
  { name: 'settings', icon: Settings },
  { name: 'publish', icon: Send },
  { name: 'history', icon: History },
] as const;

export function Frame(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const { added, changed, removed } = countChanges(useUnpublished());
  const count = added + changed + removed;
  return (
    <div className="frame">
      <header className="sidebar">
        <Wordmark />
        <nav aria-label={t('console')}>
          {SECTIONS.map(({ name, icon }) => (
            <NavLink key={name} to={PATHS[name]}>
              <Icon as={icon} />
              {t(name)}
              {name === 'publish' && count > 0 && (
                <span className="count" role="img" aria-label={t('unpublished', { count })}>
                  {t('count', { count })}
                </span>
              )}
            </NavLink>
          ))}
        </nav>
        <div className="sidebar-end">
          <a href="/" target="_blank" rel="noreferrer">
            <Icon as={ExternalLink} />
            {t('openApp')}
          </a>
          <Link to={PATHS.signOut}>
            <Icon as={LogOut} />
            {t('signOut')}
          </Link>
          <LanguageSwitch />
        </div>
      </header>
      <main>
        <Suspense fallback={<Loading />}>
          <Outlet />
        </Suspense>
        <Toast />
      </main>
      <ScrollRestoration />
    </div>
  );
}
