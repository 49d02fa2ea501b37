import {
  call,
  type Expr,
  fraction,
  hasExactForm,
  isRounded,
  minus,
  negative,
  opposite,
  plus,
  power,
  product,
  root,
  roundedExpr,
  sum,
  symbol,
  times,
  whole,
} from '../../formula';
import {
  add,
  cubeRootIfRational,
  isRational,
  isZero,
  multiply,
  negate,
  type Quadratic,
  type Rational,
  type Real,
  signOf,
  squareRoot,
  toNumber,
  ZERO,
} from '../../number';
import { addingUp, valueChain } from '../board/arithmetic';
import { type Board } from '../board/board';
import { unknown } from '../equations/rearrange';
import { type Sentence } from '../step';

export interface Shown {
  readonly value: Rational;
  readonly shown: Expr;
}

/** t³ + pt + q = 0, with x = t + shift. */
export interface Depressed {
  readonly p: Shown;
  readonly q: Shown;
  readonly shift: Shown | null;
  readonly halfQ: Shown;
  readonly thirdP: Shown;
  readonly delta: Shown;
}

export const [P, Q, DELTA] = [symbol('p'), symbol('q'), symbol('Δ')];
const [U, V, R, PHI, PI] = [symbol('u'), symbol('v'), symbol('r'), symbol('φ'), symbol('π')];
const [TWO, THREE] = [whole(2), whole(3)];
const MINUS_HALF_Q = negative(fraction(Q, TWO));

/** Below this ratio of the two radicands the smaller is lost in a calculator's rounding. */
const CANCELLATION = 1e-4;

/** x = t − A/3, given t in letters and then in numbers. A rounded calculation can only give a rounded zero. */
function writeZero(
  board: Board,
  key: Sentence['key'],
  index: number,
  x: Real,
  t: readonly Expr[],
  shift: Shown | null,
): void {
  const work = t.map((form, position) =>
    !shift ? form : position === 0 ? minus(form, fraction(symbol('A'), THREE)) : sum(form, shift.shown),
  );
  const result = work.some(isRounded) ? [roundedExpr(x, board.placesOf(x))] : board.solution(x);
  board.write({ key, params: { shifted: String(shift !== null) } }, board.chain(unknown(index), work, result, 'f'), {
    answer: { kind: 'number', value: x },
  });
}

function confirmRationalZeros(board: Board): void {
  for (const { x } of board.analysis.zeros) {
    if (!isRational(x) || !hasExactForm(x)) continue;
    board.write({ key: 'confirmExactZero', params: { x: board.exact(x) } }, valueChain(board, 0, x), { isGiven: true });
  }
}

export function multipleZero(board: Board, { halfQ, shift }: Depressed): void {
  const { zeros } = board.analysis;
  const u = cubeRootIfRational(halfQ.value.neg()) ?? ZERO;
  const shown = board.exact(u);
  board.write('cardanoDoubleU', board.chain(U, [root(MINUS_HALF_Q, 3), root(opposite(halfQ.shown), 3)], [shown]), {
    answer: { kind: 'number', value: u },
  });
  zeros.forEach(({ x, multiplicity }, index) => {
    if (multiplicity === 2) writeZero(board, 'cardanoDouble', index + 1, x, [negative(U), opposite(shown)], shift);
    else {
      const t = [product(TWO, U), times(TWO, shown), board.exact(u.mul(2))];
      writeZero(board, multiplicity === 3 ? 'cardanoTriple' : 'cardanoSimple', index + 1, x, t, shift);
    }
  });
}

