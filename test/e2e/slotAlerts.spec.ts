import {getBody} from '../support/apiClient';
import {buildRange} from '../support/serverActions';
import {blockSlots} from '../support/turfActions';
import {getSlot} from './support/booking';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({owner, player, turf}) => {
  const range = buildRange('19:00', '20:00');
  await blockSlots(owner, turf, range);
  await getBody(
    player.post('/slot-alerts', {turfId: turf.id, sport: 'football', ...range}),
  );
});

test("an alert opens its turf's grid on that day", async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player, path: 'bookings'});
  await pressButton(page, 'Slot alerts');

  await page.getByRole('button', {name: /^Greenfield Arena/}).click();

  await expect(getSlot(page, '7:00 pm')).toHaveAccessibleName(/Booked/);
});

test('deleting the last alert shows the empty state', async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player, path: 'alerts'});

  await page.getByRole('button', {name: 'Delete alert'}).click();

  await expect(page.getByText('No slot alerts')).toBeVisible();
  expect((await getBody(player.get('/slot-alerts'))).items).toEqual([]);
});
