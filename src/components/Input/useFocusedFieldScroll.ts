import {createContext, useRef, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
  View,
} from 'react-native';
import {LAYOUT} from '../../constants/theme';

/** A `TextField` stores its view in this ref while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({
  current: null,
});

interface FocusedFieldScroll {
  /** The value for a `FocusedFieldContext` around the content. */
  focusedFieldRef: RefObject<View | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
}

/** Keeps the focused field and its error in view when the keyboard shrinks the scroll view. */
export function useFocusedFieldScroll(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
): FocusedFieldScroll {
  const focusedFieldRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollYRef = useRef(0);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minScrollY = Math.min(
          top,
          top + height + LAYOUT.bottomPadding - viewportHeight,
        );
        if (minScrollY > scrollYRef.current) {
          scrollRef.current?.scrollTo({y: minScrollY});
        }
      },
    );
  }

  return {
    focusedFieldRef,
    contentRef,
    scrollProps: {
      onLayout: scrollToFocusedField,
      onScroll: event => {
        scrollYRef.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
