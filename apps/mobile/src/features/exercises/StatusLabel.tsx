import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contrast from 'lucide-react-native/icons/contrast';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Status } from '../../data/practice';
import { type ColorName, Icon, type IconSource, space, Text, useMessages } from '../../ui';
import { messages } from './messages';

const looks: Record<Status, { icon: IconSource; tone: ColorName }> = {
  new: { icon: Circle, tone: 'quiet' },
  attempted: { icon: Contrast, tone: 'accent' },
  solved: { icon: CircleCheck, tone: 'right' },
};

export function StatusLabel({ status }: { readonly status: Status }): ReactElement {
  const t = useMessages(messages);
  const { icon, tone } = looks[status];
  return (
    <View testID={`status-${status}`} style={styles.label}>
      <Text variant="caption" tone={tone}>
        {t(status)}
      </Text>
      <Icon as={icon} color={tone} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
