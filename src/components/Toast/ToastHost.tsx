import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {SHADOWS} from '../../constants/theme';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

/** Larger than the header height, so that a toast never covers the back button. */
const TOP_OFFSET = 68;

function renderToast(
  {
    text1,
    text2,
    isVisible,
    hide,
    props: {onOpen},
  }: ToastConfigParams<{onOpen?(): void}>,
  icon: Glyph,
  backgroundClass: string,
): ReactNode {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  return (
    isVisible && (
      <View className="w-full max-w-column px-gutter">
        <View
          role="alert"
          style={SHADOWS.floating}
          className={`flex-row items-center gap-3 rounded-[20px] px-4 py-3.5 ${backgroundClass}`}>
          <Icon glyph={icon} color="onInk" variant="Bold" />
          <View className="flex-1">
            <AppText variant="label" tone="onInk">
              {text1}
            </AppText>
            {!!text2 && (
              <AppText variant="small" tone="onInk">
                {text2}
              </AppText>
            )}
          </View>
          {onOpen && (
            <>
              <Icon glyph={ArrowRight2} size={18} color="onInk" />
              <Pressable
                role="button"
                aria-label={text1}
                onPress={() => {
                  hide();
                  onOpen();
                }}
                className="absolute inset-0 rounded-[20px] active:bg-on-ink/20"
              />
            </>
          )}
        </View>
      </View>
    )
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => renderToast(params, TickCircle, 'bg-ink'),
  error: params => renderToast(params, Danger, 'bg-danger'),
  info: params => renderToast(params, InfoCircle, 'bg-ink'),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}
