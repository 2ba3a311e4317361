import {isOverlapping} from '../../../../../domain/rules/time';
import type {PitchInterval} from '../../../../utils/helpers/blocks';
import {isTaken} from './entries';

function shrinkSelection(
  selection: PitchInterval,
  slot: PitchInterval,
): PitchInterval | null {
  if (slot.start > selection.start) {
    return {...selection, end: slot.start};
  }
  return slot.end < selection.end ? {...selection, start: slot.end} : null;
}

/**
 * The selection after a press on `slot`. A selected slot is removed. Any other slot extends the
 * selection if the time between is free on the same pitch, and otherwise replaces it.
 */
export function toggleSlot(
  selection: PitchInterval | null,
  slot: PitchInterval,
  entries: PitchInterval[],
): PitchInterval | null {
  if (selection?.pitchId !== slot.pitchId) {
    return slot;
  }
  if (isOverlapping(selection, slot)) {
    return shrinkSelection(selection, slot);
  }
  const extended = {
    pitchId: slot.pitchId,
    start: Math.min(selection.start, slot.start),
    end: Math.max(selection.end, slot.end),
  };
  return isTaken(extended, entries) ? slot : extended;
}
