import {DAY_MS} from '../../domain/rules/time';
import {getBody} from './apiClient';
import {bookAtCounter} from './ownerActions';
import type {TestServer} from './server';
import {
  bookSlots,
  buildRange,
  createTurf,
  listInbox,
  readLatestCode,
  requestHold,
  signInOwner,
  signInUser,
} from './serverActions';

export const CUSTOMER_PHONE = '+919700000001';
export const NEW_USER_PHONE = '+919700000002';

/** One resource of every kind. `player` and `owner` own them all; the other two users own nothing. */
export async function createRouteFixture(server: TestServer) {
  const [player, otherPlayer, owner, otherOwner] = await Promise.all([
    signInUser(server),
    signInUser(server),
    signInOwner(server),
    signInOwner(server),
  ]);
  const users = {player, otherPlayer, owner, otherOwner};
  const turf = await createTurf(owner, {
    pitches: [{id: 'north', name: 'North'}],
  });
  const bookRange = (...range: Parameters<typeof buildRange>) =>
    bookSlots(server, player, turf, buildRange(...range));
  const reviewedBooking = await bookRange('10:00', '11:00', '2027-01-08');
  const completedBooking = await bookRange('11:00', '12:00', '2027-01-08');
  server.clock.advance(DAY_MS / 2);
  // Renewed now, so that no later request writes to the database for that reason.
  await Promise.all(Object.values(users).map(user => user.getAccessToken()));
  const booking = await bookRange('20:00', '21:00');
  const split = await getBody(
    player.put(`/bookings/${booking.id}/split`, {
      players: 3,
      upiId: 'asha@okbank',
    }),
  );
  await getBody(server.anonymous.get(new URL(split.url).pathname));
  await getBody(player.put(`/favourites/${turf.id}`));
  await getBody(
    server.anonymous.post('/auth/otp/request', {phone: NEW_USER_PHONE}),
  );
  return {
    server,
    users,
    turf,
    booking,
    completedBooking,
    otp: readLatestCode(server, NEW_USER_PHONE),
    draft: await createTurf(owner, {status: 'draft'}),
    hold: await getBody(
      requestHold(player, turf, buildRange('06:00', '07:00')),
    ),
    counterBooking: await bookAtCounter(owner, turf, {
      ...buildRange('18:00', '19:00'),
      customerPhone: CUSTOMER_PHONE,
    }),
    review: await getBody(
      player.post('/reviews', {bookingId: reviewedBooking.id, stars: 4}),
    ),
    split,
    slotAlert: await getBody(
      player.post('/slot-alerts', {
        turfId: turf.id,
        sport: 'football',
        ...buildRange('18:00', '19:00'),
      }),
    ),
    notification: (await listInbox(player))[0],
  };
}

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;
