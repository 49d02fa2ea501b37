import { type Cubic, cubicOf } from '../algebra';
import { isZero, powerOfTen, rational, type Rational, ZERO } from '../number';

/** Digits, then up to four decimals (but not the 000 of 1.000) or a denominator. */
const NUMBER = String.raw`(\d{1,9})(?:[.,](?!000(?!\d))(\d{1,4})|/([1-9]\d{0,6}))?`;
const SIGN = '( ?[-+] ?|^)';
const term = (power: string): string => `(?:${SIGN}(?:${NUMBER}\\*?)?${power})`;
const SHORTHAND = new RegExp(`^${term('x\\^3')}${term('x\\^2')}?${term('x')}?(?:${SIGN}${NUMBER})?$`);

/**
 * Reads `-0.5x^3 + 1/3x - 2` in one match, ten times as fast as the grammar and with the same result. Links, saved
 * functions and most files hold this form. Null for any other text.
 */
export function readShorthand(text: string): Cubic | null {
  const match = SHORTHAND.exec(text);
  if (!match) return null;
  let hasDecimal = false;
  let hasFraction = false;
  const coefficientAt = (group: number): Rational => {
    const sign = match[group];
    if (sign === undefined) return ZERO;
    const [decimals = '', denominator] = [match[group + 2], match[group + 3]];
    hasDecimal ||= Number(decimals) > 0;
    hasFraction ||= denominator !== undefined;
    const size = BigInt((match[group + 1] ?? '1') + decimals);
    return rational(sign.includes('-') ? -size : size, denominator ? BigInt(denominator) : powerOfTen(decimals.length));
  };
  const [a, b, c, d] = [coefficientAt(1), coefficientAt(5), coefficientAt(9), coefficientAt(13)];
  return isZero(a) ? null : cubicOf(a, b, c, d, hasDecimal && !hasFraction ? 'decimal' : 'fraction');
}
