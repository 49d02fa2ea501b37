import { describe, expect, it } from 'vitest';
import { type Claim, type Expr, type Locale, toText } from '../src/formula';
import { hasResultToHide, mask, type Step } from '../src/steps';
import { fingerprint } from './evaluator/fingerprint';
import { reread } from './evaluator/reread';
import { VERDICTS } from './evaluator/sentences';
import { randomCubics } from './randomCubics';
import { sampleCubics } from './reference';
import { workingsOf } from './workings';

const ENGLISH: Locale = { language: 'en', decimalSeparator: 'point' };
const GERMAN: Locale = { language: 'de', decimalSeparator: 'comma' };

const workings = [...sampleCubics(2), ...(await randomCubics(20, 51))].flatMap(workingsOf);
const rowsOf = (claim: Claim): Claim[] => (claim.kind === 'rows' ? claim.rows.flatMap(rowsOf) : [claim]);

/** The formulas of a line, and the marks between them. */
function piecesOf(claim: Claim, locale: Locale): (Expr | string)[] | null {
  switch (claim.kind) {
    case 'chain':
      return [claim.start, ...[...claim.work, ...claim.result].flatMap(({ relation, to }) => [relation, to])];
    case 'rule':
      return [claim.left, '=', claim.right];
    case 'equation': {
      const note = locale === GERMAN ? claim.next : undefined;
      return [claim.left, '=', claim.right, ...(note ? [`| ${note.operator.replace('-', '−')}`, note.operand] : [])];
    }
    case 'term':
      return [claim.term];
    case 'interval': {
      const x: Expr = { kind: 'symbol', name: 'x' };
      if (claim.from) return claim.to ? [claim.from, '<', x, '<', claim.to] : [x, '>', claim.from];
      return claim.to ? [x, '<', claim.to] : null;
    }
    default:
      return null;
  }
}

describe('plain text', () => {
  it.each([ENGLISH, GERMAN])('in $language means what the tree means', (locale) => {
    const claims = new Map(
      workings
        .flatMap(({ lines }) => lines.flatMap(({ claim }) => rowsOf(claim)))
        .map((claim) => [toText(claim, locale), claim]),
    );
    expect(claims.size).toBeGreaterThan(3000);
    for (const [text, claim] of claims) {
      const pieces = piecesOf(claim, locale);
      if (pieces) {
        const read = text
          .split(/ +([=≈≠<>≤≥]|\| [+−·:]) /)
          .map((piece, index) => (index % 2 ? piece : fingerprint(reread(piece))));
        expect(read, text).toEqual(pieces.map((piece) => (typeof piece === 'string' ? piece : fingerprint(piece))));
      } else if (claim.kind === 'point') {
        const pairs = text.replace(/^[^(]*\(|\)$/g, '').split(/\) [=≈] \(/);
        const read = pairs.map((pair) => pair.split(/ \| |, /).map((coordinate) => fingerprint(reread(coordinate))));
        expect(read, text).toEqual(claim.forms.map(({ x, y }) => [fingerprint(x), fingerprint(y)]));
      }
    }
  });

  it.each(['2 + −3', '1/2x', '2·−3', '(1 + 2', '2 3'])('would not pass as %s', (text) => {
    expect(() => reread(text)).toThrow();
  });
});

/** Numbers long enough not to turn up by chance. */
const longNumbersIn = (part: unknown): string[] =>
  JSON.stringify(part ?? null).match(/(?<="digits":")(?:0\.0*)?[1-9][\d.]{3,}/g) ?? [];

/** What the student is given to work from. */
const taskOf = ({ claim, table }: Step): unknown => [
  rowsOf(claim).map((row) => (row.kind === 'chain' ? row.start : null)),
  table?.rows[0],
  table?.kind === 'values' && table.rows.map(([x]) => x),
];

describe('a masked step', () => {
  const steps = workings.flatMap(({ lines }) => lines.map((step, index) => ({ step, before: lines.slice(0, index) })));
  const masked = steps
    .filter(({ step }) => hasResultToHide(step))
    .map((entry) => ({ ...entry, shown: mask(entry.step) }));

  it('shows no number that only its result holds', () => {
    let hidden = 0;
    for (const { step, before, shown } of masked) {
      const known = new Set(longNumbersIn([taskOf(step), before.map(({ claim, table }) => [claim, table])]));
      const secrets = longNumbersIn([step.claim, step.table]).filter((number) => !known.has(number));
      hidden += secrets.length;
      expect(longNumbersIn([shown.claim, shown.table]).filter((number) => secrets.includes(number))).toEqual([]);
      // A sentence may name an operand or a value to put in, unless that is the very answer.
      const results = rowsOf(step.claim).flatMap((row) =>
        row.kind === 'chain' && step.answer ? longNumbersIn(row.result) : [],
      );
      expect(
        longNumbersIn(shown.say).filter((number) => secrets.includes(number) && results.includes(number)),
        step.say.key,
      ).toEqual([]);
    }
    expect(hidden).toBeGreaterThan(10_000);
  });

  it('has a box in every row, and keeps no relation, mark or answer', () => {
    for (const { shown } of masked) {
      for (const row of rowsOf(shown.claim)) expect(toText(row, ENGLISH), shown.say.key).toMatch(/^[^<>≠≈]*□\)?$/);
      expect(JSON.stringify(shown.table ?? null)).not.toContain('mark');
      expect(shown.answer).toBeUndefined();
    }
  });

  it('asks, where its sentence would tell', () => {
    const neutral = ['integerCandidates', 'fractionCandidates', 'greatestValue', 'leastValue'];
    const telling = masked.map(({ shown }) => shown.say.key).filter((key) => key in VERDICTS && !neutral.includes(key));
    expect([...new Set(telling)]).toEqual([]);
  });
});
