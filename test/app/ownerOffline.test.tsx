import {fireEvent, screen} from '@testing-library/react-native';
import {addDays, toIstDate} from '../../domain/rules/time';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {setAirplaneMode} from './support/network';
import {renderApp} from './support/renderApp';
import {waitUntilStored} from './support/storedText';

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
  const phone = await renderApp(server, {user: owner, role: 'owner'});
  await waitUntilStored(booking.code);
  await waitUntilStored('openingHours');
  setAirplaneMode(true);
  return {phone, booking, date};
}

test("after an offline start, the dashboard opens today's booking", async () => {
  const {phone, booking} = await setUpOfflineOwner(0);

  phone.restartApp();
  fireEvent.press(await screen.findByText('Test Player'));

  expect(await screen.findByText(booking.code)).toBeOnTheScreen();
});

test("after an offline start, tomorrow's calendar shows its bookings and their age", async () => {
  const {phone, date} = await setUpOfflineOwner(1);

  phone.restartApp(`owner/calendar?date=${date}`);

  expect(
    await screen.findByLabelText(/^Test Player, Paid online/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});
