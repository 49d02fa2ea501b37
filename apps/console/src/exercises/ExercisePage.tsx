import { sameTask } from '@curve-sketch/content/documents';
import { taskWording } from '@curve-sketch/language/practice';
import { refusalText } from '@curve-sketch/language/refusals';
import { type ReactNode, useId, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Navigate, useNavigate, useSearchParams } from 'react-router';
import { PATHS, pathTo } from '../frame/paths';
import { type Edit, useDraft, useSaveDraft } from '../server/draft';
import { ChangedElsewhere } from '../server/errors';
import { findItem } from '../server/items';
import { Plot } from '../ui/Plot';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ConflictDialog } from '../ui/ConflictDialog';
import { TextField } from '../ui/Field';
import { useLanguage, useLocale, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { pageHolding } from '../ui/Pager';
import { showToast } from '../ui/Toast';
import { AFTER_SAVING, UnsavedGuard } from '../ui/UnsavedGuard';
import { Answers } from './Answers';
import { DifficultyChoice, TaskChoice } from './choices';
import { addTasks, type NewTask, readTask, replaceTask, typedFrom, type TypedTask } from './edits';
import { Definition, ExerciseSummary } from './ExerciseSummary';
import { messages } from './messages';

const BLANK: TypedTask = { term: '', taskType: 'zeros', difficulty: 'easy' };

function ExercisePreview({ task }: { task: NewTask | null }): ReactNode {
  const t = useMessages({ ...messages, ...taskWording });
  const language = useLanguage();
  const headingId = useId();
  return (
    <section className="preview" aria-labelledby={headingId} tabIndex={0}>
      <h2 id={headingId}>{t('preview')}</h2>
      {task ? (
        <div className="stack">
          <p>{t(task.taskType)}</p>
          <Definition task={task} />
          <div className="panel">
            <Answers task={task} />
          </div>
          <Plot term={typedFrom(task).term} language={language} />
        </div>
      ) : (
        <p className="quiet">{t('previewEmpty')}</p>
      )}
    </section>
  );
}

/** `list` is the query of the list that the author came from. */
function ExerciseEditor({ id, list }: { id: string | null; list: string }): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const locale = useLocale();
  const navigate = useNavigate();
  const { content, live } = useDraft();
  const stored = findItem(content.exercises_v, id);
  const [seen] = useState(stored);
  const saving = useSaveDraft();
  const {
    control,
    register,
    handleSubmit,
    reset,
    setFocus,
    formState: { isDirty, errors },
  } = useForm({ defaultValues: seen ? typedFrom(seen) : BLANK, mode: 'onTouched' });
  const typed = { ...BLANK, ...useWatch({ control }) };
  const read = readTask(typed, seen);
  if (id !== null && !seen) return <Navigate to={PATHS.exercises} replace />;

  const backToList = `${PATHS.exercises}?${list}`;
  const showAdded = (): unknown =>
    navigate(pathTo('exercises', { page: String(pageHolding(content.exercises_v.length)) }), AFTER_SAVING);

  function startNext(): void {
    reset({ ...typed, term: '' }, { keepFieldsRef: true });
    setFocus('term');
  }

  const saveBy = (edit: (task: NewTask) => Edit, then: () => unknown): (() => void) =>
    handleSubmit(() => {
      if (!read.ok) return;
      saving.mutate(edit(read.value), {
        onSuccess() {
          showToast(t('saved'));
          then();
        },
      });
    });
  const addThen = (then: () => unknown): (() => void) => saveBy((task) => addTasks([task]), then);
  const saveOver = (expected: typeof seen): (() => void) =>
    id === null
      ? addThen(showAdded)
      : saveBy(
          (task) => replaceTask({ ...task, id }, expected),
          () => navigate(backToList, AFTER_SAVING),
        );

  const published = findItem(live.content.exercises_v, id);
  const isConflict = saving.error instanceof ChangedElsewhere;
  return (
    <Page
      title={seen ? t('editExercise', { id: seen.id }) : t('newExercise')}
      back={{ to: backToList, label: t('exercises') }}
    >
      <div className="editor">
        <form className="stack" noValidate onSubmit={saveOver(seen)}>
          <TextField
            label={t('function')}
            hint={t('functionHint')}
            autoComplete="off"
            autoCapitalize="off"
            spellCheck={false}
            readOnly={saving.isPending}
            error={!read.ok && errors.term ? refusalText(read.refusal, locale) : undefined}
            {...register('term', { validate: (term) => readTask({ ...BLANK, term }).ok })}
          />
          <Controller control={control} name="taskType" render={({ field }) => <TaskChoice {...field} />} />
          <Controller control={control} name="difficulty" render={({ field }) => <DifficultyChoice {...field} />} />
          {published && read.ok && !sameTask(published, { ...read.value, id: published.id }) && (
            <Notice>{t('newVersion')}</Notice>
          )}
          <ActionBar status={isDirty ? t('unsaved') : undefined} error={!isConflict && saving.error}>
            <Button type="submit" kind="primary" label={t('save')} disabled={saving.isPending} />
            {!seen && <Button label={t('saveAndNext')} disabled={saving.isPending} onClick={addThen(startNext)} />}
          </ActionBar>
        </form>
        <ExercisePreview task={read.ok ? read.value : null} />
      </div>
      {isConflict && (
        <ConflictDialog
          theirs={stored && <ExerciseSummary task={stored} />}
          onReplace={saveOver(stored)}
          onKeepBoth={addThen(showAdded)}
          onClose={saving.reset}
        />
      )}
      <UnsavedGuard when={isDirty} />
    </Page>
  );
}

export function ExercisePage(): ReactNode {
  const [query] = useSearchParams();
  const id = query.get('id');
  return <ExerciseEditor key={id} id={id} list={query.get('list') ?? ''} />;
}
