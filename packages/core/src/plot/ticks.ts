import { powerOfTen, scaledText } from '../number';
import { type Range, spanOf } from './viewport';

/** multiple · 10^exponent */
export interface TickStep {
  readonly multiple: 1 | 2 | 5;
  readonly exponent: number;
}

export interface Tick {
  readonly value: number;
  /** ASCII with a point, and a power of ten as in `2.5e7`. */
  readonly text: string;
}

const lengthOf = ({ multiple, exponent }: TickStep): number => Number(`${multiple}e${exponent}`);

export const coarser = ({ multiple, exponent }: TickStep): TickStep =>
  multiple === 5 ? { multiple: 1, exponent: exponent + 1 } : { multiple: multiple === 1 ? 2 : 5, exponent };

export const pixelsOfStep = (step: TickStep, range: Range, pixels: number): number =>
  (lengthOf(step) / spanOf(range)) * pixels;

/** The finest round step that leaves `gap` between ticks where the range covers `pixels`. */
export function roundStep(range: Range, pixels: number, gap: number): TickStep {
  let step: TickStep = { multiple: 1, exponent: Math.floor(Math.log10((spanOf(range) * gap) / pixels)) };
  while (pixelsOfStep(step, range, pixels) < gap) step = coarser(step);
  return step;
}

/** From the integer, so that a tick never reads 0.30000000000000004. */
function tickText(integer: number, exponent: number): string {
  if (integer === 0) return '0';
  const places = String(Math.abs(integer)).length - 1;
  const magnitude = places + exponent;
  if (exponent >= 5 || magnitude < -4) return `${scaledText(BigInt(integer), places)}e${magnitude}`;
  return scaledText(BigInt(integer) * powerOfTen(Math.max(0, exponent)), Math.max(0, -exponent));
}

export function ticksIn(range: Range, step: TickStep): Tick[] {
  const length = lengthOf(step);
  const ticks: Tick[] = [];
  for (let index = Math.ceil(range.from / length); index * length <= range.to; index++) {
    const text = tickText(index * step.multiple, step.exponent);
    ticks.push({ value: Number(text), text });
  }
  return ticks;
}