export function oneRealZero(board: Board, { p, halfQ, delta, shift }: Depressed): void {
  const reach = squareRoot(delta.value);
  const [centre, shownCentre] = [halfQ.value.neg(), opposite(halfQ.shown)];
  const shownReach = isRational(reach)
    ? board.show(reach, root(delta.shown))
    : board.approximate(board.exact(reach), root(delta.shown));
  const radicandOf = (adds: boolean): Quadratic => add(centre, adds ? reach : negate(reach));

  const cubeRoot = (adds: boolean): { shown: Expr; formula: Expr; value: Rational | null } => {
    const join = adds ? plus : minus;
    const radicand = radicandOf(adds);
    const formula = root(board.exact(radicand), 3);
    const added = join(shownCentre, shownReach);
    const last = root(
      isRational(radicand) ? board.show(radicand, added) : board.approximate(board.exact(radicand), added),
      3,
    );
    const value = isRational(radicand) ? cubeRootIfRational(radicand) : null;
    const shown = value ? board.show(value, last) : board.approximate(formula);
    const work = [
      root(join(MINUS_HALF_Q, root(DELTA)), 3),
      root(join(shownCentre, root(delta.shown)), 3),
      root(added, 3),
      last,
    ];
    board.write(adds ? 'cardanoU' : 'cardanoV', board.chain(adds ? U : V, work, [shown]));
    return { shown, formula, value };
  };

  const largerAdds = signOf(centre) >= 0;
  const larger = cubeRoot(largerAdds);
  let smaller: Pick<typeof larger, 'shown' | 'value'>;
  if (
    isZero(p.value) ||
    Math.abs(toNumber(radicandOf(!largerAdds)) / toNumber(radicandOf(largerAdds))) > CANCELLATION
  ) {
    smaller = cubeRoot(!largerAdds);
  } else {
    const formula = (top: Expr, bottom: Expr): Expr => negative(fraction(top, times(THREE, bottom)));
    const [known, sought] = largerAdds ? [U, V] : [V, U];
    const value = larger.value && p.value.neg().div(larger.value.mul(3));
    smaller = {
      value,
      shown: value ? board.show(value) : board.approximate(formula(board.exact(p.value), larger.formula)),
    };
    board.write(
      'cardanoByProduct',
      board.chain(sought, [formula(P, known), formula(p.shown, larger.shown)], [smaller.shown]),
    );
  }

  const [u, v] = largerAdds ? [larger, smaller] : [smaller, larger];
  const t = [
    sum(U, V),
    ...(u.value && v.value && !shift
      ? addingUp(board, [u.value, v.value], [u.shown, v.shown])
      : [sum(u.shown, v.shown)]),
  ];
  for (const { x } of board.analysis.zeros) writeZero(board, 'cardanoSum', 1, x, t, shift);
  if (t.some(isRounded) || (shift && isRounded(shift.shown))) confirmRationalZeros(board);
}

export function threeRealZeros(board: Board, { p, halfQ, thirdP, shift }: Depressed): void {
  const radius = squareRoot(thirdP.value.neg());
  const exactRadius = board.exact(radius);
  const shownRadius = isRational(radius)
    ? board.show(radius, root(opposite(thirdP.shown)))
    : board.approximate(exactRadius);
  const radiusWork = [
    root(negative(fraction(P, THREE))),
    root(negative(fraction(p.shown, THREE))),
    root(opposite(thirdP.shown)),
  ];
  board.write('cardanoRadius', board.chain(R, radiusWork, [shownRadius]));

  const cosine = multiply(radius, halfQ.value.neg().div(thirdP.value.mul(thirdP.value)));
  const exactAngle = call('arccos', board.exact(cosine));
  const ratio = fraction(opposite(halfQ.shown), power(shownRadius, 3));
  const shownCosine = isRational(cosine) ? board.show(cosine, ratio) : board.approximate(board.exact(cosine), ratio);
  const shownAngle = board.approximate(exactAngle);
  const angleWork = [fraction(MINUS_HALF_Q, power(R, 3)), ratio, shownCosine].map((argument) =>
    call('arccos', argument),
  );
  board.write('cardanoAngle', board.chain(PHI, angleWork, [shownAngle]));

  board.analysis.zeros.forEach(({ x }, index) => {
    // One, two and no full turns give the zeros from left to right.
    const turns = (index + 1) % 3;
    const part = (angle: Expr): Expr =>
      fraction(turns === 0 ? angle : sum(angle, product(whole(2 * turns), PI)), THREE);
    const wave = (size: Expr, argument: Expr): Expr => times(TWO, size, call('cos', argument));
    const turned = wave(shownRadius, board.approximate(part(exactAngle), part(shownAngle)));
    const isCentre = isZero(halfQ.value) && index === 1;
    const t = board.recomputable(isCentre ? whole(0) : board.approximate(wave(exactRadius, part(exactAngle))), turned);
    const forms = [times(product(TWO, R), call('cos', part(PHI))), wave(shownRadius, part(shownAngle)), turned];
    const key =
      (['cardanoFirstOfThree', 'cardanoSecondOfThree', 'cardanoThirdOfThree'] as const)[index] ?? 'cardanoSum';
    writeZero(board, key, index + 1, x, shift ? [...forms, t] : forms, shift);
  });
  confirmRationalZeros(board);
}
