import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../utils/hooks/Theme/useTheme';
import {Icon, type Glyph} from '../Icon/Icon';

const LAMP_OFFSETS = [-9, 0, 9];

interface PitchIllustrationProps {
  subject: Glyph;
  /** The floodlight is off in an error state. */
  isLit: boolean;
  scale: number;
}

/** A floodlit pitch with `subject` above its centre circle. */
export function PitchIllustration({
  subject,
  isLit,
  scale,
}: PitchIllustrationProps): ReactElement {
  const {colors} = useTheme();
  const beamId = useId();
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={140 * scale} viewBox="0 0 200 140">
        <Defs>
          <LinearGradient id={beamId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors.lime} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.lime} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {isLit && (
          <Path d="M20 26 42 12l146 84-128 20z" fill={`url(#${beamId})`} />
        )}
        <Path
          d="M28 20v84"
          stroke={colors.outline}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <G transform="translate(29 17) rotate(-32)">
          <Rect
            x={-17}
            y={-8}
            width={34}
            height={16}
            rx={6}
            fill={colors.soft}
          />
          {LAMP_OFFSETS.map(offset => (
            <Circle
              key={offset}
              cx={offset}
              r={3.2}
              fill={isLit ? colors.white : colors.outline}
            />
          ))}
        </G>
        <Path
          d="M50 94h100q5 0 8 3l32 32q6 7-4 7H14q-10 0-4-7l32-32q3-3 8-3z"
          fill={isLit ? colors.lime : colors.line}
        />
        <G
          fill="none"
          stroke={isLit ? colors.onLime : colors.soft}
          strokeOpacity={0.4}
          strokeWidth={1.5}
          strokeLinejoin="round">
          <Path d="M50 100h100l29 30H21zM100 100v30M42 108h17l-9 13H30M158 108h-17l9 13h20" />
          <Ellipse cx={100} cy={114} rx={19} ry={7} />
        </G>
      </Svg>
      <View
        className="absolute left-[35%] top-[27%] h-[43%] w-[30%] items-center justify-center bg-ink"
        style={{borderRadius: 20 * scale, transform: [{rotate: '-6deg'}]}}>
        <Icon glyph={subject} size={30 * scale} color="onInk" />
      </View>
    </View>
  );
}
