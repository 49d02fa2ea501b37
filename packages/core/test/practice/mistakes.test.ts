import { describe, expect, it } from 'vitest';
import { type Answers, isMistake, markTask, type Mistake, MISTAKES, type TaskType } from '../../src/practice';
import { seededRandom } from '../../src/practice/random';
import {
  asDerivatives,
  asLimits,
  asPoints,
  asZeros,
  at,
  type Coefficients,
  extremaOf,
  firstZero,
  inflectionOf,
  isNil,
  type Paper,
  type PaperPoint,
  papers,
  pointsAt,
  slopeOf,
  solveQuadratic,
  toPlaces,
  unique,
  zerosWithRepeats,
} from './student';

/** What a student with one bad habit hands in. The first answer of each is tested; the rest only count as rivals. */
type Habits = Partial<Record<Mistake, (f: Paper['f']) => Answers[]>>;

/** Uses `rule` on c·xⁿ for the first derivative, and differentiates properly from there. */
const differentiating = (rule: (c: number, n: number) => [number, number]) => (f: Coefficients) => {
  const f1 = [0, 0, 0, 0];
  f.forEach((c, index) => {
    const [coefficient, exponent] = rule(c, 3 - index);
    if (coefficient !== 0) f1[3 - exponent]! += coefficient;
  });
  return [asDerivatives([f1, slopeOf(f1), slopeOf(slopeOf(f1))])];
};

const wrongFormulas = {
  pqWithoutDividing: ([, p = 0, q = 0]: Coefficients) => solveQuadratic([1, p, q]),
  formulaSign: (quadratic: Coefficients) => solveQuadratic(quadratic, (a, b, root) => (b + root) / (2 * a)),
  dividedByTwo: (quadratic: Coefficients) => solveQuadratic(quadratic, (_, b, root) => (-b + root) / 2),
  negativeRootLost: ([a = 1, b = 0, c = 0]: Coefficients) => (isNil(b) && c / a < 0 ? [Math.sqrt(-c / a)] : []),
};

const withWrongFormulas = (
  answer: (f: Paper['f'], solve: (quadratic: Coefficients) => number[]) => Answers[],
): Habits =>
  Object.fromEntries(Object.entries(wrongFormulas).map(([code, solve]) => [code, (f: Paper['f']) => answer(f, solve)]));

const isFraction = (x: number) => isNil(x * 12 - Math.round(x * 12));

const pointHabits = (part: string, pointsOf: (f: Paper['f']) => PaperPoint[]): Habits => ({
  yFromDerivative: (f) =>
    (f[3] > 0 ? [slopeOf(f), slopeOf(slopeOf(f))] : [slopeOf(slopeOf(f)), slopeOf(f)]).map((derivative) =>
      asPoints(
        part,
        pointsOf(f).map((point) => ({ ...point, y: at(derivative, point.x) })),
      ),
    ),
  coordinatesSwapped: (f) => [
    asPoints(
      part,
      pointsOf(f).map(({ x, y, kind }) => ({ x: y, y: x, kind })),
    ),
  ],
  roundedCoarsely: (f) => [1, 0].map((places) => asPoints(part, pointsOf(f), toPlaces(places))),
});

