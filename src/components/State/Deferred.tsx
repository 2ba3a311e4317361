import type {ReactNode} from 'react';
import {useDeferredMount} from './useDeferredMount';

/** Mounts `children` in a background render, so that the rest paints first. A nested one mounts after its parent. */
export function Deferred({children}: {children: ReactNode}): ReactNode {
  return useDeferredMount() && children;
}
