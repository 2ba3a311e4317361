import type {OwnerBooking} from '../../domain/api/ownerCalendar';
import {findContact} from '../account/queries';
import type {BookingRecord} from '../bookings/queries';
import {toGameFields} from '../bookings/response';
import type {Database} from '../db/database';

/** Contains the player's phone number, so it is only for the owner of the booking's turf. */
export function toOwnerBookingResponse(
  db: Database,
  booking: BookingRecord,
): OwnerBooking {
  const player =
    booking.confirmedAt === null
      ? undefined
      : findContact(db, booking.playerId);
  return {
    turfName: booking.turfName,
    pitchName: booking.pitchName,
    sportLabel: booking.sportLabel,
    status: booking.status,
    cancelledBy: booking.cancelledBy,
    player: player ?? null,
    ...toGameFields(booking),
  };
}
