import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  readonly title: string;
  readonly detail?: string;
  /** What a screen reader says, where title and detail are not all of it. */
  readonly label?: string;
  readonly leading?: ReactNode;
  /** Stands before the chevron. It must not be a control. */
  readonly trailing?: ReactNode;
  /** Stands below the title. */
  readonly children?: ReactNode;
  readonly onPress: () => void;
  readonly testID?: string;
}

/** An entry that leads somewhere, with a hairline below it. */
export function ListRow({ title, detail, label, leading, trailing, children, ...rest }: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const spoken = label ?? (detail ? `${title}, ${detail}` : title);
  return (
    <Touchable {...rest} label={spoken} style={[styles.row, { borderColor: colors.rule }]}>
      {leading}
      <View style={styles.texts}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      <Icon as={ChevronRight} color="outline" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingVertical: space.m,
    borderBottomWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
});
