import {
  DAY_MS,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
  toIsoRange,
} from '../../domain/rules/time';

const SLOT_MS = 30 * MINUTE_MS;
const SLOTS_PER_DAY = 42;
/** The default turf's opening time, far enough ahead that a player can cancel. */
const FIRST_START = getDayStart(Date.now()) + 3 * DAY_MS + 5 * HOUR_MS;

/** Each `slotIndex` gives a different slot of the default turf. */
export function getSlotRange(slotIndex: number) {
  const start =
    FIRST_START +
    Math.floor(slotIndex / SLOTS_PER_DAY) * DAY_MS +
    (slotIndex % SLOTS_PER_DAY) * SLOT_MS;
  return toIsoRange({start, end: start + SLOT_MS});
}
