import { analyse } from '@curve-sketch/core/analysis';
import { partsOf } from '@curve-sketch/core/practice';
import { difficultyNames, taskNames, taskWording } from '@curve-sketch/language/practice';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Status } from '../../../data/practice';
import { type Navigation } from '../../../navigation/routes';
import { Button, Panel, Screen, space, Text, useMessages, useTheme } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { messages } from '../messages';
import { type SetTask } from '../setTask';
import { StatusLabel } from '../StatusLabel';
import { TaskMarker } from '../TaskMarker';
import { Hints } from './Hints';
import { PartView } from './PartView';
import { TaskActions } from './TaskActions';
import { useAttempt } from './useAttempt';

interface TaskViewProps {
  readonly task: SetTask;
  /** Only the author's exercises have one. */
  readonly status?: Status;
  readonly onNext: () => void;
}

export function TaskView({ task, status, onNext }: TaskViewProps): ReactElement {
  const t = useMessages(messages);
  const nameOf = useMessages(taskNames);
  const wording = useMessages(taskWording)(task.taskType);
  const difficulty = useMessages(difficultyNames)(task.difficulty);
  const navigation = useNavigation<Navigation>();
  const { colors } = useTheme();
  const analysis = useMemo(() => analyse(task.cubic), [task]);
  const attempt = useAttempt(task, analysis);

  const { taskType, term } = task;
  const parts = partsOf(taskType);
  const outcomeOf = (part: (typeof parts)[number]): string | undefined => attempt.checked?.marking.parts[part]?.outcome;
  const lastPart = parts[parts.length - 1];
  const partToReveal = parts.find((part) => (outcomeOf(part) ?? 'right') !== 'right') ?? lastPart;
  const showSolution = (): void =>
    taskType === 'full'
      ? navigation.navigate('Overview', { f: term })
      : navigation.navigate('Steps', { f: term, section: taskType });

  return (
    <Screen actions={<TaskActions attempt={attempt} onNext={onNext} />} testID="task">
      <View style={styles.question}>
        <View style={styles.between}>
          <Text variant="caption" tone="quiet" style={styles.shrink}>
            {nameOf(taskType)} · {difficulty}
          </Text>
          {status && <StatusLabel status={status} />}
        </View>
        <Text variant="subheading" level={2}>
          {wording}
        </Text>
        <Panel style={styles.function}>
          <Formula claim={task.definition} size={22} align="center" testID="task-function" />
        </Panel>
        {taskType !== 'derivatives' && taskType !== 'infinity' && (
          <Text variant="caption" tone="quiet">
            {t('numberAdvice')}
          </Text>
        )}
      </View>
      {parts.map((part) => (
        <View key={part} style={styles.part}>
          {parts.length > 1 && (
            <View style={[styles.partHeading, { borderColor: colors.rule }]}>
              <TaskMarker taskType={part} />
              <Text variant="subheading" level={3} style={styles.shrink}>
                {nameOf(part)}
              </Text>
            </View>
          )}
          <PartView
            {...{ part, term, analysis, attempt }}
            needsAttention={part === partToReveal}
            onSubmit={part === lastPart ? attempt.check : undefined}
          />
          {outcomeOf(part) !== 'right' && <Hints {...{ task, analysis, part }} />}
        </View>
      ))}
      <View style={[styles.between, styles.footer, { borderColor: colors.rule }]}>
        <Button kind="plain" icon={BookOpen} label={t('showSolution')} onPress={showSolution} testID="show-solution" />
        {task.source === 'generator' && attempt.outcome !== 'right' && (
          <Button kind="plain" icon={Shuffle} label={t('skip')} onPress={onNext} testID="skip-task" />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.s },
  between: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
  shrink: { flexShrink: 1 },
  function: { paddingVertical: space.l },
  part: { gap: space.s },
  partHeading: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingTop: space.m, borderTopWidth: 1 },
  footer: { paddingTop: space.s, borderTopWidth: 1 },
});
