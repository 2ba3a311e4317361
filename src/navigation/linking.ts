import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {Linking} from 'react-native';
import type {StackParams} from '../models/navigation';
import {takeInterruptedReturnUrl} from '../store/paymentStore';
import {useSessionStore} from '../store/sessionStore';

/** The server serves the web app under this path. Links on phones omit it. */
const BASE_PATH = '/app';
const URL_PREFIX = 'pitchlight://';

function addBasePath(path: string): string {
  return path.startsWith(BASE_PATH)
    ? path
    : `${BASE_PATH}/${path.replace(/^\//, '')}`;
}

/** A phone can kill the app while a UPI app is in front. It then opens where the gateway would return. */
async function getLaunchUrl(): Promise<string | null> {
  const returnPath = takeInterruptedReturnUrl()?.split(`${BASE_PATH}/`).pop();
  const paymentUrl = returnPath ? URL_PREFIX + returnPath : null;
  return (await Linking.getInitialURL()) ?? paymentUrl;
}

/** The link that led to sign-in. A browser keeps it as the address, so that it survives a reload. */
let pendingPath: string | undefined;

export const linking: LinkingOptions<StackParams> = {
  prefixes: [URL_PREFIX],
  // The default times out after 150 ms, which loses the link on a slow cold start.
  getInitialURL: getLaunchUrl,
  getStateFromPath: (path, config) => {
    if (useSessionStore.getState().status !== 'signedIn') {
      pendingPath = addBasePath(path);
    }
    return getStateFromPath(addBasePath(path), config);
  },
  getPathFromState: (state, config) => {
    if (useSessionStore.getState().status === 'signedIn') {
      pendingPath = undefined;
    }
    return pendingPath ?? getPathFromState(state, config);
  },

  config: {
    path: BASE_PATH,
    // Puts the tabs under a deep-linked screen, so that its back button leads there.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: {
          Home: '',
          Bookings: 'bookings',
          Favourites: 'favourites',
          Profile: 'profile',
          OwnerDashboard: 'owner',
          OwnerCalendar: 'owner/calendar',
          OwnerPayouts: 'owner/payouts',
          OwnerProfile: 'owner/profile',
        },
      },
      Notifications: 'notifications',
      DeleteAccount: 'profile/deletion',
      Search: {path: 'search', parse: {autoFocus: Boolean}},
      TurfMap: 'map',
      Compare: {
        path: 'compare',
        parse: {turfIds: (text: string) => text.split(',')},
        stringify: {turfIds: (turfIds: string[]) => turfIds.join(',')},
      },
      TurfDetail: 'turfs/:turfId',
      TurfReviews: 'turfs/:turfId/reviews',
      Checkout: 'checkout/:bookingId',
      Confirmation: 'confirmation/:bookingId',
      MoveBooking: 'bookings/:bookingId/move',
      BookingDetail: 'bookings/:bookingId',
      SplitCost: 'bookings/:bookingId/split',
      WriteReview: 'bookings/:bookingId/review',
      SlotAlerts: 'alerts',
      TurfEditor: 'owner/turf',
      OwnerBooking: 'owner/bookings/:bookingId',
      Closure: 'owner/turfs/:turfId/closure',
    },
  },
};
