import { abs, digitCount, floorDivide, powerOfTen } from './integer';
import { decimalPlacesOf, isRational, numeratorOf, rational, type Rational } from './rational';
import { floorOfScaled, type Real, signOf } from './real';

export const RESULT_PLACES = 4;

/** value · 10^places, rounded half away from zero. */
export function roundScaled(value: Real, places: number): bigint {
  const doubled = 2n * powerOfTen(places);
  if (isRational(value)) return value.s * ((value.n * doubled + value.d) / (2n * value.d));
  return floorDivide(floorOfScaled(value, doubled) + 1n, 2n);
}

export const roundTo = (value: Real, places: number): Rational =>
  rational(roundScaled(value, places), powerOfTen(places));

/** scaled / 10^places in ASCII, with a point and no trailing zeros. */
export function scaledText(scaled: bigint, places: number): string {
  const digits = abs(scaled)
    .toString()
    .padStart(places + 1, '0');
  const point = digits.length - places;
  let end = digits.length;
  while (end > point && digits[end - 1] === '0') end--;
  return (scaled < 0n ? '-' : '') + digits.slice(0, point) + (end > point ? '.' + digits.slice(point, end) : '');
}

export const decimalText = (value: Real, places: number = RESULT_PLACES): string =>
  scaledText(roundScaled(value, places), places);

export const fractionText = (value: Rational): string =>
  value.d === 1n ? `${numeratorOf(value)}` : `${numeratorOf(value)}/${value.d}`;

/** Lossless ASCII, the form in which coefficients are stored: `-0.5` up to four decimals, else `1/3`. */
export const exactText = (value: Rational): string =>
  decimalPlacesOf(value) <= RESULT_PLACES ? decimalText(value) : fractionText(value);

/** ⌊log₁₀ |value|⌋ for a value that is not 0. */
export function magnitudeOf(value: Real): number {
  for (let places = 4; ; places = 2 * places + 4) {
    const floor = floorOfScaled(value, powerOfTen(places));
    if (abs(floor) < 10n) continue;
    const isWhole = isRational(value) && powerOfTen(places) % value.d === 0n;
    return digitCount(floor < 0n && !isWhole ? floor + 1n : floor) - 1 - places;
  }
}

/** The nearest double, for drawing. No decision may rest on it. */
export function toNumber(value: Real): number {
  if (signOf(value) === 0) return 0;
  return Number(decimalText(value, Math.max(0, 17 - magnitudeOf(value))));
}

/** For each of some distinct ascending values, the fewest places (from four) at which it differs from its neighbours. */
export function placesToTellApart(values: readonly Real[]): number[] {
  const places = values.map(() => RESULT_PLACES);
  const text = (index: number): string | undefined => {
    const value = values[index];
    return value && decimalText(value, places[index]);
  };
  for (let index = 0; index < values.length - 1; index++) {
    if (text(index) !== text(index + 1)) continue;
    places[index] = places[index + 1] = Math.max(...places.slice(index, index + 2)) + 1;
    index = -1;
  }
  return places;
}
