import {useState, type ReactElement, type ReactNode} from 'react';
import {Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {CanAutoFocusContext} from '../Input/ThemedTextInput';

/** Android opens no keyboard until the dialog's window has the focus, which follows `onShow`. */
const WINDOW_FOCUS_DELAY_MS = 200;

interface SheetOverlayProps {
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** A layer above the whole app. `Modal` supplies Android's back button, Escape and the focus trap. */
export function SheetOverlay({
  label,
  onRequestClose,
  children,
}: SheetOverlayProps): ReactElement {
  const [canAutoFocus, setCanAutoFocus] = useState(Platform.OS !== 'android');

  // iOS refuses to present a Modal while a sibling one is open or closing. This overlay also
  // covers the system's share sheet and pickers, so a sheet must be closed while they are open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() =>
        setTimeout(() => setCanAutoFocus(true), WINDOW_FOCUS_DELAY_MS)
      }
      onRequestClose={onRequestClose}>
      <CanAutoFocusContext value={canAutoFocus}>{children}</CanAutoFocusContext>
    </Modal>
  );
}
