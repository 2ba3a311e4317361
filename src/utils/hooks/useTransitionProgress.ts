import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {useIsMotionReduced} from './useIsMotionReduced';

/** A value that animates to 1 when `isOn` becomes true, and to 0 when it becomes false. */
export function useTransitionProgress(
  isOn: boolean,
  config: {duration: number; useNativeDriver: boolean},
): Animated.Value {
  const duration = useIsMotionReduced() ? 0 : config.duration;
  const toValue = isOn ? 1 : 0;
  const [progress] = useState(() => new Animated.Value(toValue));
  const targetRef = useRef(toValue);
  useEffect(() => {
    if (targetRef.current !== toValue) {
      targetRef.current = toValue;
      Animated.timing(progress, {...config, duration, toValue}).start();
    }
  }, [config, duration, progress, toValue]);
  return progress;
}
