import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {StackParams} from '../models/navigation';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CheckoutScreen} from '../screens/booking/CheckoutScreen';
import {ConfirmationScreen} from '../screens/booking/ConfirmationScreen';
import {TurfDetailScreen} from '../screens/booking/TurfDetailScreen';
import {BookingDetailScreen} from '../screens/organiser/BookingDetailScreen';
import {
  ClosureScreen,
  CompareScreen,
  DeleteAccountScreen,
  MoveBookingScreen,
  NotificationsScreen,
  OwnerBookingScreen,
  SearchScreen,
  SlotAlertsScreen,
  SplitCostScreen,
  TurfEditorScreen,
  TurfMapScreen,
  TurfReviewsScreen,
  WriteReviewScreen,
} from './lazyScreens';
import {renderScreenLayout} from './renderScreenLayout';
import {RoleTabs} from './RoleTabs';

const Stack = createNativeStackNavigator<StackParams>();

/** From iOS 26, a swipe anywhere goes back, which would take over a drag on a map. */
const MAP_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

/** The role selects only the tabs, so a link or a notification opens its screen in either role. */
export function AppStack({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  return (
    <Stack.Navigator
      // After sign-in, opens the link that led to the sign-in screen.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={RoleTabs} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen
            name="TurfMap"
            component={TurfMapScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="TurfDetail" component={TurfDetailScreen} />
          <Stack.Screen name="TurfReviews" component={TurfReviewsScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
          <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="SplitCost" component={SplitCostScreen} />
          <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
          <Stack.Screen name="SlotAlerts" component={SlotAlertsScreen} />
          <Stack.Screen
            name="TurfEditor"
            component={TurfEditorScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="OwnerBooking" component={OwnerBookingScreen} />
          <Stack.Screen name="Closure" component={ClosureScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
