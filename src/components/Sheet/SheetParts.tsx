// The sheet library takes these as component types, so their data arrives through a context.
import {
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {IconButton} from '../Button/IconButton';
import {CloseGlyph} from '../Icon/glyphs';
import {AppText} from '../Text/AppText';

interface SheetPartsValue {
  title: string;
  footer: ReactNode;
  paddingBottom: number;
  onClose(): void;
  onFooterResize(height: number): void;
}

export const SheetPartsContext = createContext<SheetPartsValue>({
  title: '',
  footer: null,
  paddingBottom: 0,
  onClose: () => {},
  onFooterResize: () => {},
});

export function SheetScrim({
  animatedIndex,
}: BottomSheetBackdropProps): ReactElement {
  const {onClose} = useContext(SheetPartsContext);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  // The scrim takes the dialog's initial keyboard focus, but is not a tab stop.
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View
        tabIndex={-1}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        className="flex-1 bg-night/60"
      />
    </Animated.View>
  );
}

export function SheetBackground(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-t-card bg-surface" />
  );
}

export function SheetHeader(): ReactElement {
  const {t} = useTranslation();
  const {title, onClose} = useContext(SheetPartsContext);
  return (
    <View className="px-gutter pb-2 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-outline" />
      <View className="flex-row items-center gap-3 pt-2">
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          className="flex-1">
          {title}
        </AppText>
        <IconButton
          icon={CloseGlyph}
          variant="tonal"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const {footer, paddingBottom, onFooterResize} = useContext(SheetPartsContext);
  return (
    <BottomSheetFooter {...props}>
      <View
        className="gap-2 bg-surface px-gutter pt-4"
        onLayout={event => onFooterResize(event.nativeEvent.layout.height)}
        style={{paddingBottom}}>
        {footer}
      </View>
    </BottomSheetFooter>
  );
}
