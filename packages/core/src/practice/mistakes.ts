import { type StepRole } from '../steps';
import { type Part } from './task';

/** Wrong procedures that can be replayed on any cubic. Attempts store these codes, so they never change. */
export const MISTAKES = [
  'exponentNotLowered',
  'factorNotBroughtDown',
  'constantKept',
  'signLost',
  'linearFactorSign',
  'zeroLostByDividing',
  'negativeRootLost',
  'pqWithoutDividing',
  'formulaSign',
  'dividedByTwo',
  'solvedDerivative',
  'yFromDerivative',
  'coordinatesSwapped',
  'kindsSwapped',
  'saddleAsExtremum',
  'wrongDerivative',
  'leadingSignIgnored',
  'roundedCoarsely',
  'roundedTooEarly',
] as const;
export type Mistake = (typeof MISTAKES)[number];

/** What is certain about an answer, however it came about. */
export type Remark =
  | 'yFitsOwnX'
  | 'derivativeFitsOwn'
  | 'checkTerms'
  | 'checkSigns'
  | 'notASolution'
  | 'noneIsWrong'
  | 'somethingMissing'
  | 'repeated'
  | 'checkY'
  | 'checkKind'
  | 'checkLeadingTerm'
  | 'checkAgain';

export type DiagnosisCode = Mistake | Remark;

export const isMistake = (code: string): code is Mistake => (MISTAKES as readonly string[]).includes(code);

export interface Diagnosis {
  readonly code: DiagnosisCode;
  readonly section: Part;
  /** The step that is at fault, where the code alone does not say: which derivative, or which limit. */
  readonly role?: StepRole;
}

/** What a wrong procedure arrives at. */
export interface Replay<Result> {
  readonly code: Mistake;
  readonly result: Result;
}

export const codesThatGive = <Result>(
  replays: readonly Replay<Result>[],
  isTheAnswer: (result: Result) => boolean,
): Mistake[] => replays.filter(({ result }) => isTheAnswer(result)).map(({ code }) => code);

const SIGN_MISTAKES: readonly Mistake[] = ['linearFactorSign', 'formulaSign', 'dividedByTwo'];

/** A mistake is named only if nothing else explains the answer. Several that all turn a sign still allow that much. */
export function conclude(candidates: readonly Mistake[], certain: Remark): DiagnosisCode {
  const [first, ...others] = new Set(candidates);
  if (first === undefined) return certain;
  if (others.length === 0) return first;
  return candidates.every((code) => SIGN_MISTAKES.includes(code)) ? 'checkSigns' : certain;
}
