import { type Verdict } from '@curve-sketch/core/practice';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { useMessages } from '../locale';
import { sizes } from '../theme';
import { messages } from './messages';

export const gradeOf = (verdict: Verdict | undefined): 'right' | 'wrong' | undefined =>
  verdict?.is === 'right' || verdict?.is === 'wrong' ? verdict.is : undefined;

interface VerdictMarkProps {
  readonly verdict: Verdict | undefined;
  readonly fieldLabel: string;
  readonly testID: string;
}

/** A tick or a cross. It keeps its room while there is neither, so nothing moves when an answer is checked. */
export function VerdictMark({ verdict, fieldLabel, testID }: VerdictMarkProps): ReactElement {
  const t = useMessages(messages);
  const grade = gradeOf(verdict);
  if (!grade) return <View style={styles.room} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`${fieldLabel}: ${t(grade)}`}
      testID={`${testID}-${grade}`}
      style={styles.room}
    >
      <Icon as={grade === 'right' ? Check : X} color={grade} />
    </View>
  );
}

const styles = StyleSheet.create({ room: { width: sizes.icon } });
