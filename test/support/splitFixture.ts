import {getBody} from './apiClient';
import {bookSlots, buildRange} from './serverActions';
import {setUpVenue} from './serverFixture';

export const SPLIT_BODY = {
  players: ['Asha', 'Ravi', 'Sam'],
  upiId: 'asha@okbank',
};

/** A ₹1,800 booking on Friday from 19:00 to 20:30, split three ways. */
export async function setUpSplit(turfOverrides: object = {}) {
  const venue = await setUpVenue(turfOverrides);
  const {server, player, turf} = venue;
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:30'),
  );
  const bookingPath = `/bookings/${booking.id}`;
  const splitPath = `${bookingPath}/split`;
  const saveSplit = (overrides: object = {}) =>
    getBody(player.put(splitPath, {...SPLIT_BODY, ...overrides}));
  const split = await saveSplit();
  return {
    ...venue,
    booking,
    bookingPath,
    splitPath,
    split,
    saveSplit,
    markSharePaid: (index: number, paid = true) =>
      player.patch(`${splitPath}/shares/${index}`, {paid}),
    /** Requests the public page, or a `suffix` under it, without signing in. */
    requestPage: (suffix = '') =>
      server.anonymous.get(new URL(split.url).pathname + suffix),
  };
}
