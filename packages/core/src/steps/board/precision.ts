import { childrenOf, contains, type Expr, negative, termsOf } from '../../formula';
import {
  abs,
  decimalPlacesOf,
  digitCount,
  floorOfScaled,
  isRational,
  magnitudeOf,
  powerOfTen,
  type Real,
  RESULT_PLACES,
  roundScaled,
  scaledText,
  signOf,
} from '../../number';
import { calculate, OutOfDomain, subtractRatios } from './calculator';

interface NumberNode {
  kind: 'number';
  digits: string;
  tenTo?: number;
  rounded: boolean;
}

interface Cut {
  readonly value: Real;
  readonly magnitude: number;
  readonly isEstimate: boolean;
  readonly node: NumberNode;
  places: number;
}

const FEWEST_DIGITS = 5;
const MOST_DIGITS = 44;
const LARGEST_PLAIN_MAGNITUDE = 17;
const SMALLEST_PLAIN_MAGNITUDE = -5;

/** |value| rounded to `places`, which may be negative, with a power of ten where it is huge or tiny. */
function sizeNode(value: Real, magnitude: number, places: number, isEstimate = false): NumberNode {
  const unit = powerOfTen(Math.max(0, -places));
  const size = places >= 0 ? abs(roundScaled(value, places)) : (abs(floorOfScaled(value, 1n)) + unit / 2n) / unit;
  const rounded =
    isEstimate ||
    !isRational(value) ||
    (places >= 0 ? decimalPlacesOf(value) > places : value.n !== size * unit * value.d);
  if (places >= 0 && magnitude >= SMALLEST_PLAIN_MAGNITUDE) {
    return { kind: 'number', digits: scaledText(size, places), tenTo: undefined, rounded };
  }
  const decimals = digitCount(size) - 1;
  return { kind: 'number', digits: scaledText(size, decimals), tenTo: decimals - places, rounded };
}

const withSign = (value: Real, size: Expr): Expr => (signOf(value) < 0 ? negative(size) : size);

/** A value that is not 0, to a number of significant digits. */
export function significant(value: Real, digits: number): Expr {
  const magnitude = magnitudeOf(value);
  return withSign(value, sizeNode(value, magnitude, digits - 1 - magnitude));
}

export const isPlainNumber = (expr: Expr): boolean => {
  const [term, more] = termsOf(expr);
  return !more && term?.value.kind === 'number';
};

/**
 * Rounds the numbers of one piece of working so that each line can be recomputed from the line before. Every number
 * starts short; `settle` then lengthens, in place, just those that a later line needs longer.
 */
export class Precision {
  private readonly cuts = new Map<Expr, Cut>();
  private readonly needs: { readonly from: Expr; readonly gives: Expr }[] = [];

  /** For a value that is not 0. It never prints as 0, and an estimate never passes for exact. */
  round(value: Real, isEstimate = false): Expr {
    const magnitude = magnitudeOf(value);
    const digits = FEWEST_DIGITS - 1 - magnitude;
    const places = magnitude > LARGEST_PLAIN_MAGNITUDE ? digits : Math.max(digits, magnitude < 6 ? RESULT_PLACES : 0);
    const node = sizeNode(value, magnitude, places, isEstimate);
    this.cuts.set(node, { value, magnitude, isEstimate, node, places });
    return withSign(value, node);
  }

  /** A student who types `from` into a calculator must get `gives`. */
  require(from: Expr, gives: Expr): void {
    if (this.cuts.size === 0 || !contains(from, (part) => this.cuts.has(part))) return;
    const hasLetters = contains(from, (part) => part.kind === 'symbol' && part.name !== 'π');
    const isCall = contains(from, (part) => part.kind === 'call' && part.name.length === 1);
    if (!hasLetters && !isCall) this.needs.push({ from, gives });
  }

  settle(): void {
    const backwards = [...this.needs].reverse();
    for (let changed = true; changed;) {
      changed = false;
      for (const { from, gives } of backwards) {
        for (let lack = this.digitsLacking(from, gives); lack > 0 && this.lengthen(from, lack);) {
          changed = true;
          lack = this.digitsLacking(from, gives);
        }
      }
    }
  }

  private placesOf(shown: Expr): number {
    const size = termsOf(shown)[0]?.value ?? shown;
    const decimals = size.kind === 'number' ? (size.digits.split('.')[1] ?? '').length - (size.tenTo ?? 0) : 0;
    return this.cuts.get(size)?.places ?? Math.max(RESULT_PLACES, decimals);
  }

  private digitsLacking(from: Expr, gives: Expr): number {
    try {
      const [error, denominator] = subtractRatios(calculate(from), calculate(gives));
      const places = this.placesOf(gives);
      const halves =
        (2n * abs(error) * powerOfTen(Math.max(0, places))) / (denominator * powerOfTen(Math.max(0, -places)));
      return halves === 0n ? 0 : Math.max(1, digitCount(halves) - 2);
    } catch (error) {
      if (error instanceof OutOfDomain) return 1;
      throw error;
    }
  }

  private cutsIn(expr: Expr): Cut[] {
    const cut = this.cuts.get(expr);
    if (!cut) return childrenOf(expr).flatMap((child) => this.cutsIn(child));
    return cut.node.rounded && cut.places + cut.magnitude < MOST_DIGITS ? [cut] : [];
  }

  /** Lengthens the coarsest numbers: by decimal places in a plain sum, else by significant digits. */
  private lengthen(expr: Expr, by: number): boolean {
    const cuts = this.cutsIn(expr);
    const isPlainSum = termsOf(expr).every(({ value }) => isPlainNumber(value));
    const fineness = ({ places, magnitude }: Cut): number => (isPlainSum ? places : places + magnitude);
    const wanted = Math.min(...cuts.map(fineness)) + by;
    for (const cut of cuts) {
      cut.places += Math.max(0, wanted - fineness(cut));
      Object.assign(cut.node, sizeNode(cut.value, cut.magnitude, cut.places, cut.isEstimate));
    }
    return cuts.length > 0;
  }
}
