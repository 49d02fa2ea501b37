import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { contentDiffers } from '@curve-sketch/content/api';
import { cubicOfExercise, LIMITS } from '@curve-sketch/content/documents';
import {
  excerpt,
  importProblemText,
  type ImportRow,
  mergeExercises,
  readExercises,
} from '@curve-sketch/content/exchange';
import { termText } from '@curve-sketch/core/input';
import { type Catalogue, type Language, type MessageValues, translate } from '@curve-sketch/language/catalogue';
import { openData } from './openData';
import { type FolderOptions } from './options';

export interface ImportOptions extends FolderOptions {
  readonly dryRun?: boolean;
  readonly skipInvalid?: boolean;
  readonly publish?: boolean;
  readonly lang: Language;
}

const messages = {
  row: { en: 'Row {row}: {text}', de: 'Zeile {row}: {text}' },
  new: { en: 'new', de: 'neu' },
  changed: { en: 'changed', de: 'geändert' },
  same: { en: 'unchanged', de: 'unverändert' },
  ignored: { en: 'Ignored columns: {names}', de: 'Nicht beachtete Spalten: {names}' },
  counts: {
    en: '{new} new, {changed} changed, {same} unchanged, {invalid} with errors.',
    de: '{new} neu, {changed} geändert, {same} unverändert, {invalid} mit Fehlern.',
  },
  refused: {
    en: 'Nothing was imported. Correct those rows, or add --skip-invalid.',
    de: 'Es wurde nichts importiert. Korrigiere diese Zeilen oder ergänze --skip-invalid.',
  },
  saved: {
    en: 'Saved to the draft. Students see it once you publish, in the console or with --publish.',
    de: 'Im Entwurf gespeichert. Veröffentliche ihn in der Konsole oder mit --publish.',
  },
  live: { en: 'Release {number} is live.', de: 'Ausgabe {number} ist veröffentlicht.' },
} satisfies Catalogue;

export async function importFile(file: string, options: ImportOptions): Promise<void> {
  const t = (key: keyof typeof messages, values?: MessageValues): string =>
    translate(messages[key], options.lang, values);
  const fail = (text: string): void => {
    console.error(text);
    process.exitCode = 1;
  };
  const describe = (row: ImportRow): string => {
    if (!row.ok) return importProblemText(row.problem, options.lang);
    const { id, difficulty, taskType, term = termText(cubicOfExercise(row.task)) } = row.task;
    return `${t(row.effect)}  ${excerpt(id)}  ${difficulty}  ${taskType}  ${excerpt(term)}`;
  };

  // `end` is inclusive: the one byte too many shows that a file is over the limit.
  const bytes = await buffer(createReadStream(file, { end: LIMITS.importBytes }));
  const { publisher } = await openData(options.data);
  const { revision, content } = await publisher.draft();
  const { rows, ignoredColumns, problem } = readExercises(bytes, content.exercises_v);
  if (problem) return fail(importProblemText(problem, options.lang));

  const counts = { new: 0, changed: 0, same: 0, invalid: 0 };
  for (const row of rows) {
    counts[row.ok ? row.effect : 'invalid']++;
    console[row.ok ? 'log' : 'error'](t('row', { row: `${row.row}`, text: describe(row) }));
  }
  if (ignoredColumns.length > 0) console.log(t('ignored', { names: excerpt(ignoredColumns.join(', ')) }));
  console.log(t('counts', counts));
  if (counts.invalid > 0 && !options.skipInvalid) return fail(t('refused'));
  if (options.dryRun) return;

  const tasks = rows.flatMap((row) => (row.ok ? [row.task] : []));
  let draft = await publisher.save({ revision, changes: { exercises_v: mergeExercises(content.exercises_v, tasks) } });
  if (!options.publish) return console.log(t('saved'));
  if (contentDiffers(draft.live.content, draft.content)) {
    draft = await publisher.publish({ revision: draft.revision });
  }
  console.log(t('live', { number: `${draft.live.number}` }));
}
