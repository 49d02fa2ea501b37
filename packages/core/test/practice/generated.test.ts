import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { coefficientTexts } from '../../src/algebra';
import { parseTerm } from '../../src/input';
import { fractionText, isInteger, isRational, isZero, type Real } from '../../src/number';
import {
  type Answers,
  DIFFICULTIES,
  generateExercise,
  markTask,
  type Part,
  partsOf,
  TASK_TYPES,
  type TypedRow,
} from '../../src/practice';
import * as student from './student';
import { type Paper } from './student';

const PER_DIFFICULTY = 560;
const all = Object.fromEntries(TASK_TYPES.map((type) => [type, student.papers(type, PER_DIFFICULTY)]));
const at = (type: string, difficulty: string) => all[type]!.filter((paper) => paper.difficulty === difficulty);

function exactly(value: Real): string {
  if (isRational(value)) return fractionText(value);
  if (value.kind !== 'surd') throw new Error('A generated answer needs a cube root.');
  return `${fractionText(value.p)}+(${fractionText(value.q)})*sqrt(${value.r})`;
}

function exactAnswer({ analysis }: Paper, part: Part): readonly TypedRow[] {
  const { derivatives, zeros, extrema, inflection, limits } = analysis;
  const term = (of: readonly Real[]) => of.map((c, index) => `(${exactly(c)})x^${of.length - 1 - index}`).join('+');
  return {
    derivatives: () => [derivatives.f1, derivatives.f2, [derivatives.f3]].map((of) => ({ term: term(of) })),
    zeros: () => zeros.map(({ x }) => ({ x: exactly(x) })),
    extrema: () => extrema.map(({ x, y, kind }) => ({ x: exactly(x), y: exactly(y), kind })),
    inflection: () => [{ x: exactly(inflection.x), y: exactly(inflection.y) }],
    infinity: () => [{ limit: limits.minusInf }, { limit: limits.plusInf }],
  }[part]();
}

/** Worked in floating point, apart from the engine, with every multiple zero repeated. */
function roundedAnswer({ f }: Paper, part: Part): readonly TypedRow[] {
  const write = student.toPlaces(2);
  const f1 = student.slopeOf(f);
  return {
    derivatives: () => student.asDerivatives([f1, student.slopeOf(f1), [6 * f[0]]]),
    zeros: () => student.asZeros(student.zerosWithRepeats(f), write),
    extrema: () => student.asPoints(part, student.extremaOf(f), write),
    inflection: () => student.asPoints(part, student.inflectionOf(f), write),
    infinity: () => student.asLimits([-f[0], f[0]]),
  }[part]()[part]!;
}

const answersOf = (paper: Paper, rowsOf: (paper: Paper, part: Part) => readonly TypedRow[]): Answers =>
  Object.fromEntries(partsOf(paper.taskType).map((part) => [part, rowsOf(paper, part)]));

const isOpen = (part: Part) => part !== 'derivatives' && part !== 'infinity';

const orders = <T>(items: readonly T[]): T[][] =>
  items.length < 2
    ? [[...items]]
    : items.flatMap((item, index) =>
        orders(items.filter((_, other) => other !== index)).map((rest) => [item, ...rest]),
      );

const differ = (left = '', right = '') => Math.abs(Number(left) - Number(right)) > 0.02;

function spoilt(paper: Paper, part: Part): (readonly TypedRow[])[] {
  const rows = exactAnswer(paper, part);
  if (!isOpen(part)) return orders(rows).slice(1);
  const rounded = roundedAnswer(paper, part);
  const [first, second] = rounded;
  const simpleZeros = rows.filter((_, index) => part !== 'zeros' || paper.analysis.zeros[index]!.multiplicity === 1);
  return [
    ...rows.map((_, gone) => rows.filter((__, index) => index !== gone)),
    [...rows, { x: '77', y: '1', kind: 'max' }],
    ...simpleZeros.map((row) => [...rows, row]),
    ...(part === 'zeros' ? [] : rounded)
      .filter(({ x, y }) => differ(x, y))
      .map((swapped) => rounded.map((row) => (row === swapped ? { ...row, x: row.y, y: row.x } : row))),
    ...(part === 'extrema' && differ(first?.y, second?.y)
      ? (['x', 'y', 'kind'] as const).map((field) => [
          { ...first, [field]: second![field] },
          { ...second, [field]: first![field] },
        ])
      : []),
  ];
}

