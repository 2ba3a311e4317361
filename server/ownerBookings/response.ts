import type {OwnerBooking} from '../../domain/api/ownerCalendar';
import {toIso, toIstDate} from '../../domain/rules/time';
import {findUser} from '../account/queries';
import type {BookingRecord} from '../bookings/queries';
import type {Database} from '../db/database';

/** Contains the player's phone number, so it is only for the owner of the booking's turf. */
export function toOwnerBookingResponse(
  db: Database,
  booking: BookingRecord,
): OwnerBooking {
  const player =
    booking.confirmedAt === null ? undefined : findUser(db, booking.playerId);
  return {
    id: booking.id,
    code: booking.code,
    turfId: booking.turfId,
    turfName: booking.turfName,
    pitchId: booking.pitchId,
    pitchName: booking.pitchName,
    sport: booking.sport,
    sportLabel: booking.sportLabel,
    start: toIso(booking.start),
    end: toIso(booking.end),
    gridDate: toIstDate(booking.gridDay),
    amount: booking.amount,
    status: booking.status,
    cancelledBy: booking.cancelledBy,
    player: player ? {name: player.name, phone: player.phone} : null,
  };
}
