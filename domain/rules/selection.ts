// How a player selects a run on the slot grid, and what the selection costs.
import {isRunTooLong, type GridSlot} from './availability';
import {LIMITS} from './limits';
import {calculatePrice, type PitchQuote} from './price';
import type {TurfSchedule} from './schedule';
import {findSlotRun, getGridInterval} from './slots';
import {
  DAY_MS,
  getDayStart,
  isOverlapping,
  isSameInterval,
  MINUTE_MS,
  parseInterval,
  toIstDate,
  type Interval,
} from './time';

export interface PitchRun extends Interval {
  pitchId: string;
}

export interface Selection {
  run: Interval | null;
  /** Why the last press did not extend the run. */
  hint?: 'too_long' | 'no_common_pitch';
}

export function parsePitchRun(run: {
  start: string;
  end: string;
  pitchId: string;
}): PitchRun {
  return {...parseInterval(run), pitchId: run.pitchId};
}

export function isSamePitchRun(first: PitchRun, second: PitchRun): boolean {
  return isSameInterval(first, second) && first.pitchId === second.pitchId;
}

/** Empty unless `run` consists of whole `slots`, which are contiguous and in order. */
function listFreePitchIds(slots: GridSlot[], run: Interval): string[] {
  const runSlots = slots.filter(slot => isOverlapping(slot, run));
  const firstSlot = runSlots[0];
  const lastSlot = runSlots[runSlots.length - 1];
  if (firstSlot?.start !== run.start || lastSlot?.end !== run.end) {
    return [];
  }
  return firstSlot.freePitchIds.filter(pitchId =>
    runSlots.every(slot => slot.freePitchIds.includes(pitchId)),
  );
}

function isSelectable(slots: GridSlot[], run: Interval): boolean {
  return !isRunTooLong(run) && listFreePitchIds(slots, run).length > 0;
}

/** A slot at either end is removed. A slot in the middle becomes the last one. */
export function shortenRun(run: Interval, slot: Interval): Interval | null {
  if (slot.start === run.start) {
    return slot.end === run.end ? null : {start: slot.end, end: run.end};
  }
  return {start: run.start, end: slot.end === run.end ? slot.start : slot.end};
}

/**
 * The selection after a press on the free `slot`. An adjacent slot extends `run`, and a later slot
 * ends a range that has only its first slot. Any other slot starts a new run, of
 * `preferredDurationMs` if that is free.
 */
export function selectSlot(
  slots: GridSlot[],
  run: Interval | null,
  slot: Interval,
  preferredDurationMs = slot.end - slot.start,
): Selection {
  const preferredRun = {
    start: slot.start,
    end: slot.start + preferredDurationMs,
  };
  const newRun = isSelectable(slots, preferredRun)
    ? preferredRun
    : {start: slot.start, end: slot.end};
  if (!run || !isSelectable(slots, run)) {
    return {run: newRun};
  }
  if (isOverlapping(run, slot)) {
    return {run: shortenRun(run, slot)};
  }

  const extendedRun = {
    start: Math.min(run.start, slot.start),
    end: Math.max(run.end, slot.end),
  };
  const isAdjacent = slot.start === run.end || slot.end === run.start;
  const isRangeEnd =
    slot.start > run.start && run.end - run.start === slot.end - slot.start;
  if ((isAdjacent || isRangeEnd) && isSelectable(slots, extendedRun)) {
    return {run: extendedRun};
  }
  if (!isAdjacent) {
    return {run: newRun};
  }
  return isRunTooLong(extendedRun)
    ? {run, hint: 'too_long'}
    : {run: newRun, hint: 'no_common_pitch'};
}

/** One quote for each pitch that is free for the whole of `run`, cheapest first. */
export function quoteSelection(
  turf: TurfSchedule,
  sport: string,
  slots: GridSlot[],
  run: Interval,
): PitchQuote[] {
  const slotRun = isRunTooLong(run) ? null : findSlotRun(turf, run);
  if (!slotRun) {
    return [];
  }
  return listFreePitchIds(slots, run)
    .map(pitchId => ({
      pitchId,
      amount: calculatePrice(turf, sport, pitchId, slotRun.segments),
    }))
    .sort((first, second) => first.amount - second.amount);
}

/** The grid as it would be without the booking at `bookedRun`. */
export function releaseBookedRun(
  turf: TurfSchedule,
  sport: string,
  slots: GridSlot[],
  bookedRun: PitchRun,
): GridSlot[] {
  return slots.map(slot => {
    if (!isOverlapping(slot, bookedRun)) {
      return slot;
    }
    const freeSlot: GridSlot = {
      ...slot,
      status: 'free',
      freePitchIds: [...new Set([bookedRun.pitchId, ...slot.freePitchIds])],
    };
    const [cheapestQuote] = quoteSelection(turf, sport, [freeSlot], slot);
    return {...freeSlot, price: cheapestQuote?.amount};
  });
}

/** The dates whose grid has a slot that has not started. Yesterday's can run past midnight. */
export function listBookableDates(turf: TurfSchedule, now: number): string[] {
  const yesterdayStart = getDayStart(now) - DAY_MS;
  return Array.from(
    {length: LIMITS.maxDaysAhead + 2},
    (_, index) => yesterdayStart + index * DAY_MS,
  )
    .filter(dayStart => {
      const grid = getGridInterval(turf, dayStart);
      return grid !== null && grid.end - turf.slotMinutes * MINUTE_MS > now;
    })
    .map(toIstDate);
}
