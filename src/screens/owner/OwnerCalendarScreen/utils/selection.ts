import {shortenRun, type PitchRun} from '../../../../../domain/rules/selection';
import {isOverlapping} from '../../../../../domain/rules/time';
import {isRunOccupied} from './entries';

/**
 * The selection after a press on `slot`. A selected slot shortens it, an adjacent slot extends it,
 * and the second slot pressed ends a range of free time. Any other slot starts a new selection.
 */
export function toggleSlot(
  selection: PitchRun | null,
  slot: PitchRun,
  entries: PitchRun[],
): PitchRun | null {
  const {pitchId} = slot;
  if (selection?.pitchId !== pitchId) {
    return slot;
  }
  if (isOverlapping(selection, slot)) {
    const shortened = shortenRun(selection, slot);
    return shortened && {...shortened, pitchId};
  }
  const extended = {
    pitchId,
    start: Math.min(selection.start, slot.start),
    end: Math.max(selection.end, slot.end),
  };
  const isAdjacent =
    slot.start === selection.end || slot.end === selection.start;
  const isSecondSlot =
    selection.end - selection.start === slot.end - slot.start;
  return (isAdjacent || isSecondSlot) && !isRunOccupied(extended, entries)
    ? extended
    : slot;
}
