// Judges the lines of a section as a reader with a very good calculator would. It takes only types from the product.
import type { Claim } from '../../src/formula';
import type { Real } from '../../src/number';
import type { Finding, Step, StepAnswer, StepOptions } from '../../src/steps';
import { checkChain, checkEquation, checkRule } from './chains';
import { ascending, type Precise, root, same, times, UNIT } from './precise';
import { checkSentence } from './sentences';
import { fromRational, sameValues, Sheet } from './sheet';
import { checkInterval, checkLimit, checkList, checkPoint, checkTerm } from './statements';
import { checkTable } from './tables';
import { polynomialAt, rootsOf, type Truth } from './truth';
import { ensure, SAMPLES } from './value';

export type Line = Finding & Pick<Step, 'table' | 'answer'>;

export interface Fault {
  readonly line: Line;
  readonly reason: string;
}

/** Returns the true values that the claim states, if any. */
function checkClaim(claim: Claim, sheet: Sheet): Precise[] | undefined {
  switch (claim.kind) {
    case 'rows':
      ensure(claim.rows.length > 0, 'has no rows');
      return claim.rows.flatMap((row) => checkClaim(row, sheet) ?? []);
    case 'chain':
      return checkChain(claim, sheet);
    case 'limit':
      return checkLimit(claim, sheet);
    case 'point':
      return checkPoint(claim, sheet);
    case 'equation':
      return void checkEquation(claim, sheet);
    case 'rule':
      return void checkRule(claim, sheet);
    case 'interval':
      return void checkInterval(claim, sheet);
    case 'list':
      return void checkList(claim, sheet);
    case 'term':
      return void checkTerm(claim, sheet);
    case 'allReals':
      return void ensure(sheet.truth.coefficients[0][0] !== 0n, 'holds only for a cubic');
    default:
      throw new Error(`is a claim of an unknown kind: ${JSON.stringify(claim satisfies never)}`);
  }
}

function fromReal(value: Real): Precise {
  if (!('kind' in value)) return fromRational(value);
  if (value.kind === 'surd') return fromRational(value.p) + times(fromRational(value.q), root(value.r * UNIT, 2));
  const position = { only: 0, left: 0, middle: 1, right: 2 }[value.position];
  return rootsOf(value.cubic.map((coefficient) => coefficient * UNIT))[position]!.x;
}

/** What a student is marked against must be what the line says. */
function isAnswerTo(answer: StepAnswer, values: readonly Precise[], claim?: Claim): boolean {
  switch (answer.kind) {
    case 'number':
      return same(fromReal(answer.value), values.at(-1)!);
    case 'numbers': {
      const arePoints = (claim?.kind === 'rows' ? claim.rows[0] : claim)?.kind === 'point';
      const stated = values.filter((_, index) => !arePoints || index % 2 === 0);
      return sameValues(answer.values.map(fromReal).sort(ascending), stated.sort(ascending));
    }
    case 'point':
      return sameValues([answer.value.x, answer.value.y].map(fromReal), values);
    case 'polynomial':
      return sameValues([polynomialAt(answer.value.map(fromRational).reverse(), SAMPLES[0]!)], values);
    case 'limit':
      return sameValues([BigInt(answer.sign) * UNIT], values);
  }
}

/** The first line that is false, or that the evaluator does not understand. */
export function faultIn(lines: readonly Line[], truth: Truth, options: StepOptions): Fault | null {
  const sheet = new Sheet(truth, options);
  for (const line of lines) {
    try {
      const { announced } = sheet;
      if (line.table) checkTable(line.table, sheet);
      const values = (line.claim && checkClaim(line.claim, sheet)) ?? [];
      ensure(announced === null || sheet.announced !== announced, 'ignores the operation in the margin above');
      checkSentence(line.say, values, sheet);
      ensure(!line.answer || isAnswerTo(line.answer, values, line.claim), 'expects another answer than it shows');
    } catch (error) {
      return { line, reason: (error as Error).message };
    }
  }
  return null;
}
