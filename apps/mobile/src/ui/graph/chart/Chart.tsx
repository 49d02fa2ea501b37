import { type Box, type Shape } from '@curve-sketch/core/plot';
import { memo, type ReactElement, useLayoutEffect, useRef } from 'react';
import { useTheme } from '../../theme';
import { SvgChart } from './library';
import { createPainter, type Painter } from './painter';

interface ChartProps extends Box {
  readonly shapes: readonly Shape[];
}

/** Draws the part of some shapes that lies in a box, before the screen is next painted. */
export const Chart = memo(function Chart({ shapes, left, top, width, height }: ChartProps): ReactElement {
  const { colors } = useTheme();
  const host = useRef<HTMLElement>(null);
  const painter = useRef<Painter>(null);

  useLayoutEffect(() => {
    painter.current = host.current && createPainter(host.current, { left, top, width, height });
    return painter.current?.dispose;
  }, [left, top, width, height]);

  useLayoutEffect(() => painter.current?.paint(shapes, colors), [shapes, colors, left, top, width, height]);

  return <SvgChart ref={host} handleGesture={false} />;
});
