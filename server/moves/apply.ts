import {getReminderTime} from '../../domain/rules/booking';
import {getBooking} from '../bookings/access';
import {canAcceptPayment} from '../bookings/confirm';
import {notifyMove} from '../bookings/messages';
import type {BookingRecord, BookingSchedule} from '../bookings/queries';
import {saveSchedule} from '../bookings/writeQueries';
import type {DataContext} from '../context';
import {refundBookingAmount} from '../refunds/create';
import {findLiveMove, markMoveApplied} from './queries';

/** Gives the booking its new schedule, and refunds the difference if the price is lower. */
export function rescheduleBooking(
  context: DataContext,
  booking: BookingRecord,
  schedule: BookingSchedule,
): void {
  const now = context.clock.now();
  const remindAt = getReminderTime(
    {start: schedule.start, reminderMinutes: booking.reminderMinutes},
    now,
  );
  saveSchedule(context.db, {...schedule, id: booking.id, remindAt, now});
  if (schedule.amount < booking.amount) {
    refundBookingAmount(
      context,
      booking.id,
      booking.amount - schedule.amount,
      'cheaper_move',
    );
  }
  notifyMove(context, booking, getBooking(context, booking.id));
}

/** Returns false when the move is void or can no longer take place. */
export function applyPaidMove(
  context: DataContext,
  booking: BookingRecord,
  moveId: string,
): boolean {
  const now = context.clock.now();
  const move = findLiveMove(context.db, booking.id, now);
  if (
    move?.id !== moveId ||
    move.start <= now ||
    !canAcceptPayment(booking, now)
  ) {
    return false;
  }
  markMoveApplied(context.db, moveId);
  rescheduleBooking(context, booking, move);
  return true;
}
