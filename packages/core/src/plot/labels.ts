import {
  type Box,
  boxAround,
  centreOf,
  crosses,
  distance,
  encloses,
  grown,
  holds,
  movedInto,
  nearestInBox,
  overlaps,
  type Pixel,
  type Segment,
} from './geometry';
import { type Paint, type TextShape, textSize } from './shapes';

export interface LabelWish {
  /** It may stand beside any of these; earlier ones are preferred. */
  readonly anchors: readonly Pixel[];
  readonly clearance: number;
  /** The fullest first, each as its lines. */
  readonly wordings: readonly (readonly string[])[];
  readonly paint: Paint;
  /** Whether it may stand far off, on a leader line, rather than be left out. */
  readonly isNeeded: boolean;
}

export interface Label {
  readonly box: Box;
  readonly texts: readonly TextShape[];
  readonly leader: Segment | null;
}

export interface Surroundings {
  readonly bounds: Box;
  /** Never covered. */
  readonly taken: readonly Box[];
  /** Covered only where nothing better is near. */
  readonly curves: readonly Segment[];
  readonly numbers: readonly Box[];
  readonly markers: readonly Pixel[];
}

// prettier-ignore
const DIRECTIONS: readonly Pixel[] = [[0, -1], [0, 1], [1, -1], [-1, -1], [1, 1], [-1, 1], [1, 0], [-1, 0]];
const NEAR_GAPS = [0, 7];
const ALL_GAPS = [...NEAR_GAPS, 18, 30, 46, 66, 90, 120];
const LEADER_FROM = 12;

/** Each flaw of a place, as the number of pixels that a label would rather move away. */
const COSTS = {
  laterWording: 5,
  nameOnly: 42,
  onCurve: 44,
  onNumber: 9,
  byOtherMarker: 50,
  leaderThroughLabel: 60,
  laterAnchor: 4,
};

function bestPlace(wish: LabelWish, around: Surroundings, labels: readonly Label[], fontSize: number): Label | null {
  const taken = [...around.taken, ...labels.map(({ box }) => grown(box, 1))];
  const lines = [...around.curves, ...labels.flatMap(({ leader }) => (leader ? [leader] : []))];
  let best: { box: Box; wording: readonly string[]; leader: Segment | null } | undefined;
  let least = Infinity;
  for (const [rank, wording] of wish.wordings.entries()) {
    const sizes = wording.map((line) => textSize(line, fontSize));
    const width = Math.max(...sizes.map((size) => size.width));
    const height = sizes.reduce((sum, size) => sum + size.height, 0);
    for (const gap of wish.isNeeded ? ALL_GAPS : NEAR_GAPS) {
      for (const [order, anchor] of wish.anchors.entries()) {
        const base =
          (rank > 0 && rank === wish.wordings.length - 1 ? COSTS.nameOnly : rank * COSTS.laterWording) +
          order * COSTS.laterAnchor;
        if (base + gap >= least) break;
        for (const [across, down] of DIRECTIONS) {
          const reach = (wish.clearance + gap + 1) * (across && down && gap ? 0.8 : 1);
          const centre: Pixel = [anchor[0] + across * (reach + width / 2), anchor[1] + down * (reach + height / 2)];
          const box = movedInto(around.bounds, boxAround(centre, width, height));
          if (!encloses(grown(around.bounds, 0.5), box) || taken.some((other) => overlaps(other, box))) continue;
          const end = nearestInBox(box, anchor);
          const away = distance(anchor, end) - wish.clearance;
          if (away < 0) continue;
          const leader: Segment | null = wish.isNeeded && away > LEADER_FROM ? [anchor, end] : null;
          let cost = base + away + COSTS.onNumber * around.numbers.filter((other) => overlaps(other, box)).length;
          const seemsOthers = (marker: Pixel): boolean =>
            distance(marker, centreOf(box)) < 0.8 * distance(anchor, centreOf(box)) ||
            (marker !== anchor && holds(grown(box, wish.clearance + 4), marker));
          if (cost < least && around.markers.some(seemsOthers)) cost += COSTS.byOtherMarker;
          if (leader && labels.some((other) => crosses(leader, other.box))) cost += COSTS.leaderThroughLabel;
          if (cost < least && lines.some((segment) => crosses(segment, box))) cost += COSTS.onCurve;
          if (cost < least) [best, least] = [{ box, wording, leader }, cost];
        }
      }
    }
  }
  if (!best) return null;
  const { box, wording, leader } = best;
  const texts = wording.map((text, index): TextShape => {
    const centre: Pixel = [centreOf(box)[0], box.top + ((index + 0.5) * box.height) / wording.length];
    return { kind: 'text', text, centre, fontSize, paint: wish.paint };
  });
  return { box, texts, leader };
}

/** Gives each label in turn the best place that is still free. */
export function placeLabels(wishes: readonly LabelWish[], around: Surroundings, fontSize: number): Label[] {
  const labels: Label[] = [];
  for (const wish of wishes) {
    const label = bestPlace(wish, around, labels, fontSize);
    if (label) labels.push(label);
  }
  return labels;
}
