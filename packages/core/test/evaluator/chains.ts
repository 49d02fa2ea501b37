import type { Chain, Equation, Expr, Link, RuleClaim, Subject } from '../../src/formula';
import { decimalOf, over, type Precise, precise, same, signOf, times } from './precise';
import { coefficientsOf, fromRational, monic, nearest, ORDER_OF, sameValues, type Sheet } from './sheet';
import { rootsOf } from './truth';
import {
  ballOf,
  ensure,
  halfUnit,
  holds,
  loneNumber,
  nameOf,
  type NumberExpr,
  numbersIn,
  partsOf,
  roundedIn,
  SAMPLES,
  type Scope,
  spelling,
} from './value';

const isNought = (expr: Expr): boolean => expr.kind === 'number' && expr.digits === '0';

function fail(fault: string, value: Precise): never {
  throw new Error(`${fault} ${decimalOf(value, 20)}`);
}

const termCount = (expr: Expr): number => (expr.kind === 'sum' ? expr.terms.length : 1);

/** Numbers copied from the line before count at face value. Only where terms vanish may a copy be a new result. */
function newNumbers(from: Expr, to: Expr): NumberExpr[] {
  const [before, after] = [numbersIn(from).map(spelling), numbersIn(to)];
  const count = (spellings: string[], number: NumberExpr): number =>
    spellings.filter((other) => other === spelling(number)).length;
  const spellings = after.map(spelling);
  const fresh = after.filter((number) => count(spellings, number) > count(before, number));
  const hasAbsorbed = fresh.length === 0 || termCount(to) < termCount(from);
  return hasAbsorbed ? [...fresh, ...roundedIn(to)] : fresh;
}

/** `to` must be what a calculator makes of `value`, to the last digit of each number that is new in it. */
function checkRounding(value: Precise, to: Expr, scope: Scope, fault: string, slack: Precise = 0n): void {
  const number = loneNumber(to);
  const ball = ballOf(to, scope);
  const radius = number ? halfUnit(number) : ball.radius;
  if (!holds({ middle: ball.middle, radius: radius + slack }, value)) fail(fault, value);
}

function checkLink(from: Expr, { relation, to }: Link, scope: Scope, slack: Precise): void {
  const before = ballOf(from, scope).middle;
  if (relation === '≈') {
    const loose = roundedIn(from).length > 0 ? newNumbers(from, to) : undefined;
    return checkRounding(before, to, { ...scope, loose }, '≈ does not follow from the line before, which gives', slack);
  }
  const after = ballOf(to, scope).middle;
  if (relation === '=') {
    if (!holds({ middle: after, radius: slack }, before)) fail('= is not true, since the left side is', before);
    return;
  }
  ensure(isNought(to), `compares with something other than 0`);
  const allowed = { '≠': [-1, 1], '<': [-1], '>': [1], '≤': [-1, 0], '≥': [0, 1] }[relation];
  if (!allowed.includes(signOf(before))) fail(`${relation} 0 is not true of`, before);
}

function solutionsOf(subject: Subject, sheet: Sheet): Precise[] {
  const ownEquation = subject === 'factor' || subject === 'f1Factor';
  return (ownEquation ? rootsOf(sheet.equation) : sheet.truth.roots[ORDER_OF[subject] as 0 | 1 | 2]).map(({ x }) => x);
}

/** The true value of the name that a chain starts with. */
function trueValue(name: string, chain: Chain, sheet: Sheet, scope: Scope): Precise {
  const first = [...chain.work, ...chain.result][0]!.to;
  if (chain.solves) {
    const index = /^x_(\d)$/.exec(name)?.[1];
    // The places where f′ is 0 are numbered from the left; so x₁ is the same in every line.
    const solution =
      ORDER_OF[chain.solves] === 1 && index
        ? sheet.truth.roots[1][Number(index) - 1]?.x
        : nearest(solutionsOf(chain.solves, sheet), sheet.lastIterate?.middle ?? ballOf(first, scope).middle);
    ensure(
      solution !== undefined && solutionsOf(chain.solves, sheet).some((x) => same(x, solution)),
      `${name} solves nothing`,
    );
    return solution;
  }
  const known = sheet.meaningOf(name) ?? sheet.named.get(name);
  if (known !== undefined) return known;
  const given = sheet.options.method === 'newton' ? sheet.options.newtonStart : sheet.options.tangentAt;
  if (name === 'x_0') return given ? fromRational(given) : 0n;
  ensure(
    partsOf(first).some(({ kind }) => kind === 'symbol') && roundedIn(first).length === 0,
    `${name} comes from nowhere`,
  );
  return ballOf(first, scope).middle;
}

/** f′(x) ≠ 0 says that it never is; f(−x) ≠ f(x) says that the terms differ. */
function checkDifference({ start, result }: Chain, sheet: Sheet): void {
  const other = result[0]!.to;
  const difference = coefficientsOf((x) => sheet.value(start, x) - sheet.value(other, x));
  ensure(difference.length > 0, 'says ≠ of equal terms');
  ensure(
    other.kind !== 'number' || (isNought(other) && rootsOf(difference).length === 0),
    'says ≠ of a term that takes this value',
  );
}

