import { type Difficulty, type TaskType } from '@curve-sketch/core/practice';
import { Shuffle } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { useNavigate } from 'react-router';
import { PATHS, pathTo } from '../frame/paths';
import { useDraft, useSaveDraft } from '../server/draft';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { pageHolding } from '../ui/Pager';
import { showToast } from '../ui/Toast';
import { AFTER_SAVING, UnsavedGuard } from '../ui/UnsavedGuard';
import { Answers } from './Answers';
import { DifficultyChoice, TaskChoice, Tick } from './choices';
import { addTasks, type NewTask, typedFrom } from './edits';
import { ExerciseSummary } from './ExerciseSummary';
import { messages } from './messages';
import { SEEDS_PER_ROUND, suggest, taskKey } from './suggestions';

interface Round {
  readonly seed: number;
  readonly taskType: TaskType;
  readonly difficulty: Difficulty;
  /** Those ticked in earlier rounds, which stay at the top. */
  readonly kept: readonly NewTask[];
}

const firstRound = (): Round => ({
  seed: Math.floor(Math.random() * 2 ** 30),
  taskType: 'zeros',
  difficulty: 'easy',
  kept: [],
});

export function SuggestPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const navigate = useNavigate();
  const [existing] = useState(useDraft().content.exercises_v);
  const saving = useSaveDraft();
  const [round, setRound] = useState(firstRound);
  const [chosen, setChosen] = useState<readonly NewTask[]>([]);
  const { seed, taskType, difficulty, kept } = round;
  const fresh = useMemo(
    () => suggest(seed, taskType, difficulty, [...existing, ...kept]),
    [seed, taskType, difficulty, existing, kept],
  );

  const nextRound = (change: Partial<Round>): void => setRound({ ...round, ...change, kept: chosen });

  const add = (): void =>
    saving.mutate(addTasks(chosen), {
      onSuccess() {
        showToast(t('saved'));
        void navigate(pathTo('exercises', { page: String(pageHolding(existing.length)) }), AFTER_SAVING);
      },
    });

  return (
    <Page title={t('suggest')} intro={t('suggestIntro')} back={{ to: PATHS.exercises, label: t('exercises') }}>
      <TaskChoice value={taskType} onChange={(value) => nextRound({ taskType: value })} />
      <DifficultyChoice value={difficulty} onChange={(value) => nextRound({ difficulty: value })} />
      <ul className="entries">
        {[...kept, ...fresh].map((task) => (
          <li key={taskKey(task)}>
            <Tick
              label={t('select', { id: typedFrom(task).term })}
              value={chosen.includes(task)}
              onChange={(ticked) => setChosen(ticked ? [...chosen, task] : chosen.filter((each) => each !== task))}
            />
            <div className="grow">
              <ExerciseSummary task={task} />
            </div>
            <Answers task={task} />
          </li>
        ))}
      </ul>
      {fresh.length === 0 && <p className="empty">{t('noSuggestions')}</p>}
      <ActionBar error={saving.error}>
        <Button
          kind="primary"
          label={t('add', { count: chosen.length })}
          disabled={chosen.length === 0 || saving.isPending}
          onClick={add}
        />
        <Button
          icon={Shuffle}
          label={t('otherSuggestions')}
          onClick={() => nextRound({ seed: seed + SEEDS_PER_ROUND })}
        />
      </ActionBar>
      <UnsavedGuard when={chosen.length > 0} />
    </Page>
  );
}
