import { type ReactNode } from 'react';
import { useMessages } from './language';
import { common } from './messages';

export function Wordmark(): ReactNode {
  const t = useMessages(common);
  return (
    <p className="wordmark">
      <strong>{t('product')}</strong>
      <span className="caption">{t('console')}</span>
    </p>
  );
}
