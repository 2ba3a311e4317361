import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
} from '../support/serverActions';
import {getLatitudeAt, getNearbyCards} from './support/discovery';
import {expect, test} from './support/fixtures';

const TWO_SPORT_TURF = {
  name: 'Two Sports',
  sports: ['football', 'futsal'],
  pricePerHourBySport: {football: 90_000, futsal: 150_000},
};

test('with location denied, Near you sorts by distance from the centre of the chosen city', async ({
  openApp,
  owner,
  player,
}) => {
  const [{lat, lng}] = (await player.get('/places?q=Pune')).body.items;
  for (const [name, latOffset] of [
    ['Middle Turf', 0.018],
    ['Far Turf', 0.036],
    ['Central Turf', 0.0045],
  ] as const) {
    await createTurf(owner, {name, city: 'Pune', lat: lat + latOffset, lng});
  }
  const page = await openApp({user: player, permissions: []});
  const picker = page.getByRole('dialog', {name: 'Where do you play?'});
  await expect(picker).toContainText('Location is off');

  await picker.getByRole('button', {name: 'Pune'}).click();

  await expect(getNearbyCards(page)).toHaveText([
    /Central Turf.*0\.5 km/,
    /Middle Turf.*2\.0 km/,
    /Far Turf.*4\.0 km/,
  ]);
});

test('a typed place is still chosen after a reload', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player, permissions: []});
  await page.getByRole('searchbox', {name: 'City or area'}).fill('koramangla');
  await page.getByRole('button', {name: 'Koramangala'}).click();
  await expect(getNearbyCards(page)).toContainText([turf.name]);

  await page.reload();

  await expect(
    page.getByRole('button', {name: 'Playing near Koramangala'}),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a location timeout opens the place picker, whose Retry finds the position', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player});
  await page.addInitScript(`
    navigator.geolocation.getCurrentPosition = (onSuccess, onError) => {
      delete navigator.geolocation.getCurrentPosition;
      onError({code: GeolocationPositionError.TIMEOUT});
    };
  `);
  await page.reload();
  const picker = page.getByRole('dialog', {name: 'Where do you play?'});
  await expect(picker).toContainText('took too long');
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await picker.getByRole('button', {name: 'Retry'}).click();

  await expect(picker).toBeHidden();
  await expect(getNearbyCards(page)).toContainText([turf.name]);
});

test('No turfs nearby widens the radius from 5 to 15 to 50 km', async ({
  openApp,
  owner,
  player,
}) => {
  await createTurf(owner, {name: 'Outskirts Arena', lat: getLatitudeAt(29)});
  const page = await openApp({user: player});
  await expect(page.getByText('No turfs nearby')).toBeVisible();
  await expect(page.getByText('within 5 km')).toBeVisible();

  await page.getByRole('button', {name: 'Widen to 15 km'}).click();
  await page.getByRole('button', {name: 'Widen to 50 km'}).click();

  await expect(getNearbyCards(page)).toHaveText([/Outskirts Arena.*30 km/]);
});

test('a sport chip keeps the turfs that offer the sport, at its price', async ({
  openApp,
  owner,
  player,
}) => {
  await createTurf(owner, {name: 'Football Only'});
  await createTurf(owner, TWO_SPORT_TURF);
  const page = await openApp({user: player});

  await page.getByRole('radio', {name: 'Futsal'}).click();

  await expect(getNearbyCards(page)).toHaveText([/Two Sports.*₹1,500/]);
});

test('a card whose sports differ in price shows the lowest as a starting price', async ({
  openApp,
  owner,
  player,
}) => {
  await createTurf(owner, TWO_SPORT_TURF);

  const page = await openApp({user: player});

  await expect(getNearbyCards(page)).toContainText(['from ₹900']);
});

test('a free time on a card opens the turf with that run preselected', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player});

  await page.getByRole('button', {name: '9:30 am Today'}).click();

  await page.waitForURL(`**/turfs/${turf.id}?*`);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    sport: 'football',
    date: '2027-01-08',
    ...buildRange('09:30', '10:30', '2027-01-08'),
  });
});

test('the next game opens its booking', async ({
  openApp,
  server,
  player,
  turf,
}) => {
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:30'),
  );
  const page = await openApp({user: player});

  await page
    .getByRole('button', {name: /Next game.*Fri 15 Jan, 7:00 – 8:30\spm/})
    .click();

  await expect(page).toHaveURL(`bookings/${booking.id}`);
});

test('an unpaid hold replaces the next game and opens Checkout', async ({
  openApp,
  server,
  player,
  turf,
}) => {
  await bookSlots(server, player, turf, buildRange('17:00', '18:00'));
  const hold = await requestHold(player, turf, buildRange('19:00', '20:00'));
  const page = await openApp({user: player});

  await page.getByRole('button', {name: /^Pay by/}).click();

  await expect(page).toHaveURL(`checkout/${hold.body.id}`);
});
