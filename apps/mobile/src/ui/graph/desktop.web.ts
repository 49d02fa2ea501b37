import type { Point } from '@curve-sketch/core/analysis';
import { clamp, moved, NO_ZOOM, type Pixel, type View } from '@curve-sketch/core/plot';
import { type KeyboardEvent } from 'react';
import { type Camera, nudged, ZOOM_IN, ZOOM_OUT } from './camera';

const KEY_STEP = 48;
const KEYS: Readonly<Record<string, readonly [zoom: Point<number>, shift?: Pixel]>> = {
  ArrowLeft: [NO_ZOOM, [KEY_STEP, 0]],
  ArrowRight: [NO_ZOOM, [-KEY_STEP, 0]],
  ArrowUp: [NO_ZOOM, [0, KEY_STEP]],
  ArrowDown: [NO_ZOOM, [0, -KEY_STEP]],
  '+': [ZOOM_IN],
  '=': [ZOOM_IN],
  '-': [ZOOM_OUT],
};

const WHEEL_REST_MS = 120;
const PIXELS_PER_LINE = 16;

export function desktopHandlers(camera: Camera, currentView: () => View): object {
  let resting: ReturnType<typeof setTimeout> | undefined;

  function onWheel(this: HTMLElement, event: WheelEvent): void {
    event.preventDefault();
    const { left, top } = this.getBoundingClientRect();
    const pointer: Pixel = [event.clientX - left, event.clientY - top];
    // Shift turns the wheel sideways, and a pinch on a touchpad arrives as small steps with the Control key.
    const turn = (event.deltaY || (event.shiftKey ? event.deltaX : 0)) * (event.deltaMode ? PIXELS_PER_LINE : 1);
    const factor = Math.exp(clamp(-turn * (event.ctrlKey ? 0.01 : 0.002), -0.4, 0.4));
    const zoom = { x: event.altKey ? 1 : factor, y: event.shiftKey ? 1 : factor };
    const view = currentView();
    camera.follow({ ...view, viewport: moved(view, { from: pointer, to: pointer, zoom }) });
    clearTimeout(resting);
    resting = setTimeout(camera.settle, WHEEL_REST_MS);
  }

  let listening: HTMLElement | null = null;
  return {
    tabIndex: 0,
    // React's own wheel listener is passive, and could not keep the page from scrolling.
    ref(element: HTMLElement | null) {
      listening?.removeEventListener('wheel', onWheel);
      listening = element;
      listening?.addEventListener('wheel', onWheel, { passive: false });
    },
    onKeyDown(event: KeyboardEvent) {
      const nudge = KEYS[event.key];
      if (event.ctrlKey || event.metaKey || event.altKey || (!nudge && event.key !== '0')) return;
      event.preventDefault();
      camera.show(nudge ? nudged(currentView(), ...nudge) : null);
    },
  };
}

export const surfaceStyle: object = { touchAction: 'none', userSelect: 'none', cursor: 'grab', outlineOffset: -2 };
export const sheetStyle: object = { willChange: 'transform' };
