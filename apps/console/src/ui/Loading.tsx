import { type ReactNode } from 'react';
import { useMessages } from './language';
import { common } from './messages';

export function Loading(): ReactNode {
  const t = useMessages(common);
  return (
    <p className="empty" role="status">
      {t('loading')}
    </p>
  );
}
