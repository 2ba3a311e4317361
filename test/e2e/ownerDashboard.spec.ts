import {SATURDAY, toIstInstant} from '../support/clock';
import {bookAtCounter} from '../support/ownerActions';
import {bookSlots, buildRange} from '../support/serverActions';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {test} from './support/ownerCalendar';

const TODAY = '2027-01-08';

test('a new booking appears on the dashboard and opens from its notification', async ({
  openApp,
  server,
  owner,
  player,
  turf,
}) => {
  const page = await openApp({user: owner, role: 'owner', path: 'owner'});
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await bookSlots(server, player, turf, buildRange('19:00', '20:30', TODAY));
  await expect(page.getByText('1 booking · ₹1,800')).toBeVisible();

  await pressButton(page, 'Notifications, 1 unread');
  await page
    .getByRole('main')
    .getByRole('button', {name: /New booking/})
    .click();
  await expect(getButton(page, 'Call Test Player')).toBeVisible();
});

test("collecting yesterday's balance adds it to that day's takings", async ({
  openApp,
  server,
  owner,
  turf,
}) => {
  await bookAtCounter(owner, turf, buildRange('19:00', '20:00'));
  server.clock.set(toIstInstant(SATURDAY, '10:00'));
  const page = await openApp({user: owner, role: 'owner', path: 'owner'});
  await pressButton(page, /₹1,200 to collect/);
  await pressButton(page, /Imran/);
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');

  await expect(
    page.getByRole('main').getByText('Nothing to collect'),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {
      name: 'Fri 15 Jan: ₹0 online, ₹1,200 at the counter',
    }),
  ).toBeVisible();
});
