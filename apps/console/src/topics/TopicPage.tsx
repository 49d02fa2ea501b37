import { type Topic, TopicSchema } from '@curve-sketch/content/documents';
import { METHODS } from '@curve-sketch/core/analysis';
import { CARDS, EXTRAS } from '@curve-sketch/core/steps';
import { type Language } from '@curve-sketch/language/catalogue';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { dequal } from 'dequal';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Navigate, useNavigate, useSearchParams } from 'react-router';
import { PATHS, pathTo } from '../frame/paths';
import { useDraft, useSaveDraft } from '../server/draft';
import { ChangedElsewhere } from '../server/errors';
import { findItem } from '../server/items';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ConflictDialog } from '../ui/ConflictDialog';
import { fieldProblem } from '../ui/Failure';
import { SelectField, TextField } from '../ui/Field';
import { asLanguage, LANGUAGE_OPTIONS, useLanguage, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { showToast } from '../ui/Toast';
import { AFTER_SAVING, UnsavedGuard } from '../ui/UnsavedGuard';
import { newTopicId, putTopic, writingOf } from './edits';
import { messages } from './messages';
import { subjectNames } from './subjects';
import { TextEditor } from './TextEditor';
import { TopicPreview } from './TopicPreview';
import { useUpload, VideoField } from './VideoField';

const SUBJECT_GROUPS = [
  ['cards', CARDS],
  ['methods', METHODS],
  ['extras', EXTRAS],
] as const;

function TopicEditor({ id, language }: { id: string; language: Language }): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const subjectName = useMessages(subjectNames);
  const ownLanguage = useLanguage();
  const navigate = useNavigate();
  const stored = findItem(useDraft().content.explanations_v, id);
  const [seen, setSeen] = useState(stored);
  const start: Topic = seen ?? { id, title: '', textMarkdown: '', videoUrl: null, order: 0, language };
  const [typedWhenSaved, setTypedWhenSaved] = useState(start);
  const saving = useSaveDraft();
  const {
    control,
    register,
    handleSubmit,
    getValues,
    setValue,
    formState: { errors },
  } = useForm({ defaultValues: start, resolver: valibotResolver(TopicSchema) });
  const typed = { ...start, ...useWatch({ control }) } as Topic;
  const upload = useUpload((videoUrl) => setValue('videoUrl', videoUrl));
  const isUnsaved = upload.isRunning || !dequal(writingOf(typed), writingOf(typedWhenSaved));

  // Typing may go on while the request runs, and then still counts as unsaved.
  const saveOver = (expected: Topic | undefined): (() => void) =>
    handleSubmit((topic) => {
      const sent = { ...getValues() } as Topic;
      saving.mutate(putTopic(topic, expected), {
        onSuccess() {
          setSeen(topic);
          setTypedWhenSaved(sent);
          showToast(t('saved'));
        },
      });
    });

  const saveCopy = handleSubmit((topic) => {
    const copy = { ...topic, id: newTopicId() };
    saving.mutate(putTopic(copy, undefined), {
      onSuccess() {
        showToast(t('saved'));
        void navigate(pathTo('topic', { id: copy.id }), { ...AFTER_SAVING, replace: true });
      },
    });
  });

  const isConflict = saving.error instanceof ChangedElsewhere;
  return (
    <Page
      title={t(seen ? 'editTopic' : 'newTopic')}
      back={{ to: pathTo('topics', { language: start.language }), label: t('topics') }}
    >
      <div className="editor">
        <form className="stack" noValidate onSubmit={saveOver(seen)}>
          <TextField
            label={t('title')}
            lang={typed.language}
            autoComplete="off"
            error={fieldProblem(errors.title, ownLanguage)}
            {...register('title')}
          />
          <div className="fields">
            <SelectField label={t('language')} {...register('language')}>
              {LANGUAGE_OPTIONS.map(({ value, label }) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </SelectField>
            <SelectField label={t('explains')} {...register('explains', { setValueAs: (value) => value || undefined })}>
              <option value="">{t('nowhere')}</option>
              {SUBJECT_GROUPS.map(([group, subjects]) => (
                <optgroup key={group} label={t(group)}>
                  {subjects.map((subject) => (
                    <option key={subject} value={subject}>
                      {subjectName(subject)}
                    </option>
                  ))}
                </optgroup>
              ))}
            </SelectField>
          </div>
          <TextEditor
            language={typed.language}
            error={fieldProblem(errors.textMarkdown, ownLanguage)}
            field={register('textMarkdown')}
          />
          <Controller
            control={control}
            name="videoUrl"
            render={({ field: { value, onChange, ref } }) => (
              <VideoField
                videoUrl={value ?? null}
                onChange={onChange}
                addressRef={ref}
                upload={upload}
                error={fieldProblem(errors.videoUrl, ownLanguage)}
              />
            )}
          />
          <ActionBar status={isUnsaved ? t('unsaved') : undefined} error={!isConflict && saving.error}>
            <Button type="submit" kind="primary" label={t('save')} disabled={saving.isPending} />
          </ActionBar>
        </form>
        <TopicPreview topic={typed} />
      </div>
      {isConflict && (
        <ConflictDialog
          theirs={
            stored && <pre>{[stored.title, stored.textMarkdown, stored.videoUrl].filter(Boolean).join('\n\n')}</pre>
          }
          onReplace={saveOver(stored)}
          onKeepBoth={saveCopy}
          onClose={saving.reset}
        />
      )}
      <UnsavedGuard when={isUnsaved} />
    </Page>
  );
}

/** An id that the draft does not have yet is a new topic, so its address stays the same once it is saved. */
export function TopicPage(): ReactNode {
  const [query] = useSearchParams();
  const ownLanguage = useLanguage();
  const id = query.get('id');
  if (!id) return <Navigate to={PATHS.topics} replace />;
  return <TopicEditor key={id} id={id} language={asLanguage(query.get('language')) ?? ownLanguage} />;
}
