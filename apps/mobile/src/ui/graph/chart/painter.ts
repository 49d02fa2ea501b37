import { type Box, type Pixel, type Shape, type TextShape } from '@curve-sketch/core/plot';
import { graphic, init, use as register } from 'echarts/core';
import { type Colors } from '../../theme';
import { fontFamily, SVGRenderer } from './library';

/*
 * The shapes go to ECharts as graphic elements, not as series: its own axes and labels cannot keep out of each other's
 * way, and reusing the elements makes a drawing several times cheaper than a new option.
 */

register([SVGRenderer]);

type Outline = Exclude<Shape, TextShape>;
type Pen = Pick<CanvasPath, 'moveTo' | 'lineTo' | 'rect' | 'arc' | 'closePath'>;

function addLine(path: Pen, pixels: readonly Pixel[]): void {
  pixels.forEach((pixel, index) => (index === 0 ? path.moveTo(pixel[0], pixel[1]) : path.lineTo(pixel[0], pixel[1])));
}

const OutlineElement = graphic.extendShape({
  buildPath(path: Pen, shape) {
    const outline: Outline = shape.outline;
    switch (outline.kind) {
      case 'lines':
        return outline.lines.forEach((line) => addLine(path, line));
      case 'boxes':
        return outline.boxes.forEach(({ left, top, width, height }) => path.rect(left, top, width, height));
      case 'circle':
        path.moveTo(outline.centre[0] + outline.radius, outline.centre[1]);
        return path.arc(outline.centre[0], outline.centre[1], outline.radius, 0, 2 * Math.PI);
      case 'polygon':
        addLine(path, outline.corners);
        return path.closePath();
    }
  },
});

export interface Painter {
  readonly paint: (shapes: readonly Shape[], colors: Colors) => void;
  readonly dispose: () => void;
}

/** Draws what lies in `sheet`, a box in the plot's pixels, on the chart that `host` refers to. */
export function createPainter(host: HTMLElement, sheet: Box): Painter {
  const chart = init(host, null, { renderer: 'svg', width: sheet.width, height: sheet.height });
  const group = new graphic.Group({ x: -sheet.left, y: -sheet.top, silent: true });
  chart.getZr().add(group);
  const outlines: InstanceType<typeof OutlineElement>[] = [];
  const texts: graphic.Text[] = [];

  return {
    paint(shapes, colors) {
      let [outlineCount, textCount] = [0, 0];
      group.removeAll();
      shapes.forEach((shape, z2) => {
        if (shape.kind === 'text') {
          const element = (texts[textCount++] ??= new graphic.Text());
          const { text, fontSize, centre, paint } = shape;
          const place = { x: centre[0], y: centre[1], align: 'center', verticalAlign: 'middle' } as const;
          element.useStyle({ text, fontSize, fontFamily, fill: colors[paint], ...place });
          group.add(element.attr({ z2 }));
          return;
        }
        const element = (outlines[outlineCount++] ??= new OutlineElement());
        const fill = 'fill' in shape ? shape.fill : undefined;
        const stroke = 'stroke' in shape ? shape.stroke : undefined;
        element.useStyle({
          fill: fill ? colors[fill] : 'none',
          opacity: 'opacity' in shape ? shape.opacity : 1,
          stroke: stroke ? colors[stroke.paint] : 'none',
          lineWidth: stroke?.width ?? 0,
          lineDash: stroke?.dash ? [...stroke.dash] : false,
          lineCap: 'round',
          lineJoin: 'round',
        });
        group.add(element.attr({ z2, shape: { outline: shape } }));
      });
      chart.getZr().refreshImmediately();
    },
    dispose: () => chart.dispose(),
  };
}
