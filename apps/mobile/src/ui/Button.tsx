import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { type ColorName, sizes, space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Look {
  readonly text: ColorName;
  readonly fill?: ColorName;
  readonly edge?: ColorName;
}

const looks = {
  primary: { text: 'page', fill: 'ink', edge: 'ink' },
  secondary: { text: 'ink', edge: 'outline' },
  plain: { text: 'accent' },
  danger: { text: 'wrong', edge: 'wrong' },
} satisfies Record<string, Look>;

const disabledLook: Look = { text: 'outline', fill: 'panel', edge: 'panel' };

/** True inside a row whose buttons share its width. */
export const ButtonsGrow = createContext(false);

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly kind?: keyof typeof looks;
  readonly icon?: IconSource;
}

export function Button({ kind = 'primary', icon, style, ...rest }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const grows = useContext(ButtonsGrow);
  const enabledLook: Look = looks[kind];
  const { text, fill, edge } = !rest.disabled
    ? enabledLook
    : kind === 'plain'
      ? ({ text: 'outline' } as Look)
      : disabledLook;
  const paint = { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : 'transparent' };
  return (
    <Touchable {...rest} style={[styles.button, kind === 'plain' && styles.plain, grows && styles.grow, paint, style]}>
      {icon && <Icon as={icon} color={text} size={20} />}
      <Text variant="strong" tone={text} style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconSource;
  readonly color?: ColorName;
}

export function IconButton({ icon, color = 'ink', style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} style={[styles.iconButton, style]}>
      <Icon as={icon} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: sizes.radius,
    borderWidth: 1,
  },
  plain: { minHeight: sizes.target, paddingHorizontal: space.xs },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.radius },
});
