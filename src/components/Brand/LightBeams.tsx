import {memo, useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useTheme} from '../../utils/hooks/Theme/useTheme';

/** Each beam is a stack of translucent cones of these half-widths, which softens its edges. */
const CONE_SPREADS = [6, 9, 12, 15, 18, 21, 24, 27];

const BEAMS = [
  {sourceX: 4, targetX: 42},
  {sourceX: 96, targetX: 62},
];

/** Two floodlight beams from the top edge of the parent. Render it before the content. */
export const LightBeams = memo(function LightBeamsContent({
  height,
}: {
  height: number;
}): ReactElement {
  const {colors, isDark} = useTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0 right-0 top-0">
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.lime}
              stopOpacity={isDark ? 0.035 : 0.1}
            />
            <Stop offset="1" stopColor={colors.lime} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {BEAMS.flatMap(({sourceX, targetX}) =>
          CONE_SPREADS.map(spread => (
            <Path
              key={`${sourceX}-${spread}`}
              d={`M${sourceX - spread / 3} 0H${sourceX + spread / 3}L${targetX + spread} 100H${targetX - spread}z`}
              fill={`url(#${gradientId})`}
            />
          )),
        )}
      </Svg>
    </View>
  );
});
