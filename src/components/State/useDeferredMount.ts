import {startTransition, useEffect, useState} from 'react';

/** False at first. It becomes true in a background render, which yields to input and painting. */
export function useDeferredMount(): boolean {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted;
}

/** The first `visibleCount` of `items`, and all of them after a background render. */
export function useDeferredItems<Item>(
  items: Item[],
  visibleCount: number,
): Item[] {
  return useDeferredMount() ? items : items.slice(0, visibleCount);
}
