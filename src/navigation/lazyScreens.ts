// On the web, each of these is a separate download. None is needed to book a slot or works offline.
import {createLazyScreen} from './createLazyScreen';

export const NotificationsScreen = createLazyScreen(
  'Notifications',
  async () =>
    (await import('../screens/notifications/NotificationsScreen'))
      .NotificationsScreen,
);
export const SearchScreen = createLazyScreen(
  'Search',
  async () => (await import('../screens/discovery/SearchScreen')).SearchScreen,
);
export const TurfMapScreen = createLazyScreen(
  'TurfMap',
  async () =>
    (await import('../screens/discovery/TurfMapScreen')).TurfMapScreen,
);
export const CompareScreen = createLazyScreen(
  'Compare',
  async () =>
    (await import('../screens/discovery/CompareScreen')).CompareScreen,
);
export const MoveBookingScreen = createLazyScreen(
  'MoveBooking',
  async () =>
    (await import('../screens/booking/MoveBookingScreen')).MoveBookingScreen,
);
export const TurfReviewsScreen = createLazyScreen(
  'TurfReviews',
  async () =>
    (await import('../screens/booking/TurfReviewsScreen')).TurfReviewsScreen,
);
export const SplitCostScreen = createLazyScreen(
  'SplitCost',
  async () =>
    (await import('../screens/organiser/SplitCostScreen')).SplitCostScreen,
);
export const WriteReviewScreen = createLazyScreen(
  'WriteReview',
  async () =>
    (await import('../screens/organiser/WriteReviewScreen')).WriteReviewScreen,
);
export const SlotAlertsScreen = createLazyScreen(
  'SlotAlerts',
  async () =>
    (await import('../screens/organiser/SlotAlertsScreen')).SlotAlertsScreen,
);
export const DeleteAccountScreen = createLazyScreen(
  'DeleteAccount',
  async () =>
    (await import('../screens/profile/DeleteAccountScreen'))
      .DeleteAccountScreen,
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
