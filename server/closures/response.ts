import type {ClosureImpact} from '../../domain/api/ownerCalendar';
import {sumAmounts} from '../../domain/rules/price';
import type {BlockRecord} from '../blocks/queries';
import {toBlockResponse} from '../blocks/response';
import type {BookingRecord} from '../bookings/queries';
import type {Database} from '../db/database';
import {toOwnerBookingResponse} from '../ownerBookings/response';

export function toClosureImpactResponse(
  db: Database,
  {
    bookings,
    counterBookings,
    holdCount,
  }: {
    bookings: BookingRecord[];
    counterBookings: BlockRecord[];
    holdCount: number;
  },
): ClosureImpact {
  return {
    bookings: bookings.map(booking => toOwnerBookingResponse(db, booking)),
    refundAmount: sumAmounts(bookings),
    holdCount,
    counterBookings: counterBookings.map(toBlockResponse),
  };
}
