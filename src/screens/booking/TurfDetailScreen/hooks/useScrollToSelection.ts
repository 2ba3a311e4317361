import {useCallback, useRef, type RefObject} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** The height of the header, the pinned bar with its pitch chips and one row of cells. */
const RESERVED_HEIGHT = 360;

interface SelectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The section that contains the grid. It must be a direct child of the screen. */
  sectionRef: RefObject<View | null>;
  selectionRef: RefObject<View | null>;
  handleSectionLayout(event: LayoutChangeEvent): void;
  scrollToSection(): void;
}

/** Scrolls once, at the first layout with `isReady`: to the section, or further to show the selection. */
export function useScrollToSelection(isReady: boolean): SelectionScroll {
  const visibleHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const sectionRef = useRef<View>(null);
  const selectionRef = useRef<View>(null);
  const sectionTopRef = useRef(0);
  const hasScrolledRef = useRef(false);

  const scrollToSection = useCallback(
    (offset = 0) =>
      scrollRef.current?.scrollTo({y: sectionTopRef.current + offset}),
    [],
  );

  function handleSectionLayout(event: LayoutChangeEvent): void {
    sectionTopRef.current = event.nativeEvent.layout.y;
    if (!isReady || hasScrolledRef.current) {
      return;
    }
    hasScrolledRef.current = true;
    if (selectionRef.current && sectionRef.current) {
      selectionRef.current.measureLayout(sectionRef.current, (_x, y) =>
        scrollToSection(Math.max(0, y - visibleHeight)),
      );
    } else {
      scrollToSection();
    }
  }

  return {
    scrollRef,
    sectionRef,
    selectionRef,
    handleSectionLayout,
    scrollToSection,
  };
}
