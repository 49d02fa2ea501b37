import { type ReactNode } from 'react';
import { asLanguage, LANGUAGE_OPTIONS, setLanguage, useLanguage, useMessages } from './language';
import { common } from './messages';

export function LanguageSwitch(): ReactNode {
  const t = useMessages(common);
  const language = useLanguage();
  return (
    <select
      aria-label={t('consoleLanguage')}
      value={language}
      onChange={({ target }) => setLanguage(asLanguage(target.value) ?? language)}
    >
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <option key={value} value={value} lang={value}>
          {label}
        </option>
      ))}
    </select>
  );
}
