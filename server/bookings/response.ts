import type {Booking} from '../../domain/api/bookings';
import {getCancellationDeadline} from '../../domain/rules/booking';
import {toIso, toIsoOrNull, toIstDate} from '../../domain/rules/time';
import type {ServerContext} from '../context';
import {findLiveMove} from '../moves/queries';
import {findPaymentSummary} from '../payments/queries';
import {getCoverPhotoUrl} from '../photos/urls';
import {listBookingRefunds} from '../refunds/queries';
import {findBookingReview} from '../reviews/queries';
import {toReviewResponse} from '../reviews/response';
import {getBookedTurf} from '../turfs/queries';
import {getBooking} from './access';
import type {BookingRecord} from './queries';

function getTurfSummary(
  {db, publicUrl}: ServerContext,
  turfId: string,
): Booking['turf'] {
  const {coverPhotoId, ...fields} = getBookedTurf(db, turfId);
  return {coverPhotoUrl: getCoverPhotoUrl(publicUrl, coverPhotoId), ...fields};
}

function getPendingMove(
  {db, clock}: ServerContext,
  bookingId: string,
): Booking['pendingMove'] {
  const move = findLiveMove(db, bookingId, clock.now());
  if (!move) {
    return null;
  }
  return {
    start: toIso(move.start),
    end: toIso(move.end),
    pitchId: move.pitchId,
    pitchName: move.pitchName,
    amount: move.amount,
    holdExpiresAt: toIso(move.holdExpiresAt),
    payment: findPaymentSummary(db, {bookingId, moveId: move.id}),
  };
}

function getReview({db}: ServerContext, bookingId: string): Booking['review'] {
  const review = findBookingReview(db, bookingId);
  return review ? toReviewResponse(review) : null;
}

export function toBookingResponse(
  context: ServerContext,
  booking: BookingRecord,
): Booking {
  const {db} = context;
  const payment = findPaymentSummary(db, {bookingId: booking.id, moveId: null});
  return {
    id: booking.id,
    code: booking.code,
    turfId: booking.turfId,
    playerId: booking.playerId,
    sport: booking.sport,
    sportLabel: booking.sportLabel,
    start: toIso(booking.start),
    end: toIso(booking.end),
    gridDate: toIstDate(booking.gridDay),
    amount: booking.amount,
    status: booking.status,
    holdExpiresAt: toIso(booking.holdExpiresAt),
    paymentId: payment?.id ?? null,
    confirmedAt: toIsoOrNull(booking.confirmedAt),
    cancelledBy: booking.cancelledBy,
    cancelReason: booking.cancelReason,
    createdAt: toIso(booking.createdAt),
    turf: getTurfSummary(context, booking.turfId),
    pitchId: booking.pitchId,
    pitchName: booking.pitchName,
    cancelWindowHours: booking.cancelWindowHours,
    cancellableUntil: toIso(getCancellationDeadline(booking)),
    reminderMinutes: booking.reminderMinutes,
    payment,
    refunds: payment ? listBookingRefunds(db, booking.id) : [],
    pendingMove:
      booking.status === 'confirmed'
        ? getPendingMove(context, booking.id)
        : null,
    review:
      booking.status === 'completed' ? getReview(context, booking.id) : null,
  };
}

export function getBookingResponse(
  context: ServerContext,
  bookingId: string,
): Booking {
  return toBookingResponse(context, getBooking(context, bookingId));
}
