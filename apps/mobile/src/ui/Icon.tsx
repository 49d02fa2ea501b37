import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, sizes, useTheme } from './theme';

/** Import each on its own, as `lucide-react-native/icons/check`: the package's root holds them all. */
export type IconSource = LucideIcon;

interface IconProps {
  readonly as: IconSource;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ as: Source, color = 'ink', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
