import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {FRIDAY, SATURDAY} from '../support/clock';
import {TWO_PITCHES, bookAtCounter, getCalendar} from '../support/ownerActions';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {pressButton} from './support/pressButton';
import {renderApp} from './support/renderApp';

test('an owner adds a counter booking that crosses midnight', async () => {
  const {server, owner, turf} = await setUpVenue();
  await renderApp(server, {
    user: owner,
    role: 'owner',
    path: `owner/calendar?date=${FRIDAY}`,
  });

  fireEvent.press(await screen.findByLabelText(/^11:30 pm – 12:00 am/));
  fireEvent.press(screen.getByLabelText(/^12:30 – 1:00 am/));
  fireEvent.press(screen.getByLabelText('Add booking'));
  fireEvent.changeText(screen.getByLabelText('Customer name'), 'Imran');
  fireEvent.press(screen.getByLabelText('Save booking'));

  expect(await screen.findByText('Booked for Imran')).toBeOnTheScreen();
  expect((await getCalendar(owner, turf)).blocks).toMatchObject([
    {...buildRange('23:30', '01:00'), counter: {amount: 180_000}},
  ]);
});

describe('a counter booking', () => {
  async function openCounterBooking() {
    const {server, owner, player, turf} = await setUpVenue(TWO_PITCHES);
    const morning = buildRange('09:00', '10:00');
    await bookSlots(server, player, turf, {...morning, pitchId: 'south'});
    await bookAtCounter(owner, turf, {...morning, amount: 100_000});
    const path = `owner/calendar?date=${FRIDAY}`;
    await renderApp(server, {user: owner, role: 'owner', path});
    await pressButton(/^Imran/);
    return {owner, turf};
  }

  test('moves to after midnight of the same night and keeps its discount', async () => {
    const {owner, turf} = await openCounterBooking();

    await pressButton('Move');
    await pressButton(/^Start time/);
    fireEvent.press(await screen.findByLabelText('12:30 am'));
    await pressButton('Move booking');

    await screen.findByText(/^Moved to/);
    expect((await getCalendar(owner, turf)).blocks).toMatchObject([
      {...buildRange('00:30', '01:30', SATURDAY), counter: {amount: 100_000}},
    ]);
  });

  test("cannot move onto a player's time, and the free times are listed", async () => {
    await openCounterBooking();

    await pressButton('Move');
    fireEvent.press(await screen.findByLabelText('South'));

    expect(
      await screen.findByText(/5:00 – 9:00 am, 10:00 am – 2:00 am/),
    ).toBeOnTheScreen();
  });

  test('asks before an edit is discarded', async () => {
    await openCounterBooking();

    await pressButton('Edit');
    fireEvent.changeText(await screen.findByLabelText('Price'), '900');
    await screen.findByDisplayValue('900');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test("Call opens the dialler with the player's number", async () => {
  const {server, owner, player, turf} = await setUpVenue();
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00'),
  );
  await renderApp(server, {
    user: owner,
    role: 'owner',
    path: `owner/bookings/${booking.id}`,
  });

  fireEvent.press(await screen.findByLabelText('Call Test Player'));

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${player.phone}`),
  );
});
