import {setUpBooking} from '../support/bookingFixture';
import {reloadBooking} from '../support/serverActions';

type BookingFixture = Awaited<ReturnType<typeof setUpBooking>>;

/** Without its body, this request would cancel the confirmed booking. */
async function releaseIfHeld(
  {server, player, booking}: BookingFixture,
  contentType: string,
) {
  return fetch(`${server.url}/bookings/${booking.id}/cancel`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await player.getAccessToken()}`,
      'Content-Type': contentType,
    },
    body: '{"onlyIfHeld":true}',
  });
}

test('a body of another content type is rejected instead of ignored', async () => {
  const response = await releaseIfHeld(await setUpBooking(), 'text/plain');

  expect(response.status).toBe(400);
});

test('a request whose connection closes before its body is read changes nothing', async () => {
  const fixture = await setUpBooking();
  fixture.server.frontRouter.post(
    '/bookings/:id/cancel',
    (request, _response, next) => {
      request.socket.destroy();
      next();
    },
  );

  await expect(releaseIfHeld(fixture, 'application/json')).rejects.toThrow(
    'fetch failed',
  );

  expect(await reloadBooking(fixture.player, fixture.booking)).toMatchObject({
    status: 'confirmed',
  });
});
