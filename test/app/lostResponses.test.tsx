import {fireEvent, screen} from '@testing-library/react-native';
import {FRIDAY} from '../support/clock';
import {bookAtCounter} from '../support/ownerActions';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {dropNextResponse} from './support/network';
import {pressButton} from './support/pressButton';
import {renderApp} from './support/renderApp';

const EVENING = buildRange('19:00', '20:00');

async function selectCalendarSlot() {
  const {server, owner} = await setUpVenue();
  const path = `owner/calendar?date=${FRIDAY}`;
  await renderApp(server, {user: owner, role: 'owner', path});
  fireEvent.press(await screen.findByLabelText(/^9:00 – 9:30 am/));
}

async function retryAfterLostResponse(label: string, urlSuffix: string) {
  dropNextResponse(urlSuffix);
  await pressButton(label);
  await screen.findByText(/No connection/);
  await pressButton(label);
}

test('a retried block succeeds', async () => {
  await selectCalendarSlot();
  await pressButton('Block');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Repairs');

  await retryAfterLostResponse('Block time', '/blocks');

  expect(await screen.findByText('Time blocked')).toBeOnTheScreen();
});

test('a retried weekly booking does not conflict with its own weeks', async () => {
  await selectCalendarSlot();
  await pressButton('Add booking');
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Imran');
  fireEvent.press(screen.getByText('Repeat weekly'));

  await retryAfterLostResponse('Book 4 weeks', '/counter-bookings');

  expect(await screen.findByText('Booked 4 weeks for Imran')).toBeOnTheScreen();
});

test('a retried closure lists the customers to call', async () => {
  const {server, owner, turf} = await setUpVenue();
  await bookAtCounter(owner, turf, EVENING);
  const path = `owner/turfs/${turf.id}/closure?date=${FRIDAY}`;
  await renderApp(server, {user: owner, role: 'owner', path});
  await pressButton('Continue');

  await retryAfterLostResponse('Close this time', '/closures');

  expect(
    await screen.findByLabelText('Move Imran to another time'),
  ).toBeOnTheScreen();
});

test("a player's move is reported as done without a retry", async () => {
  const {server, player, turf} = await setUpVenue();
  const booking = await bookSlots(server, player, turf, EVENING);
  await renderApp(server, {user: player, path: `bookings/${booking.id}/move`});
  fireEvent.press(await screen.findByLabelText(/^Fri 15 Jan, 6:00 am/));
  await pressButton('Move');

  dropNextResponse('/move');
  await pressButton('Move booking');

  expect(await screen.findAllByText('Booking moved')).not.toEqual([]);
  expect(await screen.findByText(booking.code)).toBeOnTheScreen();
});
