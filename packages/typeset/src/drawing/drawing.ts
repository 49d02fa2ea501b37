/** Every length in a drawing is in thousandths of the font size. */
export const EM = 1000;

/** A glyph or a rule. The outline is relative path data, so that placing it costs only a move. */
export interface Shape {
  readonly x: number;
  readonly y: number;
  readonly outline: string;
}

/** A letter that the TeX font lacks, such as ß, to be set in the system's serif face. */
export interface Letter {
  readonly x: number;
  readonly y: number;
  readonly size: number;
  readonly text: string;
}

/** The origin is the left end of the baseline, and y grows downwards. */
export interface Drawing {
  readonly width: number;
  readonly ascent: number;
  readonly depth: number;
  readonly shapes: readonly Shape[];
  readonly letters: readonly Letter[];
}

export interface Placement {
  readonly drawing: Drawing;
  readonly x: number;
  readonly y: number;
}

/** Puts drawings into one that just holds them. */
export function compose(placements: readonly Placement[]): Drawing {
  let width = 0;
  let ascent = 0;
  let depth = 0;
  const shapes: Shape[] = [];
  const letters: Letter[] = [];
  for (const { drawing, x, y } of placements) {
    width = Math.max(width, x + drawing.width);
    ascent = Math.max(ascent, drawing.ascent - y);
    depth = Math.max(depth, drawing.depth + y);
    for (const shape of drawing.shapes) shapes.push({ x: shape.x + x, y: shape.y + y, outline: shape.outline });
    for (const letter of drawing.letters) letters.push({ ...letter, x: letter.x + x, y: letter.y + y });
  }
  return { width, ascent, depth, shapes, letters };
}

/** All shapes as one SVG path: a node for each glyph would make a card five times as many views. */
export const pathOf = ({ shapes }: Drawing): string =>
  shapes.map(({ x, y, outline }) => `M${Math.round(x)} ${Math.round(y)}${outline}`).join('');

export const viewBoxOf = ({ width, ascent, depth }: Drawing): string =>
  [0, -ascent, width, ascent + depth].map(Math.round).join(' ');
