import { LANGUAGES, type Locale } from '@curve-sketch/language/catalogue';
import { getLocales } from 'expo-localization';

/** The first of the device's languages that the app speaks, else English, with the device's own separator. */
export function deviceLocale(): Locale {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode));
  return { language, decimalSeparator: locales[0].decimalSeparator === ',' ? 'comma' : 'point' };
}
