import { type Cubic } from '@curve-sketch/core/algebra';
import { analyse } from '@curve-sketch/core/analysis';
import {
  fitted,
  type Paint,
  type Picture,
  type Pixel,
  PLOT_FONTS,
  sceneOf,
  type Shape,
  type Stroke,
  wholePicture,
} from '@curve-sketch/core/plot';
import { type Locale } from '@curve-sketch/language/catalogue';
import { describePicture, plotWording } from '@curve-sketch/language/graph';
import { type Attributes, element, escaped } from '../markup';
import { plotPalettes } from '../palette';

export interface PlotOptions {
  readonly locale: Locale;
  readonly width?: number;
  readonly height?: number;
  readonly scheme?: keyof typeof plotPalettes;
}

/** No finger has to tell these markers apart: they join only where they would touch. */
const MARKER_REACH = 18;

const short = (length: number): number => Math.round(length * 100) / 100;

const pathThrough = (pixels: readonly Pixel[]): string =>
  `M${pixels.map(([x, y]) => `${short(x)} ${short(y)}`).join('L')}`;

function shapeMarkup(shape: Shape, colours: Readonly<Record<Paint, string>>): string {
  const painted = (fill?: Paint, stroke?: Stroke): Attributes => ({
    fill: fill ? colours[fill] : 'none',
    stroke: stroke && colours[stroke.paint],
    'stroke-width': stroke?.width,
    'stroke-dasharray': stroke?.dash?.join(' '),
  });
  switch (shape.kind) {
    case 'lines':
      return element('path', { d: shape.lines.map(pathThrough).join(''), ...painted(undefined, shape.stroke) });
    case 'polygon':
      return element('path', { d: `${pathThrough(shape.corners)}Z`, ...painted(shape.fill, shape.stroke) });
    case 'circle': {
      const [cx, cy] = shape.centre.map(short);
      return element('circle', { cx, cy, r: shape.radius, ...painted(shape.fill, shape.stroke) });
    }
    case 'boxes': {
      const boxes = shape.boxes.map(
        ({ left, top, width, height }) =>
          `${pathThrough([[left, top]])}h${short(width)}v${short(height)}h${short(-width)}Z`,
      );
      return element('path', { d: boxes.join(''), opacity: shape.opacity, ...painted(shape.fill) });
    }
    case 'text': {
      const [x, y] = shape.centre.map(short);
      const attributes = { x, y, dy: '0.35em', 'font-size': shape.fontSize, ...painted(shape.paint) };
      return element('text', attributes, escaped(shape.text));
    }
  }
}

/** An `svg` element with no styles or scripts, which scales with its viewBox. */
export function pictureSvg(picture: Picture, options: PlotOptions): string {
  const { locale, width = 480, height = 300, scheme = 'light' } = options;
  const size = { width, height };
  const view = { viewport: fitted(picture, size), size };
  const { shapes } = sceneOf(picture, view, { wording: plotWording(locale), reach: MARKER_REACH });
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    role: 'img',
    'aria-label': describePicture(picture, locale),
    viewBox: `0 0 ${width} ${height}`,
    ...size,
    'font-family': PLOT_FONTS,
    'text-anchor': 'middle',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return element('svg', attributes, ...shapes.map((shape) => shapeMarkup(shape, plotPalettes[scheme])));
}

export const plotSvg = (cubic: Cubic, options: PlotOptions): string =>
  pictureSvg(wholePicture(analyse(cubic)), options);
