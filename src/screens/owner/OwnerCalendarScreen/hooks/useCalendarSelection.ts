import {useCallback, useState} from 'react';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {toggleSlot} from '../utils/selection';

interface SelectionState {
  selection: PitchRun | null;
  pressSlot(slot: PitchRun): void;
  clearSelection(): void;
}

/** The selected slots. A change of `date` clears them. */
export function useCalendarSelection(
  date: string,
  entries: PitchRun[],
): SelectionState {
  const [selection, setSelection] = useState<PitchRun | null>(null);
  const [selectionDate, setSelectionDate] = useState(date);
  if (selectionDate !== date) {
    setSelectionDate(date);
    setSelection(null);
  }
  const pressSlot = useCallback(
    (slot: PitchRun) =>
      setSelection(current => toggleSlot(current, slot, entries)),
    [entries],
  );
  return {selection, pressSlot, clearSelection: () => setSelection(null)};
}
