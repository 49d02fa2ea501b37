import type { Locale } from '@curve-sketch/core/formula';
import { type I18n, setupI18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type { Locale };

export const usualLocale = (language: Language): Locale => ({
  language,
  decimalSeparator: language === 'de' ? 'comma' : 'point',
});

/** An ICU message in every language, so that a missing translation is a type error. */
export type Message = Readonly<Record<Language, string>>;
export type Catalogue<Key extends string = string> = Readonly<Record<Key, Message>>;
export type MessageValues = Readonly<Record<string, string | number | Date>>;

const compiled = new Map<string, CompiledMessage>();

function compileOnce(message: string): CompiledMessage {
  const result = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, result);
  return result;
}

const instanceFor = (language: Language): I18n =>
  setupI18n({ locale: language, messages: { [language]: {} } }).setMessagesCompiler(compileOnce);

/** One Lingui instance for each language, to hand to `I18nProvider`. */
export const i18nFor: Readonly<Record<Language, I18n>> = { de: instanceFor('de'), en: instanceFor('en') };

export const translate = (message: Message, language: Language, values?: MessageValues): string =>
  i18nFor[language]._(message[language], values);
