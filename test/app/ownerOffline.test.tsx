import {fireEvent, screen} from '@testing-library/react-native';
import {addDays, toIstDate} from '../../domain/rules/time';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {setAirplaneMode} from './support/network';
import {renderApp} from './support/renderApp';
import {waitForStoredText} from './support/storedText';

/** Opens only the dashboard, then cuts the network. */
async function setUpOfflineOwner(daysAhead: number) {
  const {server, owner, player, turf} = await setUpVenue();
  const date = addDays(toIstDate(server.clock.now()), daysAhead);
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00', date),
  );
  const device = await renderApp(server, {user: owner, role: 'owner'});
  await waitForStoredText(booking.code);
  await waitForStoredText('openingHours');
  setAirplaneMode(true);
  return {device, booking, date};
}

test("after an offline start, the dashboard opens today's booking", async () => {
  const {device, booking} = await setUpOfflineOwner(0);

  device.restartApp();
  fireEvent.press(await screen.findByText('Test Player'));

  expect(await screen.findByText(booking.code)).toBeOnTheScreen();
});

test("after an offline start, tomorrow's calendar shows its bookings and their age", async () => {
  const {device, date} = await setUpOfflineOwner(1);

  device.restartApp(`owner/calendar?date=${date}`);

  expect(
    await screen.findByLabelText(/^Test Player, Paid online/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});
