import {getBody} from '../support/apiClient';
import {expect, test} from './support/fixtures';

test('an edited name is saved and shown', async ({player, openApp}) => {
  const page = await openApp({user: player, path: 'profile'});

  await page.getByRole('button', {name: 'Edit name'}).click();
  await page.getByLabel('Your name').fill('  आशा   राव ');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('आशा राव')).toBeVisible();
});

test('switching to owner adds the role and persists across a reload', async ({
  player,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'profile'});
  const dashboardTab = page.getByRole('tab', {
    name: 'Dashboard',
    selected: true,
  });

  await page.getByRole('radio', {name: 'Turf owner'}).click();
  await expect(dashboardTab).toBeVisible();
  await page.goto('./');

  await expect(dashboardTab).toBeVisible();
  expect((await getBody(player.get('/me'))).roles).toEqual(['player', 'owner']);
});

test('the dark theme can be chosen on a light system', async ({
  player,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'profile'});

  await page.getByRole('radio', {name: 'Dark'}).click();

  await expect(page.getByRole('main')).toHaveCSS(
    'background-color',
    'rgb(19, 23, 20)',
  );
});

test('a deletion request is logged with its dates', async ({
  player,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'profile/deletion'});

  await page.getByRole('button', {name: 'Request data deletion'}).click();
  await page.getByRole('button', {name: 'Request deletion'}).click();

  await expect(
    page.getByText(/until Fri 22 Jan.*erased by Sun 7 Feb/),
  ).toBeVisible();
  expect((await getBody(player.get('/me'))).deletionRequestedAt).not.toBeNull();
});

test('a deletion request can be withdrawn from Profile', async ({
  player,
  openApp,
}) => {
  await getBody(player.post('/me/deletion-request'));
  const page = await openApp({user: player, path: 'profile'});

  await page.getByRole('button', {name: 'Review'}).click();
  await page.getByRole('button', {name: 'Withdraw request'}).click();

  await expect(
    page.getByRole('heading', {name: 'Leaving Pitchlight?'}),
  ).toBeVisible();
  expect((await getBody(player.get('/me'))).deletionRequestedAt).toBeNull();
});

test('signing out leaves no user data in browser storage', async ({
  player,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'profile'});
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({indexedDB: true}));
  await expect.poll(readStorage).toContain(player.phone);

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect(await readStorage()).not.toContain(player.id);
});
