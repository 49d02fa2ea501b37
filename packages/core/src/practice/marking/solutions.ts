import { type Zero } from '../../algebra';
import { compare, isQuadratic, negate, type Real, signOf } from '../../number';
import { codesThatGive, conclude, type DiagnosisCode, type Remark, type Replay } from '../mistakes';
import { type Part } from '../task';
import { areTheZeros, areWithin, ascending, isRoughly, isWithin, pairUp, zeroLists } from '../tolerance';
import { type Judgement } from './question';

export const distinct = (values: readonly Real[]): Real[] =>
  ascending(values).filter((value, index, sorted) => index === 0 || compare(value, sorted[index - 1] ?? value) !== 0);

/** Values with their repeats counted, so that they can be given once or as often as they occur. */
const counted = (values: readonly Real[]): Zero[] =>
  distinct(values).map((x) => {
    const count = values.filter((value) => compare(value, x) === 0).length;
    return { x, multiplicity: count > 2 ? 3 : count > 1 ? 2 : 1 };
  });

/** Which of the given values find a partner. Going upwards and taking the lowest that fits pairs as many as can be. */
function partnered(given: readonly Real[], expected: readonly Real[]): boolean[] {
  const free = [...expected];
  const hasPartner = given.map(() => false);
  const upwards = given
    .map((value, index) => ({ value, index }))
    .sort((left, right) => compare(left.value, right.value));
  for (const { value, index } of upwards) {
    const partner = free.findIndex((candidate) => isWithin(value, candidate));
    if (partner < 0) continue;
    free.splice(partner, 1);
    hasPartner[index] = true;
  }
  return hasPartner;
}

const sizeOf = (value: Real): Real => (isQuadratic(value) && signOf(value) < 0 ? negate(value) : value);

/** What can be said for certain about a list of solutions that is not the right one. */
export function remarkOn(given: readonly Real[], expected: readonly Real[]): Remark {
  if (given.length === 0) return 'noneIsWrong';
  if (!given.every((value) => expected.some((x) => isWithin(value, x)))) {
    const sizesOf = (values: readonly Real[]): Real[] => ascending(values.map(sizeOf));
    return areWithin(sizesOf(given), sizesOf(expected)) ? 'checkSigns' : 'notASolution';
  }
  return partnered(distinct(expected), ascending(given)).every(Boolean) ? 'repeated' : 'somethingMissing';
}

function diagnose(
  given: readonly Real[],
  expected: readonly Zero[],
  replays: readonly Replay<readonly Real[]>[],
): DiagnosisCode {
  const lists = zeroLists(expected);
  const codes = codesThatGive(replays, (result) => areTheZeros(given, counted(result)));
  if (lists.some((list) => pairUp(ascending(given), list, isRoughly))) codes.push('roundedCoarsely');
  return conclude(codes, remarkOn(given, lists[0]));
}

/** Marks the solutions of an equation, which may come in any order. */
export function judgeSolutions(
  given: readonly Real[],
  expected: readonly Zero[],
  section: Part,
  replays: () => readonly Replay<readonly Real[]>[],
): Judgement<'x'> {
  if (areTheZeros(given, expected)) return { isRight: given.map(() => ({ x: true })), diagnoses: [] };
  const [, withRepeats] = zeroLists(expected);
  return {
    isRight: partnered(given, withRepeats).map((x) => ({ x })),
    diagnoses: [{ code: diagnose(given, expected, replays()), section }],
  };
}
