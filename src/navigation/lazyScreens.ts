// Screens that most players never open. On the web, each is a separate download.
import {createLazyScreen} from './createLazyScreen';

export const TurfMapScreen = createLazyScreen(
  'TurfMap',
  async () =>
    (await import('../screens/discovery/TurfMapScreen')).TurfMapScreen,
);
export const OwnerDashboardScreen = createLazyScreen(
  'OwnerDashboard',
  async () =>
    (await import('../screens/owner/OwnerDashboardScreen'))
      .OwnerDashboardScreen,
);
export const OwnerCalendarScreen = createLazyScreen(
  'OwnerCalendar',
  async () =>
    (await import('../screens/owner/OwnerCalendarScreen')).OwnerCalendarScreen,
);
export const OwnerPayoutsScreen = createLazyScreen(
  'OwnerPayouts',
  async () =>
    (await import('../screens/owner/OwnerPayoutsScreen')).OwnerPayoutsScreen,
);
export const OwnerBookingScreen = createLazyScreen(
  'OwnerBooking',
  async () =>
    (await import('../screens/owner/OwnerBookingScreen')).OwnerBookingScreen,
);
export const TurfEditorScreen = createLazyScreen(
  'TurfEditor',
  async () =>
    (await import('../screens/owner/TurfEditorScreen')).TurfEditorScreen,
);
export const ClosureScreen = createLazyScreen(
  'Closure',
  async () => (await import('../screens/owner/ClosureScreen')).ClosureScreen,
);
