import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAYOUT} from '../../constants/theme';
import {useIsTabScreen} from './useIsTabScreen';

/** The bottom padding that stops the home indicator and the floating tab bar from covering content. */
export function useBottomPadding(): number {
  const tabBarSpace = useIsTabScreen()
    ? LAYOUT.tabBarHeight + LAYOUT.tabBarMargin
    : 0;
  return useSafeAreaInsets().bottom + tabBarSpace + LAYOUT.bottomPadding;
}
