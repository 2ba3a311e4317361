import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {useTheme} from '../../utils/hooks/Theme/useTheme';
import {TINTS, type Tint} from '../Badge/tints';
import {Icon, type Glyph} from '../Icon/Icon';

interface StatusIconProps {
  icon: Glyph;
  tone: Tint;
}

/** A 64-point disc at the centre of a 144-point glow. */
export function StatusIcon({icon, tone}: StatusIconProps): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const color = colors[TINTS[tone].textTone];
  return (
    <View className="h-36 w-36 items-center justify-center">
      <Svg
        aria-hidden
        viewBox="-72 -72 144 144"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0.4" stopColor={color} stopOpacity={0.3} />
            <Stop offset="0.7" stopColor={color} stopOpacity={0.08} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={72} fill={`url(#${gradientId})`} />
        <Circle r={32} fill={color} stroke={colors.surface} strokeWidth={5} />
      </Svg>
      <View>
        <Icon glyph={icon} size={30} color="surface" />
      </View>
    </View>
  );
}
