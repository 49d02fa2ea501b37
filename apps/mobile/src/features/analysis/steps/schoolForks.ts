import { type Analysis } from '@curve-sketch/core/analysis';
import { type SchoolOptions, type Section, type Step, type StepOptions, stepsFor } from '@curve-sketch/core/steps';

type SchoolChoice = keyof SchoolOptions;

const SCHOOL_CHOICES: { readonly [Name in SchoolChoice]: readonly SchoolOptions[Name][] } = {
  division: ['horner', 'long'],
  quadratic: ['pq', 'abc'],
  extremumTest: ['secondDerivative', 'signChange'],
};

/** The index of the first step that a school's choice changes. */
export interface Fork {
  readonly choice: SchoolChoice;
  readonly at: number;
}

const lineOf = (step: Step | undefined): string => JSON.stringify([step?.claim, step?.table]);

/** Works the section the other way for each choice, so that a switch is offered only where it changes something. */
export function forksIn(steps: readonly Step[], section: Section, analysis: Analysis, options: StepOptions): Fork[] {
  if (options.method === 'newton') return [];
  return (Object.keys(SCHOOL_CHOICES) as SchoolChoice[]).flatMap((choice) => {
    const other = SCHOOL_CHOICES[choice].find((value) => value !== options[choice]);
    const otherSteps = stepsFor(section, analysis, { ...options, [choice]: other });
    const at = steps.findIndex((step, index) => lineOf(step) !== lineOf(otherSteps[index]));
    return at < 0 ? [] : [{ choice, at }];
  });
}
