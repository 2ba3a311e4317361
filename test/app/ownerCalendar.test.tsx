import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {FRIDAY} from '../support/clock';
import {getCalendar} from '../support/ownerActions';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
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
