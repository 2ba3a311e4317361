import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect, type ReactElement} from 'react';
import {FloatingTabBar} from '../components/TabBar/FloatingTabBar';
import type {TabParams} from '../models/navigation';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {FavouritesScreen} from '../screens/discovery/FavouritesScreen';
import {HomeScreen} from '../screens/discovery/HomeScreen';
import {BookingsScreen} from '../screens/organiser/BookingsScreen';
import {useSessionStore} from '../store/sessionStore';
import {
  OwnerCalendarScreen,
  OwnerDashboardScreen,
  OwnerPayoutsScreen,
} from './lazyScreens';
import {renderScreenLayout} from './renderScreenLayout';

const Tab = createBottomTabNavigator<TabParams>();

const TABS_BY_ROLE = {
  player: (
    <>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </>
  ),
  owner: (
    <>
      <Tab.Screen name="OwnerDashboard" component={OwnerDashboardScreen} />
      <Tab.Screen name="OwnerCalendar" component={OwnerCalendarScreen} />
      <Tab.Screen name="OwnerPayouts" component={OwnerPayoutsScreen} />
      <Tab.Screen name="OwnerProfile" component={ProfileScreen} />
    </>
  ),
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function RoleTabs(): ReactElement {
  const role = useSessionStore(state => state.role);
  useEffect(() => {
    if (role === 'owner') {
      OwnerDashboardScreen.preloadCode();
      OwnerCalendarScreen.preloadCode();
    }
  }, [role]);
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      {TABS_BY_ROLE[role]}
    </Tab.Navigator>
  );
}
