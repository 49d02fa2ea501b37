import { COEFFICIENT_NAMES, type CoefficientName, type Cubic, cubicOf } from '../algebra';
import { type Expr } from '../formula';
import { decimalPlacesOf, exactText, isZero, lcm, type Rational, RESULT_PLACES, ZERO } from '../number';
import { exceeds, readPlainNumber } from './numbers';
import { attempt, INPUT_LIMITS, type Refusal, refuse } from './refusal';
import { formOf } from './shape';

export type FieldRefusals = Partial<Record<CoefficientName, Refusal>>;

/** `refusal` is the first of `refusals`, for a caller that has no fields to show them at. */
export type ParsedCoefficients =
  | { readonly ok: true; readonly value: Cubic }
  | { readonly ok: false; readonly refusal: Refusal; readonly refusals: FieldRefusals };

export const hasTooManyDecimals = (value: Rational): boolean => decimalPlacesOf(value) > RESULT_PLACES;

export function checkRange(name: CoefficientName, value: Rational): void {
  if (exceeds(value, INPUT_LIMITS.coefficient)) refuse('outOfRange', undefined, { name, value: exactText(value) });
}

export function checkDenominator({ a, b, c, d }: Cubic): void {
  if (lcm(lcm(a.d, b.d), lcm(c.d, d.d)) > BigInt(INPUT_LIMITS.commonDenominator)) refuse('denominatorTooLarge');
}

function readField(name: CoefficientName, text: string): { value: Rational; written?: Expr } {
  if (name !== 'a' && text.trim() === '') return { value: ZERO };
  const { value, written } = readPlainNumber(text);
  if (name === 'a' && isZero(value)) refuse('leadingZero');
  checkRange(name, value);
  if (formOf([written]) === 'decimal' && hasTooManyDecimals(value)) refuse('tooManyDecimals');
  return { value, written };
}

/** The four fields. An empty b, c or d counts as 0. */
export function parseCoefficients(texts: Readonly<Record<CoefficientName, string>>): ParsedCoefficients {
  const values = { a: ZERO, b: ZERO, c: ZERO, d: ZERO };
  const written: Expr[] = [];
  const refusals: FieldRefusals = {};
  for (const name of COEFFICIENT_NAMES) {
    const field = attempt(texts[name], () => readField(name, texts[name]));
    if (field.ok) {
      values[name] = field.value.value;
      if (field.value.written) written.push(field.value.written);
    } else refusals[name] = field.refusal;
  }
  const [refusal] = Object.values(refusals);
  if (refusal) return { ok: false, refusal, refusals };

  const cubic = cubicOf(values.a, values.b, values.c, values.d, formOf(written));
  const together = attempt('', () => checkDenominator(cubic));
  if (together.ok) return { ok: true, value: cubic };
  const finest = COEFFICIENT_NAMES.reduce((worst, name) => (values[name].d > values[worst].d ? name : worst));
  return { ...together, refusals: { [finest]: together.refusal } };
}
