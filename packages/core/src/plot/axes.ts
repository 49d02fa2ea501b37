import { type Box, boxAround, boxOf, clamp, type Pixel } from './geometry';
import { type Wording } from './picture';
import { type Shape, STROKES, textBox, type TextShape, textSize } from './shapes';
import { coarser, pixelsOfStep, roundStep, ticksIn } from './ticks';
import { columnOf, rowOf, type View, withMargin } from './viewport';

export interface Axes {
  readonly shapes: readonly Shape[];
  /** Arrowheads and names, which belong at the edges of the plot. */
  readonly ends: readonly Shape[];
  /** What no label may cover. */
  readonly taken: readonly Box[];
  /** The numbers along each axis. Those of an axis that is out of view stay at the nearest edge. */
  readonly numbers: Readonly<Record<'x' | 'y', { readonly texts: readonly TextShape[]; readonly atEdge: boolean }>>;
}

const TICK_GAP = { x: 36, y: 32 };
const TICK_REACH = 3;
const ARROW = { length: 9, reach: 4 };

export function axesInView(view: View): { x: boolean; y: boolean } {
  const { x, y } = view.viewport;
  return { x: y.from < 0 && y.to > 0, y: x.from < 0 && x.to > 0 };
}

/** School axes through the origin, on a grid of round steps that runs on through the margin. */
export function axesOf(view: View, margin: number, wording: Wording, fontSize: number): Axes {
  const { width, height } = view.size;
  const area = withMargin(view, margin);
  const [column, row] = [columnOf(view, 0), rowOf(view, 0)];
  const inView = axesInView(view);
  const sizeOf = (text: string): Box => boxOf(textSize(wording.number(text), fontSize));
  const textAt = (text: string, centre: Pixel): TextShape => ({ kind: 'text', text, centre, fontSize, paint: 'quiet' });

  let xStep = roundStep(view.viewport.x, width, TICK_GAP.x);
  const isCrowded = (): boolean =>
    ticksIn(view.viewport.x, xStep).some(
      ({ text }) => sizeOf(text).width + 8 > pixelsOfStep(xStep, view.viewport.x, width),
    );
  while (isCrowded()) xStep = coarser(xStep);
  const xTicks = ticksIn(area.x, xStep).map(({ value, text }) => ({ text, at: columnOf(view, value) }));
  const yStep = roundStep(view.viewport.y, height, Math.max(TICK_GAP.y, 2 * fontSize));
  const yTicks = ticksIn(area.y, yStep).map(({ value, text }) => ({ text, at: rowOf(view, value) }));

  const upright = (x: number, from = -margin, to = height + margin): Pixel[] => [
    [x, from],
    [x, to],
  ];
  const level = (y: number, from = -margin, to = width + margin): Pixel[] => [
    [from, y],
    [to, y],
  ];
  const grid = [...xTicks.map(({ at }) => upright(at)), ...yTicks.map(({ at }) => level(at))];
  const axisLines: Pixel[][] = [];
  if (Math.abs(row - height / 2) <= height / 2 + margin) {
    axisLines.push(level(row), ...xTicks.map(({ at }) => upright(at, row - TICK_REACH, row + TICK_REACH)));
  }
  if (Math.abs(column - width / 2) <= width / 2 + margin) {
    axisLines.push(upright(column), ...yTicks.map(({ at }) => level(at, column - TICK_REACH, column + TICK_REACH)));
  }

  /** Where the middle of a text goes: on its usual side of the axis if there is room, and never out of the plot. */
  const beside = (axis: number, extent: number, room: number, side: 1 | -1): number => {
    const offset = side * (TICK_REACH + 2 + extent / 2);
    const fits = Math.abs(axis + offset - room / 2) <= (room - extent) / 2 - 2;
    return clamp(fits ? axis + offset : axis - offset, extent / 2 + 2, room - extent / 2 - 2);
  };
  const lineHeight = sizeOf('0').height;
  const xRow = beside(row, lineHeight, height, 1);
  const xNumbers = xTicks.map(({ text, at }) =>
    textAt(wording.number(text), [text === '0' ? beside(at, sizeOf(text).width, width, -1) : at, xRow]),
  );
  const yNumbers = yTicks
    .filter(({ text }) => text !== '0')
    .map(({ text, at }) => textAt(wording.number(text), [beside(column, sizeOf(text).width, width, -1), at]));

  const ends: Shape[] = [];
  const taken: Box[] = [];
  const addEnd = (name: string, centre: Pixel, corners: Pixel[]): void => {
    const text: TextShape = { kind: 'text', text: name, centre, fontSize: fontSize + 2, paint: 'ink' };
    ends.push({ kind: 'polygon', corners, fill: 'quiet' }, text);
    taken.push(textBox(text));
  };
  const { width: nameWidth, height: nameHeight } = textSize('x', fontSize + 2);
  if (inView.x) {
    const arrow = upright(width - ARROW.length, row - ARROW.reach, row + ARROW.reach);
    const isCrossed = inView.y && column > width - nameWidth - 6;
    const end = isCrossed ? column - TICK_REACH : width;
    addEnd('x', [end - nameWidth / 2 - 3, beside(row, nameHeight, height, -1)], [...arrow, [width, row]]);
    taken.push(boxAround([width / 2, row], width, 2 * TICK_REACH));
  }
  if (inView.y) {
    const arrow = level(ARROW.length, column - ARROW.reach, column + ARROW.reach);
    const end = inView.x && row < nameHeight + 6 ? row + TICK_REACH : 0;
    addEnd('y', [beside(column, nameWidth + 2, width, 1), end + nameHeight / 2 + 2], [...arrow, [column, 0]]);
    taken.push(boxAround([column, height / 2], 2 * TICK_REACH, height));
  }

  return {
    shapes: [
      { kind: 'lines', lines: grid, stroke: STROKES.grid },
      { kind: 'lines', lines: axisLines, stroke: STROKES.axis },
    ],
    ends,
    taken,
    numbers: {
      x: { texts: xNumbers.filter(({ text }) => inView.y || text !== '0'), atEdge: !inView.x },
      y: { texts: yNumbers, atEdge: !inView.y },
    },
  };
}
