import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {EditorStep} from './turfEditor';

/** The first four tabs are the player's and the rest are the owner's. */
export type TabParams = {
  Home: undefined;
  Bookings: undefined;
  Favourites: undefined;
  Profile: undefined;
  OwnerDashboard: undefined;
  OwnerCalendar: {turfId?: string; date?: string} | undefined;
  OwnerPayouts: undefined;
  OwnerProfile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  DeleteAccount: undefined;
  Search: {autoFocus?: boolean} | undefined;
  TurfMap: undefined;
  Compare: {turfIds: string[]};
  /** `date` is the grid's day. `start` and `end` are ISO instants that preselect a run. */
  TurfDetail: {
    turfId: string;
    sport?: string;
    date?: string;
    start?: string;
    end?: string;
  };
  TurfReviews: {turfId: string};
  Checkout: {bookingId: string};
  Confirmation: {bookingId: string};
  MoveBooking: {bookingId: string};
  BookingDetail: {bookingId: string};
  SplitCost: {bookingId: string};
  WriteReview: {bookingId: string};
  SlotAlerts: undefined;
  TurfEditor: {turfId?: string; step?: EditorStep} | undefined;
  OwnerBooking: {bookingId: string};
  /** `start` and `end` are ISO instants that preselect the period. */
  Closure: {turfId: string; date?: string; start?: string; end?: string};
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
