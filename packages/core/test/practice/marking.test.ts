import { describe, expect, it } from 'vitest';
import { analyse, type Analysis } from '../../src/analysis';
import { decimalText } from '../../src/number';
import { markTask, type Part, questionFor, type TypedRow, withoutUnusedRows } from '../../src/practice';
import { cubicFrom, hardCubics, sampleCubics } from '../reference';
import { analysisOf } from './support';

const FIELDS = {
  derivatives: ['term'],
  zeros: ['x'],
  extrema: ['x', 'y', 'kind'],
  inflection: ['x', 'y'],
  infinity: ['limit'],
};

/** Rows are parted by `;` and fields by `|`. */
const rowsOf = (part: Part, text: string): TypedRow[] =>
  text === 'none'
    ? []
    : text
        .split(';')
        .map((row) => Object.fromEntries(row.split('|').map((field, index) => [FIELDS[part][index], field.trim()])));

const mark = (analysis: Analysis, part: Part, text: string) => questionFor(analysis, part).mark(rowsOf(part, text));

const verdictsOf = (analysis: Analysis, part: Part, text: string) =>
  mark(analysis, part, text)
    .verdicts.map((row) => FIELDS[part].map((field) => row[field as 'x']?.is ?? '-').join(' '))
    .join('; ');

type Four = [number | string, number | string, number | string, number | string];

describe('an answer', () => {
  it.each<[Four, Part, string, string]>([
    [[1, -6, 11, -6], 'zeros', '3; 1; 2.004', 'right'],
    [[1, -6, 11, -6], 'zeros', '1.01; 1,99; 6/2', 'right'],
    [[1, -6, 11, -6], 'zeros', '1.0101; 2; 3', 'wrong'],
    [[1, 0, -3, 0], 'zeros', '-sqrt(3); 0; √3', 'right'],
    [[1, -3, 1, 1], 'zeros', '1+√2; 1; 1−√2', 'right'],
    [[1, 0, -3, 1], 'zeros', '1.53; 0.35; -1.88', 'right'],
    [[1, -3, 3, -1], 'zeros', '1', 'right'],
    [[1, -3, 3, -1], 'zeros', '1; 1', 'wrong'],
    [[1, -3, 3, -1], 'zeros', '1; 1; 1', 'right'],
    [[169, -239, -338, 478], 'zeros', '1.41; -1.41; 1.41', 'right'],
    [[169, -239, -338, 478], 'zeros', '1.41; -1.41', 'wrong'],
    [[1, 0, 0, 0], 'extrema', 'none', 'right'],
    [[1, 0, '-0.00003', 0], 'extrema', '0|0|min; 0|0|max', 'right'],
    [['0.0001', 1000, 0, -1000], 'extrema', '0|-1000|min; -6666666.67|14814814814813814.81|max', 'right'],
    [['0.0001', 0, 1, 0], 'derivatives', '1; 0.0006x; 0.0006', 'wrong'],
    [['0.0001', 0, 1, 0], 'derivatives', '1 + 0.0003x²; 0.0006x; 0.0006', 'right'],
    [[1, -3, 0, 0], 'derivatives', '3x(x-2); 6(x-1); 6', 'right'],
    [[100, 0, 0, 0], 'derivatives', '301x^2; 600x; 600', 'wrong'],
    [[1, 0, 0, 0], 'derivatives', '3x^2 + 0.001x^3; 6x; 6', 'wrong'],
  ])('to %j on %s, “%s”, is %s', (f, part, text, outcome) => {
    expect(mark(analysisOf(...f), part, text).outcome).toBe(outcome);
  });

  it.each<[Four, Part, string, string]>([
    [[1, -6, 11, -6], 'zeros', '3; 7; 1', 'right; wrong; right'],
    [[1, -6, 11, -6], 'zeros', '3; 3', 'right; wrong'],
    [[1, -6, 11, -6], 'zeros', '3; abc; ', '-; unreadable; empty'],
    [[1, 0, -3, 0], 'extrema', '1|2|min; -1|2|min', 'right wrong right; right right wrong'],
    [[1, 0, -3, 0], 'extrema', '5|5|max', 'wrong wrong wrong'],
    [[1, 0, -3, 0], 'extrema', '1|-2', '- - empty'],
    [[1, 0, -3, 0], 'derivatives', '3x^2-3; 6; 6', 'right; wrong; right'],
    [[1, 0, -3, 0], 'infinity', '+∞; +∞', 'wrong; right'],
  ])('to %j on %s, “%s”, gets the verdicts %s', (f, part, text, verdicts) => {
    expect(verdictsOf(analysisOf(...f), part, text)).toBe(verdicts);
  });

  it('gets no verdict at all while any part cannot be read', () => {
    const marking = markTask(analysisOf(1, 0, 3, 0), 'full', {
      zeros: [{ x: '0' }],
      extrema: [],
      inflection: [{ x: '1/0', y: '0' }],
    });
    expect(marking.outcome).toBe('unreadable');
    expect(Object.keys(marking.parts)).toEqual(['inflection']);
  });

  it('does not include rows that were left blank, and is not "none" if all were', () => {
    const question = questionFor(analysisOf(1, 0, 3, 0), 'extrema');
    expect(withoutUnusedRows(question, [{ x: ' ' }, { x: '1' }, {}])).toEqual([{ x: '1' }]);
    expect(question.mark(withoutUnusedRows(question, [{}, {}])).outcome).toBe('unreadable');
  });
});

