import { useEffect, useState } from 'react';
import { createStore, type Store, useStore } from '../store';

/**
 * Code that stays out of the first download. Unlike `React.lazy`, it renders at once when it was loaded ahead, and a
 * failed download can be tried again.
 */
export interface LazyModule<Module> {
  readonly load: () => Promise<Module>;
  readonly loaded: Store<Module | undefined>;
}

export function lazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  const loaded = createStore<Module | undefined>(undefined);
  return {
    loaded,
    async load() {
      const module = loaded.get() ?? (await importModule());
      if (loaded.get() === undefined) loaded.set(module);
      return module;
    },
  };
}

/** The module, or undefined while it loads. A failure goes to the error boundary, unless the part is `optional`. */
export function useLazyModule<Module>(lazy: LazyModule<Module>, { optional = false } = {}): Module | undefined {
  const [failure, setFailure] = useState<{ readonly cause: unknown }>();
  useEffect(() => {
    lazy.load().catch((cause: unknown) => setFailure({ cause }));
  }, [lazy]);
  const module = useStore(lazy.loaded);
  if (failure && !optional) throw failure.cause;
  return module;
}
