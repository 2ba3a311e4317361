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
import {getSportLabel} from '../sports/queries';
import {getBookedTurf} from '../turfs/queries';
import {getBooking} from './access';
import type {CreatedHold} from './hold';
import type {BookingRecord, NewHold} from './queries';

type GameFields = Pick<
  Booking,
  | 'id'
  | 'code'
  | 'turfId'
  | 'pitchId'
  | 'sport'
  | 'start'
  | 'end'
  | 'gridDate'
  | 'amount'
>;

type HeldFields = GameFields &
  Pick<
    Booking,
    | 'playerId'
    | 'holdExpiresAt'
    | 'createdAt'
    | 'cancelWindowHours'
    | 'cancellableUntil'
    | 'reminderMinutes'
  >;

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

/** The fields that both the player and the turf's owner see. */
export function toGameFields(booking: NewHold | BookingRecord): GameFields {
  return {
    id: booking.id,
    code: booking.code,
    turfId: booking.turfId,
    pitchId: booking.pitchId,
    sport: booking.sport,
    start: toIso(booking.start),
    end: toIso(booking.end),
    gridDate: toIstDate(booking.gridDay),
    amount: booking.amount,
  };
}

/** The fields that a booking has from the moment that it is held. */
function toHeldFields(hold: NewHold | BookingRecord): HeldFields {
  return {
    playerId: hold.playerId,
    holdExpiresAt: toIso(hold.holdExpiresAt),
    createdAt: toIso(hold.createdAt),
    cancelWindowHours: hold.cancelWindowHours,
    cancellableUntil: toIso(getCancellationDeadline(hold)),
    reminderMinutes: hold.reminderMinutes,
    ...toGameFields(hold),
  };
}

/** Equals `toBookingResponse` of the new booking, without reading it back. */
export function toHoldResponse(
  {db, publicUrl}: ServerContext,
  {hold, turf}: CreatedHold,
): Booking {
  const {id, name, address, city, lat, lng, contactPhone, status} = turf;
  const coverPhotoUrl = getCoverPhotoUrl(publicUrl, turf.photoIds[0]);
  return {
    status: 'held',
    sportLabel: getSportLabel(db, hold.sport),
    pitchName: turf.pitches.find(pitch => pitch.id === hold.pitchId)!.name,
    turf: {
      id,
      name,
      address,
      city,
      lat,
      lng,
      contactPhone,
      status,
      coverPhotoUrl,
    },
    confirmedAt: null,
    cancelledBy: null,
    cancelReason: null,
    paymentId: null,
    payment: null,
    refunds: [],
    pendingMove: null,
    review: null,
    ...toHeldFields(hold),
  };
}

export function toBookingResponse(
  context: ServerContext,
  booking: BookingRecord,
): Booking {
  const {db} = context;
  const payment = findPaymentSummary(db, {bookingId: booking.id, moveId: null});
  return {
    status: booking.status,
    sportLabel: booking.sportLabel,
    pitchName: booking.pitchName,
    turf: getTurfSummary(context, booking.turfId),
    confirmedAt: toIsoOrNull(booking.confirmedAt),
    cancelledBy: booking.cancelledBy,
    cancelReason: booking.cancelReason,
    paymentId: payment?.id ?? null,
    payment,
    refunds: payment ? listBookingRefunds(db, booking.id) : [],
    pendingMove:
      booking.status === 'confirmed'
        ? getPendingMove(context, booking.id)
        : null,
    review:
      booking.status === 'completed' ? getReview(context, booking.id) : null,
    ...toHeldFields(booking),
  };
}

export function getBookingResponse(
  context: ServerContext,
  bookingId: string,
): Booking {
  return toBookingResponse(context, getBooking(context, bookingId));
}
