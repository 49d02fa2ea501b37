import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useContent } from '../../../data/content';
import { statusOf, taskKeyOf, useSummary } from '../../../data/practice';
import { type ScreenProps } from '../../../navigation/routes';
import { Button, EmptyState, Loading, Screen, useMessages } from '../../../ui';
import { StorageFailure } from '../../../ui/refresh';
import { messages } from '../messages';
import { authorsTask } from '../setTask';
import { TaskView } from './TaskView';

/** One of the author's exercises. */
export default function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>): ReactElement {
  const t = useMessages(messages);
  const content = useContent('exercises_v');
  const summary = useSummary();
  const exercises = (content.status === 'ready' && content.value) || [];
  const index = exercises.findIndex(({ id }) => id === route.params?.id);
  const exercise = exercises[index];
  const task = useMemo(() => exercise && authorsTask(exercise), [exercise]);
  const toList = (): void => navigation.popTo('Exercises', task && { level: task.difficulty });

  if (!task) {
    return (
      <Screen>
        {content.status === 'loading' && <Loading />}
        {content.status === 'failed' && <StorageFailure retry={content.retry} />}
        {content.status === 'ready' && (
          <EmptyState icon={SearchX} title={t(content.value ? 'gone' : 'nothingLoaded')}>
            <Button kind="secondary" label={t('toList')} onPress={toList} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const statuses = summary.status === 'ready' ? summary.value.statuses : undefined;
  const openNext = (): void => {
    const next = exercises
      .slice(index + 1)
      .find((other) => other.difficulty === task.difficulty && statusOf(statuses ?? {}, other) !== 'solved');
    if (next) navigation.setParams({ id: next.id });
    else toList();
  };
  return <TaskView key={taskKeyOf(task)} task={task} status={statuses && statusOf(statuses, task)} onNext={openNext} />;
}
