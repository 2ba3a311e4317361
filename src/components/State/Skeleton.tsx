import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {HAS_NATIVE_DRIVER} from '../../constants/animation';
import {useIsMotionReduced} from '../../utils/hooks/useIsMotionReduced';
import {Card} from '../Card/Card';

const PULSE = {
  toValue: 1,
  duration: 1600,
  isInteraction: false,
  useNativeDriver: HAS_NATIVE_DRIVER,
};
const OPACITY_RANGE = {inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1]};

interface SkeletonProps {
  /** Size and radius. */
  className: string;
}

function NativeDriverSkeleton({className}: SkeletonProps): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate(OPACITY_RANGE);
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    if (isMotionReduced) {
      phase.setValue(0);
      return;
    }
    const pulse = Animated.loop(Animated.timing(phase, PULSE));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);
  return (
    <View className={`overflow-hidden ${className}`}>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity}]}>
        <View className="flex-1 bg-line" />
      </Animated.View>
    </View>
  );
}

/** A pulsing block. Without the native driver it uses CSS, because Animated would render every frame. */
export function Skeleton({className}: SkeletonProps): ReactElement {
  return HAS_NATIVE_DRIVER ? (
    <NativeDriverSkeleton className={className} />
  ) : (
    <View className={`bg-line web:motion-safe:animate-pulse ${className}`} />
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
