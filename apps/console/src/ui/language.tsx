import {
  type Catalogue,
  i18nFor,
  type Language,
  LANGUAGES,
  type Locale,
  type MessageValues,
  usualLocale,
} from '@curve-sketch/language/catalogue';
import { I18nProvider, useLingui } from '@lingui/react';
import { type ReactNode, useEffect, useMemo } from 'react';
import { createStore, useStore } from './store';

const STORAGE_KEY = 'console.language';

export const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

export const languageName = (language: Language): string =>
  LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label ?? language;

export const asLanguage = (text: string | null): Language | undefined => LANGUAGES.find((each) => each === text);

const chosen = createStore<Language>(
  asLanguage(localStorage.getItem(STORAGE_KEY)) ?? asLanguage(navigator.language.slice(0, 2)) ?? 'en',
);

export function setLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  chosen.set(language);
}

export const useLanguage = (): Language => useStore(chosen);

export function useLocale(): Locale {
  const language = useLanguage();
  return useMemo(() => usualLocale(language), [language]);
}

export function useMessages<Key extends string>(
  messages: Catalogue<Key>,
): (key: Key, values?: MessageValues) => string {
  const { _ } = useLingui();
  const language = useLanguage();
  return (key, values) => _(messages[key][language], values);
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return <I18nProvider i18n={i18nFor[language]}>{children}</I18nProvider>;
}
