import {
  canStandIn,
  fitted,
  moved,
  type Picture,
  type Pixel,
  type Size,
  type View,
  type Viewport,
} from '@curve-sketch/core/plot';
import type { Point } from '@curve-sketch/core/analysis';
import { createStore, type Store } from '../../store';

/** The pixels drawn beyond each edge during a drag. Between two drawings a frame only moves the sheet. */
export const SHEET_MARGIN = 256;

/** Where the student has taken the plot. Null is the automatic range. */
export interface Camera {
  /** Follows the fingers. */
  readonly live: Store<Viewport | null>;
  /** What was drawn last. */
  readonly drawn: Store<{ readonly viewport: Viewport | null; readonly margin: number }>;
  /** Goes there and draws the plot at rest. */
  readonly show: (viewport: Viewport | null) => void;
  /** Goes there in the middle of a gesture, drawing afresh only where moving the last drawing will not do. */
  readonly follow: (view: View) => void;
  readonly settle: () => void;
}

export function createCamera(): Camera {
  const live = createStore<Viewport | null>(null);
  const drawn: Camera['drawn'] = createStore<ReturnType<Camera['drawn']['get']>>({ viewport: null, margin: 0 });
  const show: Camera['show'] = (viewport) => {
    if (drawn.get().viewport !== viewport || drawn.get().margin > 0) drawn.set({ viewport, margin: 0 });
    live.set(viewport);
  };
  return {
    live,
    drawn,
    show,
    follow({ viewport, size }) {
      const last = drawn.get();
      if (!last.viewport || !canStandIn({ viewport: last.viewport, margin: last.margin, size }, viewport)) {
        drawn.set({ viewport, margin: SHEET_MARGIN });
      }
      live.set(viewport);
    },
    settle: () => show(live.get()),
  };
}

export const viewThrough = (camera: Camera, picture: Picture, size: Size): View => ({
  viewport: camera.live.get() ?? fitted(picture, size),
  size,
});

/** One press of a button or a key: a zoom about the middle, or a shift. */
export function nudged(view: View, zoom: Point<number>, [across, down]: Pixel = [0, 0]): Viewport {
  const from: Pixel = [view.size.width / 2, view.size.height / 2];
  return moved(view, { from, to: [from[0] + across, from[1] + down], zoom });
}

export const ZOOM_IN: Point<number> = { x: 2, y: 2 };
export const ZOOM_OUT: Point<number> = { x: 0.5, y: 0.5 };
