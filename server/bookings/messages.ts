// What players and owners are told about a booking. An owner's messages never name the player,
// so that erasing the player leaves nothing personal in another inbox.
import {formatDayTimeRange, formatRupees} from '../../domain/rules/format';
import {DAY_MS} from '../../domain/rules/time';
import type {DataContext} from '../context';
import {notifyUser, type Message} from '../notifications/notify';
import type {BookingRecord} from './queries';

/** Erasure finds a quoted reason by this prefix. */
export const CANCEL_REASON_PREFIX = ' Reason: ';

export function describeBooking(booking: BookingRecord): string {
  return `${booking.turfName}, ${formatDayTimeRange(booking)}`;
}

export function notifyPlayer(
  context: DataContext,
  booking: BookingRecord,
  message: Message,
): void {
  notifyUser(context, booking.playerId, {bookingId: booking.id, ...message});
}

/** Also sends an SMS when `earliestStart` is within a day. */
function notifyOwner(
  context: DataContext,
  booking: BookingRecord,
  message: Message,
  earliestStart = booking.start,
): void {
  const sendsSms = earliestStart - context.clock.now() <= DAY_MS;
  notifyUser(context, booking.ownerId, {
    audience: 'owner',
    bookingId: booking.id,
    sendsSms,
    ...message,
  });
}

export function notifyConfirmation(
  context: DataContext,
  booking: BookingRecord,
): void {
  notifyPlayer(context, booking, {
    type: 'confirmation',
    title: 'Booking confirmed',
    body: `${describeBooking(booking)}. Your code is ${booking.code}.`,
  });
  notifyOwner(context, booking, {
    type: 'confirmation',
    title: 'New booking',
    body: `${describeBooking(booking)}, ${booking.pitchName}. ${formatRupees(booking.amount)} paid online.`,
  });
}

export function notifyCancellation(
  context: DataContext,
  booking: BookingRecord,
): void {
  const {cancelledBy, cancelReason} = booking;
  const titles = {
    player: 'Booking cancelled',
    owner: 'The venue cancelled your booking',
    operator: 'We had to cancel your booking',
  };
  notifyPlayer(context, booking, {
    type: 'cancellation',
    title: titles[cancelledBy ?? 'operator'],
    body: `${describeBooking(booking)}. We are refunding the full ${formatRupees(booking.amount)}.${cancelReason ? CANCEL_REASON_PREFIX + cancelReason : ''}`,
    sendsSms: cancelledBy !== 'player',
  });
  if (cancelledBy !== 'owner') {
    notifyOwner(context, booking, {
      type: 'cancellation',
      title: 'Booking cancelled',
      body: `${describeBooking(booking)}, ${booking.pitchName}. The player gets a full refund.`,
    });
  }
}

export function notifyHoldReleased(
  context: DataContext,
  booking: BookingRecord,
): void {
  notifyPlayer(context, booking, {
    type: 'cancellation',
    title: 'Your held slot is no longer available',
    body: `${describeBooking(booking)}. If you have just paid, you get a full refund.`,
  });
}

export function notifyMove(
  context: DataContext,
  previous: BookingRecord,
  moved: BookingRecord,
): void {
  const refundAmount = previous.amount - moved.amount;
  notifyPlayer(context, moved, {
    type: 'update',
    title: 'Booking moved',
    body: `Now ${describeBooking(moved)}. Your code stays the same.${refundAmount > 0 ? ` We are refunding ${formatRupees(refundAmount)}.` : ''}`,
  });
  notifyOwner(
    context,
    moved,
    {
      type: 'update',
      title: 'Booking moved',
      body: `Now ${describeBooking(moved)}, ${moved.pitchName}. It was ${formatDayTimeRange(previous)}.`,
    },
    Math.min(previous.start, moved.start),
  );
}
