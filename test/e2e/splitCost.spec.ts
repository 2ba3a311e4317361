import type {Page} from '@playwright/test';
import type {Split} from '../../domain/api/splits';
import {getBody} from '../support/apiClient';
import {bookSlots, buildRange} from '../support/serverActions';
import {editTurf} from '../support/turfActions';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {cancelOpenBooking, test as base} from './support/organiser';

const MARKUP_NAME = '<img src=x onerror=alert(1)> & "Sons" {{url}}';

/** `split` is three shares of ₹600. Asha is the organiser, Ravi has paid and Sam has not. */
const test = base.extend<{split: Split}>({
  split: async ({player, booking}, provide) => {
    const path = `/bookings/${booking.id}/split`;
    await getBody(
      player.put(path, {
        players: ['Asha', 'Ravi', 'Sam'],
        upiId: 'asha@okbank',
      }),
    );
    await provide(
      await getBody(player.patch(`${path}/shares/1`, {paid: true})),
    );
  },
});

function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

function getShare(page: Page, name: string) {
  return page.getByRole('checkbox', {name});
}

/** Chromium has no share sheet on Linux, so the message goes to the clipboard. */
async function shareMessage(page: Page) {
  await pressButton(page, 'Share');
  await expect(page.getByRole('dialog')).toBeHidden();
  return page.evaluate<string>('navigator.clipboard.readText()');
}

test('the share amount updates with the player count', async ({
  openBooking,
}) => {
  const page = await openBooking('/split');
  await expect(page.getByText('₹180 each')).toBeVisible();

  await pressButton(page, 'Increase Players');

  await expect(page.getByText('₹163 each')).toBeVisible();
  await expect(page.getByText('The first 7 pay ₹1 more')).toBeVisible();
});

test('an invalid UPI ID is refused beside its field', async ({openBooking}) => {
  const page = await openBooking('/split');
  await getField(page, 'Your UPI ID').fill('9876543210');

  await pressButton(page, 'Preview');

  await expect(
    page.getByText('Enter a UPI ID, such as name@bank'),
  ).toBeVisible();
});

test('the organiser sees the UPI ID and the page before sharing', async ({
  openBooking,
}) => {
  const page = await openBooking('/split');
  await getField(page, 'Your UPI ID').fill(' Asha@OkBank ');
  await pressButton(page, 'Add names');
  await getField(page, 'Player 2').fill('रवि');

  await pressButton(page, 'Preview');
  await expect(page.getByRole('dialog')).toContainText('asha@okbank');
  const openedPage = page.context().waitForEvent('page');
  await pressButton(page, 'See the page');

  await expect(
    (await openedPage).getByRole('link', {name: 'Pay ₹180 for रवि'}),
  ).toBeVisible();
});

test('the shared link opens signed out and shows markup in a turf name as text', async ({
  owner,
  turf,
  booking,
  openApp,
  openBooking,
}) => {
  await getBody(editTurf(owner, turf, {name: MARKUP_NAME}));
  const page = await openBooking('/split');
  await getField(page, 'Your UPI ID').fill('asha@okbank');
  await pressButton(page, 'Preview');
  const message = await shareMessage(page);
  expect(message).toContain(
    `Football at ${MARKUP_NAME}, Fri 15 Jan, 7:00 – 8:30 pm.\nIt’s ₹180 each.`,
  );

  const friendPage = await openApp();
  await friendPage.goto(message.split(' ').at(-1)!);

  await expect(friendPage.getByRole('heading', {level: 1})).toHaveText(
    MARKUP_NAME,
  );
  await expect(friendPage.locator('img[src="x"]')).toHaveCount(0);
  expect(await friendPage.content()).not.toContain(booking.code);
});

test('a cancelled booking without a split has nothing to split', async ({
  player,
  booking,
  openBooking,
}) => {
  await getBody(player.post(`/bookings/${booking.id}/cancel`, {}));

  const page = await openBooking('/split');

  await expect(page.getByText('Nothing to split')).toBeVisible();
});

