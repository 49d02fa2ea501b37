import { analyse } from '../analysis';
import { generateExercise } from './generator';
import { possibleMistakes } from './possibleMistakes';
import { type Progress, rightCountOf, type Skill, skillIn } from './progress';
import { type Random, seededRandom } from './random';
import { type Difficulty, partsOf, TASK_TYPES, type TaskType } from './task';

/** What `generateExercise` needs. */
export interface PracticeTask {
  readonly seed: number;
  readonly taskType: TaskType;
  readonly difficulty: Difficulty;
}

const LARGEST_SEED = 999_999;
const TRIES_FOR_A_MISTAKE = 30;

/** The share of wrong first tries, which is a half where nothing is known. Cubed, so that the weakest stands out. */
const needOf = (skill: Skill): number => Math.pow(1 - (rightCountOf(skill) + 1) / (skill.recent.length + 2), 3);

function neediest(progress: Progress, random: Random): TaskType {
  // A full analysis is no place to begin.
  const isReadyForFull = partsOf('full').every((part) => rightCountOf(skillIn(progress, part)) > 0);
  const offered = TASK_TYPES.filter((taskType) => taskType !== 'full' || isReadyForFull || progress.skills.full);
  const needs = offered.map((taskType) => ({ taskType, need: needOf(skillIn(progress, taskType)) }));
  let rest = random.fraction() * needs.reduce((sum, { need }) => sum + need, 0);
  return needs.find(({ need }) => (rest -= need) < 0)?.taskType ?? 'zeros';
}

/**
 * A task of the type that the student gets wrong most (or of the one they ask for), at their level in it, and where
 * possible one in which their latest mistake could be made again.
 */
export function nextTask(progress: Progress, seed: number, wanted?: TaskType): PracticeTask {
  const random = seededRandom(seed);
  const taskType = wanted ?? neediest(progress, random);
  const { level: difficulty, openMistake } = skillIn(progress, taskType);
  const draw = (): PracticeTask => ({ seed: random.integer(0, LARGEST_SEED), taskType, difficulty });
  for (let tries = 0; openMistake && tries < TRIES_FOR_A_MISTAKE; tries++) {
    const task = draw();
    const analysis = analyse(generateExercise(task.seed, taskType, difficulty).cubic);
    if (partsOf(taskType).some((part) => possibleMistakes(analysis, part).includes(openMistake))) return task;
  }
  return draw();
}
