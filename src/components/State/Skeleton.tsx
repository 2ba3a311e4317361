import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from '../Card/Card';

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

/** A title and a caption. */
export function SkeletonLines(): ReactElement {
  return (
    <View className="grow gap-2.5">
      <Skeleton className="h-4 w-3/5 rounded-full" />
      <Skeleton className="h-3 w-2/5 rounded-full" />
    </View>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <Skeleton className="h-16 w-16 rounded-2xl" />
      <SkeletonLines />
    </Card>
  );
}

interface SkeletonListProps {
  count?: number;
  /** Makes each item a plain block of this size and radius. */
  itemClassName?: string;
  /** The shape of each item. The default is a card with a thumbnail and two lines. */
  item?: ReactElement;
}

export function SkeletonList({
  count = 3,
  itemClassName,
  item = itemClassName ? (
    <Skeleton className={itemClassName} />
  ) : (
    <CardSkeleton />
  ),
}: SkeletonListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3">
      {Array.from({length: count}, (_, index) => (
        <View key={index}>{item}</View>
      ))}
    </View>
  );
}
