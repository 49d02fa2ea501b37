import { type Analysis } from '../../analysis';
import { type Diagnosis, isMistake } from '../mistakes';
import { type Part, partsOf, type TaskType } from '../task';
import { infinityQuestion } from './limits';
import { extremaQuestion, inflectionQuestion } from './points';
import { derivativesQuestion } from './polynomials';
import { blankRows, type Marking, type Outcome, type Question, type TypedRow } from './question';
import { zerosQuestion } from './zeros';

export {
  blankRows,
  type Field,
  type Marking,
  MAX_ROWS,
  type Outcome,
  type Question,
  type TypedRow,
  type Verdict,
  withoutUnusedRows,
} from './question';

const questions: Record<Part, (analysis: Analysis) => Question> = {
  derivatives: derivativesQuestion,
  zeros: zerosQuestion,
  extrema: extremaQuestion,
  inflection: inflectionQuestion,
  infinity: infinityQuestion,
};

export const questionFor = (analysis: Analysis, part: Part): Question => questions[part](analysis);

/** A task's answers as typed. A part without rows is answered "none"; a part that is left out is not answered. */
export type Answers = Readonly<Partial<Record<Part, readonly TypedRow[]>>>;

export interface TaskMarking {
  readonly outcome: Outcome;
  readonly parts: Readonly<Partial<Record<Part, Marking>>>;
  readonly diagnoses: readonly Diagnosis[];
}

const namesAMistake = ({ diagnoses }: Marking): boolean => diagnoses.some(({ code }) => isMistake(code));

/** Where every other part is wrong for no known reason, one or two numbers that fit a procedure may well do so by chance. */
function withoutCoincidences(markings: readonly [Part, Marking][]): [Part, Marking][] {
  const unexplained = markings.filter(([, marking]) => marking.outcome === 'wrong' && !namesAMistake(marking));
  const isDoubtful = markings.length > 1 && unexplained.length === markings.length - 1;
  return markings.map(([section, marking]) =>
    isDoubtful && namesAMistake(marking) && marking.verdicts.length <= (section === 'zeros' ? 2 : 1)
      ? [section, { ...marking, diagnoses: [{ code: 'checkAgain', section }] }]
      : [section, marking],
  );
}

export function markTask(analysis: Analysis, taskType: TaskType, answers: Answers): TaskMarking {
  const markings = partsOf(taskType).map((part): [Part, Marking] => {
    const asked = questionFor(analysis, part);
    return [part, asked.mark(answers[part] ?? blankRows(asked))];
  });
  // Marking the readable parts alone would give verdicts without an attempt.
  const unreadable = markings.filter(([, { outcome }]) => outcome === 'unreadable');
  if (unreadable.length > 0) return { outcome: 'unreadable', parts: Object.fromEntries(unreadable), diagnoses: [] };
  const parts = withoutCoincidences(markings);
  const diagnoses = parts.flatMap(([, marking]) => marking.diagnoses);
  return { outcome: diagnoses.length === 0 ? 'right' : 'wrong', parts: Object.fromEntries(parts), diagnoses };
}
