import { type ComponentType, type ReactElement } from 'react';
import { idle, type LazyModule, lazyModule, Loading, useLazyModule } from '../ui';

const registered: LazyModule<unknown>['load'][] = [];

/** A screen that is its module's default export. */
export function lazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const lazy = lazyModule(importScreen);
  registered.push(lazy.load);
  return function LazyScreen(props: Props): ReactElement {
    const module = useLazyModule(lazy);
    return module ? <module.default {...props} /> : <Loading />;
  };
}

/** Loads the screens one by one while the student is not typing, so that a tap finds its screen ready. */
export async function prefetchScreens(isWanted: () => boolean): Promise<void> {
  for (const load of registered) {
    await idle();
    if (!isWanted()) return;
    // The screen reports its own failure if it is ever opened.
    await load().catch(() => undefined);
  }
}
