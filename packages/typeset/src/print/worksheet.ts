import { type Cubic } from '@curve-sketch/core/algebra';
import { analyse } from '@curve-sketch/core/analysis';
import { call, type Claim, definitionOf, statement, X } from '@curve-sketch/core/formula';
import { parseTerm } from '@curve-sketch/core/input';
import { type TaskType } from '@curve-sketch/core/practice';
import { type Card, defaultSchoolOptions, findingsFor } from '@curve-sketch/core/steps';
import { type Locale, translate } from '@curve-sketch/language/catalogue';
import { taskWording } from '@curve-sketch/language/practice';
import { element } from '../markup';
import { findingBlock, formulaBlock, FULL_COLUMN, numberInMargin, paragraph } from './blocks';
import { type PrintDocument, printDocument } from './document';
import { messages } from './messages';

export interface WorksheetTask {
  readonly cubic: Cubic;
  readonly taskType: TaskType;
  /** The term as it is set, where that is not the standard form. */
  readonly term?: string;
}

export interface Worksheet {
  readonly title: string;
  readonly tasks: readonly WorksheetTask[];
  readonly locale: Locale;
  /** The key is a document of its own, so that it is never handed out with the tasks. */
  readonly part: 'tasks' | 'key';
}

const cardsOf = (taskType: TaskType): Card[] => (taskType === 'full' ? ['zeros', 'extrema', 'inflection'] : [taskType]);

function functionAsSet({ cubic, term }: WorksheetTask): Claim {
  const parsed = term === undefined ? undefined : parseTerm(term);
  const written = parsed?.ok ? parsed.value.written : null;
  return written ? statement(call('f', X), [written]) : definitionOf(cubic);
}

function answerBlocks({ cubic, taskType }: WorksheetTask, locale: Locale): string[] {
  const analysis = analyse(cubic);
  return cardsOf(taskType)
    .flatMap((card) => findingsFor(card, analysis, defaultSchoolOptions(locale.language)))
    .map((finding) => findingBlock(finding, locale));
}

export function worksheetDocument({ title, tasks, locale, part }: Worksheet): PrintDocument {
  const say = (key: keyof typeof messages): string => translate(messages[key], locale.language);
  const heading = title.trim() || say('worksheet');
  const entries = tasks.map((task, index) => {
    const content = [
      paragraph(translate(taskWording[task.taskType], locale.language)),
      formulaBlock(functionAsSet(task), locale, 'formula', FULL_COLUMN),
      ...(part === 'key' ? answerBlocks(task, locale) : []),
    ];
    return element('div', { class: 'row task' }, numberInMargin(index + 1), element('div', {}, ...content));
  });
  if (part === 'key') return printDocument(`${heading} – ${say('key')}`, locale.language, ...entries);
  const blanks = element('div', { class: 'blanks' }, paragraph(say('name')), paragraph(say('date')));
  return printDocument(heading, locale.language, blanks, ...entries);
}
