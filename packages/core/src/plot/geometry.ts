/** In pixels from the top left corner of the plot. */
export type Pixel = readonly [x: number, y: number];

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Box extends Size {
  readonly left: number;
  readonly top: number;
}

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

export const distance = (from: Pixel, to: Pixel): number => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const boxOf = ({ width, height }: Size): Box => ({ left: 0, top: 0, width, height });

export const boxAround = ([x, y]: Pixel, width: number, height = width): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

export const centreOf = (box: Box): Pixel => [box.left + box.width / 2, box.top + box.height / 2];

export const grown = (box: Box, by: number): Box => boxAround(centreOf(box), box.width + 2 * by, box.height + 2 * by);

export const overlaps = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

export const holds = (box: Box, [x, y]: Pixel): boolean =>
  x >= box.left && x <= box.left + box.width && y >= box.top && y <= box.top + box.height;

export const encloses = (outer: Box, inner: Box): boolean =>
  holds(outer, [inner.left, inner.top]) && holds(outer, [inner.left + inner.width, inner.top + inner.height]);

export const movedInto = (outer: Box, box: Box): Box => ({
  left: clamp(box.left, outer.left, outer.left + outer.width - box.width),
  top: clamp(box.top, outer.top, outer.top + outer.height - box.height),
  width: box.width,
  height: box.height,
});

export const nearestInBox = (box: Box, [x, y]: Pixel): Pixel => [
  clamp(x, box.left, box.left + box.width),
  clamp(y, box.top, box.top + box.height),
];

export type Segment = readonly [from: Pixel, to: Pixel];

export const segmentsOf = (line: readonly Pixel[]): Segment[] =>
  line.slice(1).map((to, index) => [line[index] ?? to, to]);

export function nearestOnSegment([from, to]: Segment, pixel: Pixel): Pixel {
  const across = to[0] - from[0];
  const down = to[1] - from[1];
  const along = ((pixel[0] - from[0]) * across + (pixel[1] - from[1]) * down) / (across * across + down * down || 1);
  const share = clamp(along, 0, 1);
  return [from[0] + share * across, from[1] + share * down];
}

export function crosses(segment: Segment, box: Box): boolean {
  const from = segment[0];
  const to = segment[1];
  const across = to[0] - from[0];
  const down = to[1] - from[1];
  const offsetX = box.left + box.width / 2 - (from[0] + across / 2);
  const offsetY = box.top + box.height / 2 - (from[1] + down / 2);
  return (
    2 * Math.abs(offsetX) < box.width + Math.abs(across) &&
    2 * Math.abs(offsetY) < box.height + Math.abs(down) &&
    2 * Math.abs(offsetX * down - offsetY * across) < box.width * Math.abs(down) + box.height * Math.abs(across)
  );
}

export function leastBy<Item>(items: readonly Item[], measure: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < least) [best, least] = [item, value];
  }
  return best;
}
