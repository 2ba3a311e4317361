import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MS = 800;

/** A pulsing block. `className` sets its size and radius. */
export function Skeleton({className}: {className: string}): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: PULSE_MS}), -1, true));
  }, [opacity]);
  return (
    <View className={`overflow-hidden ${className}`}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 bg-line" />
      </Animated.View>
    </View>
  );
}

interface SkeletonListProps {
  count?: number;
  itemClassName?: string;
}

export function SkeletonList({
  count = 3,
  itemClassName = 'h-28 rounded-card',
}: SkeletonListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3">
      {Array.from({length: count}, (_, index) => (
        <Skeleton key={index} className={itemClassName} />
      ))}
    </View>
  );
}
