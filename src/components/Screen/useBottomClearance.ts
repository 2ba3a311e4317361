import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAYOUT} from '../../constants/theme';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bottom padding that keeps content clear of the home indicator and the floating tab bar. */
export function useBottomClearance(): number {
  const tabBarSpace = useIsTabScreen()
    ? LAYOUT.tabBarHeight + LAYOUT.tabBarMargin
    : 0;
  return useSafeAreaInsets().bottom + tabBarSpace + LAYOUT.bottomPadding;
}
