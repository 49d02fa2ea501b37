import { compose, type Drawing, EM, type Placement } from './drawing';

/** A row is made of links, each of which but the first starts at a relation; a link is made of unbreakable pieces. */
export type DrawnRow = readonly (readonly Drawing[])[];

/** Lines take one of these heights where they can, so that they are even and plain text can hold their place. */
export const LINE_BOXES = {
  plain: { ascent: 1000, depth: 400 },
  withFraction: { ascent: 1560, depth: 1000 },
} as const;

const LINE_GAP = 200;
export const ROW_GAP = 350;
const INDENT = EM;
/** Relations stand below each other only where that leaves most of the line to the work. */
const WIDEST_HANGING_SHARE = 0.3;

interface Line {
  readonly pieces: Placement[];
  end: number;
}

const widthOf = (pieces: readonly Drawing[]): number => pieces.reduce((sum, { width }) => sum + width, 0);

/** The room that the rows need to stand on one line each. */
export const naturalWidth = (rows: readonly DrawnRow[]): number =>
  Math.max(0, ...rows.map((row) => widthOf(row.flat())));

function breakRow(row: DrawnRow, room: number): Line[] {
  let line: Line = { pieces: [], end: 0 };
  const lines = [line];
  const startLine = (indent: number, needed: number): void => {
    line = { pieces: [], end: Math.max(0, Math.min(indent, room - needed)) };
    lines.push(line);
  };

  const startWidth = widthOf(row[0] ?? []);
  const hangs = startWidth <= room * WIDEST_HANGING_SHARE;
  const hanging = hangs ? startWidth : INDENT / 2;
  const fitsOneLine = widthOf(row.flat()) <= room;

  row.forEach((link, linkIndex) => {
    if (linkIndex > 0 && !fitsOneLine) {
      // As on paper, each stage of a long chain has its own line. The first and the last may share one.
      const mayShare = linkIndex === 1 || linkIndex === row.length - 1;
      const fitsHere = line.end + widthOf(link) <= room;
      const needsSeveralLines = linkIndex === 1 && hangs && line.end + (link[0]?.width ?? 0) <= room;
      if (!(mayShare && fitsHere) && !needsSeveralLines) startLine(hanging, link[0]?.width ?? 0);
    }
    for (const piece of link) {
      if (line.pieces.length > 0 && line.end + piece.width > room) {
        startLine(linkIndex === 0 ? INDENT : hanging + INDENT, piece.width);
      }
      line.pieces.push({ drawing: piece, x: line.end, y: 0 });
      line.end += piece.width;
    }
  });
  return lines;
}

function inLineBox(line: Drawing): Drawing {
  const { plain, withFraction } = LINE_BOXES;
  const box = line.depth > 650 ? withFraction : plain;
  return { ...line, ascent: Math.max(line.ascent, box.ascent), depth: Math.max(line.depth, box.depth) };
}

/**
 * Sets rows in a column `room` wide. A row breaks before a relation, and else between pieces. The result is wider
 * than `room` only where a single piece is.
 */
export function setLines(rows: readonly DrawnRow[], room: number): Drawing {
  const placements: Placement[] = [];
  let bottom: number | null = null;
  for (const row of rows) {
    breakRow(row, room).forEach((line, index) => {
      const drawing = inLineBox(compose(line.pieces));
      const y = bottom === null ? 0 : bottom + (index === 0 ? ROW_GAP : LINE_GAP) + drawing.ascent;
      placements.push({ drawing, x: 0, y });
      bottom = y + drawing.depth;
    });
  }
  return compose(placements);
}

/** One row on one line and no taller than its ink, for a formula inside a sentence. */
export const setInline = (row: DrawnRow): Drawing => compose(breakRow(row, Infinity).flatMap(({ pieces }) => pieces));
