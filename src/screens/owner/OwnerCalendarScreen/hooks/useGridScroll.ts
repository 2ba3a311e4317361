import {useRef, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import type {Interval} from '../../../../../domain/rules/time';
import {getOffset, isWithinRows, ROW_HEIGHT} from '../utils/gridLayout';

const SCROLL_THROTTLE_MS = 50;

interface GridScrollProps extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/** Opens the grid at `now`, and keeps a new selection above the bar that appears for it. */
export function useGridScroll(
  rows: Interval[],
  now: number,
  selection: Interval | null,
): GridScrollProps {
  const ref = useRef<ScrollView>(null);
  const scrollY = useRef(0);
  const isPositioned = useRef(false);
  return {
    ref,
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onScroll: event => {
      scrollY.current = event.nativeEvent.contentOffset.y;
    },
    onContentSizeChange: () => {
      if (!isPositioned.current && isWithinRows(rows, now)) {
        ref.current?.scrollTo({
          y: Math.max(0, getOffset(rows, now) - ROW_HEIGHT),
          animated: false,
        });
      }
      isPositioned.current = true;
    },
    onLayout: ({nativeEvent: {layout}}) => {
      const minScrollY = selection
        ? getOffset(rows, selection.end) + ROW_HEIGHT - layout.height
        : 0;
      if (minScrollY > scrollY.current) {
        ref.current?.scrollTo({y: minScrollY});
      }
    },
  };
}
