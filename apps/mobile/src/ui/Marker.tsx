import { type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from './theme';

interface Shape {
  readonly color: ColorName;
  /** In a box of 16 by 16. */
  readonly path: string;
  /** Makes it a line with these dashes, instead of a filled shape. */
  readonly dashes?: readonly number[];
}

const LINE = 'M0 8H16';

const shapes = {
  zero: { color: 'zero', path: 'M2 8a6 6 0 1 0 12 0a6 6 0 1 0-12 0Z' },
  max: { color: 'extremum', path: 'M8 1.5 15 14H1Z' },
  min: { color: 'extremum', path: 'M8 14.5 15 2H1Z' },
  inflection: { color: 'inflection', path: 'M8 .5 15.5 8 8 15.5.5 8Z' },
  saddle: { color: 'inflection', path: 'M2.5 2.5h11v11h-11Z' },
  f: { color: 'ink', path: LINE, dashes: [16] },
  f1: { color: 'f1', path: LINE, dashes: [6.5, 3] },
  f2: { color: 'f2', path: LINE, dashes: [2, 2.6] },
  aid: { color: 'aid', path: LINE, dashes: [16] },
} satisfies Record<string, Shape>;

export type Idea = keyof typeof shapes;

/** The one colour and shape of a mathematical idea. The text beside it names the idea. */
export function Marker({ idea, size = 14 }: { readonly idea: Idea; readonly size?: number }): ReactElement {
  const { colors } = useTheme();
  const { color, path, dashes }: Shape = shapes[idea];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 16 16">
        {dashes ? (
          <Path d={path} stroke={colors[color]} strokeWidth={2.5} strokeDasharray={dashes} />
        ) : (
          <Path d={path} fill={colors[color]} />
        )}
      </Svg>
    </View>
  );
}
