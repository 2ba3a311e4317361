import {useRef, type ReactElement, type ReactNode, type RefObject} from 'react';
import {ScrollView, View} from 'react-native';
import {
  FocusedFieldContext,
  useFocusedFieldScroll,
} from '../Input/useFocusedFieldScroll';
import {useRefreshControl} from './useRefreshControl';

const SCROLL_THROTTLE_MS = 100;

export interface ScreenContentProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
}

export function ScreenContent({
  children,
  onRefresh,
  scrollRef: callerScrollRef,
  paddingBottom,
}: ScreenContentProps & {paddingBottom: number}): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const refreshControl = useRefreshControl(onRefresh);
  const {focusedFieldRef, contentRef, scrollProps} =
    useFocusedFieldScroll(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      // Lets the arrow keys scroll a screen that has no control.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      contentContainerClassName="grow"
      {...scrollProps}>
      <View
        ref={contentRef}
        className="grow gap-4 px-gutter pt-1"
        style={{paddingBottom}}>
        <FocusedFieldContext value={focusedFieldRef}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