test.describe('with a split', () => {
  test.beforeEach(({split}) => expect(split.shares).toHaveLength(3));

  test('a change of the paid checkbox is saved', async ({
    player,
    booking,
    openBooking,
  }) => {
    const page = await openBooking('/split');

    await getShare(page, 'Sam').click();
    await getShare(page, 'Ravi').click();

    await expect
      .poll(() => getBody(player.get(`/bookings/${booking.id}/split`)))
      .toMatchObject({
        split: {shares: [{paid: true}, {paid: false}, {paid: true}]},
      });
  });

  test('a share is marked paid optimistically, and reverted if the request fails', async ({
    server,
    openBooking,
  }) => {
    const pendingResponse = new Promise<{sendStatus(status: number): void}>(
      resolve =>
        server.frontRouter.patch(
          '/bookings/:id/split/shares/:index',
          (_request, response) => resolve(response),
        ),
    );
    const page = await openBooking('/split');

    await getShare(page, 'Sam').click();
    await expect(page.getByText('₹1,200 of ₹1,200')).toBeVisible();
    (await pendingResponse).sendStatus(500);

    await expect(page.getByRole('alert')).toContainText('Something went wrong');
    await expect(page.getByText('₹600 of ₹1,200')).toBeVisible();
  });

  test('the reminder names only those who have not paid', async ({
    split,
    openBooking,
  }) => {
    const page = await openBooking('/split');

    await pressButton(page, 'Remind 1');

    expect(await shareMessage(page)).toBe(
      `Still to pay for Greenfield Arena, Fri 15 Jan, 7:00 – 8:30 pm:\nSam: ₹600\nPay me by UPI: ${split.url}`,
    );
  });

  test('the next booking starts with the same names and UPI ID', async ({
    server,
    openApp,
    player,
    turf,
  }) => {
    const nextBooking = await bookSlots(
      server,
      player,
      turf,
      buildRange('06:00', '07:00'),
    );

    const page = await openApp({
      user: player,
      path: `bookings/${nextBooking.id}/split`,
    });

    await expect(page.getByText('₹400 each')).toBeVisible();
    await expect(getField(page, 'Your UPI ID')).toHaveValue('asha@okbank');
    await expect(getField(page, 'Player 3')).toHaveValue('Sam');
  });

  test('removing a player shows what a friend who has paid still owes', async ({
    openBooking,
  }) => {
    const page = await openBooking('/split');
    await page.getByRole('button', {name: 'Edit split'}).click();

    await pressButton(page, 'Remove Sam');
    await pressButton(page, 'Save');

    await expect(page.getByText('Owes you ₹300 more')).toBeVisible();
    await expect(getShare(page, 'Sam')).toBeHidden();
  });

  test('dropping a player who has paid shows a warning', async ({
    openBooking,
  }) => {
    const page = await openBooking('/split');
    await getShare(page, 'Sam').click();
    await page.getByRole('button', {name: 'Edit split'}).click();

    await pressButton(page, 'Decrease Players');

    await expect(
      page.getByText('A player who has paid is no longer listed'),
    ).toBeVisible();
  });

  test('after a move to a lower price, the difference is owed until it is settled', async ({
    player,
    booking,
    openBooking,
  }) => {
    await getBody(
      player.post(`/bookings/${booking.id}/move`, buildRange('19:00', '20:00')),
    );
    const page = await openBooking('/split');
    await expect(page.getByText('You owe ₹200')).toBeVisible();

    await pressButton(page, 'Mark as settled with Ravi');
    await page.getByRole('button', {name: 'I paid back'}).click();

    await expect(getShare(page, 'Ravi, ₹400')).toBeChecked();
  });

  test('after a cancellation, each paid share is owed back', async ({
    openBooking,
  }) => {
    const page = await openBooking();
    await cancelOpenBooking(page);

    await page.getByRole('button', {name: '₹600 to pay back'}).click();

    await expect(page.getByText('You owe ₹600')).toBeVisible();
    await expect(getButton(page, 'Share link')).toBeHidden();
  });

  test('Stop sharing revokes the link', async ({
    split,
    booking,
    openBooking,
  }) => {
    const page = await openBooking();
    await page.getByRole('button', {name: '₹600 still to collect'}).click();

    await pressButton(page, 'Stop sharing');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Stop sharing'})
      .click();

    await expect(page).toHaveURL(`./bookings/${booking.id}`);
    expect((await page.request.get(split.url)).status()).toBe(404);
  });
});
