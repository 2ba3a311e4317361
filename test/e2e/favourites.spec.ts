import {getTurfCards} from './support/discovery';
import {expect, test} from './support/fixtures';

const ADD_LABEL = 'Add Greenfield Arena to favourites';
const REMOVE_LABEL = 'Remove Greenfield Arena from favourites';

test('a favourite is listed until it is removed, which leaves the empty state', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player});
  const listSavedTurfs = async () =>
    (await player.get('/favourites')).body.items;

  await page.getByRole('button', {name: ADD_LABEL}).click();
  await page.getByRole('tab', {name: 'Favourites'}).click();
  await expect(getTurfCards(page)).toContainText([turf.name]);
  await expect.poll(listSavedTurfs).toHaveLength(1);

  await page.getByRole('button', {name: REMOVE_LABEL}).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Find a turf'})).toBeVisible();
  await expect.poll(listSavedTurfs).toHaveLength(0);
});

test('the favourite button updates before the server responds', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player});
  await page.route(`**/favourites/${turf.id}`, () => {});

  await page.getByRole('button', {name: ADD_LABEL}).click();

  await expect(page.getByRole('button', {name: REMOVE_LABEL})).toBeVisible();
});

test('a removal that fails offline is reverted and reported', async ({
  openApp,
  player,
  turf,
}) => {
  await player.put(`/favourites/${turf.id}`);
  const page = await openApp({user: player, path: 'favourites'});
  await expect(getTurfCards(page)).toContainText([turf.name]);
  await page.context().setOffline(true);

  await page.getByRole('button', {name: REMOVE_LABEL}).click();

  await expect(page.getByRole('alert')).toContainText(/offline|connection/i);
  await expect(page.getByRole('button', {name: REMOVE_LABEL})).toBeVisible();
});
