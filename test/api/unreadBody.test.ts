import {setUpBooking} from '../support/bookingFixture';
import {reloadBooking} from '../support/serverActions';

const RELEASE_BODY = '{"onlyIfHeld":true}';

type BookingFixture = Awaited<ReturnType<typeof setUpBooking>>;

/** Without its body, this request would cancel the confirmed booking. */
async function releaseIfHeld(
  {server, player, booking}: BookingFixture,
  contentType: string,
  body: RequestInit['body'] = RELEASE_BODY,
) {
  return fetch(`${server.url}/bookings/${booking.id}/cancel`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await player.getAccessToken()}`,
      'Content-Type': contentType,
    },
    body,
    duplex: 'half',
  });
}

test('a body of another content type is rejected instead of ignored', async () => {
  const response = await releaseIfHeld(await setUpBooking(), 'text/plain');

  expect(response.status).toBe(400);
});

test('a chunked body of another content type is rejected too', async () => {
  const chunks = new Blob([RELEASE_BODY]).stream();

  const response = await releaseIfHeld(
    await setUpBooking(),
    'text/plain',
    chunks,
  );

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
