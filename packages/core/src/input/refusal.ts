export const INPUT_LIMITS = {
  characters: 500,
  bracketLevels: 20,
  /** Of any numerator or denominator on the way to the result. */
  digits: 40,
  /** Of any polynomial on the way to the result: (x + 1)⁴ − x⁴ is a cubic. */
  degree: 12,
  coefficient: 1000,
  commonDenominator: 1_000_000,
  /** Of a start value, an x or the end of a range. */
  number: 10_000_000_000,
} as const;

export type RefusalCode =
  | 'empty'
  | 'tooLong'
  | 'tooDeep'
  | 'unknownCharacter'
  | 'unknownWord'
  | 'badNumber'
  | 'ambiguousNumber'
  | 'mixedNumber'
  | 'unexpected'
  | 'incomplete'
  | 'missingOperator'
  | 'ambiguousDivision'
  | 'unclosedBracket'
  | 'unopenedBracket'
  | 'plusMinus'
  | 'twoVariables'
  | 'derivativeGiven'
  | 'notANumber'
  | 'divisionByZero'
  | 'variableInDivisor'
  | 'badExponent'
  | 'degreeTooHigh'
  | 'tooManyDigits'
  | 'rootInTerm'
  | 'negativeRoot'
  | 'unsupportedRoot'
  | 'leadingZero'
  | 'notCubic'
  | 'outOfRange'
  | 'numberOutOfRange'
  | 'tooManyDecimals'
  | 'denominatorTooLarge';

/** Offsets into the text as it was typed, as `slice` takes them. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export interface Place extends Span {
  /** Counts characters from 1, as a reader would. */
  readonly position: number;
  readonly found: string;
}

type Details = Readonly<Record<string, string | number>>;

export interface Refusal {
  readonly code: RefusalCode;
  /** Absent where the fault lies in the input as a whole. */
  readonly place?: Place;
  readonly details?: Details;
}

export type Parsed<Value> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly refusal: Refusal };

class Refused extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly span?: Span,
    readonly details?: Details,
  ) {
    super(code);
  }
}

/** Ends the surrounding `attempt`. */
export function refuse(code: RefusalCode, span?: Span, details?: Details): never {
  throw new Refused(code, span, details);
}

export const characterCount = (text: string): number => Array.from(text).length;

export function attempt<Value>(text: string, read: () => Value): Parsed<Value> {
  try {
    return { ok: true, value: read() };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const { code, span, details } = error;
    const place = span && {
      start: span.start,
      end: span.end,
      position: characterCount(text.slice(0, span.start)) + 1,
      found: text.slice(span.start, span.end),
    };
    return { ok: false, refusal: { code, place, details } };
  }
}