describe('the diagnosis', () => {
  it.each<[Four, Part, string, string]>([
    [[2, -3, 4, -7], 'derivatives', '6x^2-6x^2+4; 0; 0', 'exponentNotLowered derivativeFitsOwn'],
    [[2, -3, 4, -7], 'derivatives', '6x^2-6x+4; 12x-2; 12', 'constantKept'],
    [[2, -3, 4, -7], 'derivatives', '5x^2; 12x-6; 12', 'checkTerms'],
    [[1, -6, 11, -6], 'zeros', '-1; -2; -3', 'linearFactorSign'],
    [[1, -6, 11, -6], 'zeros', '1; -2; -3', 'formulaSign'],
    [[1, -6, 11, -6], 'zeros', '1; -2; 3', 'checkSigns'],
    [[1, -1, -6, 0], 'zeros', '0; -3; 2', 'checkSigns'],
    [[1, 0, -4, 0], 'zeros', '0; 2', 'negativeRootLost'],
    [[1, 0, -4, 0], 'zeros', '-2; 2', 'zeroLostByDividing'],
    [[1, 0, -4, 0], 'zeros', '0', 'somethingMissing'],
    [[1, 0, -4, 0], 'zeros', 'none', 'noneIsWrong'],
    [[1, 0, -4, 0], 'zeros', '0; 2; 2; -2', 'repeated'],
    [[1, 0, -3, 0], 'zeros', '0; 1.7; -1.7', 'roundedCoarsely'],
    [[1, -3, 3, 1], 'extrema', '1|2|max', 'saddleAsExtremum'],
    [[1, -6, 9, 1], 'extrema', '-1|-15|max; -3|-107|min', 'formulaSign yFitsOwnX'],
    [[1, -6, 9, 1], 'extrema', '1|5|max; 4|5|min', 'notASolution yFitsOwnX'],
    [[1, -6, 9, 1], 'extrema', '1|5|max; 3|1|max', 'checkKind'],
    [[1, -6, 9, 1], 'inflection', '2|4', 'checkY'],
    [[1, -6, 9, 1], 'inflection', '-2|-49', 'checkSigns yFitsOwnX'],
    [[-1, 0, 0, 0], 'infinity', '-∞; +∞', 'leadingSignIgnored'],
    [[1, 0, 0, 0], 'infinity', '+∞; -∞', 'checkLeadingTerm'],
  ])('for %j on %s, “%s”, is %s', (f, part, text, codes) => {
    expect(
      mark(analysisOf(...f), part, text)
        .diagnoses.map(({ code }) => code)
        .join(' '),
    ).toBe(codes);
  });

  it('names a mistake in one part of a full analysis, unless all the rest looks like guessing', () => {
    const codesFor = (inflection: string) =>
      markTask(analysisOf(1, 0, 1, -10), 'full', {
        zeros: rowsOf('zeros', '-2'),
        extrema: rowsOf('extrema', '7|7|max'),
        inflection: rowsOf('inflection', inflection),
      }).diagnoses.map(({ code }) => code);
    expect(codesFor('0|-10')).toContain('linearFactorSign');
    expect(codesFor('4|4')).not.toContain('linearFactorSign');
  });

  it('works for any cubic, however ugly', () => {
    for (const entry of [...hardCubics, ...sampleCubics(5)]) {
      const analysis = analyse(cubicFrom(entry));
      const answersWith = (shift: string) => ({
        zeros: analysis.zeros.map(({ x }) => ({ x: decimalText(x, 2) + shift })),
        extrema: analysis.extrema.map(({ x, y, kind }) => ({
          x: decimalText(x, 2),
          y: decimalText(y, 2) + shift,
          kind,
        })),
        inflection: [{ x: decimalText(analysis.inflection.x, 2) + shift, y: decimalText(analysis.inflection.y, 2) }],
      });
      expect(markTask(analysis, 'full', answersWith('')).outcome).toBe('right');
      expect(markTask(analysis, 'full', answersWith('+√2')).outcome).toBe('wrong');
    }
  });
});
