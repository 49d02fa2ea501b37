import { type Analysis, type Limit } from '../../analysis';
import { pairUp } from '../tolerance';
import { type Judgement, type Question, question } from './question';

export function judgeLimits(
  { cubic }: Analysis,
  given: readonly Limit[],
  expected: readonly Limit[],
): Judgement<'limit'> {
  const isRight = given.map((limit, index) => ({ limit: limit === expected[index] }));
  if (isRight.every(({ limit }) => limit)) return { isRight, diagnoses: [] };
  const isAsForPositiveA = cubic.a.s < 0n && pairUp(given, expected, (limit, right) => limit !== right);
  return {
    isRight,
    diagnoses: [{ code: isAsForPositiveA ? 'leadingSignIgnored' : 'checkLeadingTerm', section: 'infinity' }],
  };
}

export const infinityQuestion = (analysis: Analysis): Question =>
  question(['limit'], 2, (rows) =>
    judgeLimits(
      analysis,
      rows.map(({ limit }) => limit),
      [analysis.limits.minusInf, analysis.limits.plusInf],
    ),
  );
