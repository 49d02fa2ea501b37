import { type Selection } from './editing';

export const readSelection = (input: HTMLInputElement, lastReported: Selection): Selection => ({
  start: input.selectionStart ?? lastReported.start,
  end: input.selectionEnd ?? lastReported.end,
});

export function placeCaret(input: HTMLInputElement, caret: number): void {
  input.setSelectionRange(caret, caret);
  // Browsers follow the caret only when real keys move it.
  const offset = (input.scrollWidth * caret) / Math.max(input.value.length, 1);
  input.scrollLeft = offset - input.clientWidth / 2;
}
