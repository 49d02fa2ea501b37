import { type Exercise } from '@curve-sketch/content/documents';
import { Download, Lightbulb, Plus, Printer, Trash2, Upload } from 'lucide-react';
import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { PATHS, pathTo } from '../frame/paths';
import { useDraft, useUnpublished } from '../server/draft';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { type ChangeKind, changeKinds, ChangeTag } from '../ui/ChangeTag';
import { useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { pageOf, Pager } from '../ui/Pager';
import { Answers } from './Answers';
import { Tick } from './choices';
import { DeleteDialog, ExportDialog, WorksheetDialog } from './dialogs';
import { ExerciseFilter } from './ExerciseFilter';
import { ExerciseSummary } from './ExerciseSummary';
import { messages } from './messages';
import { type Filter, matching } from './search';
import { setSelected, useSelected } from './selection';

interface RowProps {
  readonly exercise: Exercise;
  readonly isSelected: boolean;
  readonly change: ChangeKind | undefined;
  readonly list: string;
}

const Row = memo(function Row({ exercise, isSelected, change, list }: RowProps): ReactNode {
  const t = useMessages(messages);
  const { id } = exercise;
  return (
    <li>
      <Tick label={t('select', { id })} value={isSelected} onChange={(ticked) => setSelected([exercise], ticked)} />
      <div className="grow">
        <ExerciseSummary task={exercise} to={pathTo('exercise', { id, list })}>
          <ChangeTag kind={change} />
        </ExerciseSummary>
      </div>
      <Answers task={exercise} />
    </li>
  );
});

const filterIn = (query: URLSearchParams): Filter => ({
  search: query.get('search') ?? '',
  taskType: query.get('taskType') ?? '',
  difficulty: query.get('difficulty') ?? '',
});

export function ExercisesPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const navigate = useNavigate();
  const exercises = useDraft().content.exercises_v;
  const changes = changeKinds(useUnpublished().exercises);
  const selected = useSelected(exercises);
  const [dialog, setDialog] = useState<{ as: typeof DeleteDialog; exercises: readonly Exercise[] } | null>(null);

  // The fields answer from state at once; the address keeps the filter for back and reload.
  const [query, setQuery] = useSearchParams();
  const [filter, setFilter] = useState(() => filterIn(query));
  const shownFilter = useDeferredValue(filter);
  const found = useMemo(() => matching(exercises, shownFilter), [exercises, shownFilter]);
  const paged = pageOf(found, Number(query.get('page')));
  const list = useDeferredValue(query.toString());

  function changeFilter(next: Filter): void {
    setFilter(next);
    setQuery({ ...next }, { replace: true, preventScrollReset: true });
  }

  const pager = (
    <Pager paged={paged} onTurn={(page) => setQuery({ ...filter, page: String(page) }, { replace: true })} />
  );
  const open = (as: typeof DeleteDialog) => () =>
    setDialog({ as, exercises: selected.size > 0 ? [...selected] : found });
  return (
    <Page
      title={t('exercises')}
      intro={t('intro')}
      actions={
        <>
          <Button kind="primary" icon={Plus} label={t('newExercise')} onClick={() => navigate(PATHS.exercise)} />
          <Button icon={Lightbulb} label={t('suggest')} onClick={() => navigate(PATHS.suggestExercises)} />
          <Button icon={Upload} label={t('import')} onClick={() => navigate(PATHS.importExercises)} />
          <Button icon={Download} label={t('export')} onClick={open(ExportDialog)} />
        </>
      }
    >
      <ExerciseFilter filter={filter} onChange={changeFilter} />
      {found.length === 0 ? (
        <p className="empty" role="status">
          {t(exercises.length === 0 ? 'none' : 'noMatch')}
        </p>
      ) : (
        <div>
          <div className="list-head">
            <Tick
              label={t('selectAll', { count: found.length })}
              value={found.every((exercise) => selected.has(exercise))}
              onChange={(ticked) => setSelected(found, ticked)}
            />
            <p className="caption grow" aria-live="polite">
              {selected.size > 0 ? t('selected', { count: selected.size }) : t('selectHint')}
            </p>
            {pager}
          </div>
          <ul className="entries">
            {paged.items.map((exercise) => (
              <Row
                key={exercise.id}
                exercise={exercise}
                isSelected={selected.has(exercise)}
                change={changes.get(exercise.id)}
                list={list}
              />
            ))}
          </ul>
          {pager}
        </div>
      )}
      {selected.size > 0 && (
        <ActionBar status={t('selected', { count: selected.size })}>
          <Button kind="primary" icon={Printer} label={t('worksheet')} onClick={open(WorksheetDialog)} />
          <Button icon={Trash2} label={t('delete')} onClick={open(DeleteDialog)} />
          <Button kind="plain" label={t('clearSelection')} onClick={() => setSelected([...selected], false)} />
        </ActionBar>
      )}
      {dialog && <dialog.as exercises={dialog.exercises} onClose={() => setDialog(null)} />}
    </Page>
  );
}
