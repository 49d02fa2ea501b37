import { ContentSchema, type Content } from '@curve-sketch/content/documents';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useDraft, useSaveDraft } from '../server/draft';
import { ChangedElsewhere } from '../server/errors';
import { expectUnchanged } from '../server/items';
import { ChangePassword } from '../session/ChangePassword';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ConflictDialog } from '../ui/ConflictDialog';
import { fieldProblem } from '../ui/Failure';
import { Checkbox, TextField } from '../ui/Field';
import { useLanguage, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { showToast } from '../ui/Toast';
import { UnsavedGuard } from '../ui/UnsavedGuard';
import { messages } from './messages';

const SettingsSchema = v.pick(ContentSchema, ['contact_address', 'feature_video_enabled']);
type Settings = v.InferOutput<typeof SettingsSchema>;

const settingsOf = ({ contact_address, feature_video_enabled }: Content): Settings => ({
  contact_address,
  feature_video_enabled,
});

export function SettingsPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const language = useLanguage();
  const stored = settingsOf(useDraft().content);
  const [seen, setSeen] = useState(stored);
  const saving = useSaveDraft();
  const {
    register,
    handleSubmit,
    reset,
    formState: { errors, isDirty },
  } = useForm({ defaultValues: seen, resolver: valibotResolver(SettingsSchema) });

  const saveOver = (expected: Settings): (() => void) =>
    handleSubmit((settings) =>
      saving.mutate(
        (content) => {
          expectUnchanged(settingsOf(content), expected);
          return settings;
        },
        {
          onSuccess() {
            setSeen(settings);
            reset(settings);
            showToast(t('saved'));
          },
        },
      ),
    );

  const isConflict = saving.error instanceof ChangedElsewhere;
  return (
    <Page title={t('settings')} actions={<ChangePassword />}>
      <form className="stack column" noValidate onSubmit={saveOver(seen)}>
        <TextField
          label={t('contact')}
          hint={t('contactHint')}
          inputMode="email"
          autoComplete="email"
          readOnly={saving.isPending}
          error={fieldProblem(errors.contact_address, language)}
          {...register('contact_address')}
        />
        <Checkbox label={t('videos')} hint={t('videosHint')} {...register('feature_video_enabled')} />
        <ActionBar status={isDirty ? t('unsaved') : undefined} error={!isConflict && saving.error}>
          <Button type="submit" kind="primary" label={t('save')} disabled={saving.isPending} />
        </ActionBar>
      </form>
      {isConflict && (
        <ConflictDialog
          theirs={
            <>
              <p>{stored.contact_address || t('noContact')}</p>
              <p>{t(stored.feature_video_enabled ? 'videosOn' : 'videosOff')}</p>
            </>
          }
          onReplace={saveOver(stored)}
          onClose={saving.reset}
        />
      )}
      <UnsavedGuard when={isDirty} />
    </Page>
  );
}
