import BottomSheet from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAYOUT} from '../../constants/theme';
import {SheetContent} from './SheetContent';
import {SheetOverlay} from './SheetOverlay';
import {
  SheetBackground,
  SheetFooter,
  SheetHeader,
  SheetPartsContext,
  SheetScrim,
} from './SheetParts';
import {SHEET_ANIMATION, useSheetPresence} from './useSheetPresence';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
/** The vertical distance that starts a drag, so that rows inside the sheet can scroll sideways. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

export interface SheetPanelProps {
  isOpen: boolean;
  /** Called for the close button, the scrim, a swipe down, Android's back button and Escape. */
  onClose(): void;
  title: string;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** For content whose height changes while typing, such as search results. */
  isFullHeight?: boolean;
}

export function SheetPanel({
  isOpen: isRequested,
  onClose,
  isFullHeight = false,
  ...content
}: SheetPanelProps): ReactNode {
  // A link or the browser's Back button can change the screen under an open sheet.
  const isOpen = useIsFocused() && isRequested;
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const {sheetRef, isMounted, handleSwipeClose} = useSheetPresence(
    isOpen,
    onClose,
  );

  // `enableFooterMarginAdjustment` does not resize the sheet on the web.
  const [footerHeight, setFooterHeight] = useState(0);

  // While closing, the sheet keeps its last content even if the caller has cleared the data.
  const contentRef = useRef(content);
  if (isOpen) {
    contentRef.current = content;
  }
  if (!isMounted) {
    return null;
  }

  const {title, footer, children} = contentRef.current;
  const paddingBottom = insets.bottom + LAYOUT.bottomPadding;
  const marginHorizontal = Math.max(0, (width - LAYOUT.columnWidth) / 2);
  return (
    <SheetOverlay label={title} onRequestClose={onClose}>
      <SheetPartsContext.Provider
        value={{
          title,
          footer,
          paddingBottom,
          onClose,
          onFooterResize: setFooterHeight,
        }}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          // A flattened view receives no escape gesture from VoiceOver.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={styles.fill}>
          <GestureHandlerRootView>
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              // Turns off the container's clipping: a browser scrolls a clipped box on focus.
              detached
              enableOverDrag={false}
              enablePanDownToClose
              enableDynamicSizing={!isFullHeight}
              snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              activeOffsetY={DRAG_THRESHOLD}
              topInset={insets.top + LAYOUT.gutter}
              animationConfigs={SHEET_ANIMATION}
              containerStyle={{marginHorizontal}}
              backdropComponent={SheetScrim}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHeader}
              footerComponent={footer ? SheetFooter : undefined}
              onClose={handleSwipeClose}>
              <SheetContent
                paddingBottom={footer ? footerHeight : paddingBottom}>
                {children}
              </SheetContent>
            </BottomSheet>
            {/* Blocks a second press on a button of a closing sheet. */}
            {!isOpen && (
              <View
                onStartShouldSetResponder={() => true}
                style={StyleSheet.absoluteFill}
              />
            )}
          </GestureHandlerRootView>
        </KeyboardAvoidingView>
      </SheetPartsContext.Provider>
    </SheetOverlay>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
