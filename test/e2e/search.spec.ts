import {bookSlots, buildRange, createTurf} from '../support/serverActions';
import {pressButton} from './support/buttons';
import {
  applyFilters,
  filterByFridayTime,
  getLatitudeAt,
  getTurfCards,
} from './support/discovery';
import {expect, test} from './support/fixtures';

test('a date and time keep the turfs that are free then, at the price of that run', async ({
  openApp,
  server,
  owner,
  player,
  turf,
}) => {
  await bookSlots(server, player, turf, buildRange('20:00', '21:00'));
  await createTurf(owner, {name: 'Open Ground'});
  const page = await openApp({user: player, path: 'search'});

  await filterByFridayTime(page, '7:00 pm', '90 min');

  await expect(getTurfCards(page)).toHaveText([/Open Ground.*₹1,800 \/90 min/]);
});

test('a time that is taken everywhere offers the nearest free times', async ({
  openApp,
  server,
  player,
  turf,
}) => {
  await bookSlots(server, player, turf, buildRange('19:00', '20:00'));
  const page = await openApp({user: player, path: 'search'});
  await filterByFridayTime(page, '7:00 pm');
  await expect(page.getByText('Nothing is free then')).toBeVisible();

  await page.getByRole('button', {name: 'Fri 15 Jan, 8:00 pm'}).click();

  await expect(
    page.getByRole('button', {
      name: `8:00 pm Fri 15 Jan, free at ${turf.name}`,
    }),
  ).toBeVisible();
});

test('a facility filter keeps the turfs that have it', async ({
  openApp,
  owner,
  player,
}) => {
  await createTurf(owner, {name: 'Bare Ground', facilities: []});
  await createTurf(owner, {name: 'Club Ground', facilities: ['washroom']});
  const page = await openApp({user: player, path: 'search'});

  await applyFilters(page, sheet =>
    sheet.getByRole('checkbox', {name: 'Washroom'}).click(),
  );

  await expect(getTurfCards(page)).toHaveText([/Club Ground/]);
});

test('sorting by price puts a cheaper turf above a nearer one', async ({
  openApp,
  owner,
  player,
  turf,
}) => {
  await createTurf(owner, {
    name: 'Budget Ground',
    lat: getLatitudeAt(2),
    pricePerHourBySport: {football: 60_000},
  });
  const page = await openApp({user: player, path: 'search'});
  // A recycling list does not keep its rows in document order.
  const getCardTop = async (name: string) =>
    (await page.getByRole('link', {name}).boundingBox())?.y ?? NaN;

  await page.getByRole('button', {name: /^Sort and distance/}).click();
  await page.getByRole('radio', {name: 'Price'}).click();

  await expect
    .poll(
      async () =>
        (await getCardTop(turf.name)) - (await getCardTop('Budget Ground')),
    )
    .toBeGreaterThan(0);
});

test('a typed name finds a turf beyond the radius', async ({
  openApp,
  owner,
  player,
}) => {
  await createTurf(owner, {name: 'Corner Ground'});
  await createTurf(owner, {name: 'Outskirts Arena', lat: getLatitudeAt(20)});
  const page = await openApp({user: player, path: 'search'});

  await page.getByRole('searchbox').fill('outskirts');

  await expect(getTurfCards(page)).toHaveText([/Outskirts Arena/]);
});

test('a typed place offers to search there', async ({openApp, player}) => {
  const page = await openApp({user: player, path: 'search'});

  await page.getByRole('searchbox').fill('bombay');
  await page.getByRole('button', {name: 'Turfs near Mumbai'}).click();

  await expect(
    page.getByRole('button', {name: 'Playing near Mumbai'}),
  ).toBeVisible();
});

test('scrolling loads the results after the first page', async ({
  openApp,
  owner,
  player,
}) => {
  for (let index = 1; index <= 22; index++) {
    await createTurf(owner, {
      name: `Ground ${index}`,
      lat: getLatitudeAt(index / 10),
    });
  }
  const page = await openApp({user: player, path: 'search'});
  await getTurfCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await page.getByRole('link', {name: 'Ground 22'}).count()).toBe(1);
  }).toPass();
});

test('a map pin opens a summary that leads to the turf', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player, path: 'search'});
  await pressButton(page, 'Map');

  await page.getByRole('button', {name: `${turf.name}, ₹1,200`}).click();
  const summary = page.getByRole('dialog', {name: turf.name});
  await expect(summary).toContainText('1.0 km · Koramangala');
  await summary.getByRole('button', {name: 'View turf'}).click();

  await expect(page).toHaveURL(`turfs/${turf.id}`);
});

test("the map keeps the list's filters", async ({
  openApp,
  server,
  owner,
  player,
  turf,
}) => {
  await bookSlots(server, player, turf, buildRange('19:00', '20:00'));
  await createTurf(owner, {name: 'Open Ground', lat: getLatitudeAt(3)});
  const page = await openApp({user: player, path: 'search'});
  await filterByFridayTime(page, '7:00 pm', '90 min');

  await pressButton(page, 'Map');

  await expect(page.getByRole('button', {name: '₹'})).toHaveAccessibleName(
    'Open Ground, ₹1,800',
  );
});
