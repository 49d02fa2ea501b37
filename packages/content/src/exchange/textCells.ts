const STARTS_WITH_LETTER = /^\p{L}/u;
const READ_AS_VALUE =
  /^(true|false|wahr|falsch|(jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])\p{L}*[ ./-]*\d[\d ,./-]*)$/iu;

/** A leading apostrophe keeps a spreadsheet from running `=A1`, and from making a date of `1/3` or 7 of `007`. */
export const protectText = (text: string): string =>
  text === '' || (STARTS_WITH_LETTER.test(text) && !READ_AS_VALUE.test(text)) ? text : `'${text}`;

export const unprotectText = (cell: string): string => cell.trim().replace(/^'/, '');
