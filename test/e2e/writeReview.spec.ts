import type {Page} from '@playwright/test';
import {getBody} from '../support/apiClient';
import {reloadBooking} from '../support/serverActions';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {selectPastTab, test} from './support/organiser';

function getTextField(page: Page) {
  return page.getByRole('textbox', {name: 'Your review'});
}

function selectStars(page: Page, count: number) {
  return page.getByRole('radio', {name: `${count} stars`}).click();
}

test('a game that has not been played cannot be rated', async ({
  openBooking,
}) => {
  const page = await openBooking('/review');

  await expect(page.getByText('Nothing to rate yet')).toBeVisible();
});

test.describe('after the game', () => {
  test.beforeEach(({server, booking}) => server.clock.set(booking.end));

  test("a 4-star review updates the turf's rating and replaces Rate", async ({
    openApp,
    player,
    turf,
  }) => {
    const page = await openApp({user: player, path: 'bookings'});
    await selectPastTab(page);
    await pressButton(page, 'Rate');

    await selectStars(page, 4);
    await pressButton(page, 'Post review');

    await expect(
      page.getByRole('button', {name: '4 out of 5 stars'}),
    ).toBeVisible();
    await expect(getButton(page, 'Rate')).toBeHidden();
    await page.goto(`./turfs/${turf.id}`);
    await expect(
      page.getByRole('main').getByLabel('Rated 4.0 from 1 review').first(),
    ).toBeVisible();
  });

  test('a second review of the booking is refused, and its text is kept as an edit', async ({
    player,
    booking,
    openBooking,
  }) => {
    const page = await openBooking('/review');
    await selectStars(page, 2);
    await getTextField(page).fill('Second thoughts');
    await getBody(player.post('/reviews', {bookingId: booking.id, stars: 4}));

    await pressButton(page, 'Post review');

    await expect(
      page.getByText('You’ve already reviewed this game'),
    ).toBeVisible();
    await expect(getButton(page, 'Save changes')).toBeVisible();
    await expect(getTextField(page)).toHaveValue('Second thoughts');
    expect((await reloadBooking(player, booking)).review.stars).toBe(4);
  });

  test('stars are required', async ({openBooking}) => {
    const page = await openBooking('/review');

    await pressButton(page, 'Post review');

    await expect(page.getByText('Choose 1 to 5 stars')).toBeVisible();
  });

  test('the limit of 500 characters counts an emoji as one', async ({
    openBooking,
  }) => {
    const page = await openBooking('/review');
    await getTextField(page).fill('🏏'.repeat(501));
    await expect(page.getByText('Use at most 500 characters')).toBeVisible();

    await getTextField(page).press('Backspace');

    await expect(page.getByText('500 / 500')).toBeVisible();
    await expect(page.getByText('Use at most 500 characters')).toBeHidden();
  });

  test('leaving with typed text asks for confirmation', async ({
    openBooking,
  }) => {
    const page = await openBooking('/review');
    await getTextField(page).fill('Great lights');

    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(getTextField(page)).toHaveValue('Great lights');

    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  });

  test('posting is disabled offline, with the reason', async ({
    openBooking,
  }) => {
    const page = await openBooking('/review');
    await selectStars(page, 4);

    await page.context().setOffline(true);

    await expect(getButton(page, 'Post review')).toBeDisabled();
    await expect(
      page.getByText('Connect to the internet to rate this game'),
    ).toBeVisible();
  });

  test('the consent line opens the terms', async ({openBooking}) => {
    const page = await openBooking('/review');
    const termsPage = page.context().waitForEvent('page');

    await page.getByRole('button', {name: 'By posting, you accept'}).click();

    await expect(await termsPage).toHaveURL('/terms');
  });

  test.describe('with a review', () => {
    test.beforeEach(({player, booking}) =>
      getBody(
        player.post('/reviews', {
          bookingId: booking.id,
          stars: 4,
          text: 'Great lights',
        }),
      ),
    );

    test('an edit changes the stars and clears the text', async ({
      player,
      booking,
      openBooking,
    }) => {
      const page = await openBooking();
      await pressButton(page, 'Edit your review');
      await expect(getTextField(page)).toHaveValue('Great lights');

      await selectStars(page, 5);
      await getTextField(page).clear();
      await pressButton(page, 'Save changes');

      await expect(
        page.getByRole('img', {name: '5 out of 5 stars'}),
      ).toBeVisible();
      expect((await reloadBooking(player, booking)).review).toMatchObject({
        stars: 5,
        text: null,
      });
    });

    test('deleting it offers Rate again', async ({
      player,
      booking,
      openBooking,
    }) => {
      const page = await openBooking();
      await pressButton(page, 'Edit your review');

      await pressButton(page, 'Delete review');
      await page
        .getByRole('dialog')
        .getByRole('button', {name: 'Delete review'})
        .click();

      await expect(getButton(page, 'Rate your game')).toBeVisible();
      expect((await reloadBooking(player, booking)).review).toBeNull();
    });
  });
});
