import { describe, expect, it } from 'vitest';
import { type Analysis, analyse } from '../../src/analysis';
import { toText } from '../../src/formula';
import { parseTerm } from '../../src/input';
import { hintsFor, placeOf, questionForStep } from '../../src/practice';
import { defaultSchoolOptions, type Section, stepsFor } from '../../src/steps';

const school = defaultSchoolOptions('de');

function analysisOf(term: string): Analysis {
  const parsed = parseTerm(term);
  if (!parsed.ok) throw new Error(parsed.refusal.code);
  return analyse(parsed.value.cubic);
}

const analysis = analysisOf('x^3 - 3x');

function markStep(section: Section, role: string, rows: object[]) {
  const step = stepsFor(section, analysis, school).find((candidate) => candidate.role === role)!;
  const { outcome, diagnoses } = questionForStep(analysis, section, step)!.mark(rows);
  return [outcome, ...diagnoses.map(({ code }) => code)];
}

describe('a step’s typed result', () => {
  it.each([
    ['derivatives', 'f1', [{ term: '3x^2 - 3' }], ['right']],
    ['derivatives', 'f1', [{ term: '3x^3 - 3' }], ['wrong', 'exponentNotLowered']],
    ['zeros', 'zeros', [{ x: '√3' }, { x: '0' }, { x: '-1.73' }], ['right']],
    ['zeros', 'zeros', [{ x: '√3' }, { x: '-1.73' }], ['wrong', 'zeroLostByDividing']],
    ['extrema', 'squareRoot', [{ x: '1' }], ['wrong', 'negativeRootLost']],
    ['extrema', 'y', [{ x: '2' }], ['right']],
    ['extrema', 'y', [{ x: '-2' }], ['wrong', 'checkAgain']],
    ['extrema', 'point', [{ x: '-1', y: '2' }], ['right']],
    ['infinity', 'limitLeft', [{ limit: '-∞' }], ['right']],
  ])('in %s at %s, given %j, is %j', (section, role, rows, expected) => {
    expect(markStep(section, role, rows)).toEqual(expected);
  });
});

it('hints show the way and no solution', () => {
  const lines = hintsFor(analysis, 'zeros', school, null).flatMap(({ claim }) =>
    claim ? [toText(claim, { language: 'en', decimalSeparator: 'point' })] : [],
  );
  expect(lines).toContain('x(x² − 3) = 0');
  expect(lines.join()).not.toMatch(/√3|1\.73|x₁ = 0/);
});

it('a diagnosis links to the step where the mistake happens', () => {
  expect(placeOf({ code: 'zeroLostByDividing', section: 'zeros' }, analysis, school).role).toBe('factorOut');
  expect(placeOf({ code: 'yFromDerivative', section: 'extrema' }, analysis, school).role).toBe('y');
});
