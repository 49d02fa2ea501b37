import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * How many entries of a list to render: those that can be in the window at first, and all of them once that has been
 * painted. It starts over when `identity` changes.
 */
export function useFirstScreenFirst(identity: string, leastEntryHeight: number): number {
  const { height } = useWindowDimensions();
  return useDeferredValue<string | null>(identity, null) === identity ? Infinity : Math.ceil(height / leastEntryHeight);
}
