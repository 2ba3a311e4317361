import {pressButton} from '../e2e/support/buttons';
import {PHONE, requestCode} from '../e2e/support/signIn';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';

test('sign in', async ({page, request}) => {
  await page.goto('./');
  await pressButton(page, 'Hide development inbox');
  await captureState(page, 'sign-in');
  await requestCode(page);
  await captureState(page, 'sign-in-code');
  const {items} = await (await request.get('/dev/sms')).json();
  const message = items.find(({to}: {to: string}) => to === PHONE);
  await page.getByLabel('6-digit code').fill(message.text.slice(0, 6));
  await page.getByLabel('Your name').waitFor();
  await captureState(page, 'sign-in-name');
});

test('profile and inbox', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.player, 'profile');
  await captureState(page, 'profile', {isLong: true});
  await captureSheet(page, 'Edit name', 'name-sheet');
  await captureSheet(page, 'Sign out', 'sign-out-sheet');
  await pressButton(page, 'Request data deletion');
  await captureState(page, 'deletion');
  await captureSheet(page, 'Request data deletion', 'deletion-sheet');
  await page.goto('notifications');
  await captureState(page, 'inbox');
});

test('public pages', async ({page, scenes}) => {
  const urls = {
    split: scenes.splitUrl,
    'split-missing': '/split/unknown',
    terms: '/terms',
    privacy: '/privacy',
  };
  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url);
    await captureState(page, `public-${name}`);
  }
});
