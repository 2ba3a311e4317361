import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Element3 from 'iconsax-react-nativejs/dist/esm/Element3';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import User from 'iconsax-react-nativejs/dist/esm/User';
import Wallet3 from 'iconsax-react-nativejs/dist/esm/Wallet3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LAYOUT, SHADOWS} from '../../constants/theme';
import type {TabParams} from '../../models/navigation';
import type {Glyph} from '../Icon/Icon';
import {TabBarFade} from './TabBarFade';
import {TabBarItem} from './TabBarItem';

const TAB_ICONS: Record<keyof TabParams, Glyph> = {
  Home: Home2,
  Bookings: Ticket,
  Favourites: Heart,
  Profile: User,
  OwnerDashboard: Element3,
  OwnerCalendar: Calendar,
  OwnerPayouts: Wallet3,
  OwnerProfile: User,
};

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const bottom = insets.bottom + LAYOUT.tabBarMargin;
  return (
    <>
      <TabBarFade
        height={bottom + LAYOUT.tabBarHeight + LAYOUT.bottomPadding}
      />
      <View
        role="tablist"
        className="absolute left-gutter right-gutter flex-row rounded-full border border-line bg-surface p-[7px]"
        style={[SHADOWS.floating, {height: LAYOUT.tabBarHeight, bottom}]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          return (
            <TabBarItem
              key={route.key}
              label={t(`common.tabs.${name}`)}
              icon={TAB_ICONS[name]}
              isActive={index === state.index}
              onPress={() => navigation.navigate(name, route.params)}
            />
          );
        })}
      </View>
    </>
  );
}
