import { MISTAKES, partsOf } from '@curve-sketch/core/practice';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../src/catalogue';
import { diagnosisText } from '../src/practice';

describe.each(LANGUAGES)('a diagnosis in %s', (language) => {
  it.each(MISTAKES)('names %s in one finished sentence', (code) => {
    for (const section of partsOf('full')) expect(diagnosisText({ code, section }, language)).toMatch(/^[^.{}]+\.$/);
  });

  it('says which derivative and which equation it means', () => {
    expect(diagnosisText({ code: 'constantKept', section: 'derivatives', role: 'f2' }, language)).toContain('f″');
    expect(diagnosisText({ code: 'wrongDerivative', section: 'extrema' }, language)).toMatch(/f′\(x\)\s=\s0/);
    expect(diagnosisText({ code: 'wrongDerivative', section: 'inflection' }, language)).toMatch(/f″\(x\)\s=\s0/);
  });
});
