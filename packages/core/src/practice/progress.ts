import { type TaskMarking } from './marking';
import { isMistake, type Mistake, MISTAKES } from './mistakes';
import { DIFFICULTIES, type Difficulty, type TaskType } from './task';

/** Strength looks back over so many tasks, so that an old weakness fades. */
export const REMEMBERED_TASKS = 10;
const RIGHT_TO_RISE = 3;
const WRONG_TO_FALL = 2;

export interface Skill {
  /** Whether each of the latest tasks was right at the first try, oldest first. */
  readonly recent: readonly boolean[];
  readonly level: Difficulty;
  /** Tasks in a row at this level: right ones count up, wrong ones down. */
  readonly streak: number;
  /** The latest mistake, until a task is right at the first try. */
  readonly openMistake?: Mistake;
}

/** All that is kept of a student's attempts for choosing tasks. Its size does not grow with them. */
export interface Progress {
  readonly skills: Readonly<Partial<Record<TaskType, Skill>>>;
  /** In how many tasks each mistake was made. */
  readonly mistakes: Readonly<Partial<Record<Mistake, number>>>;
  /** The task checked last, so that a second try at it does not count as another task. */
  readonly current?: { readonly key: string; readonly mistakes: readonly Mistake[] };
}

export const NO_PROGRESS: Progress = { skills: {}, mistakes: {} };

export const skillIn = ({ skills }: Progress, taskType: TaskType): Skill =>
  skills[taskType] ?? { recent: [], level: 'easy', streak: 0 };

export const rightCountOf = ({ recent }: Skill): number => recent.filter(Boolean).length;

function afterFirstTry(skill: Skill, difficulty: Difficulty, isRight: boolean): Skill {
  const recent = [...skill.recent, isRight].slice(-REMEMBERED_TASKS);
  const openMistake = isRight ? undefined : skill.openMistake;
  const level = DIFFICULTIES.indexOf(skill.level);
  // Solving an easier task, or failing a harder one, says nothing about the level.
  const gap = DIFFICULTIES.indexOf(difficulty) - level;
  if (isRight ? gap < 0 : gap > 0) return { ...skill, recent, openMistake };

  const streak = isRight ? Math.max(skill.streak, 0) + 1 : Math.min(skill.streak, 0) - 1;
  const move = streak >= RIGHT_TO_RISE ? 1 : streak <= -WRONG_TO_FALL ? -1 : 0;
  return { recent, openMistake, level: DIFFICULTIES[level + move] ?? skill.level, streak: move === 0 ? streak : 0 };
}

export interface TaskIdentity {
  /** Tells this task from every other. */
  readonly key: string;
  readonly taskType: TaskType;
  readonly difficulty: Difficulty;
}

export function afterAttempt(
  progress: Progress,
  { key, taskType, difficulty }: TaskIdentity,
  { outcome, diagnoses }: Pick<TaskMarking, 'outcome' | 'diagnoses'>,
): Progress {
  const counted = progress.current?.key === key ? progress.current.mistakes : undefined;
  const made = [...new Set(diagnoses.map(({ code }) => code).filter(isMistake))];
  const fresh = made.filter((code) => !counted?.includes(code));
  const before = skillIn(progress, taskType);
  const skill = counted ? before : afterFirstTry(before, difficulty, outcome === 'right');
  return {
    skills: { ...progress.skills, [taskType]: { ...skill, openMistake: made[0] ?? skill.openMistake } },
    mistakes: {
      ...progress.mistakes,
      ...Object.fromEntries(fresh.map((code) => [code, (progress.mistakes[code] ?? 0) + 1])),
    },
    current: { key, mistakes: [...(counted ?? []), ...fresh] },
  };
}

/** The most frequent first. */
export const frequentMistakes = ({ mistakes }: Progress): { code: Mistake; count: number }[] =>
  MISTAKES.map((code) => ({ code, count: mistakes[code] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
