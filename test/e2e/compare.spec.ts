import {createTurf} from '../support/serverActions';
import {getLatitudeAt} from './support/discovery';
import {expect, test} from './support/fixtures';

test('two turfs picked in Search are compared side by side', async ({
  openApp,
  owner,
  player,
  turf,
}) => {
  await createTurf(owner, {
    name: 'Budget Ground',
    lat: getLatitudeAt(2),
    facilities: ['washroom'],
    pricePerHourBySport: {football: 60_000},
    pitches: [{name: 'Main', size: '7-a-side'}],
    cancelWindowHours: 6,
  });
  const page = await openApp({user: player, path: 'search'});
  const getCells = (name: string) =>
    page.getByRole('group', {name}).getByRole('listitem');

  await page.getByRole('checkbox', {name: `Compare ${turf.name}`}).click();
  await page.getByRole('checkbox', {name: 'Compare Budget Ground'}).click();
  await page.getByRole('button', {name: 'Compare 2 turfs'}).click();

  await expect(getCells('Football, per hour')).toHaveText(['₹1,200', '₹600']);
  await expect(getCells('Distance')).toHaveText(['1.0 km', '3.0 km']);
  await expect(getCells('Washroom')).toHaveText(['No', 'Yes']);
  await expect(getCells('Pitches')).toHaveText(['1 pitch', '1 pitch 7-a-side']);
  await expect(getCells('Free cancellation')).toHaveText([
    '24 hours before',
    '6 hours before',
  ]);
  await expect(page.getByRole('button', {name: '9:30 am Today'})).toHaveCount(
    2,
  );
});

test('a fourth turf cannot be picked', async ({openApp, owner, player}) => {
  const names = ['Ground A', 'Ground B', 'Ground C', 'Ground D'];
  for (const name of names) {
    await createTurf(owner, {name});
  }
  const page = await openApp({user: player, path: 'search'});

  for (const name of names) {
    await page.getByRole('checkbox', {name: `Compare ${name}`}).click();
  }

  await expect(page.getByRole('alert')).toHaveText(
    'You can compare up to 3 turfs',
  );
  await expect(
    page.getByRole('button', {name: 'Compare 3 turfs'}),
  ).toBeVisible();
});

test('a comparison link with only one listed turf has nothing to compare', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({
    user: player,
    path: `compare?turfIds=${turf.id},removed`,
  });

  await expect(page.getByText('Nothing to compare')).toBeVisible();
});
