import { cubicOfExercise, type Exercise } from '@curve-sketch/content/documents';
import { exercisesToCsv, exercisesToJson } from '@curve-sketch/content/exchange';
import { usualLocale } from '@curve-sketch/language/catalogue';
import { printInBrowser } from '@curve-sketch/typeset/browserPrint';
import { type Worksheet, worksheetDocument } from '@curve-sketch/typeset/print';
import { type ReactNode, useState } from 'react';
import { useSaveDraft } from '../server/draft';
import { withoutItems } from '../server/items';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Confirm } from '../ui/Confirm';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/Field';
import { LANGUAGE_OPTIONS, useLanguage, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';
import { messages } from './messages';
import { setSelected } from './selection';

const WORKSHEET_LIMIT = 200;

interface DialogProps {
  readonly exercises: readonly Exercise[];
  readonly onClose: () => void;
}

export function DeleteDialog({ exercises, onClose }: DialogProps): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const deleting = useSaveDraft();
  const onSuccess = (): void => {
    setSelected(exercises, false);
    onClose();
    showToast(t('deleted'));
  };
  return (
    <Confirm
      title={t('deleteQuestion', { count: exercises.length })}
      action={t('delete')}
      request={deleting}
      onConfirm={() =>
        deleting.mutate((content) => ({ exercises_v: withoutItems(content.exercises_v, exercises) }), { onSuccess })
      }
      onClose={onClose}
    >
      <p>{t('deleteText')}</p>
    </Confirm>
  );
}

function download(name: string, type: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function ExportDialog({ exercises, onClose }: DialogProps): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const language = useLanguage();
  const name = t('exercises').toLowerCase();
  return (
    <Dialog title={t('exportTitle', { count: exercises.length })} onClose={onClose}>
      <p>{t('exportText')}</p>
      <div className="row end">
        <Button label={t('close')} onClick={onClose} />
        <Button
          label={t('json')}
          onClick={() => download(`${name}.json`, 'application/json', exercisesToJson(exercises))}
        />
        <Button
          kind="primary"
          label={t('csv')}
          onClick={() => download(`${name}.csv`, 'text/csv', exercisesToCsv(exercises, language))}
        />
      </div>
    </Dialog>
  );
}

export function WorksheetDialog({ exercises, onClose }: DialogProps): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const [title, setTitle] = useState('');
  const [language, setLanguage] = useState(useLanguage());
  const count = exercises.length;
  const isTooLong = count > WORKSHEET_LIMIT;

  function print(part: Worksheet['part']): void {
    const tasks = exercises.map((exercise) => ({ ...exercise, cubic: cubicOfExercise(exercise) }));
    printInBrowser(worksheetDocument({ title, tasks, locale: usualLocale(language), part }));
  }

  return (
    <Dialog title={t('worksheet')} onClose={onClose}>
      {isTooLong ? (
        <Notice wrong>{t('worksheetTooLong', { count, limit: WORKSHEET_LIMIT })}</Notice>
      ) : (
        <p>{t('worksheetText', { count })}</p>
      )}
      <TextField label={t('worksheetTitle')} value={title} onChange={({ target }) => setTitle(target.value)} />
      <Choice label={t('language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      <div className="row end">
        <Button label={t('close')} onClick={onClose} />
        <Button label={t('printKey')} disabled={isTooLong} onClick={() => print('key')} />
        <Button kind="primary" label={t('printTasks')} disabled={isTooLong} onClick={() => print('tasks')} />
      </div>
    </Dialog>
  );
}
