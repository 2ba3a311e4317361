import {getBody} from '../support/apiClient';
import {SATURDAY, toIstInstant} from '../support/clock';
import {uploadPhoto} from '../support/photoActions';
import type {TestServer} from '../support/server';
import {
  bookSlots,
  buildRange,
  signInUser,
  type TestUser,
} from '../support/serverActions';
import {editTurf} from '../support/turfActions';
import {getSlot} from './support/booking';
import {getButton, pressButton} from './support/buttons';
import {getNearbyCards} from './support/discovery';
import {expect, test} from './support/fixtures';

async function createCompletedBooking(
  server: TestServer,
  player: TestUser,
  turf: {id: string},
) {
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00'),
  );
  server.clock.set(toIstInstant(SATURDAY, '09:00'));
  return booking;
}

async function postReview(
  server: TestServer,
  player: TestUser,
  turf: {id: string},
) {
  const {id: bookingId} = await createCompletedBooking(server, player, turf);
  return getBody(
    player.post('/reviews', {bookingId, stars: 4, text: 'Even bounce'}),
  );
}

test("a turf opens with its card's details before its own request is answered", async ({
  server,
  openApp,
  player,
  turf,
}) => {
  server.frontRouter.get(`/turfs/${turf.id}`, () => {});
  const page = await openApp({user: player});

  await getNearbyCards(page).first().getByText(turf.name).click();

  await expect(
    page.getByText('1.0 km · 80 Feet Road, Koramangala, Bengaluru'),
  ).toBeVisible();
  await expect(page.getByText('Floodlights')).toBeVisible();
  await expect(getButton(page, 'Directions')).toBeVisible();
});

test("a turf's slots are requested before its own request is answered", async ({
  server,
  openApp,
  player,
  turf,
}) => {
  server.frontRouter.get(`/turfs/${turf.id}`, () => {});
  const page = await openApp({user: player});
  const slotsResponse = page.waitForResponse(`**/turfs/${turf.id}/slots?*`);

  await getNearbyCards(page).first().getByText(turf.name).click();

  expect((await slotsResponse).status()).toBe(200);
});

test('a photo that fails to load leaves no broken image', async ({
  openApp,
  owner,
  player,
  turf,
}) => {
  await getBody(uploadPhoto(owner, turf));
  const page = await openApp({user: player, path: `turfs/${turf.id}`});
  await expect(page.getByRole('img', {name: /photo 1 of 1/})).toBeVisible();
  await page.route('**/photos/*', route => route.abort());

  await page.reload();

  await expect(getButton(page, 'Directions')).toBeVisible();
  await expect(page.locator('img[src*="/photos/"]')).toHaveCount(0);
});

test('a turf that was unpublished after its card loaded says that it is not listed', async ({
  openApp,
  owner,
  player,
  turf,
}) => {
  const page = await openApp({user: player});
  const card = getNearbyCards(page).first().getByText(turf.name);
  await card.waitFor();
  await getBody(editTurf(owner, turf, {status: 'draft'}));

  await card.click();

  await expect(page.getByText('This turf isn’t listed')).toBeVisible();
});

test('a review can be reported with a reason', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  await postReview(server, await signInUser(server), turf);
  const page = await openApp({user: player, path: `turfs/${turf.id}`});
  await pressButton(page, 'See all reviews');
  await expect(page.getByRole('img', {name: '1 review rated 4'})).toBeVisible();

  await pressButton(page, 'Report review');
  await page.getByRole('radio', {name: 'Spam'}).click();
  await pressButton(page, 'Send report');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(server.db.all('SELECT reason FROM review_reports')).toEqual([
    {reason: 'Spam'},
  ]);
});

test("the player's own review opens for editing", async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const review = await postReview(server, player, turf);
  const page = await openApp({user: player, path: `turfs/${turf.id}/reviews`});

  await pressButton(page, 'Edit your review');

  await expect(page).toHaveURL(`./bookings/${review.bookingId}/review`);
});

test('without reviews, a player who has played there is asked to rate', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const booking = await createCompletedBooking(server, player, turf);
  const page = await openApp({user: player, path: `turfs/${turf.id}/reviews`});

  await pressButton(page, 'Rate your game');

  await expect(page).toHaveURL(`./bookings/${booking.id}/review`);
});

test('without reviews, any other player is led to the slots', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player, path: `turfs/${turf.id}`});

  await pressButton(page, 'Play here first');

  await expect(getSlot(page, '10:00 am', 'Fri 8 Jan')).toBeInViewport();
});