describe.each(TASK_TYPES)(
  `${PER_DIFFICULTY * DIFFICULTIES.length} generated exercises on %s`,
  (taskType) => {
    const outcomeOf = (paper: Paper, answers: Answers) => markTask(paper.analysis, taskType, answers).outcome;

    it('accept the right answers, exact or rounded, in every allowed order', () => {
      const refused = all[taskType]!.flatMap((paper) =>
        [answersOf(paper, exactAnswer), answersOf(paper, roundedAnswer)]
          .flatMap((answers) => [
            answers,
            ...partsOf(taskType)
              .filter(isOpen)
              .flatMap((part) =>
                orders(answers[part]!)
                  .slice(1)
                  .map((rows) => ({ ...answers, [part]: rows })),
              ),
          ])
          .filter((answers) => outcomeOf(paper, answers) !== 'right')
          .map((answers) => [paper.term, answers]),
      );
      expect(refused.slice(0, 3)).toEqual([]);
    });

    it('mark a swapped, a missing and an extra value as wrong', () => {
      const passed = all[taskType]!.flatMap((paper) =>
        partsOf(taskType)
          .flatMap((part) => spoilt(paper, part).map((rows) => ({ ...answersOf(paper, exactAnswer), [part]: rows })))
          .filter((answers) => outcomeOf(paper, answers) !== 'wrong')
          .map((answers) => [paper.term, answers]),
      );
      expect(passed.slice(0, 3)).toEqual([]);
    });

    it('are set as terms that mean their function', () => {
      for (const { term, cubic } of all[taskType]!) {
        const parsed = parseTerm(term);
        expect(parsed.ok && coefficientTexts({ ...parsed.value.cubic, form: cubic.form }), term).toEqual(
          coefficientTexts(cubic),
        );
      }
    });

    it.each(DIFFICULTIES)('hold at least 100 different functions at %s', (difficulty) => {
      expect(new Set(at(taskType, difficulty).map(({ f }) => String(f))).size).toBeGreaterThanOrEqual(100);
    });
  },
  60_000,
);

describe('grading', () => {
  const isWhole = (value: Real) => isRational(value) && isInteger(value);
  const hasFraction = ({ term }: Paper) => term.includes('/');
  const isPlain = ({ term }: Paper) => /^-?[\d/]*x\^3/.test(term);

  it.each<[string, string, string, (paper: Paper) => boolean]>([
    ['zeros', 'easy', 'x can be factored out', ({ cubic }) => isZero(cubic.d)],
    [
      'zeros',
      'medium',
      'a whole zero must be guessed',
      ({ cubic, analysis }) => !isZero(cubic.d) && analysis.zeros.every(({ x }) => isWhole(x)),
    ],
    [
      'zeros',
      'hard',
      'there is a fraction, a root or a double zero',
      ({ analysis }) => analysis.zeros.some(({ x, multiplicity }) => !isWhole(x) || multiplicity > 1),
    ],
    ['extrema', 'easy', 'no quadratic formula is needed', ({ f }) => f[1] === 0 || f[2] === 0],
    [
      'extrema',
      'medium',
      'the formula gives whole points',
      ({ f, analysis }) => f[1] * f[2] !== 0 && analysis.extrema.every(({ x, y }) => isWhole(x) && isWhole(y)),
    ],
    ['inflection', 'hard', 'x is a fraction', ({ analysis }) => !isWhole(analysis.inflection.x)],
    ...['derivatives', 'infinity'].flatMap((type): [string, string, string, (paper: Paper) => boolean][] => [
      [type, 'easy', 'whole numbers stand in order', (paper) => isPlain(paper) && !hasFraction(paper)],
      [type, 'medium', 'there are fractions or the order is mixed', (paper) => hasFraction(paper) === isPlain(paper)],
      [
        type,
        'hard',
        'there are brackets, or fractions in mixed order',
        (paper) => paper.term.includes('(') || (hasFraction(paper) && !isPlain(paper)),
      ],
    ]),
  ])('%s, %s: %s', (type, difficulty, _, holds) => {
    expect(
      at(type, difficulty)
        .filter((paper) => !holds(paper))
        .map(({ term }) => term),
    ).toEqual([]);
  });

  it('gives the same exercise for the same seed, whatever the seed', async () => {
    await fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom(...TASK_TYPES),
        fc.constantFrom(...DIFFICULTIES),
        (seed, type, difficulty) => {
          expect(generateExercise(seed, type, difficulty)).toEqual(generateExercise(seed, type, difficulty));
        },
      ),
      { seed: 1 },
    );
  });
});
