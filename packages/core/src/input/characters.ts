/** For each character that the tokenizer knows, the others that keyboards, books and PDFs put in its place. */
const LOOKALIKES: Readonly<Record<string, string>> = {
  '-': '\u2010\u2011\u2012\u2013\u2014\u2015\u2043\u2212\u02d7\u2796\u2e3a\u2e3b\ufe58\ufe63',
  '+': '\u2795\ufe62',
  '*': '·×⋅∙•∗⨯✕✖\u0387',
  '/': '÷∕⁄➗',
  ':': '∶',
  '^': '\u02c6\u0302\u2303',
  '=': '≈≔',
  '↦': '→⟼⟶',
  "'": '′″‴’‘´`"”ʹ',
  ' ': '\u2062',
  x: '\u0445',
  X: '\u0425',
  h: 'ℎ',
  R: 'ℝ',
};

const replacements = new Map(
  Object.entries(LOOKALIKES).flatMap(([plain, others]) => Array.from(others, (other) => [other, plain] as const)),
);

/** Not the soft hyphen: in text from a PDF it may be a lost minus, so it is refused. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\u2061\u2066-\u2069\ufeff]|[\ufe00-\ufe0f]/;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Unicode's own normalisation would not do: it turns x³ into x3 and 1½ into 11/2. */
function plainCharacter(character: string): string {
  const code = character.codePointAt(0) ?? 0;
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - 0xfee0);
  if (code >= 0x1d400 && code <= 0x1d6a3) return LETTERS.charAt((code - 0x1d400) % LETTERS.length);
  if (code >= 0x1d7ce && code <= 0x1d7ff) return String((code - 0x1d7ce) % 10);
  return replacements.get(character) ?? (code > 0x7f && INVISIBLE.test(character) ? '' : character);
}

/** The text without lookalikes, and for each of its offsets (and its end) the offset in what was typed. */
export function plainText(typed: string): { plain: string; offsets: number[] } {
  let plain = '';
  let offset = 0;
  const offsets: number[] = [];
  for (const character of typed) {
    plain += plainCharacter(character);
    while (offsets.length < plain.length) offsets.push(offset);
    offset += character.length;
  }
  offsets.push(offset);
  return { plain, offsets };
}
