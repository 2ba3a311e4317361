import {expect, test} from './support/fixtures';

test('a skeleton stops pulsing when the system asks for reduced motion', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  server.frontRouter.get(`/turfs/${turf.id}`, () => {});
  const page = await openApp({user: player, path: `turfs/${turf.id}`});
  const block = page
    .getByRole('progressbar')
    .locator('[class*="animate-pulse"]')
    .first();
  await expect(block).not.toHaveCSS('opacity', '1');

  await page.emulateMedia({reducedMotion: 'reduce'});

  await expect(block).toHaveCSS('opacity', '1');
});

test('the selected tab expands without a transition under reduced motion', async ({
  openApp,
  player,
}) => {
  const page = await openApp({user: player, reducedMotion: 'reduce'});
  const tab = page.getByRole('tab', {name: 'Favourites'});
  await tab.waitFor();
  // Without animation frames, a transition would stay at its start.
  await page.evaluate('window.requestAnimationFrame = () => 0');

  await tab.dispatchEvent('click');

  await expect(tab.locator('..')).toHaveCSS('flex-grow', '2.8');
});
