import type {Page} from '@playwright/test';
import {buildRange, signInUser} from '../support/serverActions';
import {buildTurfPath, payAtCheckout} from './support/booking';
import {pressButton} from './support/buttons';
import {
  addPhoto,
  addPresetBand,
  listOwnerTurfs,
  pickTime,
} from './support/editor';
import {expect, test} from './support/fixtures';

async function fillEditorSteps(page: Page) {
  await page.getByLabel('Turf name').fill('Nutmeg Arena');
  await page.getByLabel('Contact phone').fill('098450 12345');
  await pressButton(page, 'Next');

  await page.getByLabel('Address').fill('80 Feet Road, Koramangala, Bangalore');
  await expect(page.getByRole('radio', {name: 'Koramangala'})).toBeChecked();
  await pressButton(page, 'Next');

  await page.getByRole('checkbox', {name: 'Football'}).click();
  await page.getByRole('checkbox', {name: 'Floodlights'}).click();
  await pressButton(page, 'Next');

  await pressButton(page, 'Add a pitch');
  await pressButton(page, 'Next');

  await pickTime(page, 'Opens', '5:00 am');
  await pickTime(page, 'Closes', '2:00 am');
  await pressButton(page, 'Next');

  await page.getByLabel('Football price per hour').fill('1000');
  await addPresetBand(page, 'Weekday evenings', '1400');
  await addPresetBand(page, 'Weekends', '1600');
  await expect(
    page.getByLabel(
      'Friday: 5:00 am – 6:00 pm ₹1,000, 6:00 pm – 2:00 am ₹1,400',
    ),
  ).toBeVisible();
  await expect(
    page.getByLabel('Sunday: 5:00 am – 2:00 am ₹1,600'),
  ).toBeVisible();
  await pressButton(page, 'Next');

  await addPhoto(page);
  await expect(page.getByText('Cover', {exact: true})).toBeVisible();
  await pressButton(page, 'Review');
}

test("a new owner publishes a two-pitch venue, and a player's booking reaches the calendar and payouts", async ({
  openApp,
  server,
  player,
}) => {
  test.slow();
  const newOwner = await signInUser(server, {name: 'Meera Rao'});
  const ownerPage = await openApp({user: newOwner, path: 'profile'});
  await ownerPage.getByRole('radio', {name: /owner/i}).click();
  await ownerPage.getByRole('tab', {name: 'Dashboard'}).click();
  await pressButton(ownerPage, 'Add turf');
  await fillEditorSteps(ownerPage);
  await pressButton(ownerPage, 'Publish');
  await pressButton(ownerPage, 'Open calendar');
  await expect(ownerPage.getByText('Pitch 2', {exact: true})).toBeVisible();

  const [turf] = await listOwnerTurfs(newOwner);
  const playerPage = await openApp({
    user: player,
    path: buildTurfPath(turf, buildRange('17:00', '19:00')),
  });
  await pressButton(playerPage, 'Book');
  await payAtCheckout(playerPage, '₹2,400');
  await playerPage.waitForURL('**/confirmation/**');

  await ownerPage.getByRole('radio', {name: 'Fri 15 Jan'}).click();
  await expect(
    ownerPage.getByRole('button', {
      name: 'Test Player, Paid online, 5:00 – 7:00 pm, Pitch 1',
    }),
  ).toBeVisible();
  await ownerPage.getByRole('tab', {name: 'Payouts'}).click();
  await expect(ownerPage.getByLabel('Upcoming: ₹2,400')).toBeVisible();
});
