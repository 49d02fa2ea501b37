import { COEFFICIENT_NAMES } from '@curve-sketch/core/algebra';
import { type Language } from '@curve-sketch/language/catalogue';
import Papa from 'papaparse';
import { coefficientsOf, cubicOfExercise, type Exercise, type ExerciseTask } from '../documents';
import { protectText } from './textCells';
import { COLUMNS, DIFFICULTY_WORDS, TASK_WORDS } from './vocabulary';

const WRITTEN_COLUMNS = ['id', 'difficulty', 'taskType', ...COEFFICIENT_NAMES, 'term'] as const;
/** Without it Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** As spreadsheets in that language expect it. The answers are left out: they would go stale when a row is edited. */
export function exercisesToCsv(exercises: readonly ExerciseTask[], language: Language): string {
  const [delimiter, decimalSeparator] = language === 'de' ? [';', ','] : [',', '.'];
  const coefficientCell = (value: string | number): string =>
    typeof value === 'string' ? protectText(value) : String(value).replace('.', decimalSeparator);
  const rows = exercises.map((exercise) => {
    const coefficients = coefficientsOf(cubicOfExercise(exercise));
    return [
      protectText(exercise.id),
      DIFFICULTY_WORDS[exercise.difficulty][language][0],
      TASK_WORDS[exercise.taskType][language][0],
      ...COEFFICIENT_NAMES.map((name) => coefficientCell(coefficients[name])),
      protectText(exercise.term ?? ''),
    ];
  });
  const header = WRITTEN_COLUMNS.map((column) => COLUMNS[column][language][0]);
  // Text with any separator is quoted, since a spreadsheet set to the other language splits at the other one.
  const quotes = (cell: string): boolean => /[;,\t]/.test(cell) && !/^-?\d+,\d+$/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { delimiter, quotes })}\r\n`;
}

/** The `exercises_v` document, one exercise a line. */
export const exercisesToJson = (exercises: readonly Exercise[]): string =>
  `[\n${exercises.map((exercise) => `  ${JSON.stringify(exercise)}`).join(',\n')}\n]\n`;
