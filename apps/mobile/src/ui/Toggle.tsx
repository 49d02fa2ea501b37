import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  readonly label: string;
  readonly detail?: string;
  readonly leading?: ReactNode;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly testID?: string;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, detail, leading, value, onChange, testID }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const track = value
    ? ({ alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent } as const)
    : { backgroundColor: colors.panel, borderColor: colors.outline };
  return (
    <Touchable
      role="switch"
      label={detail ? `${label}, ${detail}` : label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.page : colors.outline }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  track: { width: 46, height: 28, padding: 3, borderRadius: 14, borderWidth: 1 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
