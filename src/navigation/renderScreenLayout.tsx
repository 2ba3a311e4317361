import type {ReactElement} from 'react';
import {CrashBoundary} from './CrashBoundary';

/** A navigator's `screenLayout`: a screen that throws keeps its back button or the tab bar. */
export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <CrashBoundary hasHeader>{children}</CrashBoundary>;
}
