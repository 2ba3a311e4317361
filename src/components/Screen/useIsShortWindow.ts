import {useWindowDimensions} from 'react-native';

const MIN_FULL_SIZE_HEIGHT = 680;

/** In a short window, pictures shrink so that the screen's action stays in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
