import { axesInView, axesOf } from './axes';
import { CURVE_SYMBOLS, drawCurve, drawOverlay } from './drawing';
import { boxAround, boxOf, encloses, grown, holds, overlaps } from './geometry';
import { type Label, type LabelWish, placeLabels } from './labels';
import { FINGER_WIDTH, type Marker, markerPaint, markerRadius, markerShapes, markersOf } from './markers';
import { type Picture, type Wording } from './picture';
import { type PlotPoint } from './points';
import { plated, type Shape, STROKES, textBox, type TextShape } from './shapes';
import { driftOf, type View, type Viewport } from './viewport';

export interface SceneOptions {
  readonly wording: Wording;
  readonly fontSize?: number;
  /** Points closer than this share a marker. */
  readonly reach?: number;
  /** While the plot is dragged: the pixels to draw beyond each edge, so that the drawing can be moved as it is. */
  readonly margin?: number;
  readonly selected?: readonly PlotPoint[];
}

export interface Scene extends View {
  readonly margin: number;
  /** In the order of drawing. */
  readonly shapes: readonly Shape[];
  /** While the plot is dragged: the numbers of an axis that is out of view, which slide along the edge. */
  readonly edgeNumbers: Readonly<Record<'x' | 'y', readonly TextShape[]>>;
  /** Those in view. */
  readonly markers: readonly Marker[];
  readonly labels: readonly Label[];
}

export const LABEL_FONT_SIZE = 13;

export function sceneOf(picture: Picture, view: View, options: SceneOptions): Scene {
  const { wording, fontSize = LABEL_FONT_SIZE, reach = FINGER_WIDTH, margin = 0, selected } = options;
  const plot = boxOf(view.size);
  const axes = axesOf(view, margin, wording, fontSize - 1);

  const curves = picture.shown.map((name) =>
    drawCurve(picture.curves[name], view, margin, STROKES[name], CURVE_SYMBOLS[name]),
  );
  const overlays = picture.overlays.map((overlay) => drawOverlay(overlay, picture.curves.f, view, margin, wording));
  const [dots, aids] = [true, false].map((isDot) =>
    overlays.filter((_, index) => (picture.overlays[index]?.kind === 'dot') === isDot).flatMap(({ shapes }) => shapes),
  );

  const drawnMarkers = markersOf(picture.points, view, reach).filter(({ centre }) =>
    holds(grown(plot, margin + 12), centre),
  );
  const markers = drawnMarkers.filter(({ centre }) => holds(plot, centre));
  const isSelected = ({ points }: Marker): boolean => points.some((point) => selected?.includes(point));
  const radiusOf = (marker: Marker): number => markerRadius(marker) + (isSelected(marker) ? 5 : 0);
  const taken = [...axes.taken, ...drawnMarkers.map((one) => boxAround(one.centre, 2 * radiusOf(one)))];

  const wishes = markers.map((marker): LabelWish => ({
    anchors: [marker.centre],
    clearance: radiusOf(marker),
    wordings: wording.labels(marker.points),
    paint: markerPaint(marker),
    isNeeded: true,
  }));
  const drawings = [...overlays, ...curves];
  const labels = placeLabels(
    [...wishes, ...drawings.flatMap((drawing) => drawing.wishes)],
    {
      bounds: grown(plot, -3),
      taken,
      markers: markers.map(({ centre }) => centre),
      curves: drawings.flatMap(({ segments }) => segments),
      numbers: [...axes.numbers.x.texts, ...axes.numbers.y.texts].map(textBox).filter((box) => encloses(plot, box)),
    },
    fontSize,
  );

  // A number gives way to everything else: its neighbours still tell the scale.
  const occupied = [...taken, ...labels.map(({ box }) => box)];
  const claimsRoom = (text: TextShape): boolean => {
    const box = textBox(text);
    if ((margin === 0 && !encloses(plot, box)) || occupied.some((other) => overlaps(other, box))) return false;
    occupied.push(box);
    return true;
  };
  const slides = (axis: 'x' | 'y'): boolean => margin > 0 && axes.numbers[axis].atEdge;
  const numbers = (['x', 'y'] as const).flatMap((axis) => (slides(axis) ? [] : axes.numbers[axis].texts));

  const halos = markers.filter(isSelected).map((marker): Shape => ({
    kind: 'circle',
    centre: marker.centre,
    radius: radiusOf(marker) - 1,
    stroke: { paint: markerPaint(marker), width: 2 },
  }));
  const shapes: Shape[] = [
    ...axes.shapes,
    ...(margin === 0 ? axes.ends : []),
    ...plated(numbers.filter(claimsRoom)),
    ...(aids ?? []),
    ...curves.flatMap((curve) => curve.shapes).reverse(),
    { kind: 'lines', lines: labels.flatMap(({ leader }) => (leader ? [leader] : [])), stroke: STROKES.past },
    ...plated(labels.flatMap(({ texts }) => texts)),
    ...(dots ?? []),
    ...halos,
    ...drawnMarkers.flatMap(markerShapes),
  ];
  return {
    ...view,
    margin,
    shapes: shapes.filter((shape) => shape.kind !== 'lines' || shape.lines.length > 0),
    edgeNumbers: { x: slides('x') ? axes.numbers.x.texts : [], y: slides('y') ? axes.numbers.y.texts : [] },
    markers,
    labels,
  };
}

/** How far a drawing may be magnified or shrunk before its letters and lines look wrong. */
const MOST_STRETCH = 1.2;

/** Whether a scene, moved and scaled as it is, can stand in for a drawing of another viewport. */
export function canStandIn(scene: View & Pick<Scene, 'margin'>, viewport: Viewport): boolean {
  const { scale, shift } = driftOf(scene, viewport);
  const [before, now] = [axesInView(scene), axesInView({ viewport, size: scene.size })];
  return (['x', 'y'] as const).every((axis) => {
    const length = axis === 'x' ? scene.size.width : scene.size.height;
    return (
      before[axis] === now[axis] &&
      Math.max(scale[axis], 1 / scale[axis]) <= MOST_STRETCH &&
      shift[axis] - scene.margin * scale[axis] <= 0 &&
      shift[axis] + (length + scene.margin) * scale[axis] >= length
    );
  });
}
