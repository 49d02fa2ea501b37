import { type Exercise } from '@curve-sketch/content/documents';
import { toSpeech } from '@curve-sketch/language/notation';
import { taskNames } from '@curve-sketch/language/practice';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Status } from '../../../data/practice';
import { space, Text, textSize, Touchable, useLocale, useMessages, useTheme } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { messages } from '../messages';
import { authorsTask } from '../setTask';
import { StatusLabel } from '../StatusLabel';

interface ExerciseRowProps {
  readonly exercise: Exercise;
  readonly number: number;
  readonly status: Status;
  readonly onOpen: (id: string) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  number,
  status,
  onOpen,
}: ExerciseRowProps): ReactElement {
  const t = useMessages(messages);
  const name = useMessages(taskNames)(exercise.taskType);
  const locale = useLocale();
  const { colors } = useTheme();
  const { definition } = useMemo(() => authorsTask(exercise), [exercise]);
  return (
    <Touchable
      label={`${number} ${name}, ${t(status)}, ${toSpeech(definition, locale)}`}
      onPress={() => onOpen(exercise.id)}
      testID={`exercise-${exercise.id}`}
      style={[styles.row, { borderColor: colors.rule }]}
    >
      <Text variant="caption" tone="accent" style={styles.number}>
        {number}
      </Text>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="caption" tone="quiet" style={styles.name}>
            {name}
          </Text>
          <StatusLabel status={status} />
        </View>
        <Formula claim={definition} size={18} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s, paddingVertical: space.m, borderBottomWidth: 1 },
  number: { minWidth: textSize(20), fontWeight: '600' },
  body: { flex: 1, gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
  name: { flexShrink: 1 },
});
