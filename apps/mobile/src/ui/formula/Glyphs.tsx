import { type Drawing, EM, pathOf, viewBoxOf } from '@curve-sketch/typeset/drawing';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { mathFont } from '../theme';

interface GlyphsProps {
  readonly drawing: Drawing;
  /** The font size in points. */
  readonly size: number;
  readonly color: string;
}

/** Room for the strokes of a glyph that reach beyond its box, such as the tail of an f. */
const BLEED = 100;

export const Glyphs = memo(function Glyphs({ drawing, size, color }: GlyphsProps): ReactElement {
  const scale = size / EM;
  const box = {
    ...drawing,
    width: drawing.width + BLEED,
    ascent: drawing.ascent + BLEED,
    depth: drawing.depth + BLEED,
  };
  return (
    <Svg
      width={box.width * scale}
      height={(box.ascent + box.depth) * scale}
      viewBox={viewBoxOf(box)}
      style={{ marginRight: -BLEED * scale, marginVertical: -BLEED * scale, flexShrink: 0 }}
    >
      <Path d={pathOf(drawing)} fill={color} />
      {drawing.letters.map(({ x, y, size: fontSize, text }, index) => (
        <Text key={index} x={x} y={y} fontSize={fontSize} fontFamily={mathFont.fontFamily} fill={color}>
          {text}
        </Text>
      ))}
    </Svg>
  );
});
