import {
  compare,
  compareCubicRoot,
  type CubicRoot,
  floorOfScaledCubicRoot,
  type IntegerCubic,
  type Quadratic,
  rational,
  type Rational,
  type Real,
  splitSquareRoot,
  surd,
  toDouble,
} from '../number';

export interface Zero {
  readonly x: Real;
  readonly multiplicity: 1 | 2 | 3;
}

/** With x = (t − B) / 3A the cubic becomes a multiple of t³ − 3·spread·t + height. */
export function centredForm([a, b, c, d]: IntegerCubic): { spread: bigint; height: bigint } {
  return { spread: b * b - 3n * a * c, height: (2n * b * b - 9n * a * c) * b + 27n * a * a * d };
}

/** The real zeros in ascending order. */
export function realZeros(cubic: IntegerCubic): Zero[] {
  const [a, b] = cubic;
  const { spread, height } = centredForm(cubic);
  const discriminant = 4n * spread * spread * spread - height * height;
  if (discriminant === 0n) {
    if (spread === 0n) return [{ x: rational(-b, 3n * a), multiplicity: 3 }];
    const double: Zero = { x: rational(height - 2n * spread * b, 6n * a * spread), multiplicity: 2 };
    const simple: Zero = { x: rational(-height - spread * b, 3n * a * spread), multiplicity: 1 };
    return height > 0n ? [simple, double] : [double, simple];
  }
  const roots = estimateCentred(toDouble(spread), toDouble(height), toDouble(discriminant)).map(
    ([position, t]): CubicRoot => ({ kind: 'cubicRoot', cubic, position, estimate: (t - Number(b)) / (3 * Number(a)) }),
  );
  return simplest(roots).map((x) => ({ x, multiplicity: 1 }));
}

/** Floats fed with the exact discriminant, so that close zeros do not cancel. */
function estimateCentred(spread: number, height: number, discriminant: number): [CubicRoot['position'], number][] {
  if (discriminant < 0) {
    const u = Math.cbrt((Math.abs(height) + Math.sqrt(-discriminant)) / 2);
    return [['only', -Math.sign(height) * (u + spread / u)]];
  }
  const angle = Math.atan2(Math.sqrt(discriminant), -height);
  const turned = (turns: number): number => 2 * Math.sqrt(spread) * Math.cos((angle + 2 * Math.PI * turns) / 3);
  return [
    ['left', turned(1)],
    ['middle', turned(2)],
    ['right', turned(0)],
  ];
}

function simplest(roots: readonly CubicRoot[]): readonly Real[] {
  for (const root of roots) {
    // A rational zero's denominator divides A, so each root has a single candidate.
    const [a] = root.cubic;
    const numerator = floorOfScaledCubicRoot(root, a);
    if (compareCubicRoot(root, numerator, a) !== 0) continue;
    const zero = rational(numerator, a);
    return roots.length === 1 ? [zero] : [zero, ...otherZeros(root.cubic, zero)].sort(compare);
  }
  return roots;
}

function otherZeros([a, b, c]: IntegerCubic, zero: Rational): Quadratic[] {
  const numerator = zero.s * zero.n;
  const square = a / zero.d;
  const linear = (b + numerator * square) / zero.d;
  const constant = (c + numerator * linear) / zero.d;
  const { outside, inside } = splitSquareRoot(linear * linear - 4n * square * constant);
  const centre = rational(-linear, 2n * square);
  const reach = rational(outside, 2n * square);
  return [surd(centre, reach.neg(), inside), surd(centre, reach, inside)];
}
