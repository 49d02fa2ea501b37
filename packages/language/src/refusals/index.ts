import { withSeparator } from '@curve-sketch/core/formula';
import { INPUT_LIMITS, type Refusal } from '@curve-sketch/core/input';
import { type Locale, translate } from '../catalogue';
import { refusalMessages } from './messages';

const LONGEST_QUOTE = 24;
/** Characters that show nothing, or that a terminal would obey. */
const UNPRINTABLE =
  /[^ -~\u00a1-\u00ac\u00ae-\u02ff\u0370-\u1fff\u2010-\u2027\u2030-\u205e\u2070-\udfff\uf900-\ufdff\uff01-\uffef]/g;

function quoted({ place, details }: Refusal): string {
  const characters = Array.from((place?.found ?? '').replace(UNPRINTABLE, ' ').trim());
  if (characters.length === 0) return String(details?.unicode ?? '');
  return characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '');
}

/** What is wrong with an input and where, in one or two sentences. */
export function refusalText(refusal: Refusal, locale: Locale): string {
  return translate(refusalMessages[refusal.code], locale.language, {
    ...INPUT_LIMITS,
    ...refusal.details,
    value: withSeparator(String(refusal.details?.value ?? ''), locale).replace('-', '−'),
    half: withSeparator('0.5', locale),
    found: quoted(refusal),
    position: refusal.place?.position ?? 0,
  });
}
