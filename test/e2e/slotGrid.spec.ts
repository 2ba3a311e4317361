import {getBody} from '../support/apiClient';
import {FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {
  bookSlots,
  buildDailyHours,
  buildRange,
  createTurf,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {buildTurfPath, getSlot, payAtCheckout} from './support/booking';
import {getButton, pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

const EVENING = buildRange('19:00', '20:00');

test('of two players who book one slot at the same moment, one gets Checkout and the other "Slot just taken"', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const path = buildTurfPath(turf, EVENING);
  const pages = [
    await openApp({user: player, path}),
    await openApp({user: await signInUser(server), path}),
  ];
  const delayedRequests: (() => void)[] = [];
  server.frontRouter.post('/bookings', (_request, _response, next) => {
    if (delayedRequests.push(next) === pages.length) {
      delayedRequests.forEach(resume => resume());
    }
  });

  const statuses = await Promise.all(
    pages.map(async page => {
      const response = page.waitForResponse(`${server.url}/bookings`);
      await pressButton(page, 'Book');
      return (await response).status();
    }),
  );

  expect([...statuses].sort()).toEqual([201, 409]);
  const acceptedPage = pages[statuses.indexOf(201)]!;
  const rejectedPage = pages[statuses.indexOf(409)]!;
  await expect(rejectedPage.getByRole('alert')).toHaveText('Slot just taken');
  await expect(getSlot(rejectedPage, '7:00 pm')).toContainText('Held');
  await expect(getButton(acceptedPage, 'Pay ₹1,200')).toBeVisible();
});

test("one player's hold appears on another's grid and ends that selection, without a refresh", async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const path = buildTurfPath(turf, EVENING);
  const holderPage = await openApp({user: player, path});
  const watcherPage = await openApp({user: await signInUser(server), path});
  await expect(getSlot(watcherPage, '7:00 pm')).toBeChecked();

  await pressButton(holderPage, 'Book');

  await expect(getSlot(watcherPage, '7:00 pm')).toContainText('Held');
  await expect(
    watcherPage.getByText('7:00 – 8:00 pm is no longer free'),
  ).toBeVisible();
  await expect(getButton(watcherPage, 'Book')).toBeDisabled();
});

test('a player who set an alert books the slot after its player cancels', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const otherPlayer = await signInUser(server);
  const booking = await bookSlots(server, otherPlayer, turf, EVENING);
  const page = await openApp({user: player, path: buildTurfPath(turf)});
  await getSlot(page, '7:00 pm').click();
  await pressButton(page, 'Set alert');
  await expect(page.getByRole('dialog')).toBeHidden();

  const otherPage = await openApp({
    user: otherPlayer,
    path: `bookings/${booking.id}`,
  });
  await otherPage.getByRole('button', {name: 'Cancel booking'}).click();
  await pressButton(otherPage, 'Cancel and refund');

  await pressButton(page, 'Back');
  await page.getByRole('button', {name: /^Notifications/}).click();
  await page
    .getByRole('main')
    .getByRole('button', {name: /7:00 – 8:00\spm/})
    .click();
  await pressButton(page, 'Book');
  await payAtCheckout(page, '₹1,200');
  await expect(page.getByText('You’re booked')).toBeVisible();
});

test('Retry after a lost response opens the first hold instead of making another', async ({
  server,
  openApp,
  owner,
  player,
}) => {
  const turf = await createTurf(owner, {
    pitches: [{name: 'North'}, {name: 'South'}],
  });
  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, EVENING),
  });
  await page.route(
    `${server.url}/bookings`,
    async route => {
      await route.fetch();
      await route.fulfill({status: 504});
    },
    {times: 1},
  );
  await pressButton(page, 'Book');

  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Pay ₹1,200')).toBeVisible();
  expect((await getBody(player.get('/bookings'))).items).toHaveLength(1);
});

test("the player's own hold can be resumed", async ({
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(requestHold(player, turf, EVENING));
  const page = await openApp({user: player, path: buildTurfPath(turf)});
  await expect(getSlot(page, '7:00 pm')).toContainText('Yours');

  await pressButton(page, 'Resume');

  await expect(page).toHaveURL(`./checkout/${hold.id}`);
});

test('the chosen pitch is held at its own price', async ({
  openApp,
  owner,
  player,
}) => {
  const turf = await createTurf(owner, {
    pitches: [{name: 'North'}, {name: 'South'}],
  });
  const band = {
    sport: 'football',
    weekdays: [5],
    from: '18:00',
    to: '22:00',
    pricePerHour: 200_000,
    pitchId: turf.pitches[1].id,
  };
  await getBody(owner.patch(`/owner/turfs/${turf.id}`, {priceBands: [band]}));
  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, EVENING),
  });

  await page.getByRole('radio', {name: 'South · ₹2,000'}).click();
  await pressButton(page, 'Book');

  await expect(getButton(page, 'Pay ₹2,000')).toBeVisible();
});

test("a linked run that continues into the next day's hours is selected and in view", async ({
  openApp,
  owner,
  player,
}) => {
  const turf = await createTurf(owner, {
    openingHours: buildDailyHours('00:00', '00:00'),
  });

  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, buildRange('23:30', '01:00')),
  });

  await expect(getSlot(page, '11:30 pm')).toBeInViewport({ratio: 1});
  await expect(getSlot(page, '12:30 am', 'Sat 16 Jan')).toBeChecked();
  await expect(page.getByText('₹1,800 · 1 hr 30 min')).toBeVisible();
});

test("last night's remaining slots are reachable after midnight", async ({
  server,
  openApp,
  player,
  turf,
}) => {
  server.clock.set(toIstInstant(SATURDAY, '00:40'));
  const page = await openApp({user: player, path: `turfs/${turf.id}`});

  await page.getByRole('radio', {name: 'Fri 15 Jan'}).click();

  await expect(page.getByRole('checkbox')).toHaveText([
    /^1:00\sam/,
    /^1:30\sam/,
  ]);
});

test('a closed day leads to the next open one', async ({
  openApp,
  owner,
  player,
}) => {
  const turf = await createTurf(owner, {
    openingHours: {0: {open: '06:00', close: '08:00'}},
  });
  const page = await openApp({user: player, path: buildTurfPath(turf)});
  await expect(page.getByText('Closed on Fri 15 Jan')).toBeVisible();

  await pressButton(page, 'See Sun 17 Jan');

  await expect(getSlot(page, '6:00 am', 'Sun 17 Jan')).toBeVisible();
});

test("a link with invalid parameters opens today's grid", async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({
    user: player,
    path: `turfs/${turf.id}?sport=polo&date=soon&start=${FRIDAY}`,
  });

  await expect(getSlot(page, '7:00 pm', 'Fri 8 Jan')).toContainText('₹600');
});

test("Book is disabled on the owner's own turf", async ({
  openApp,
  owner,
  turf,
}) => {
  const page = await openApp({user: owner, path: buildTurfPath(turf, EVENING)});
  await expect(getSlot(page, '7:00 pm')).toBeChecked();

  await expect(page.getByText('This is your turf')).toBeVisible();
  await expect(getButton(page, 'Book')).toBeDisabled();
});

test('Book is disabled offline', async ({openApp, player, turf}) => {
  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, EVENING),
  });
  await expect(getButton(page, 'Book')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByText('Connect to the internet to book')).toBeVisible();
  await expect(getButton(page, 'Book')).toBeDisabled();
});
