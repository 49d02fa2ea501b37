import { describe, expect, it } from 'vitest';
import { type Claim, type Expr, toText } from '../src/formula';
import { faultIn } from './evaluator';
import { fingerprint } from './evaluator/fingerprint';
import { Truth } from './evaluator/truth';
import { loneNumber } from './evaluator/value';
import { workingsOf } from './workings';

const EXPRESSIONS = 'number symbol sum product fraction quotient power root call derivative group'.split(' ');
const OPPOSITES: Record<string, unknown> = {
  ...{ '+': '-', '-': '+', '±': '+', '·': ':', ':': '·', '<': '>', '>': '<', '=': '≠', '≠': '=' },
  ...{ max: 'min', min: 'max', increasing: 'decreasing', decreasing: 'increasing' },
  ...{ concaveUp: 'concaveDown', concaveDown: 'concaveUp', positive: 'negative', negative: 'positive' },
  ...{ rising: 'falling', falling: 'rising', cup: 'cap', cap: 'cup', '1': -1, '-1': 1 },
};
const FLIPPED_FIELDS = ['sign', 'relation', 'operator', 'name', 'property', 'mark', 'towards'];

const withOtherDigit = (digits: string): string =>
  digits.replace(/[1-9]|^0$/, (digit) => String(((Number(digit) + 2) % 9) + 1));

function hasSameValue(left: Expr, right: Expr): boolean {
  try {
    return fingerprint(left) === fingerprint(right);
  } catch {
    return false;
  }
}

/** Copies with one sign, relation or digit changed, except those that still mean the same, such as (+2)² for (−2)². */
function* mutantsOf<Node>(node: Node): Generator<Node> {
  if (typeof node !== 'object' || node === null) return;
  // The last f(xₙ) of a Newton table is below the precision of the iterates.
  if ('value' in node && (loneNumber(node.value as Expr)?.tenTo ?? 0) < -20) return;
  const isExpr = EXPRESSIONS.includes(Reflect.get(node, 'kind') as string);
  for (const [field, value] of Object.entries(node)) {
    const others = [...mutantsOf(value)];
    if (field === 'digits') others.push(withOtherDigit(value));
    if (FLIPPED_FIELDS.includes(field) && value in OPPOSITES) others.push(OPPOSITES[value]);
    for (const other of others) {
      const mutant = Object.assign(Array.isArray(node) ? [...node] : { ...node }, { [field]: other }) as Node;
      if (!isExpr || !hasSameValue(node as unknown as Expr, mutant as Expr)) yield mutant;
    }
  }
}

const text = (claim: Claim): string => toText(claim, { language: 'de', decimalSeparator: 'point' });

describe('the evaluator', () => {
  // In these no term happens to be 0, so that no change leaves a line true.
  it.each([
    { a: '1', b: '-3', c: '-7', d: '-3' },
    { a: '-0.5', b: '4.5', c: '-16.5', d: '34.5' },
    { a: '2', b: '15', c: '-20', d: '-153' },
  ])('notices every flipped sign and every changed digit in the steps for %o', (texts) => {
    const truth = new Truth(texts);
    const unnoticed = new Set<string>();
    let tried = 0;
    for (const { lines, options } of workingsOf(texts)) {
      expect(faultIn(lines, truth, options)).toBeNull();
      if (options.method === 'newton' && !options.newtonStart) continue;
      lines.forEach((step, index) => {
        for (const changed of mutantsOf({ claim: step.claim, table: step.table })) {
          tried++;
          const mutated = [...lines.slice(0, index), { ...step, ...changed }, ...lines.slice(index + 1, index + 2)];
          if (!faultIn(mutated, truth, options)) unnoticed.add(`${text(step.claim)} → ${text(changed.claim)}`);
        }
      });
    }
    expect(tried).toBeGreaterThan(1000);
    expect([...unnoticed]).toEqual([]);
  });

  it.each([
    ['=', '0.3333', false],
    ['≈', '0.3333', true],
    ['≈', '0.3334', false],
    ['≈', '0.333', false],
  ] as const)('judges the last digit of 1/3 %s %s', (relation, digits, isTrue) => {
    const number = (written: string): Expr => ({ kind: 'number', digits: written });
    const start: Expr = { kind: 'fraction', top: number('1'), bottom: number('3') };
    const claim: Claim = { kind: 'chain', start, work: [], result: [{ relation, to: number(digits) }] };
    const texts = { a: '1', b: '0', c: '0', d: '0' };
    const { lines, options } = workingsOf(texts)[0]!;
    expect(faultIn([{ say: lines[0]!.say, claim }], new Truth(texts), options) === null).toBe(isTrue);
  });

  it('does not pass over a claim that it does not know', () => {
    const texts = { a: '1', b: '0', c: '0', d: '0' };
    const { lines, options } = workingsOf(texts)[0]!;
    const claim = { kind: 'hunch' } as unknown as Claim;
    expect(faultIn([{ ...lines[0]!, claim }], new Truth(texts), options)?.reason).toContain('unknown kind');
  });
});
