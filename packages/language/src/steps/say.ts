import { type Expr, toText } from '@curve-sketch/core/formula';
import type { Sentence, SentenceKey } from '@curve-sketch/core/steps';
import { type Catalogue, type Locale, translate } from '../catalogue';
import { cards } from './cards';
import { equations } from './equations';
import { extras } from './extras';
import { labels } from './labels';
import { zeros } from './zeros';

export const sentences: Catalogue<SentenceKey> = { ...equations, ...zeros, ...cards, ...extras, ...labels };

const paramText = (param: string | number | Expr, locale: Locale): string =>
  typeof param === 'object' ? toText(param, locale) : String(param);

export const say = ({ key, params = {} }: Sentence, locale: Locale): string =>
  translate(
    sentences[key],
    locale.language,
    Object.fromEntries(Object.entries(params).map(([name, param]) => [name, paramText(param, locale)])),
  );
