import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../utils/hooks/Theme/useTheme';

/** Fades the content that scrolls under the tab bar, so that the bar stands out from white cards. */
export function TabBarFade({height}: {height: number}): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 left-0 right-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.ground} stopOpacity={0} />
            <Stop offset="0.45" stopColor={colors.ground} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
