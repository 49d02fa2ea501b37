import { type Analysis } from '../analysis';
import { type Expr } from '../formula';
import { expansionSteps, type Finding, mask, type SchoolOptions, type Step, type StepRole, stepsFor } from '../steps';
import { type Diagnosis, type DiagnosisCode } from './mistakes';
import { type Part } from './task';

/** An equation or a rule shows the way. Any other line may hold a part of the result, and is set as a task. */
function hintFrom(step: Step): Finding {
  if (step.claim.kind === 'equation') return step;
  const { say, claim } = mask({ ...step, isGiven: false });
  return { say, claim: claim.kind === 'term' ? undefined : claim };
}

/** Where the hints end: from here on the sentences name the solutions or their number. */
const REVEALING: readonly (StepRole | undefined)[] = [
  'guess',
  'discriminant',
  'squareRoot',
  'linearFactor',
  'inflectionX',
  'limitLeft',
  'zeros',
];

/** The worked steps up to the first one that would give a result away. */
export function hintsFor(analysis: Analysis, part: Part, school: SchoolOptions, written: Expr | null): Finding[] {
  const steps = stepsFor(part, analysis, school);
  const last = steps.findIndex(({ role }) => REVEALING.includes(role));
  const expansion = written ? expansionSteps(written, analysis.cubic) : [];
  return [...expansion, ...(last < 0 ? steps : steps.slice(0, last + 1)).map(hintFrom)];
}

/** The steps at which a mistake can happen, the likeliest first. */
const ROLES: Partial<Record<DiagnosisCode, readonly StepRole[]>> = {
  linearFactorSign: ['division', 'linearFactor', 'zeros'],
  zeroLostByDividing: ['factorOut'],
  negativeRootLost: ['squareRoot', 'quadraticFormula'],
  pqWithoutDividing: ['normalise', 'quadraticFormula'],
  formulaSign: ['quadraticFormula'],
  dividedByTwo: ['quadraticFormula'],
  yFromDerivative: ['y'],
  yFitsOwnX: ['condition'],
  checkY: ['y'],
  coordinatesSwapped: ['point'],
  kindsSwapped: ['kind'],
  checkKind: ['kind'],
  saddleAsExtremum: ['kind'],
  leadingSignIgnored: ['leadingTerm'],
  checkLeadingTerm: ['leadingTerm'],
};

/** The step that a diagnosis links to. Without a role the link opens the section at its start. */
export function placeOf(
  { code, section, role }: Diagnosis,
  analysis: Analysis,
  school: SchoolOptions,
): { section: Part; role?: StepRole } {
  const present = stepsFor(section, analysis, school).map((step) => step.role);
  return {
    section,
    role: [role, ...(ROLES[code] ?? []), 'condition' as const].find((known) => known && present.includes(known)),
  };
}
