import { coefficientAt, type Cubic, cubicOf } from '../../algebra';
import { analyse } from '../../analysis';
import { seededRandom } from '../random';
import { DIFFICULTIES, type Difficulty, partsOf, TASK_TYPES, type TaskType } from '../task';
import { type Recipes } from './draft';
import { isWorkableByHand } from './neatness';
import { extremaRecipes, fullRecipes, inflectionRecipes } from './pointRecipes';
import { derivativeRecipes, infinityRecipes } from './termRecipes';
import { zeroRecipes } from './zeroRecipes';

export interface GeneratedExercise {
  readonly taskType: TaskType;
  readonly difficulty: Difficulty;
  readonly cubic: Cubic;
  /** The function as it is set, in ASCII. It may be out of order or in brackets. */
  readonly term: string;
}

const recipes: Record<TaskType, Record<Difficulty, Recipes>> = {
  derivatives: derivativeRecipes,
  zeros: zeroRecipes,
  extrema: extremaRecipes,
  inflection: inflectionRecipes,
  infinity: infinityRecipes,
  full: fullRecipes,
};

/** The same 32-bit seed always gives the same exercise. */
export function generateExercise(seed: number, taskType: TaskType, difficulty: Difficulty): GeneratedExercise {
  const kind = TASK_TYPES.indexOf(taskType) * DIFFICULTIES.length + DIFFICULTIES.indexOf(difficulty);
  const random = seededRandom(seed ^ (kind << 24));
  const { draft, keep } = random.pick(recipes[taskType][difficulty]);
  for (;;) {
    const { polynomial, term } = draft(random);
    const at = (exponent: number): Cubic['a'] => coefficientAt(polynomial, exponent);
    const cubic = cubicOf(at(3), at(2), at(1), at(0), 'fraction');
    const analysis = analyse(cubic);
    if ((keep?.(analysis) ?? true) && isWorkableByHand(analysis, partsOf(taskType))) {
      return { taskType, difficulty, cubic, term };
    }
  }
}
