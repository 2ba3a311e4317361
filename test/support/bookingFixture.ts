import {bookSlots, buildRange} from './serverActions';
import {setUpVenue} from './serverFixture';

/** `setUpVenue` with a confirmed booking on Friday from 20:00 to 21:00. */
export async function setUpBooking(turfOverrides: object = {}) {
  const venue = await setUpVenue(turfOverrides);
  const booking = await bookSlots(
    venue.server,
    venue.player,
    venue.turf,
    buildRange('20:00', '21:00'),
  );
  return {
    ...venue,
    booking,
    gateway: venue.server.gateway,
    bookingPath: `/bookings/${booking.id}`,
  };
}
