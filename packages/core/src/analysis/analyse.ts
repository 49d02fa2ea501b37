import { centredForm, type Cubic, realZeros, smallestIntegers, type Zero } from '../algebra';
import { isZero, numeratorOf, type Quadratic, rational, type Rational, splitSquareRoot, surd } from '../number';

export interface Point<Coordinate> {
  readonly x: Coordinate;
  readonly y: Coordinate;
}

export interface Extremum extends Point<Quadratic> {
  readonly kind: 'max' | 'min';
}

export type Limit = '-∞' | '+∞';

/** Every answer about a cubic, exact. Zeros and extrema ascend by x. */
export interface Analysis {
  readonly cubic: Cubic;
  /** Highest power first. */
  readonly derivatives: {
    readonly f1: readonly [Rational, Rational, Rational];
    readonly f2: readonly [Rational, Rational];
    readonly f3: Rational;
  };
  readonly symmetry: 'originPoint' | 'pointAboutInflection';
  readonly zeros: readonly Zero[];
  readonly limits: { readonly minusInf: Limit; readonly plusInf: Limit };
  readonly extrema: readonly Extremum[];
  readonly saddle: Point<Rational> | null;
  readonly inflection: Point<Rational>;
}

const times = (factor: bigint, value: Rational): Rational => rational(factor * numeratorOf(value), value.d);

export function analyse(cubic: Cubic): Analysis {
  const { integers, factor } = smallestIntegers(cubic);
  const [a, b] = integers;
  const { spread, height } = centredForm(integers);
  const toY = (centred: bigint): Rational => rational(centred * numeratorOf(factor), 27n * a * a * factor.d);
  const inflection = { x: rational(-b, 3n * a), y: toY(height) };
  const rising = factor.s > 0n;

  const extrema: Extremum[] = [];
  if (spread > 0n) {
    // The extrema lie symmetrically about the inflection point.
    const { outside, inside } = splitSquareRoot(spread);
    const across = rational(outside, 3n * a);
    const up = toY(2n * spread * outside);
    extrema.push(
      { x: surd(inflection.x, across.neg(), inside), y: surd(inflection.y, up, inside), kind: rising ? 'max' : 'min' },
      { x: surd(inflection.x, across, inside), y: surd(inflection.y, up.neg(), inside), kind: rising ? 'min' : 'max' },
    );
  }

  const twoB = times(2n, cubic.b);
  const sixA = times(6n, cubic.a);
  return {
    cubic,
    derivatives: { f1: [times(3n, cubic.a), twoB, cubic.c], f2: [sixA, twoB], f3: sixA },
    symmetry: isZero(cubic.b) && isZero(cubic.d) ? 'originPoint' : 'pointAboutInflection',
    zeros: realZeros(integers),
    limits: rising ? { minusInf: '-∞', plusInf: '+∞' } : { minusInf: '+∞', plusInf: '-∞' },
    extrema,
    saddle: spread === 0n ? inflection : null,
    inflection,
  };
}
