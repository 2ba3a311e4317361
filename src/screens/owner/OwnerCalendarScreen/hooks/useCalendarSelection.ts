import {useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {toggleSlot} from '../utils/selection';

interface SelectionState {
  selection: PitchRun | null;
  pressSlot(slot: PitchRun): void;
  clearSelection(): void;
}

/** The selected slots. A change of `date` clears them. There are none while it is undefined. */
export function useCalendarSelection(
  date: string | undefined,
  entries: PitchRun[],
): SelectionState {
  const [selection, setSelection] = useState<PitchRun | null>(null);
  const [selectionDate, setSelectionDate] = useState(date);
  if (selectionDate !== date) {
    setSelectionDate(date);
    setSelection(null);
  }
  const pressSlot = useLatestCallback((slot: PitchRun) =>
    setSelection(current => toggleSlot(current, slot, entries)),
  );
  return {
    selection: date ? selection : null,
    pressSlot,
    clearSelection: () => setSelection(null),
  };
}
