import { centreOf, distance, type Pixel } from './geometry';
import { type PlotPoint, type Role } from './points';
import { type Paint, type Shape, type Stroke } from './shapes';
import { pixelOf, rangeOver, spanOf, type View } from './viewport';

/** In pixels. Points closer than this cannot be tapped apart. */
export const FINGER_WIDTH = 28;

/** Stands for one point, or counts several. */
export interface Marker {
  readonly centre: Pixel;
  readonly points: readonly PlotPoint[];
}

export function markersOf(points: readonly PlotPoint[], view: View, reach: number): Marker[] {
  const markerOf = (members: readonly PlotPoint[]): Marker => {
    const pixels = members.map((point) => pixelOf(view, point));
    const [columns, rows] = [rangeOver(pixels.map(([x]) => x)), rangeOver(pixels.map(([, y]) => y))];
    const bounds = { left: columns.from, top: rows.from, width: spanOf(columns), height: spanOf(rows) };
    return { centre: centreOf(bounds), points: members };
  };
  const tooClose = (one: Marker, other: Marker): boolean =>
    distance(one.centre, other.centre) < reach ||
    one.points.some((a) => other.points.some((b) => distance(pixelOf(view, a), pixelOf(view, b)) < reach));
  const joined = (markers: readonly Marker[], marker: Marker): Marker[] => {
    const near = markers.find((other) => tooClose(marker, other));
    if (!near) return [...markers, marker];
    const members = points.filter((point) => near.points.includes(point) || marker.points.includes(point));
    const others = markers.filter((other) => other !== near);
    return joined(others, markerOf(members));
  };
  return points.reduce<Marker[]>((markers, point) => joined(markers, markerOf([point])), []);
}

// prettier-ignore
const LOOKS: Readonly<Record<Role['name'], { paint: Paint; corners?: readonly Pixel[] }>> = {
  zero: { paint: 'zero' },
  max: { paint: 'extremum', corners: [[0, -8], [7.5, 5], [-7.5, 5]] },
  min: { paint: 'extremum', corners: [[0, 8], [7.5, -5], [-7.5, -5]] },
  inflection: { paint: 'inflection', corners: [[0, -7.5], [7.5, 0], [0, 7.5], [-7.5, 0]] },
  saddle: { paint: 'inflection', corners: [[-5.5, -5.5], [5.5, -5.5], [5.5, 5.5], [-5.5, 5.5]] },
  greatest: { paint: 'aid', corners: [[0, -8], [7.5, 5], [-7.5, 5]] },
  least: { paint: 'aid', corners: [[0, 8], [7.5, -5], [-7.5, -5]] },
  yIntercept: { paint: 'aid' },
  onGraph: { paint: 'aid' },
};

const RIM: Stroke = { paint: 'page', width: 1.5 };

/** Of a point's roles the last gives the shape; the first, if there are two, a ring around it. */
function looksOf({ roles }: PlotPoint): { ring: Paint | null; paint: Paint; corners?: readonly Pixel[] } {
  const [inner = LOOKS.onGraph, outer] = roles.map(({ name }) => LOOKS[name]).reverse();
  return { ...inner, ring: outer?.paint ?? null };
}

export function markerPaint({ points }: Marker): Paint {
  const [point] = points;
  return point && points.length === 1 ? looksOf(point).paint : 'ink';
}

export const markerRadius = ({ points }: Marker): number =>
  points.length > 1 || points.some(({ roles }) => roles.length > 1) ? 11 : 8;

export function markerShapes({ centre, points }: Marker): Shape[] {
  const [point] = points;
  if (!point || points.length > 1) {
    return [
      { kind: 'circle', centre, radius: 10.5, fill: 'ink', stroke: RIM },
      { kind: 'text', centre, text: String(points.length), fontSize: 13, paint: 'page' },
    ];
  }
  const { ring, paint, corners } = looksOf(point);
  const scale = ring ? 0.9 : 1;
  const symbol: Shape = corners
    ? {
        kind: 'polygon',
        corners: corners.map(([x, y]) => [centre[0] + scale * x, centre[1] + scale * y]),
        fill: paint,
        stroke: RIM,
      }
    : { kind: 'circle', centre, radius: 5.75, fill: paint, stroke: RIM };
  if (!ring) return [symbol];
  return [{ kind: 'circle', centre, radius: 9.5, fill: 'page', stroke: { paint: ring, width: 2 } }, symbol];
}
