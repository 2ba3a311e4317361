import {LIMITS} from './limits';
import {HOUR_MS, MINUTE_MS, WEEK_MS} from './time';

export const BOOKING_STATUSES = [
  'held',
  'confirmed',
  'cancelled',
  'expired',
  'completed',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** The status at `now`, whether or not the expiry and completion jobs have run. */
export function getCurrentStatus(
  booking: {status: BookingStatus; holdExpiresAt: number; end: number},
  now: number,
): BookingStatus {
  if (booking.status === 'held' && booking.holdExpiresAt <= now) {
    return 'expired';
  }
  if (booking.status === 'confirmed' && booking.end <= now) {
    return 'completed';
  }
  return booking.status;
}

export function getCancellationDeadline(booking: {
  start: number;
  cancelWindowHours: number;
}): number {
  return booking.start - booking.cancelWindowHours * HOUR_MS;
}

/** A player can cancel or move a confirmed booking up to and including the deadline. */
export function isWithinDeadline(deadline: number, now: number): boolean {
  return now <= deadline;
}

/** Returns null when the reminder is off or its time has passed. */
export function getReminderTime(
  booking: {start: number; reminderMinutes: number | null},
  now: number,
): number | null {
  if (booking.reminderMinutes === null) {
    return null;
  }
  const reminderTime = booking.start - booking.reminderMinutes * MINUTE_MS;
  return reminderTime > now ? reminderTime : null;
}

export function getHoldExpiry(now: number): number {
  return now + LIMITS.holdMinutes * MINUTE_MS;
}

/** Whether the booking is paid for and not cancelled. */
export function isBooked(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'completed';
}

/** The first weekly occurrence of `start` that is after `now` and not in `skippedStarts`. */
export function getRepeatStart(
  start: number,
  skippedStarts: number[],
  now: number,
): number {
  let occurrence = start;
  while (occurrence <= now || skippedStarts.includes(occurrence)) {
    occurrence += WEEK_MS;
  }
  return occurrence;
}
