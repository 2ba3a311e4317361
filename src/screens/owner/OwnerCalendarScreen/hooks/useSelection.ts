import {useCallback, useState} from 'react';
import type {PitchInterval} from '../../../../utils/helpers/blocks';
import {toggleSlot} from '../utils/selection';

interface SelectionState {
  selection: PitchInterval | null;
  pressSlot(slot: PitchInterval): void;
  clearSelection(): void;
}

/** The selected slots. A change of `date` clears them. */
export function useSelection(
  date: string,
  entries: PitchInterval[],
): SelectionState {
  const [selection, setSelection] = useState<PitchInterval | null>(null);
  const [selectionDate, setSelectionDate] = useState(date);
  if (selectionDate !== date) {
    setSelectionDate(date);
    setSelection(null);
  }
  const pressSlot = useCallback(
    (slot: PitchInterval) =>
      setSelection(current => toggleSlot(current, slot, entries)),
    [entries],
  );
  return {selection, pressSlot, clearSelection: () => setSelection(null)};
}
