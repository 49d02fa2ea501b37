import {
  type Analysis,
  type Method,
  METHODS,
  type Obstacle,
  obstacleTo,
  quickestMethod,
  suggestStarts,
} from '../analysis';
import { type Claim } from '../formula';
import { type Rational, ZERO } from '../number';
import { stepsFor } from './sections';
import { type Sentence, type StepOptions } from './step';

export interface MethodSummary {
  readonly method: Method;
  readonly obstacle: Obstacle | null;
  /** Up to the result, counting each further row of Newton's table as a step. */
  readonly stepCount: number;
  /** The zeros that it finds; null where it does not apply or does not converge. */
  readonly result: Claim | null;
  /** What it is good for, or how Newton's run ended. */
  readonly remark: Sentence;
}

export interface MethodComparison {
  readonly methods: readonly MethodSummary[];
  readonly quickest: Method;
  readonly why: Sentence;
  /** The one in the options, else one that is sure to converge. */
  readonly newtonStart: Rational;
}

export function compareMethods(analysis: Analysis, options: StepOptions): MethodComparison {
  const newtonStart = options.newtonStart ?? suggestStarts(analysis)[0]?.start ?? ZERO;
  const methods = METHODS.map((method): MethodSummary => {
    const steps = stepsFor('zeros', analysis, { ...options, method, newtonStart });
    const end = steps.findIndex(({ isResult }) => isResult);
    const outcome = steps[end];
    const furtherRows = Math.max(0, (steps.find(({ table }) => table?.kind === 'newton')?.table?.rows.length ?? 0) - 3);
    const found = outcome?.role === 'zeros';
    return {
      method,
      obstacle: obstacleTo(method, analysis),
      stepCount: end + 1 + furtherRows,
      result: found ? outcome.claim : null,
      remark: outcome && !found ? outcome.say : { key: `${method}Remark` },
    };
  });
  const quickest = quickestMethod(analysis);
  const why =
    quickest === 'factoring' ? 'factoringIsQuickest' : quickest === 'horner' ? 'hornerIsQuickest' : 'formulaIsQuickest';
  return { methods, quickest, why: { key: why }, newtonStart };
}
