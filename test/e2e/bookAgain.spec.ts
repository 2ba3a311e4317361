import {getBody} from '../support/apiClient';
import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {payAtCheckout} from './support/booking';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {selectPastTab, test} from './support/organiser';

const NEXT_WEEK_RANGE = buildRange('19:00', '20:30', '2027-01-22');
const NEXT_WEEK_LABEL = 'Book Fri 22 Jan, 7:00 – 8:30 pm for ₹1,800';

test('a past game is booked for the same time next week and listed under Upcoming', async ({
  server,
  openApp,
  player,
  booking,
}) => {
  server.clock.set(booking.end);
  const page = await openApp({user: player, path: 'bookings'});
  await selectPastTab(page);

  await pressButton(page, 'Book again');
  await pressButton(page, NEXT_WEEK_LABEL);
  await payAtCheckout(page, '₹1,800');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: 'Confirmed'})).toContainText(
    'Fri 22 Jan, 7:00 – 8:30 pm',
  );
});

test('the nearest free times are offered when the same time is taken', async ({
  server,
  turf,
  openBooking,
}) => {
  await bookSlots(server, await signInUser(server), turf, NEXT_WEEK_RANGE);

  const page = await openBooking();

  await expect(
    page.getByText('Fri 22 Jan, 7:00 pm isn’t available'),
  ).toBeVisible();
  await expect(
    getButton(page, 'Book Fri 22 Jan, 5:30 – 7:00 pm for ₹1,800'),
  ).toBeVisible();
  await expect(
    getButton(page, 'Book Fri 22 Jan, 8:30 – 10:00 pm for ₹1,800'),
  ).toBeVisible();
});

test('a week that the player has already booked is skipped', async ({
  server,
  player,
  turf,
  openBooking,
}) => {
  await bookSlots(server, player, turf, NEXT_WEEK_RANGE);

  const page = await openBooking();

  await expect(
    getButton(page, 'Book Fri 29 Jan, 7:00 – 8:30 pm for ₹1,800'),
  ).toBeVisible();
});

test("the player's own hold on that time is resumed", async ({
  player,
  turf,
  openBooking,
}) => {
  const hold = await getBody(requestHold(player, turf, NEXT_WEEK_RANGE));
  const page = await openBooking();

  await pressButton(page, 'Resume');

  await expect(page).toHaveURL(`./checkout/${hold.id}`);
});

test('the same pitch is kept when another is cheaper', async ({
  server,
  openApp,
  owner,
  player,
}) => {
  const turf = await createTurf(owner, {
    pitches: [{name: 'Fives'}, {name: 'Sevens'}],
  });
  const [cheaperPitch, pitch] = turf.pitches;
  await getBody(
    owner.patch(`/owner/turfs/${turf.id}`, {
      priceBands: [
        {
          sport: 'football',
          weekdays: [5],
          from: '05:00',
          to: '23:00',
          pricePerHour: 60_000,
          pitchId: cheaperPitch.id,
        },
      ],
    }),
  );
  const booking = await bookSlots(server, player, turf, {
    ...buildRange('19:00', '20:30'),
    pitchId: pitch.id,
  });
  const page = await openApp({user: player, path: `bookings/${booking.id}`});

  await pressButton(page, NEXT_WEEK_LABEL);

  await expect(getButton(page, 'Pay ₹1,800')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Sevens');
});
