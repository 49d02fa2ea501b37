import { LIMITS } from '@curve-sketch/content/documents';
import {
  type ImportPreview,
  importProblemText,
  type ImportRow,
  mergeExercises,
  readExercises,
} from '@curve-sketch/content/exchange';
import { difficultyNames, taskNames } from '@curve-sketch/language/practice';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useNavigate } from 'react-router';
import { PATHS, pathTo } from '../frame/paths';
import { useDraft, useSaveDraft } from '../server/draft';
import { expectUnchanged } from '../server/items';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ChangeTag } from '../ui/ChangeTag';
import { Failure } from '../ui/Failure';
import { FileButton } from '../ui/FileButton';
import { useLanguage, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { pageHolding, pageOf, Pager } from '../ui/Pager';
import { showToast } from '../ui/Toast';
import { AFTER_SAVING, UnsavedGuard } from '../ui/UnsavedGuard';
import { ExerciseSummary } from './ExerciseSummary';
import { messages } from './messages';

/** In the order of the preview: what needs the author's attention comes first. */
const OUTCOMES = ['wrong', 'changed', 'new', 'same'] as const;

const rowsWith = ({ rows }: ImportPreview, outcome: (typeof OUTCOMES)[number]): ImportRow[] =>
  rows.filter((row) => (row.ok ? row.effect : 'wrong') === outcome);

function Sample(): ReactNode {
  const t = useMessages({ ...messages, ...taskNames, ...difficultyNames });
  const rows = [
    ['x^3 - 4x', t('zeros'), t('easy')],
    [t('sampleFunction'), t('extrema'), t('medium')],
  ];
  return (
    <>
      <p>{t('sampleCaption')}</p>
      <table>
        <thead>
          <tr>
            <th>{t('function')}</th>
            <th>{t('taskType')}</th>
            <th>{t('difficulty')}</th>
          </tr>
        </thead>
        <tbody>
          {rows.map((cells, index) => (
            <tr key={index}>
              {cells.map((cell) => (
                <td key={cell}>{cell}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <p className="quiet">{t('sampleNote')}</p>
    </>
  );
}

function Preview({ preview }: { preview: ImportPreview }): ReactNode {
  const t = useMessages(messages);
  const language = useLanguage();
  const [page, setPage] = useState(1);
  if (preview.problem) return <Notice wrong>{importProblemText(preview.problem, language)}</Notice>;
  const groups = OUTCOMES.map((outcome) => rowsWith(preview, outcome));
  const [wrong = 0, changed = 0, added = 0, same = 0] = groups.map(({ length }) => length);
  const paged = pageOf(groups.flat(), page);
  return (
    <>
      <h2 className="subheading">
        <span role="alert">{t('importSummary', { added, changed, same, wrong })}</span>
      </h2>
      {wrong > 0 && <Notice>{t('errorsLeftOut')}</Notice>}
      {preview.ignoredColumns.length > 0 && (
        <Notice>{t('ignoredColumns', { columns: preview.ignoredColumns.join(', ') })}</Notice>
      )}
      <ul className="entries">
        {paged.items.map((row) => (
          <li key={row.row}>
            <span className="margin caption">{t('row', { row: row.row })}</span>
            <div className="grow">
              {row.ok ? (
                <ExerciseSummary task={row.task}>
                  {row.effect === 'same' ? (
                    `· ${t('same')}`
                  ) : (
                    <ChangeTag kind={row.effect === 'new' ? 'added' : 'changed'} />
                  )}
                </ExerciseSummary>
              ) : (
                <p className="wrong">{importProblemText(row.problem, language)}</p>
              )}
            </div>
          </li>
        ))}
      </ul>
      <Pager paged={paged} onTurn={setPage} />
    </>
  );
}

/** One byte past the limit is enough for a file to be refused, however large it is. */
const bytesOf = async (file: File): Promise<Uint8Array> =>
  new Uint8Array(await file.slice(0, LIMITS.importBytes + 1).arrayBuffer());

export function ImportPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const navigate = useNavigate();
  const existing = useDraft().content.exercises_v;
  const saving = useSaveDraft();
  const { mutate: read, data: bytes, variables: file, error } = useMutation({ mutationFn: bytesOf });
  const preview = useMemo(() => bytes && readExercises(bytes, existing), [bytes, existing]);
  const tasks = preview?.rows.flatMap((row) => (row.ok && row.effect !== 'same' ? [row.task] : [])) ?? [];

  const runImport = (): void =>
    saving.mutate(
      ({ exercises_v }) => {
        // The preview, with the ids it gave out, holds only for the exercises that it was made against.
        expectUnchanged(exercises_v, existing);
        return { exercises_v: mergeExercises(existing, tasks) };
      },
      {
        onSuccess() {
          showToast(t('saved'));
          // Rows with errors stay on the screen, to be corrected.
          if (preview?.rows.some(({ ok }) => !ok)) return;
          void navigate(pathTo('exercises', { page: String(pageHolding(existing.length)) }), AFTER_SAVING);
        },
      },
    );

  return (
    <Page title={t('importTitle')} intro={t('importIntro')} back={{ to: PATHS.exercises, label: t('exercises') }}>
      <div className="stack column">
        <div className="row">
          <FileButton label={t('chooseFile')} accept=".csv,.tsv,.txt,.json" onChoose={read} />
          <span className="quiet grow">{file?.name}</span>
        </div>
        <Failure error={error} />
        {preview && <Preview preview={preview} />}
        {preview && !preview.problem ? (
          <ActionBar error={saving.error}>
            <Button
              kind="primary"
              label={t('importCount', { count: tasks.length })}
              disabled={tasks.length === 0 || saving.isPending}
              onClick={runImport}
            />
          </ActionBar>
        ) : (
          <Sample />
        )}
      </div>
      <UnsavedGuard when={tasks.length > 0} />
    </Page>
  );
}
