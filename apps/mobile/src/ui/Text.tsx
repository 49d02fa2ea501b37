import { type ComponentProps, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { type ColorName, typography, useTheme } from './theme';

export interface TextProps extends ComponentProps<typeof NativeText> {
  readonly variant?: keyof typeof typography;
  readonly tone?: ColorName;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  readonly level?: 1 | 2 | 3 | 4;
}

export function Text({ variant = 'body', tone = 'ink', level, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return <NativeText {...heading} {...rest} style={[typography[variant], { color: colors[tone] }, style]} />;
}
