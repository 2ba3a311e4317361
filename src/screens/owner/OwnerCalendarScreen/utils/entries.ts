import type {
  Block,
  OwnerBooking,
  OwnerCalendar,
} from '../../../../../domain/api/ownerCalendar';
import {
  parsePitchRun,
  type PitchRun,
} from '../../../../../domain/rules/selection';
import {isOverlapping, parseInterval} from '../../../../../domain/rules/time';
import {
  isCounterBooking,
  type CounterBooking,
} from '../../../../utils/helpers/blocks';

/** A booking, hold or block on one pitch. A block of every pitch has one entry per pitch. */
export type CalendarEntry = PitchRun &
  (
    | {kind: 'online'; booking: OwnerBooking}
    | {kind: 'counter'; block: CounterBooking}
    | {kind: 'block'; block: Block}
    | {kind: 'hold'}
  );

function listBlockEntries(
  block: Block,
  allPitchIds: string[],
): CalendarEntry[] {
  const content = isCounterBooking(block)
    ? ({kind: 'counter', block} as const)
    : ({kind: 'block', block} as const);
  const pitchIds = block.pitchId ? [block.pitchId] : allPitchIds;
  return pitchIds.map(pitchId => ({
    ...content,
    ...parseInterval(block),
    pitchId,
  }));
}

export function listEntries({
  pitches,
  bookings,
  holds,
  blocks,
}: OwnerCalendar): CalendarEntry[] {
  const activePitchIds = pitches
    .filter(pitch => !pitch.isRemoved)
    .map(pitch => pitch.id);
  return [
    ...bookings.map((booking): CalendarEntry => ({
      kind: 'online',
      booking,
      ...parsePitchRun(booking),
    })),
    ...holds.map((hold): CalendarEntry => ({
      kind: 'hold',
      ...parsePitchRun(hold),
    })),
    ...blocks.flatMap(block => listBlockEntries(block, activePitchIds)),
  ];
}

export function isRunOccupied(target: PitchRun, entries: PitchRun[]): boolean {
  return entries.some(
    entry => entry.pitchId === target.pitchId && isOverlapping(entry, target),
  );
}
