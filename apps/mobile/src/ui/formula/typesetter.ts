import { lazyModule, useLazyModule } from '../lazyModule';

export type Typesetter = typeof import('@curve-sketch/typeset/formula');

const afterPaint = (): Promise<void> => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

// Evaluating MathJax blocks the thread, so the screen that asks for it is painted first.
const typesetter = lazyModule<Typesetter>(() => afterPaint().then(() => import('@curve-sketch/typeset/formula')));

export const loadTypesetter = typesetter.load;

/** Undefined while it loads, or if it cannot be loaded: plain text stands in. */
export const useTypesetter = (): Typesetter | undefined => useLazyModule(typesetter, { optional: true });
