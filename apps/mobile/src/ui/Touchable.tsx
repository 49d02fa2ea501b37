import { type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { pressOnSpace } from './platform';
import { sizes } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. It should contain the visible text. */
  readonly label: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: labelled, large enough for a thumb, dimmed while pressed. */
export function Touchable({ label, role = 'button', onPress, style, ...rest }: TouchableProps): ReactElement {
  const needsSpaceKey = role !== 'button' && role !== 'link' && !rest.disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(needsSpaceKey && pressOnSpace(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.6 },
});
