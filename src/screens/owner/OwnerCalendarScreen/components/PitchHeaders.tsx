import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';
import {TIME_AXIS_WIDTH} from '../utils/gridLayout';

interface PitchHeadersProps {
  pitches: OwnerCalendar['pitches'];
  columnWidth: number;
  /** The columns' horizontal scroll offset. */
  scrollX: SharedValue<number>;
}

export const PitchHeaders = memo(function PitchHeadersContent({
  pitches,
  columnWidth,
  scrollX,
}: PitchHeadersProps): ReactElement {
  const {t} = useTranslation();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollX.value}],
  }));
  return (
    <View
      className="border-b border-line py-1.5"
      style={{paddingLeft: TIME_AXIS_WIDTH}}>
      <View className="overflow-hidden">
        <Animated.View
          style={[{width: columnWidth * pitches.length}, scrollStyle]}>
          <View className="flex-row">
            {pitches.map(({id, name, isRemoved}) => (
              <AppText
                key={id}
                variant="label"
                tone={isRemoved ? 'soft' : 'ink'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="flex-1 px-1 text-center">
                {isRemoved ? t('calendar.grid.removedPitch', {name}) : name}
              </AppText>
            ))}
          </View>
        </Animated.View>
      </View>
    </View>
  );
});
