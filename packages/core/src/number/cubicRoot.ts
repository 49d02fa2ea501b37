import { type Sign, signOfInteger, toDouble } from './integer';

/** A, B, C, D of Ax³ + Bx² + Cx + D, with A > 0 and no common factor. */
export type IntegerCubic = readonly [bigint, bigint, bigint, bigint];

/** One real root of a cubic without multiple roots, known through exact comparisons. */
export interface CubicRoot {
  readonly kind: 'cubicRoot';
  readonly cubic: IntegerCubic;
  readonly position: 'only' | 'left' | 'middle' | 'right';
  /** Only tells the search where to begin. */
  readonly estimate: number;
}

/** The sign of root − n/d, for d > 0. */
export function compareCubicRoot({ cubic, position }: CubicRoot, n: bigint, d: bigint): Sign {
  const an = cubic[0] * n;
  const bd = cubic[1] * d;
  const cdd = cubic[2] * d * d;
  if (position !== 'only') {
    // The turning points part the three roots; f′ and f″ say on which stretch n/d lies.
    const falling = (3n * an + 2n * bd) * n + cdd < 0n;
    const stretch = falling ? 'middle' : 3n * an + bd < 0n ? 'left' : 'right';
    if (stretch !== position) return stretch === 'left' || position === 'right' ? 1 : -1;
  }
  const value = ((an + bd) * n + cdd) * n + cubic[3] * d * d * d;
  return signOfInteger(position === 'middle' ? value : -value);
}

const ESTIMATE_LIMIT = 1e15;

export function floorOfScaledCubicRoot(root: CubicRoot, scale: bigint): bigint {
  // Beyond a double's digits, start from a coarser answer and let one tangent supply the next digits.
  const guess = root.estimate * toDouble(scale);
  const coarser = scale / 10_000_000n;
  let low =
    Math.abs(guess) < ESTIMATE_LIMIT || coarser === 0n ? BigInt(Math.floor(guess)) : refine(root, coarser, scale);
  let high = low + 1n;
  for (let reach = 1n; compareCubicRoot(root, low, scale) < 0; reach *= 4n) [low, high] = [low - reach, low];
  for (let reach = 1n; compareCubicRoot(root, high, scale) >= 0; reach *= 4n) [low, high] = [high, high + reach];
  while (high - low > 1n) {
    const middle = (low + high) / 2n;
    if (compareCubicRoot(root, middle, scale) >= 0) low = middle;
    else high = middle;
  }
  return low;
}

function refine(root: CubicRoot, coarser: bigint, scale: bigint): bigint {
  const [a, b, c, d] = root.cubic;
  const n = (floorOfScaledCubicRoot(root, coarser) * scale) / coarser;
  const slope = (3n * a * n + 2n * b * scale) * n + c * scale * scale;
  const value = ((a * n + b * scale) * n + c * scale * scale) * n + d * scale * scale * scale;
  return slope === 0n ? n : n - value / slope;
}
