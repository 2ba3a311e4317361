import {useEffectEvent, useLayoutEffect, useRef, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import type {Interval} from '../../../../../domain/rules/time';
import {
  getInstantAtOffset,
  getGridOffset,
  ROW_HEIGHT,
} from '../utils/gridLayout';

const SCROLL_THROTTLE_MS = 50;

interface GridScrollProps extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/** Opens the grid at `scrollTimeRef`, and keeps a new selection above the bar that appears for it. */
export function useGridScroll(
  rows: Interval[],
  dayStart: number,
  scrollTimeRef: RefObject<number>,
  selection: Interval | null,
): GridScrollProps {
  const ref = useRef<ScrollView>(null);
  const getScrollY = (): number =>
    getGridOffset(rows, dayStart + scrollTimeRef.current);
  const restoreScroll = (): void =>
    ref.current?.scrollTo({y: getScrollY(), animated: false});

  // Another day can open at a different time without a change of the content's size.
  const openingTime = (rows[0]?.start ?? dayStart) - dayStart;
  const handleOpeningChange = useEffectEvent(restoreScroll);
  useLayoutEffect(() => handleOpeningChange(), [openingTime]);

  return {
    ref,
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onScroll: ({nativeEvent: {contentOffset, layoutMeasurement}}) => {
      // A throttled event can arrive after the grid is removed, with no height and an offset of 0.
      if (layoutMeasurement.height > 0) {
        scrollTimeRef.current =
          getInstantAtOffset(rows, contentOffset.y) - dayStart;
      }
    },
    onContentSizeChange: restoreScroll,
    onLayout: ({nativeEvent: {layout}}) => {
      const minScrollY = selection
        ? getGridOffset(rows, selection.end) + ROW_HEIGHT - layout.height
        : 0;
      // A screen that another one covers has no height.
      if (layout.height > 0 && minScrollY > getScrollY()) {
        ref.current?.scrollTo({y: minScrollY});
      }
    },
  };
}
