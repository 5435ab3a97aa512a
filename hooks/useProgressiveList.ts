import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` on mount, then all of them in a background render. */
export function useProgressiveList<Item>(items: readonly Item[], initialCount: number): Item[] {
  return items.slice(0, useDeferredValue(Infinity, initialCount));
}