const DECIDING = /^(D|Δ|m|m_n)$/;

/** Returns the chain's true value, for each sign of a ±. */
export function checkChain(chain: Chain, sheet: Sheet): Precise[] {
  const { start, work, result, solves } = chain;
  const links = [...work, ...result];
  const name = nameOf(start);
  ensure(result.length > 0, 'has no result');
  const hasVariable = !name && partsOf(start).some((part) => nameOf(part) === 'x');
  if (hasVariable && links[0]?.relation === '≠' && links.length === 1) {
    checkDifference(chain, sheet);
    return [start, links[0].to].map((side) => sheet.value(side));
  }
  const isDeciding = DECIDING.test(name ?? '') || (start.kind === 'call' && start.primes > 0);
  ensure(!isDeciding || !roundedIn(result[0]!.to).some(isNought), 'rounds a deciding value to 0');

  const slack = sheet.lastIterate && name === `x_${sheet.lastIterate.n}` ? sheet.lastIterate.radius : 0n;
  const values = (name?.includes(',') ? ([-1n, 1n] as const) : ([1n] as const)).flatMap((branch) =>
    (hasVariable ? SAMPLES : SAMPLES.slice(0, 1)).map((x) => {
      let scope = sheet.scope(x, branch);
      if (name) {
        const value = trueValue(name, chain, sheet, scope);
        if (name === 'x') scope = { ...scope, x: value };
        else sheet.named.set(name, value);
      }
      const value = ballOf(start, scope).middle;
      links.forEach((link, index) => checkLink(links[index - 1]?.to ?? start, link, scope, slack));
      for (const { relation, to } of result) {
        if (relation === '≈') checkRounding(value, to, scope, 'the result is not the true value', slack);
        else checkLink(start, { relation, to }, scope, slack);
      }
      return value;
    }),
  );
  if (name?.includes(',')) ensure(!same(values[0]!, values[1]!), 'names one solution twice');
  if (solves) followAnnouncement((x) => [x, values[0]!], sheet);
  return hasVariable ? values.slice(0, 1) : values;
}

/** Both sides must be those of the equation above, after the operation in its margin. */
function followAnnouncement(sides: (x: Precise) => Precise[], sheet: Sheet): void {
  const { announced } = sheet;
  if (!announced?.next) return;
  sheet.announced = null;
  const operand = sheet.value(announced.next.operand);
  const operate = {
    '+': (side: Precise) => side + operand,
    '-': (side: Precise) => side - operand,
    '·': (side: Precise) => times(side, operand),
    ':': (side: Precise) => over(side, operand),
  }[announced.next.operator];
  const x = SAMPLES[0]!;
  const expected = [announced.left, announced.right].map((side) => operate(sheet.value(side, x)));
  ensure(sameValues(sides(x), expected), 'is not what the operation in the margin gives');
}

function divides(factor: readonly Precise[], multiple: readonly Precise[]): boolean {
  const divisor = monic(factor);
  let rest = [...multiple];
  while (rest.length >= divisor.length) {
    const [leading = 0n] = rest;
    rest = rest.map((value, index) => value - times(leading, divisor[index] ?? 0n)).slice(1);
  }
  return rest.every((value) => signOf(value) === 0);
}

export function checkEquation(claim: Equation, sheet: Sheet): void {
  const { left, right, solves } = claim;
  ensure(roundedIn(left).length + roundedIn(right).length === 0, 'is an equation with a rounded number');
  const own = coefficientsOf((x) => sheet.value(left, x) - sheet.value(right, x));
  const subject = solves === 'depressed' ? sheet.depressed : sheet.truth.coefficients[ORDER_OF[solves]];
  const isFactor = solves === 'factor' || solves === 'f1Factor';
  ensure(
    own.length > 1 && (isFactor ? own.length < subject.length : own.length === subject.length),
    `has not the degree of ${solves}`,
  );
  ensure(divides(own, subject), `has not the solutions of ${solves}`);
  followAnnouncement((x) => [sheet.value(left, x), sheet.value(right, x)], sheet);
  sheet.equation = own;
  if (claim.next) sheet.announced = claim;
}

export function checkRule({ left, right }: RuleClaim, sheet: Sheet): void {
  SAMPLES.forEach((x, index) => {
    const letters = new Map([
      ['k', precise(`${7 + index}/3`)],
      ['n', precise(2 + index)],
      ['x_n', x],
    ]);
    const known = sheet.scope(x);
    const scope = { ...known, symbol: (name: string) => letters.get(name) ?? known.symbol(name) };
    const defined = {
      x: () => x + sheet.truth.inflection,
      'x_n+1': () => sheet.newtonStep({ middle: x, radius: 0n }).middle,
    };
    const expected = defined[nameOf(left) as keyof typeof defined]?.() ?? ballOf(left, scope).middle;
    ensure(same(expected, ballOf(right, scope).middle), 'is a rule that does not hold');
  });
}
