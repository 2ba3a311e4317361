import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {MINUTE_MS, parseIstDateTime} from '../../domain/rules/time';
import {FRIDAY} from '../support/clock';
import {
  bookSlots,
  buildRange,
  listInbox,
  startCheckout,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {createFakePushChannel} from './support/fakeAdapters';
import {setAirplaneMode} from './support/network';
import {renderApp} from './support/renderApp';
import {waitForStoredText} from './support/storedText';

const EVENING = buildRange('21:00', '22:00');
const MORNING = buildRange('06:00', '07:00');

/** The server runs its jobs, so that socket events reach the app. */
function setUpLiveVenue(clock = '12:00', date = '2027-01-14') {
  return setUpVenue({}, {isManual: false, now: parseIstDateTime(date, clock)});
}

function waitForFirstInbox() {
  return waitForStoredText('hasLoadedInbox');
}

async function setUpScheduledReminder() {
  const venue = await setUpLiveVenue('15:00', FRIDAY);
  const {server, player, turf} = venue;
  const booking = await bookSlots(server, player, turf, EVENING);
  const device = await renderApp(server, {user: player, path: 'profile'});
  await waitFor(() => expect(device.notifier.scheduled).toHaveLength(1));
  await waitForFirstInbox();
  return {...venue, booking, device};
}

describe('new notifications', () => {
  test('a new phone shows those that arrive after sign-in, and no earlier ones', async () => {
    const {server, player, turf} = await setUpLiveVenue();
    await bookSlots(server, player, turf, MORNING);
    const {notifier} = await renderApp(server, {user: player, path: 'profile'});
    await waitForFirstInbox();

    const booking = await bookSlots(server, player, turf, EVENING);

    await waitFor(() =>
      expect(notifier.shown).toMatchObject([
        {title: 'Booking confirmed', path: `/bookings/${booking.id}`},
      ]),
    );
  });

  test('one that also arrives by push after a restart is shown once', async () => {
    const {server, player, turf} = await setUpLiveVenue();
    const pushChannel = createFakePushChannel('token');
    const device = await renderApp(server, {
      user: player,
      path: 'profile',
      adapters: {pushChannel},
    });
    await waitForFirstInbox();
    const firstBooking = await bookSlots(server, player, turf, MORNING);
    await waitFor(() => expect(device.notifier.shown).toHaveLength(1));

    device.restartApp('profile');
    await screen.findByText(player.name);
    pushChannel.deliverMessage((await listInbox(player))[0]);
    const secondBooking = await bookSlots(server, player, turf, EVENING);

    await waitFor(() =>
      expect(device.notifier.shown).toMatchObject([
        {path: `/bookings/${firstBooking.id}`},
        {path: `/bookings/${secondBooking.id}`},
      ]),
    );
  });

  test('a toast replaces the device notification when permission is denied', async () => {
    const {server, player, turf} = await setUpLiveVenue();
    const {notifier} = await renderApp(server, {user: player, path: 'profile'});
    notifier.requestPermission.mockResolvedValue(false);
    await waitForFirstInbox();

    await bookSlots(server, player, turf, EVENING);

    expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
  });

  test('no toast covers the booking that it is about', async () => {
    const {server, player, turf} = await setUpLiveVenue();
    const {booking, orderId} = await startCheckout(player, turf, EVENING);
    await renderApp(server, {
      user: player,
      path: `checkout/${booking.id}`,
      adapters: {notifier: null},
    });
    await waitForFirstInbox();

    await server.gateway.payOrder(orderId);

    const [confirmation] = await listInbox(player);
    await waitForStoredText(confirmation.id);
    await screen.findByText(booking.code);
    expect(screen.queryByText(confirmation.body)).toBeNull();
  });

  test('with updates off, only the cancellation is shown', async () => {
    const {server, owner, player, turf} = await setUpLiveVenue();
    await player.patch('/me', {notifyPrefs: {updates: false}});
    const {notifier} = await renderApp(server, {user: player, path: 'profile'});
    await screen.findByText(player.name);
    await waitForFirstInbox();

    const booking = await bookSlots(server, player, turf, EVENING);
    await owner.post(`/bookings/${booking.id}/cancel`, {reason: 'Rain'});

    await waitFor(() =>
      expect(notifier.shown).toMatchObject([
        {title: expect.stringContaining('cancelled')},
      ]),
    );
  });

  test('the push token is sent to the server', async () => {
    const {server, player} = await setUpLiveVenue();
    const pushChannel = createFakePushChannel('phone-token');

    await renderApp(server, {
      user: player,
      path: 'profile',
      adapters: {pushChannel},
    });

    await waitFor(() =>
      expect(
        server.db.getNumber(
          'SELECT count(*) FROM sessions WHERE push_token = ?',
          'phone-token',
        ),
      ).toBe(1),
    );
  });

  test('permission is not requested before there is something to show', async () => {
    const {server, player} = await setUpLiveVenue();
    const {notifier} = await renderApp(server, {user: player, path: 'profile'});

    await waitForStoredText('upcoming');
    await waitForFirstInbox();

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });
});

describe('reminders', () => {
  test("are due two hours before the start by the server's clock", async () => {
    const {server, device} = await setUpScheduledReminder();

    const deviceDelayMs = device.notifier.scheduled[0]!.triggerAt - Date.now();
    const serverDelayMs =
      parseIstDateTime(FRIDAY, '19:00') - server.clock.now();

    expect(deviceDelayMs / MINUTE_MS).toBeCloseTo(serverDelayMs / MINUTE_MS, 0);
  });

  test('a booking made after its reminder time is confirmed without a reminder', async () => {
    const {server, player, turf} = await setUpLiveVenue('19:15', FRIDAY);
    const booking = await bookSlots(
      server,
      player,
      turf,
      buildRange('20:00', '21:00'),
    );

    const device = await renderApp(server, {
      user: player,
      path: `confirmation/${booking.id}`,
    });

    await waitForStoredText(booking.code);
    await waitForStoredText(player.phone);
    expect(await screen.findByText(booking.code)).toBeOnTheScreen();
    expect(device.notifier.scheduled).toEqual([]);
    expect(device.crashReporter.reportError).not.toHaveBeenCalled();
  });

  test("an owner's cancellation removes the reminder at the next sync", async () => {
    const {owner, booking, device} = await setUpScheduledReminder();
    setAirplaneMode(true);
    await owner.post(`/bookings/${booking.id}/cancel`, {reason: 'Rain'});

    setAirplaneMode(false);

    await waitFor(() => expect(device.notifier.scheduled).toEqual([]));
  });

  test('turning reminders off removes them', async () => {
    const {device} = await setUpScheduledReminder();

    fireEvent.press(screen.getByRole('switch', {name: 'Game reminders'}));

    await waitFor(() => expect(device.notifier.scheduled).toEqual([]));
  });

  test("the server's reminder is not shown in addition to the phone's own", async () => {
    const {server, player, device} = await setUpScheduledReminder();

    server.clock.set(parseIstDateTime(FRIDAY, '19:00'));
    await server.runJobs();

    const [reminder] = await listInbox(player);
    await waitForStoredText(reminder.id);
    expect(reminder.type).toBe('reminder');
    expect(device.notifier.shown).toEqual([]);
  });

  test('pressing one opens its booking', async () => {
    const {booking, device} = await setUpScheduledReminder();

    act(() =>
      device.notifier.pressNotification(device.notifier.scheduled[0]!.path),
    );

    expect(await screen.findByText(booking.code)).toBeOnTheScreen();
  });
});
