import {
  frequentMistakes,
  type Progress,
  REMEMBERED_TASKS,
  rightCountOf,
  skillIn,
  TASK_TYPES,
  type TaskType,
} from '@curve-sketch/core/practice';
import { difficultyNames, mistakeNames, taskNames } from '@curve-sketch/language/practice';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSummary } from '../../../data/practice';
import { type ScreenProps } from '../../../navigation/routes';
import { Button, ListRow, Loading, Screen, space, Text, useMessages, useTheme } from '../../../ui';
import { StorageFailure } from '../../../ui/refresh';
import { messages } from '../messages';
import { nextPracticeParams } from '../practiceParams';

const MISTAKES_SHOWN = 5;

interface SkillRowProps {
  readonly progress: Progress;
  readonly taskType: TaskType;
  readonly onPress: () => void;
}

function SkillRow({ progress, taskType, onPress }: SkillRowProps): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const skill = skillIn(progress, taskType);
  const name = useMessages(taskNames)(taskType);
  const level = useMessages(difficultyNames)(skill.level);
  const [right, total] = [rightCountOf(skill), skill.recent.length];
  const detail = total === 0 ? t('untried') : t('strengthDetail', { right, total, level });
  return (
    <ListRow
      title={name}
      detail={detail}
      label={t('practiseType', { name, detail })}
      onPress={onPress}
      testID={`skill-${taskType}`}
    >
      <View aria-hidden style={styles.bar}>
        {Array.from({ length: REMEMBERED_TASKS }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < right && { backgroundColor: colors.right },
              { borderColor: colors[index < right ? 'right' : index < total ? 'wrong' : 'rule'] },
            ]}
          />
        ))}
      </View>
    </ListRow>
  );
}

function Mistakes({ progress }: { readonly progress: Progress }): ReactElement {
  const t = useMessages(messages);
  const nameOf = useMessages(mistakeNames);
  const { colors } = useTheme();
  const mistakes = frequentMistakes(progress).slice(0, MISTAKES_SHOWN);
  if (mistakes.length === 0) return <Text tone="quiet">{t('noMistakes')}</Text>;
  return (
    <View role="list">
      {mistakes.map(({ code, count }) => (
        <View
          key={code}
          role="listitem"
          testID={`mistake-${code}`}
          style={[styles.mistake, { borderColor: colors.rule }]}
        >
          <Text style={styles.mistakeName}>{nameOf(code)}</Text>
          <Text tone="quiet">{t('mistakeCount', { count })}</Text>
        </View>
      ))}
    </View>
  );
}

export default function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const t = useMessages(messages);
  const summary = useSummary();
  const practise = (only?: TaskType): void => navigation.navigate('Practice', nextPracticeParams(summary, only));
  return (
    <Screen actions={<Button label={t('practise')} onPress={() => practise()} testID="practise-weakest" />}>
      {summary.status === 'loading' && <Loading />}
      {summary.status === 'failed' && <StorageFailure retry={summary.retry} />}
      {summary.status === 'ready' && (
        <>
          <View>
            <Text variant="subheading" level={2}>
              {t('strength')}
            </Text>
            {TASK_TYPES.map((taskType) => (
              <SkillRow
                key={taskType}
                progress={summary.value.progress}
                taskType={taskType}
                onPress={() => practise(taskType)}
              />
            ))}
          </View>
          <View style={styles.mistakes}>
            <Text variant="subheading" level={2}>
              {t('mistakes')}
            </Text>
            <Mistakes progress={summary.value.progress} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  segment: { flex: 1, height: 8, borderRadius: 2, borderWidth: 1 },
  mistakes: { gap: space.xs, marginTop: space.s },
  mistake: { flexDirection: 'row', gap: space.m, paddingVertical: space.m, borderBottomWidth: 1 },
  mistakeName: { flex: 1 },
});
