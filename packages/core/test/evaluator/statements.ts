import type { Expr, IntervalClaim, LimitClaim, ListClaim, PointClaim, TermClaim } from '../../src/formula';
import { type Precise, precise, remembered, same, signOf, tenTo, UNIT } from './precise';
import { fromRational, nearest, sameValues, type Sheet } from './sheet';
import { type Truth } from './truth';
import { ballOf, ensure, holds, SAMPLES } from './value';

export const shows = (expr: Expr, value: Precise, sheet: Sheet): boolean => holds(ballOf(expr, sheet.scope()), value);

export function checkLimit({ towards, of, result }: LimitClaim, sheet: Sheet): Precise[] {
  ensure(result.kind === 'infinity', 'is a finite limit');
  const far = BigInt(towards) * tenTo(30);
  for (const term of of) {
    const value = sheet.value(term, far);
    ensure(signOf(value) === result.sign, 'runs the other way');
    ensure((value * 1000n + sheet.truth.at(far) / 2n) / sheet.truth.at(far) === 1000n, 'does not grow like f');
  }
  return [BigInt(result.sign) * UNIT];
}

/** The ends of the interval and the extrema between them. */
export function intervalCandidates({ options: { interval }, truth }: Sheet): Precise[] {
  ensure(interval !== undefined, 'needs an interval');
  const [from, to] = [fromRational(interval.from), fromRational(interval.to)];
  return [from, ...truth.extrema.map(({ x }) => x).filter((x) => signOf(x - from) > 0 && signOf(to - x) > 0), to];
}

function placesOf(name: PointClaim['name'], sheet: Sheet): Precise[] {
  const { truth } = sheet;
  switch (name) {
    case 'zero':
      return truth.roots[0].map(({ x }) => x);
    case 'max':
    case 'min':
      return truth.extrema.filter(({ kind }) => kind === name).map(({ x }) => x);
    case 'inflection':
      return [truth.inflection];
    case 'saddle':
      return truth.saddle === undefined ? [] : [truth.saddle];
    case 'yIntercept':
      return [0n];
    case 'onGraph':
      return intervalCandidates(sheet);
  }
}

/** Returns the true x and y. */
export function checkPoint({ name, index, forms }: PointClaim, sheet: Sheet): Precise[] {
  const places = placesOf(name, sheet);
  const x = index === undefined ? nearest(places, sheet.value(forms[0]!.x)) : places[index - 1];
  ensure(x !== undefined, `names a ${name} that is not there`);
  const y = sheet.truth.at(x);
  for (const form of forms) ensure(shows(form.x, x, sheet) && shows(form.y, y, sheet), `is not the ${name}`);
  return [x, y];
}

/** The stretch must be whole: from one change of sign to the next. */
export function checkInterval({ property, from, to }: IntervalClaim, sheet: Sheet): void {
  const { truth } = sheet;
  const order = property === 'increasing' || property === 'decreasing' ? 1 : 2;
  const ends = [-tenTo(30), ...(order === 1 ? truth.extrema.map(({ x }) => x) : [truth.inflection]), tenTo(31)];
  const [low, high] = [from ? sheet.value(from) : ends[0]!, to ? sheet.value(to) : ends.at(-1)!];
  ensure(
    ends.some((end, index) => same(end, low) && same(ends[index + 1] ?? low + UNIT, high)),
    'has the wrong ends',
  );
  const sign = property === 'increasing' || property === 'concaveUp' ? 1 : -1;
  ensure(signOf(truth.at((low + high) / 2n, order)) === sign, `is not ${property} there`);
}

const gcd = (a: bigint, b: bigint): bigint => (b === 0n ? (a < 0n ? -a : a) : gcd(b, a % b));

function divisorsOf(n: number): number[] {
  const divisors = new Set<number>();
  for (let k = 1; k * k <= n; k++) if (n % k === 0) divisors.add(k).add(n / k);
  return [...divisors].sort((left, right) => left - right);
}

/** Every positive p/q that could be a zero, by trying them all, and the divisors that they come from. */
export const candidateLists = remembered(({ texts }: Truth): Record<ListClaim['of'], Precise[]> => {
  const ratios = [texts.a, texts.b, texts.c, texts.d].map((text) => {
    const [top = '', bottom = '1'] = text.split('/');
    return [BigInt(top.replace('.', '')), BigInt(bottom) * 10n ** BigInt(top.split('.')[1]?.length ?? 0)] as const;
  });
  const scale = ratios.reduce((product, [, bottom]) => product * bottom, 1n);
  const integers = ratios.map(([top, bottom]) => (top * scale) / bottom);
  const [leading, , , constant] = integers.map((value) => divisorsOf(Math.abs(Number(value / integers.reduce(gcd)))));
  const candidates = new Set(constant!.flatMap((p) => leading!.map((q) => (BigInt(p) * UNIT) / BigInt(q))));
  return {
    constantDivisors: constant!.map(precise),
    leadingDivisors: leading!.map(precise),
    candidates: [...candidates].sort((left, right) => (left < right ? -1 : 1)),
  };
});

export function checkList({ of, values, complete }: ListClaim, sheet: Sheet): void {
  const all = candidateLists(sheet.truth)[of];
  ensure(complete === (values.length === all.length), 'has dots where it is complete, or none where it is not');
  ensure(
    sameValues(
      values.map((value) => sheet.value(value)),
      all.slice(0, values.length),
    ),
    `does not list the ${of}`,
  );
}

/** The only bare term in a section is the division by a zero that has just been found. */
export function checkTerm({ term }: TermClaim, sheet: Sheet): void {
  ensure(term.kind === 'quotient', 'is a term that claims nothing');
  ensure(same(sheet.value(term.dividend), sheet.truth.at(SAMPLES[0]!)), 'does not divide f');
  const isLinearFactor = (zero: Precise) =>
    [0n, UNIT].every((offset) => holds(ballOf(term.divisor, sheet.scope(zero + offset)), offset));
  ensure(
    sheet.truth.roots[0].some(({ x }) => isLinearFactor(x)),
    'does not divide by a linear factor',
  );
}
