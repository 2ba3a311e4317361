import type {Page} from '@playwright/test';
import {pressButton} from './support/buttons';
import {getOwnerTurf, listOwnerTurfs, openStep, test} from './support/editor';
import {expect} from './support/fixtures';

async function typeUnsavedPrice(page: Page, rupees: string) {
  await openStep(page, 'Prices');
  await page.getByLabel('Football price per hour').fill(rupees);
  await pressButton(page, 'Back');
  await expect(page.getByText('until you save')).toBeVisible();
}

test('a new turf resumes at the same step after a reload', async ({
  openEditor,
}) => {
  const page = await openEditor();
  await page.getByLabel('Turf name').fill('Nutmeg Arena');
  await pressButton(page, 'Next');
  await page.getByLabel('Address').fill('Gachibowli, Hyderabad');
  await expect(page.getByLabel('Map pin')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Address')).toHaveValue('Gachibowli, Hyderabad');
  await pressButton(page, 'Back');
  await expect(page.getByLabel('Turf name')).toHaveValue('Nutmeg Arena');
});

test('a draft needs only a name, and the next new turf starts empty', async ({
  openEditor,
  owner,
}) => {
  const page = await openEditor();
  await page.getByLabel('Turf name').fill('Nutmeg Arena');
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.goto('./owner/turf');

  await expect(page.getByLabel('Turf name')).toHaveValue('');
  expect(await listOwnerTurfs(owner)).toMatchObject([
    {name: 'Nutmeg Arena', status: 'draft'},
  ]);
});

test('a retry after a lost response creates one turf, with the latest name', async ({
  openEditor,
  owner,
}) => {
  const page = await openEditor();
  await page.getByLabel('Turf name').fill('Nutmeg');
  await page.route('**/owner/turfs*', async route => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Save draft');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.getByLabel('Turf name').fill('Nutmeg Arena');
  await page.route('**/owner/turfs', route => route.continue());
  await pressButton(page, 'Save draft');

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect(await listOwnerTurfs(owner)).toMatchObject([{name: 'Nutmeg Arena'}]);
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a save that fails offline succeeds once the network is back', async ({
  openEditor,
  owner,
  turf,
}) => {
  const page = await openEditor(turf);
  await typeUnsavedPrice(page, '1500');
  await page.context().setOffline(true);
  await pressButton(page, 'Save changes');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await getOwnerTurf(owner, turf)).pricePerHourBySport).toEqual({
    football: 150_000,
  });
});

test('discarded changes are not restored after a reload', async ({
  openEditor,
  turf,
}) => {
  const page = await openEditor(turf);
  await typeUnsavedPrice(page, '1500');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard changes');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByText('Football: ₹1,200')).toBeVisible();
});

test('a save preserves a field that another device changed', async ({
  openEditor,
  owner,
  turf,
}) => {
  const page = await openEditor(turf);
  await typeUnsavedPrice(page, '1500');
  await owner.patch(`/owner/turfs/${turf.id}`, {name: 'Renamed Arena'});
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await getOwnerTurf(owner, turf)).toMatchObject({
    name: 'Renamed Arena',
    pricePerHourBySport: {football: 150_000},
  });
});

for (const {choice, expectedPrice, expectedText} of [
  {
    choice: 'Keep the saved details',
    expectedPrice: 180_000,
    expectedText: '₹1,800',
  },
  {
    choice: 'Replace them with mine',
    expectedPrice: 150_000,
    expectedText: '₹1,500',
  },
]) {
  test(`a stale edit of a price changed elsewhere asks first: ${choice}`, async ({
    openEditor,
    owner,
    turf,
  }) => {
    const page = await openEditor(turf);
    await typeUnsavedPrice(page, '1500');
    await owner.patch(`/owner/turfs/${turf.id}`, {
      pricePerHourBySport: {football: 180_000},
    });
    await page.reload();
    await pressButton(page, 'Save changes');
    await pressButton(page, choice);

    await expect(page.getByText('until you save')).toBeHidden();
    await expect(page.getByText(`Football: ${expectedText}`)).toBeVisible();
    expect((await getOwnerTurf(owner, turf)).pricePerHourBySport).toEqual({
      football: expectedPrice,
    });
  });
}
