import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useSummary } from '../../../data/practice';
import { type ScreenProps } from '../../../navigation/routes';
import { Loading, Screen } from '../../../ui';
import { nextPracticeParams, taskIn, taskTypeIn } from '../practiceParams';
import { generatedTask } from '../setTask';
import { TaskView } from './TaskView';

/** One generated task after another. It needs no content, so it works offline from the first start. */
export default function PracticeScreen({ navigation, route: { params } }: ScreenProps<'Practice'>): ReactElement {
  const summary = useSummary();
  const task = useMemo(() => {
    const wanted = taskIn(params ?? {});
    return wanted && generatedTask(wanted);
  }, [params]);
  const only = taskTypeIn(params?.only);
  const openNext = useCallback(
    () => navigation.setParams(nextPracticeParams(summary, only)),
    [navigation, summary, only],
  );

  const needsTask = !task && summary.status !== 'loading';
  useEffect(() => {
    if (needsTask) openNext();
  }, [needsTask, openNext]);

  if (task) return <TaskView key={`${task.id} ${params?.seed}`} task={task} onNext={openNext} />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
