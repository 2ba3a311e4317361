import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  FocusedFieldContext,
  useFocusedFieldScroll,
} from '../Input/useFocusedFieldScroll';

interface SheetContentProps {
  paddingBottom: number;
  children: ReactNode;
}

export function SheetContent({
  paddingBottom,
  children,
}: SheetContentProps): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const {focusedFieldRef, contentRef, scrollProps} =
    useFocusedFieldScroll(scrollRef);
  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}>
      <View
        ref={contentRef}
        className="gap-4 px-gutter pt-2"
        style={{paddingBottom}}>
        <FocusedFieldContext value={focusedFieldRef}>
          {children}
        </FocusedFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}
