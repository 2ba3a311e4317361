import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DAY_MS, MINUTE_MS, toIstDate} from '../../domain/rules/time';
import {queryClient} from '../../src/services/cache/queryClient';
import {queryKeys} from '../../src/services/cache/queryKeys';
import {getServerNow, serverClockStore} from '../../src/store/serverClock';
import {selectRole} from '../../src/store/sessionStore';
import {
  bookSlots,
  buildRange,
  signInUser,
  startCheckout,
} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';
import {setAirplaneMode} from './support/network';
import {renderApp} from './support/renderApp';
import {signIn, signOut} from './support/signInSteps';
import {readStoredText, waitForStoredText} from './support/storedText';

const readDeviceClock = Date.now;

afterEach(() => {
  Date.now = readDeviceClock;
});

function shiftDeviceClock(durationMs: number) {
  Date.now = () => readDeviceClock() + durationMs;
}

async function setUpCachedBooking() {
  const {server, player, turf} = await setUpVenue();
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00'),
  );
  const device = await renderApp(server, {user: player, path: 'profile'});
  await waitForStoredText(booking.code);
  await waitFor(() => expect(device.notifier.scheduled).toHaveLength(1));
  return {server, player, booking, device};
}

describe('offline start', () => {
  test('shows the bookings three days after a failed refetch', async () => {
    const {server, player, booking, device} = await setUpCachedBooking();
    server.frontRouter.get('/bookings', (_request, response) =>
      response.sendStatus(500),
    );
    await queryClient.refetchQueries({queryKey: queryKeys.bookings});
    // The new name marks a write of the cache that follows the failure.
    await player.patch('/me', {name: 'Renamed Player'});
    await queryClient.refetchQueries({queryKey: queryKeys.me});
    await waitForStoredText('Renamed Player');

    shiftDeviceClock(3 * DAY_MS);
    setAirplaneMode(true);
    device.restartApp('bookings');

    expect(
      await screen.findByText(booking.code, {exact: false}),
    ).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('opens a booking that is cached only in a list', async () => {
    const {booking, device} = await setUpCachedBooking();

    setAirplaneMode(true);
    device.restartApp(`bookings/${booking.id}`);

    expect(await screen.findByText(booking.code)).toBeOnTheScreen();
  });

  test('keeps a confirmation that arrived just before the network failed', async () => {
    const {server, player, turf} = await setUpVenue();
    const {booking, orderId} = await startCheckout(
      player,
      turf,
      buildRange('19:00', '20:00'),
    );
    const device = await renderApp(server, {
      user: player,
      path: `checkout/${booking.id}`,
    });
    await waitForStoredText(booking.code);
    server.frontRouter.get('/bookings', (_request, response) =>
      response.destroy(),
    );
    await server.gateway.payOrder(orderId);
    await waitForStoredText('"status":"confirmed"');

    setAirplaneMode(true);
    device.restartApp(`bookings/${booking.id}`);

    expect(await screen.findByText(booking.code)).toBeOnTheScreen();
  });

  test('keeps a role that is newer than the cached account', async () => {
    const {device} = await setUpCachedBooking();
    setAirplaneMode(true);
    await selectRole('owner');

    device.restartApp('owner/profile');

    expect(
      await screen.findByRole('radio', {name: 'Turf owner'}),
    ).toBeChecked();
  });

  test('corrects a wrong device clock with the stored offset', async () => {
    shiftDeviceClock(-40 * DAY_MS);
    const {server, device} = await setUpCachedBooking();
    setAirplaneMode(true);
    // A killed app loses the offset in memory but not the stored one.
    serverClockStore.getState().offsetMs = 0;

    device.restartApp('profile');

    await screen.findByText('Offline');
    expect(toIstDate(getServerNow())).toBe(toIstDate(server.clock.now()));
  });
});

describe('sign-out', () => {
  test('leaves no user data on the device, even offline', async () => {
    const {player, booking, device} = await setUpCachedBooking();
    setAirplaneMode(true);

    await signOut();

    expect(await device.secrets.readSecret()).toBeNull();
    expect(await readStoredText()).not.toMatch(
      new RegExp([player.id, player.name, booking.code].join('|')),
    );
    await waitFor(() => expect(device.notifier.scheduled).toEqual([]));
  });

  describe('ends the session on the server', () => {
    async function setUpSession() {
      const {server, device} = await setUpCachedBooking();
      const {refreshToken} = JSON.parse((await device.secrets.readSecret())!);
      const expectSessionToEnd = () =>
        waitFor(async () =>
          expect(
            await server.anonymous.post('/auth/refresh', {refreshToken}),
          ).toMatchObject({status: 401}),
        );
      return {device, expectSessionToEnd};
    }

    test('immediately while online', async () => {
      const {expectSessionToEnd} = await setUpSession();

      await signOut();

      await expectSessionToEnd();
    });

    test('when the network returns, even after a restart', async () => {
      const {device, expectSessionToEnd} = await setUpSession();
      setAirplaneMode(true);
      await signOut();
      device.restartApp();

      setAirplaneMode(false);

      await expectSessionToEnd();
    });
  });

  test("the next user sees none of the previous user's bookings or reminders offline", async () => {
    const {server, booking, device} = await setUpCachedBooking();
    const nextPlayer = await signInUser(server, {name: 'Next Player'});
    server.clock.advance(MINUTE_MS);
    await signOut();
    device.restartApp();
    await signIn(server, nextPlayer.phone);
    await waitForStoredText(nextPlayer.name);

    setAirplaneMode(true);
    device.restartApp('bookings');

    await screen.findByText('Offline');
    expect(screen.queryByText(booking.code, {exact: false})).toBeNull();
    expect(await readStoredText()).not.toContain(booking.code);
    expect(device.notifier).toMatchObject({scheduled: [], shown: []});
  });

  test('the next sign-in opens Home', async () => {
    const {server, player} = await setUpCachedBooking();
    server.clock.advance(MINUTE_MS);
    await signOut();

    await signIn(server, player.phone);

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });
});

describe('crash reports', () => {
  test('carry the user id only while signed in', async () => {
    const {player, device} = await setUpCachedBooking();
    expect(device.crashReporter.setUserId).toHaveBeenLastCalledWith(player.id);

    await signOut();

    await waitFor(() =>
      expect(device.crashReporter.setUserId).toHaveBeenLastCalledWith(null),
    );
  });

  test('a render error is reported, and its screen recovers', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const server = await setUpServer();
    const player = await signInUser(server);
    const {body: user} = await player.get('/me');
    let isResponseMalformed = true;
    server.frontRouter.get('/me', (_request, response, next) =>
      isResponseMalformed ? response.json({...user, name: null}) : next(),
    );
    const device = await renderApp(server, {user: player, path: 'profile'});
    const recoverButton = await screen.findByRole('button', {
      name: 'Try again',
    });

    isResponseMalformed = false;
    fireEvent.press(recoverButton);

    expect(await screen.findByText(player.name)).toBeOnTheScreen();
    expect(device.crashReporter.reportError).toHaveBeenCalledWith(
      expect.any(TypeError),
    );
    consoleError.mockRestore();
  });
});
