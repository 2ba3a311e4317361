import {useDeferredValue, type ReactNode} from 'react';

interface DeferredProps {
  children: ReactNode;
  /** Renders at once. For the items of a list that start on screen. */
  isImmediate?: boolean;
}

/** Mounts content that starts off screen in a background render, so that the rest paints first. */
export function Deferred({
  children,
  isImmediate = false,
}: DeferredProps): ReactNode {
  const isMounted = useDeferredValue(true, isImmediate);
  return isMounted && children;
}
