import { DIFFICULTIES, type Difficulty } from '@curve-sketch/core/practice';
import { difficultyNames } from '@curve-sketch/language/practice';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../data/content';
import { statusOf, useSummary } from '../../../data/practice';
import { type ScreenProps } from '../../../navigation/routes';
import { Button, Choice, EmptyState, Loading, Screen, ScreenList, space, Text, useMessages } from '../../../ui';
import { StorageFailure, useRefresh } from '../../../ui/refresh';
import { messages } from '../messages';
import { nextPracticeParams } from '../practiceParams';
import { ExerciseRow } from './ExerciseRow';

export default function ExercisesScreen({ navigation, route }: ScreenProps<'Exercises'>): ReactElement {
  const t = useMessages(messages);
  const nameOf = useMessages(difficultyNames);
  const content = useContent('exercises_v');
  const summary = useSummary();
  const refresh = useRefresh();
  const difficulty: Difficulty = DIFFICULTIES.find((name) => name === route.params?.level) ?? 'easy';

  const all = content.status === 'ready' && summary.status === 'ready' ? content.value : null;
  const statuses = summary.status === 'ready' ? summary.value.statuses : {};
  const exercises = useMemo(
    () => all?.filter((exercise) => exercise.difficulty === difficulty) ?? [],
    [all, difficulty],
  );
  const solved = exercises.filter((exercise) => statusOf(statuses, exercise) === 'solved').length;
  const open = useCallback((id: string) => navigation.navigate('Exercise', { id }), [navigation]);

  const emptyState = (): ReactElement => {
    const failed = [content, summary].filter((live) => live.status === 'failed');
    if (failed.length > 0) return <StorageFailure retry={() => failed.forEach(({ retry }) => retry())} />;
    if (content.status === 'loading' || summary.status === 'loading') return <Loading />;
    return (
      <EmptyState
        icon={all ? NotebookPen : CloudDownload}
        title={t(all ? 'nothingPublished' : 'nothingLoaded')}
        message={t('practiseInstead')}
        testID="no-exercises"
      >
        {refresh.button}
      </EmptyState>
    );
  };

  const header = (
    <View style={styles.header}>
      {all && (
        <Choice
          label={t('difficulty')}
          hideLabel
          options={DIFFICULTIES.map((value) => ({ value, label: nameOf(value), testID: `difficulty-${value}` }))}
          value={difficulty}
          onChange={(level) => navigation.setParams({ level })}
        />
      )}
      {exercises.length > 0 && (
        <Text variant="subheading" level={2} testID="solved-count">
          {t('solvedCount', { solved, total: exercises.length })}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      scroll={false}
      headerActions={refresh.headerButton}
      actions={
        <>
          <Button
            kind="secondary"
            label={t('progress')}
            onPress={() => navigation.navigate('Progress')}
            testID="progress"
          />
          <Button
            label={t('practise')}
            onPress={() => navigation.navigate('Practice', nextPracticeParams(summary))}
            testID="practise"
          />
        </>
      }
    >
      <ScreenList
        data={exercises}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ExerciseRow exercise={item} number={index + 1} status={statusOf(statuses, item)} onOpen={open} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState()}
        refreshControl={refresh.control}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={5}
        testID="exercise-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.l } });
