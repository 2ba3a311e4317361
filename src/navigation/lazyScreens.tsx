// Screens that most players never open. On the web, each is a separate download.
import {lazy, Suspense, type ReactElement} from 'react';
import {Screen} from '../components/Screen/Screen';
import {SkeletonList} from '../components/State/Skeleton';

export const TurfMapScreen = lazy(async () => ({
  default: (await import('../screens/discovery/TurfMapScreen')).TurfMapScreen,
}));
export const OwnerDashboardScreen = lazy(async () => ({
  default: (await import('../screens/owner/OwnerDashboardScreen'))
    .OwnerDashboardScreen,
}));
export const OwnerCalendarScreen = lazy(async () => ({
  default: (await import('../screens/owner/OwnerCalendarScreen'))
    .OwnerCalendarScreen,
}));
export const OwnerPayoutsScreen = lazy(async () => ({
  default: (await import('../screens/owner/OwnerPayoutsScreen'))
    .OwnerPayoutsScreen,
}));
export const OwnerBookingScreen = lazy(async () => ({
  default: (await import('../screens/owner/OwnerBookingScreen'))
    .OwnerBookingScreen,
}));
export const TurfEditorScreen = lazy(async () => ({
  default: (await import('../screens/owner/TurfEditorScreen')).TurfEditorScreen,
}));
export const ClosureScreen = lazy(async () => ({
  default: (await import('../screens/owner/ClosureScreen')).ClosureScreen,
}));

/** A navigator's `screenLayout`: shows a skeleton while a screen's code loads. */
export function renderWithSuspense({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <Suspense
      fallback={
        <Screen title="">
          <SkeletonList />
        </Screen>
      }>
      {children}
    </Suspense>
  );
}
