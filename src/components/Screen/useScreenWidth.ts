import {useWindowDimensions} from 'react-native';
import {LAYOUT} from '../../constants/theme';

/** The window's width, limited to that of the app's column on a wide display. */
export function useScreenWidth(): number {
  return Math.min(useWindowDimensions().width, LAYOUT.columnWidth);
}
