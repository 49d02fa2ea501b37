export interface Selection {
  readonly start: number;
  readonly end: number;
}

export type Edit = { readonly insert: string } | 'backspace' | 'left' | 'right';

export interface Edited {
  readonly text: string;
  readonly caret: number;
}

/** What a key does to a text, as it would on a real keyboard. */
export function applyEdit(text: string, selection: Selection, edit: Edit): Edited {
  const start = Math.min(selection.start, text.length);
  const end = Math.min(selection.end, text.length);
  // Pasted mathematical letters such as 𝑥 take two code units.
  const before = start === end ? start - (Array.from(text.slice(0, start)).pop()?.length ?? 0) : start;
  const after = start === end ? end + (Array.from(text.slice(end))[0]?.length ?? 0) : end;
  switch (edit) {
    case 'left':
      return { text, caret: before };
    case 'right':
      return { text, caret: after };
    case 'backspace':
      return { text: text.slice(0, before) + text.slice(end), caret: before };
    default:
      return { text: text.slice(0, start) + edit.insert + text.slice(end), caret: start + edit.insert.length };
  }
}
