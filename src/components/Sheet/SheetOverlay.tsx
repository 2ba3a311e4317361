import type {ReactElement, ReactNode} from 'react';
import {Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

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
  // iOS refuses to present a Modal while a sibling one is open or closing.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
