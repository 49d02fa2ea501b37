import { type Catalogue, i18nFor, type Locale, type MessageValues } from '@curve-sketch/language/catalogue';
import { I18nProvider, useLingui } from '@lingui/react';
import { createContext, type PropsWithChildren, type ReactElement, useCallback, useContext, useMemo } from 'react';

const LocaleContext = createContext<Locale>({ language: 'en', decimalSeparator: 'point' });

export function LocaleProvider({ language, decimalSeparator, children }: PropsWithChildren<Locale>): ReactElement {
  const locale = useMemo(() => ({ language, decimalSeparator }), [language, decimalSeparator]);
  return (
    <LocaleContext value={locale}>
      <I18nProvider i18n={i18nFor[language]}>{children}</I18nProvider>
    </LocaleContext>
  );
}

/** The same object until the student changes a setting, so it can be a dependency of `useMemo`. */
export const useLocale = (): Locale => useContext(LocaleContext);

export type Translate<Key extends string> = (key: Key, values?: MessageValues) => string;

export function useMessages<Key extends string>(catalogue: Catalogue<Key>): Translate<Key> {
  const { language } = useLocale();
  const { _ } = useLingui();
  return useCallback((key, values) => _(catalogue[key][language], values), [_, catalogue, language]);
}
