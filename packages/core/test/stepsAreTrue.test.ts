import { describe, expect, it } from 'vitest';
import { toText } from '../src/formula';
import { parseTerm } from '../src/input';
import { defaultSchoolOptions, expansionSteps } from '../src/steps';
import { faultIn, type Line } from './evaluator';
import { Truth } from './evaluator/truth';
import { randomCubics } from './randomCubics';
import { type CoefficientTexts, familyCubics, hardCubics, publishedCases, termFrom } from './reference';
import { coefficientTexts } from '../src/algebra';
import { findingsOf, type Working, workingsOf } from './workings';

function faultsIn(texts: CoefficientTexts, workings: readonly Working<Line>[]): string[] {
  const truth = new Truth(texts);
  return workings.flatMap(({ name, lines, options }) => {
    if (lines.length === 0) return [`${termFrom(texts)}, ${name}: has no lines`];
    const fault = faultIn(lines, truth, options);
    if (!fault) return [];
    const { claim, say } = fault.line;
    const line = claim && toText(claim, { language: 'en', decimalSeparator: 'point' });
    return [`${termFrom(texts)}, ${name}, ${say.key}: ${line}: ${fault.reason}`];
  });
}

const families = [...new Set(familyCubics.map(({ family }) => family))];

describe('every line of every section, method and school option is true', () => {
  it.each<[string, readonly CoefficientTexts[]]>([
    ...families.map((name): [string, CoefficientTexts[]] => [
      name,
      familyCubics.filter(({ family }) => family === name),
    ]),
    ['hard', hardCubics],
    ['published', publishedCases.filter(({ typed }) => parseTerm(typed).ok)],
  ])('for the %s cubics', (_, cubics) => {
    expect(cubics.flatMap((texts) => faultsIn(texts, [...workingsOf(texts), ...findingsOf(texts)]))).toEqual([]);
  });

  it('for random cubics', async () => {
    const cubics = await randomCubics(200, 41);
    expect(cubics.flatMap((texts) => faultsIn(texts, [...workingsOf(texts), ...findingsOf(texts)]))).toEqual([]);
  });
});

describe('every line of an expansion is true', () => {
  it.each([
    '(x−2)²·(x+1,5)',
    '0,4(2t^3 - 39t^2 + 180t)',
    '-x(x-3)(x+3)/3',
    'x³ − 2x + 5 = 5',
    'x³ - 1 = 2x - (x - 1)²',
    '4 - x^3 + x + x',
    '(2x - 1)^3',
    '(x+1)^4 - x^4',
    '-(-(x+1)(x^2 - 1/2)) + -3x',
    '5·10⁻¹x³ + 2^2x^0',
    '(x^3 + 1)/(1 + 2) - (2x)^2',
    'x·x·x·2',
    '((x + 1)(x - 1) + 1)·(0x + 3x)',
    '(x^2 + x + 1)^2 - x^2·x^2',
    '(x - 0.01)^3',
  ])('for %s', (term) => {
    const parsed = parseTerm(term);
    if (!parsed.ok || !parsed.value.written) throw new Error('There is nothing to expand.');
    const { cubic, written } = parsed.value;
    const working = { name: 'expansion', options: defaultSchoolOptions('en'), lines: expansionSteps(written, cubic) };
    expect(faultsIn(coefficientTexts(cubic), [working])).toEqual([]);
  });
});
