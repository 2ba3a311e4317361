import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

type ToastType = 'success' | 'error' | 'info';

/** A toast appears behind an open sheet, so a sheet shows its own errors with `ErrorNotice`. */
export function showToast(
  type: ToastType,
  text: string,
  detail?: string,
  onOpen?: () => void,
): void {
  Toast.show({type, text1: text, text2: detail, props: {onOpen}});
  AccessibilityInfo.announceForAccessibility(text);
}
