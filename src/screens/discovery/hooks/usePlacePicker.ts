import {useCallback, useEffect, useState} from 'react';
import {useOrigin} from '../../../utils/hooks/Place/useOrigin';
import {usePosition} from '../../../utils/hooks/Place/usePosition';

export interface PlacePicker {
  isOpen: boolean;
  /** The device, or its permission prompt, has not answered yet. */
  isLocating: boolean;
  /** Locating has failed and no place is chosen. */
  isPlaceRequired: boolean;
  openPicker(): void;
  closePicker(): void;
}

/** The state of a `PlaceSheet`, which opens by itself when locating fails. */
export function usePlacePicker(): PlacePicker {
  const origin = useOrigin();
  const {errorUpdateCount} = usePosition();
  const [isOpen, setIsOpen] = useState(false);
  const isPlaceRequired = !origin && errorUpdateCount > 0;

  useEffect(() => {
    if (!isPlaceRequired) {
      return undefined;
    }
    setIsOpen(true);
    return () => setIsOpen(false);
  }, [isPlaceRequired]);

  return {
    isOpen,
    isLocating: !origin && !isPlaceRequired,
    isPlaceRequired,
    openPicker: useCallback(() => setIsOpen(true), []),
    closePicker: () => setIsOpen(false),
  };
}
