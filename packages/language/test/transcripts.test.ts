import { analyse, METHODS } from '@curve-sketch/core/analysis';
import { parseTerm } from '@curve-sketch/core/input';
import { rational } from '@curve-sketch/core/number';
import { CARDS, defaultSchoolOptions, expansionSteps, EXTRAS, shortcutSteps, stepsFor } from '@curve-sketch/core/steps';
import { expect, test } from 'vitest';
import { LANGUAGES, usualLocale } from '../src/catalogue';
import { transcript } from '../src/steps';

const cases = {
  'three-whole-zeros': 'x^3 - 6x^2 + 11x - 6',
  'origin-symmetric': 'x^3 - 3x',
  'no-rational-zero': 'x^3 - 3x + 1',
  'double-zero': '(x - 2)^2 (x + 1.5)',
  'triple-zero': 'x^3',
  'newton-cycle': 'x^3 - 2x + 2',
  'fractional-zero': '2x^3 - 3x^2 - x + 1',
  fractions: 'x^3/12 - x^2 + 3x',
  grouping: '3x^3 + 2x^2 + 3x + 2',
  'cube-root': '-8x^3 + 27',
};

test.each(Object.entries(cases).flatMap(([name, term]) => LANGUAGES.map((language) => ({ name, term, language }))))(
  'the steps of $name in $language read as recorded',
  async ({ name, term, language }) => {
    const parsed = parseTerm(term);
    if (!parsed.ok) throw new Error(parsed.refusal.code);
    const { cubic, written } = parsed.value;
    const analysis = analyse(cubic);
    const usual = defaultSchoolOptions(language);
    const other = { quadratic: language === 'de' ? 'abc' : 'pq', division: 'long', extremumTest: 'signChange' };
    const sections = [...CARDS, ...EXTRAS].filter((section) => section !== 'zeros');
    const workings = [
      ['expansion', written ? expansionSteps(written, cubic) : []],
      ...METHODS.map((method) => [`zeros by ${method}`, stepsFor('zeros', analysis, { ...usual, method })]),
      ['Newton from 2', stepsFor('zeros', analysis, { ...usual, method: 'newton', newtonStart: rational(2) })],
      ['shortcut', shortcutSteps(analysis, usual)],
      ...sections.map((section) => [section, stepsFor(section, analysis, usual)]),
      ['zeros, other school', stepsFor('zeros', analysis, { ...other, method: 'horner' })],
      ['extrema, other school', stepsFor('extrema', analysis, other)],
    ].filter(([, steps]) => steps.length > 0);
    const text = workings
      .map(([title, steps]) => `# ${title}\n${transcript(steps, usualLocale(language))}\n`)
      .join('\n');
    expect(text).not.toMatch(/[{}]|undefined|\+ −|− −/);
    await expect(`${term}\n\n${text}`).toMatchFileSnapshot(`transcripts/${name}.${language}.txt`);
  },
);