const habits: Partial<Record<TaskType, Habits>> = {
  derivatives: {
    exponentNotLowered: differentiating((c, n) => [n * c, n]),
    factorNotBroughtDown: differentiating((c, n) => [n === 0 ? 0 : c, n - 1]),
    constantKept: differentiating((c, n) => (n === 0 ? [c, 0] : [n * c, n - 1])),
    signLost: differentiating((c, n) => [Math.abs(n * c), n - 1]),
    roundedCoarsely: (f) => [asDerivatives([slopeOf(f), slopeOf(slopeOf(f)), [6 * f[0]]], toPlaces(1))],
  },
  zeros: {
    linearFactorSign: (f) => [asZeros(unique(zerosWithRepeats(f).map((x) => (isFraction(x) ? -x : x))))],
    zeroLostByDividing: (f) => [asZeros(unique(zerosWithRepeats(f)).filter((x) => !isNil(x)))],
    solvedDerivative: (f) =>
      [unique(solveQuadratic(slopeOf(f)))].filter((xs) => xs.length > 0).map((xs) => asZeros(xs)),
    roundedCoarsely: (f) => [1, 0].map((places) => asZeros(unique(zerosWithRepeats(f)), toPlaces(places))),
    ...withWrongFormulas((f, solve) => {
      // Another student may have guessed another zero, or cleared the fractions first.
      const { zero } = firstZero(f);
      const guesses = zero === 0 ? [0] : [zero, ...zerosWithRepeats(f).filter(isFraction)];
      const scale = [1, 2, 3, 4, 5, 6, 8, 9, 12].find((k) =>
        f.every((c) => isNil((k * c) / f[0] - Math.round((k * c) / f[0]))),
      );
      return guesses.flatMap((r) =>
        [1, (scale ?? 1) / f[0]].flatMap((k) => {
          const others = solve([f[0], f[0] * r + f[1], (f[0] * r + f[1]) * r + f[2]].map((c) => k * c));
          return [others.length > 0 ? asZeros(unique([r, ...others])) : {}];
        }),
      );
    }),
  },
  extrema: {
    ...pointHabits('extrema', extremaOf),
    ...withWrongFormulas((f, solve) => [
      solve(slopeOf(f)).length > 0 ? asPoints('extrema', pointsAt(f, solve(slopeOf(f)))) : {},
    ]),
    zeroLostByDividing: (f) =>
      f[2] === 0
        ? [
            asPoints(
              'extrema',
              extremaOf(f).filter(({ x }) => !isNil(x)),
            ),
          ]
        : [],
    kindsSwapped: (f) => [
      asPoints(
        'extrema',
        extremaOf(f).map((point) => ({ ...point, kind: point.kind === 'max' ? 'min' : 'max' })),
      ),
    ],
    saddleAsExtremum: (f) => (isNil(f[1] * f[1] - 3 * f[0] * f[2]) ? [asPoints('extrema', inflectionOf(f))] : []),
    wrongDerivative: (f) => [asPoints('extrema', inflectionOf(f))],
  },
  inflection: {
    ...pointHabits('inflection', inflectionOf),
    roundedTooEarly: (f) => [asPoints('inflection', pointsAt(f, [Number((-f[1] / (3 * f[0])).toFixed(2))]))],
    wrongDerivative: (f) => (extremaOf(f).length > 0 ? [asPoints('inflection', extremaOf(f))] : []),
  },
  infinity: { leadingSignIgnored: () => [asLimits([-1, 1])] },
};

const fingerprint = (answers: Answers) => JSON.stringify(answers).replace(/-(0\.0+\b)/g, '$1');

describe.each(Object.entries(habits) as [TaskType, Habits][])('a mistake in a task on %s', (taskType, ofType) => {
  const set = papers(taskType, 200);

  it.each(Object.keys(ofType) as Mistake[])('%s is named in 19 out of 20 cases that it alone explains', (code) => {
    const rivals = Object.entries(ofType).filter(
      ([other]) => other !== code && !(code === 'saddleAsExtremum' && other === 'wrongDerivative'),
    );
    const cases = set.flatMap((paper) => {
      const [answers] = ofType[code]!(paper.f);
      if (!answers) return [];
      const marking = markTask(paper.analysis, taskType, answers);
      const isShared = rivals.some(([, habit]) =>
        habit(paper.f).some((other) => fingerprint(other) === fingerprint(answers)),
      );
      return marking.outcome === 'wrong' && !isShared
        ? [{ term: paper.term, answers, named: marking.diagnoses[0]?.code }]
        : [];
    });
    const missed = cases.filter(({ named }) => named !== code);
    expect(cases.length).toBeGreaterThanOrEqual(15);
    expect(missed.length / cases.length, JSON.stringify(missed.slice(0, 3))).toBeLessThanOrEqual(0.05);
  });
});

it('tries every mistake that can be named', () => {
  expect(new Set(Object.values(habits).flatMap(Object.keys))).toEqual(new Set(MISTAKES));
});

describe.each(['zeros', 'extrema', 'inflection', 'full'] as const)('random wrong answers on %s', (taskType) => {
  const random = seededRandom(5);

  it.each([
    ['whole numbers from −10 to 10', () => random.integer(-10, 10)],
    ['whole numbers from −5 to 5', () => random.integer(-5, 5)],
    ['halves from −5 to 5', () => random.integer(-10, 10) / 2],
    ['tenths from −10 to 10', () => random.integer(-100, 100) / 10],
  ])(
    'in %s get a named procedure in under one case in fifty',
    (_, guess) => {
      const points = (count: number) =>
        Array.from({ length: count }, () => ({ x: guess(), y: guess(), kind: random.pick(['max', 'min']) }));
      const wrong = papers(taskType, 500)
        .map(({ analysis }) =>
          markTask(analysis, taskType, {
            ...asZeros(analysis.zeros.map(guess)),
            ...asPoints('extrema', points(analysis.extrema.length || 1)),
            ...asPoints('inflection', points(1)),
          }),
        )
        .filter(({ outcome }) => outcome === 'wrong');
      const named = wrong.filter(({ diagnoses }) => diagnoses.some(({ code }) => isMistake(code)));
      expect(wrong.length).toBeGreaterThan(1300);
      expect(named.length / wrong.length).toBeLessThan(0.02);
    },
    30_000,
  );
});
