import {expect, test} from './support/fixtures';

test('the back button of a deep-linked screen leads to Home', async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player, path: 'search'});

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test("the browser's Back button works after a reload", async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player});
  await page.getByRole('tab', {name: 'Favourites'}).click();
  await expect(page).toHaveURL('favourites');
  await page.reload();
  await expect(page.getByText('No favourites yet')).toBeVisible();

  await page.goBack();

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('Escape closes a sheet and returns focus to the button that opened it', async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player, path: 'search'});
  const filtersButton = page.getByRole('button', {name: 'Filters'});
  await filtersButton.press('Enter');
  await expect(page.getByRole('dialog', {name: 'Filters'})).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(filtersButton).toBeFocused();
});

test('a screen whose code failed to download loads on Retry', async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player});
  await page.route('**/assets/*.js', route => route.abort());
  await page.getByRole('button', {name: 'Map'}).click();
  const retryButton = page.getByRole('button', {name: 'Retry'});
  await expect(retryButton).toBeVisible();
  await page.unrouteAll();

  await retryButton.click();

  await expect(page.getByRole('button', {name: 'List'})).toBeVisible();
});

test('a sheet whose code failed to download opens on the next press', async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player});
  const placeButton = page.getByRole('button', {name: /^Playing near/});
  await page.route('**/assets/*.js', route => route.abort());
  await placeButton.click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.unrouteAll();

  await placeButton.click();

  await expect(
    page.getByRole('dialog', {name: 'Where do you play?'}),
  ).toBeVisible();
});
