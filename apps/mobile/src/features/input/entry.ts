import { type CoefficientName, coefficientTexts, type Cubic } from '@curve-sketch/core/algebra';
import { cubicExpr, type Expr, type Locale, toText, withSeparator } from '@curve-sketch/core/formula';
import { parseCoefficients, parseTerm, type Refusal, termText } from '@curve-sketch/core/input';

export type CoefficientTexts = Readonly<Record<CoefficientName, string>>;
export type FieldName = CoefficientName | 'term';

/** What the student typed last: the four coefficients, or the whole term. The other fields follow it. */
export type Entry = { readonly coefficients: CoefficientTexts } | { readonly term: string };

export interface Reading {
  readonly texts: Readonly<Record<FieldName, string>>;
  readonly refusals: Readonly<Partial<Record<FieldName, Refusal>>>;
  readonly cubic: Cubic | null;
  /** The term as typed, where it is not yet multiplied out. */
  readonly written: Expr | null;
  /** The text that stands for the cubic in a link. Empty without a cubic. */
  readonly term: string;
}

const NO_COEFFICIENTS: CoefficientTexts = { a: '', b: '', c: '', d: '' };
export const EMPTY_ENTRY: Entry = { coefficients: NO_COEFFICIENTS };

export const isBlank = (entry: Entry): boolean =>
  ('term' in entry ? [entry.term] : Object.values(entry.coefficients)).every((text) => text.trim() === '');

function fieldTextsOf(cubic: Cubic, locale: Locale): CoefficientTexts {
  // Multiplying out can give more decimal places than a field accepts, but the same value as a fraction passes.
  const own = coefficientTexts(cubic);
  const { a, b, c, d } = parseCoefficients(own).ok ? own : coefficientTexts({ ...cubic, form: 'fraction' });
  const shown = (text: string): string => withSeparator(text, locale).replace('-', '−');
  return { a: shown(a), b: shown(b), c: shown(c), d: shown(d) };
}

const NOTHING: Reading = {
  texts: { ...NO_COEFFICIENTS, term: '' },
  refusals: {},
  cubic: null,
  written: null,
  term: '',
};

function readTerm(term: string, locale: Locale): Reading {
  const parsed = parseTerm(term);
  if (!parsed.ok) return { ...NOTHING, texts: { ...NO_COEFFICIENTS, term }, refusals: { term: parsed.refusal } };
  return {
    ...parsed.value,
    texts: { ...fieldTextsOf(parsed.value.cubic, locale), term },
    refusals: {},
    term: term.trim(),
  };
}

function readCoefficients(coefficients: CoefficientTexts, locale: Locale): Reading {
  const parsed = parseCoefficients(coefficients);
  if (!parsed.ok) return { ...NOTHING, texts: { ...coefficients, term: '' }, refusals: parsed.refusals };
  const cubic = parsed.value;
  return {
    ...NOTHING,
    texts: { ...coefficients, term: toText(cubicExpr(cubic), locale) },
    cubic,
    term: termText(cubic),
  };
}

export function readEntry(entry: Entry, locale: Locale): Reading {
  const reading = 'term' in entry ? readTerm(entry.term, locale) : readCoefficients(entry.coefficients, locale);
  return isBlank(entry) ? { ...reading, refusals: {} } : reading;
}

export function withText({ texts: { a, b, c, d } }: Reading, field: FieldName, text: string): Entry {
  return field === 'term' ? { term: text } : { coefficients: { a, b, c, d, [field]: text } };
}

/** A term from an example, a link or the saved list, in the student's own notation. */
export function entryFor(term: string, locale: Locale): Entry {
  const parsed = parseTerm(term);
  if (!parsed.ok || parsed.value.written) return { term };
  return { coefficients: fieldTextsOf(parsed.value.cubic, locale) };
}

/** Whether typing on could still mend it, so that it is too early to call it a mistake. */
export const isUnfinished = ({ code, details }: Refusal): boolean =>
  code === 'empty' ||
  code === 'incomplete' ||
  code === 'unclosedBracket' ||
  (code === 'notCubic' && Number(details?.degree) < 3);
