import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Notice, space, Text, useAnnouncement, useMessages } from '../../../ui';
import { answerMessages } from '../../../ui/answers';
import { messages } from '../messages';
import { type AttemptState } from './useAttempt';

interface TaskActionsProps {
  readonly attempt: AttemptState;
  readonly onNext: () => void;
}

/** The verdict on the whole task, where it cannot scroll away, and the one thing to do next. */
export function TaskActions({ attempt: { outcome, check, saveAgain }, onNext }: TaskActionsProps): ReactElement {
  const t = useMessages(messages);
  const answerText = useMessages(answerMessages);
  const isRight = outcome === 'right';
  useAnnouncement(saveAgain && t('notSaved'));
  return (
    <>
      {(outcome || saveAgain) && (
        <View style={styles.verdict}>
          {isRight && (
            <View testID="outcome-right" style={styles.right}>
              <Icon as={CircleCheck} color="right" />
              <Text variant="subheading" tone="right" style={styles.shrink}>
                {t('right')}
              </Text>
            </View>
          )}
          {outcome && !isRight && (
            <Notice tone="wrong" testID={`outcome-${outcome}`}>
              {outcome === 'wrong' ? t('wrong') : answerText('unreadable')}
            </Notice>
          )}
          {saveAgain && (
            <Notice tone="wrong" testID="not-saved">
              {t('notSaved')}
            </Notice>
          )}
        </View>
      )}
      {saveAgain && <Button kind="secondary" label={t('saveAgain')} onPress={saveAgain} testID="save-again" />}
      <Button
        label={isRight ? t('next') : answerText('check')}
        onPress={isRight ? onNext : check}
        testID={isRight ? 'next-task' : 'check'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { width: '100%', gap: space.xs, paddingVertical: space.xs },
  right: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  shrink: { flexShrink: 1 },
});
