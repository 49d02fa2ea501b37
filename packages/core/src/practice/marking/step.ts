import { type Polynomial } from '../../algebra';
import { type Analysis } from '../../analysis';
import { compare, type Real } from '../../number';
import { type Section, type Step } from '../../steps';
import { type Diagnosis, type Replay } from '../mistakes';
import { type Part } from '../task';
import { isWithin } from '../tolerance';
import { judgeLimits } from './limits';
import { judgePoints } from './points';
import { DERIVATIVE_ROLES, diagnoseDerivative, isThePolynomial, nthDerivative } from './polynomials';
import { quadraticReplays } from './quadratics';
import { type Question, question } from './question';
import { judgeSolutions } from './solutions';
import { remainingQuadratics, stationaryXs, zerosQuestion } from './zeros';

const PART_OF: Partial<Record<Section, Part>> = {
  derivatives: 'derivatives',
  zeros: 'zeros',
  graph: 'zeros',
  infinity: 'infinity',
  extrema: 'extrema',
  monotonicity: 'extrema',
  interval: 'extrema',
};

function termQuestion(analysis: Analysis, section: Part, { role }: Step, expected: Polynomial): Question {
  const order = DERIVATIVE_ROLES.findIndex((known) => known === role);
  return question(['term'], 1, (rows) => {
    const wrong = rows.filter(({ term }) => !isThePolynomial(term, expected));
    const diagnoses = wrong.map(({ term }): Diagnosis => {
      const code = order < 0 ? 'checkAgain' : diagnoseDerivative(term, nthDerivative(analysis, order));
      return { code, section, role };
    });
    return { isRight: [{ term: wrong.length === 0 }], diagnoses };
  });
}

/** The usual slips in the quadratic whose solutions the step asks for. */
function solutionReplays(analysis: Analysis, part: Part, values: readonly Real[]): Replay<readonly Real[]>[] {
  if (part !== 'zeros')
    return values.length === stationaryXs(analysis).length ? quadraticReplays(nthDerivative(analysis, 1)) : [];
  return remainingQuadratics(analysis)
    .filter(({ zero }) => values.every((x) => compare(x, zero) !== 0))
    .flatMap(({ quadratic }) => quadraticReplays(quadratic));
}

/** What a student can type before revealing a step, marked and diagnosed as in an exercise. */
export function questionForStep(analysis: Analysis, section: Section, step: Step): Question | null {
  const { answer, role } = step;
  const part = PART_OF[section] ?? 'inflection';
  const unless = (isRight: boolean): Diagnosis[] => (isRight ? [] : [{ code: 'checkAgain', section: part, role }]);
  switch (answer?.kind) {
    case 'polynomial':
      return termQuestion(analysis, part, step, answer.value);
    case 'number':
      return question(['x'], 1, (rows) => {
        const isRight = rows.every(({ x }) => isWithin(x, answer.value));
        return { isRight: [{ x: isRight }], diagnoses: unless(isRight) };
      });
    case 'numbers': {
      if (role === 'zeros' || section === 'graph') return zerosQuestion(analysis);
      const expected = answer.values.map((x) => ({ x, multiplicity: 1 }) as const);
      return question(['x'], 'any', (rows) =>
        judgeSolutions(
          rows.map(({ x }) => x),
          expected,
          part,
          () => solutionReplays(analysis, part, answer.values),
        ),
      );
    }
    case 'point': {
      const isAt = ({ x }: { readonly x: Real }): boolean => compare(x, answer.value.x) === 0;
      const extremum = part === 'extrema' ? analysis.extrema.find(isAt) : undefined;
      return question(['x', 'y'], 1, (rows) => {
        if (extremum) return judgePoints(analysis, 'extrema', rows, [{ x: extremum.x, y: extremum.y }]);
        if (isAt(analysis.inflection)) return judgePoints(analysis, 'inflection', rows, [analysis.inflection]);
        const isRight = rows.map(({ x, y }) => ({ x: isWithin(x, answer.value.x), y: isWithin(y, answer.value.y) }));
        return { isRight, diagnoses: unless(isRight.every(({ x, y }) => x && y)) };
      });
    }
    case 'limit':
      return question(['limit'], 1, (rows) =>
        judgeLimits(
          analysis,
          rows.map(({ limit }) => limit),
          [answer.sign > 0 ? '+∞' : '-∞'],
        ),
      );
    case undefined:
      return null;
  }
}
