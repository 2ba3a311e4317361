import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';

/** Whether the system's reduce-motion setting is on. All callers share one subscription. */
export const useIsMotionReduced = create<boolean>(setIsMotionReduced => {
  AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
  return false;
});
