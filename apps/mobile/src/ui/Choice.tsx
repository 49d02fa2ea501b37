import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { sizes, space, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
  /** Greys the option out and is read aloud with it. It can still be chosen, so that the reason can be shown. */
  readonly unavailable?: string;
  readonly testID?: string;
}

interface ChoiceProps<Value> {
  readonly label: string;
  readonly hideLabel?: boolean;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

/** A segmented choice of one among few. It wraps where the options do not fit in a row. */
export function Choice<Value extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.choice}>
      {!hideLabel && (
        <Text variant="caption" tone="quiet" aria-hidden>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.panel }]}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.unavailable ? `${option.label}, ${option.unavailable}` : option.label}
              aria-checked={isChosen}
              testID={option.testID}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isChosen && {
                  backgroundColor: colors.page,
                  borderColor: colors[option.unavailable ? 'outline' : 'accent'],
                },
              ]}
            >
              <Text
                variant="caption"
                tone={option.unavailable ? 'quiet' : isChosen ? 'accent' : 'ink'}
                style={[styles.label, option.unavailable ? styles.unavailable : null]}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: sizes.radius },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  label: { fontWeight: '600', textAlign: 'center' },
  unavailable: { fontWeight: '400', textDecorationLine: 'line-through' },
});
