import type BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';

export const SHEET_ANIMATION = {duration: 240};

interface SheetPresence {
  sheetRef: RefObject<BottomSheet | null>;
  /** Stays true until the closing animation ends. */
  isMounted: boolean;
  handleSwipeClose(): void;
}

/** Drives the library's imperative sheet from `isOpen`. */
export function useSheetPresence(
  isOpen: boolean,
  onClose: () => void,
): SheetPresence {
  const sheetRef = useRef<BottomSheet>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [swipeCount, setSwipeCount] = useState(0);
  if (isOpen && !wasOpen) {
    setWasOpen(true);
  }
  const isClosing = wasOpen && !isOpen;

  // Also runs after a swipe, so the sheet returns if `onClose` leaves `isOpen` true.
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    }
  }, [isOpen, swipeCount]);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    sheetRef.current?.close();
    const timer = setTimeout(() => setWasOpen(false), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  // A keyboard that is already open would cover the new sheet.
  useEffect(() => {
    if (isOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  const handleSwipeClose = (): void => {
    if (isOpen) {
      setSwipeCount(count => count + 1);
      onClose();
    }
  };

  return {sheetRef, isMounted: isOpen || isClosing, handleSwipeClose};
}
