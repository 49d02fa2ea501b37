import { type KeyboardEvent, type MouseEvent } from 'react';

/** react-native-web presses only buttons with the space bar. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

export const keepsFocus: object = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

export const describedBy = (id: string, text: string | undefined, isInvalid: boolean): object => ({
  'aria-describedby': text ? id : undefined,
  'aria-invalid': isInvalid,
});

// A live region must be in the page before its text changes.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.dataset.testid = 'announcer';
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  // A new node, so that the same words are spoken again.
  liveRegion.replaceChildren(Object.assign(document.createElement('p'), { textContent: message }));
}
