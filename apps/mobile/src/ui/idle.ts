/** Resolves when nothing else is waiting to run. Safari has no idle callback, so there it is the next turn. */
export const idle = (): Promise<unknown> =>
  new Promise((resolve) => ('requestIdleCallback' in globalThis ? requestIdleCallback(resolve) : setTimeout(resolve)));
