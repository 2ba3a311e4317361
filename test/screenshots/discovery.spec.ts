import {pressButton} from '../e2e/support/buttons';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';

test('home', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.player, '');
  await captureState(page, 'home', {isLong: true});
  await captureSheet(page, /^Playing near/, 'place-sheet');
  await page.getByRole('tab', {name: 'Favourites'}).click();
  await captureState(page, 'favourites');
});

test('search and compare', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.player, 'search');
  await captureState(page, 'search');
  await captureSheet(page, /^Sort and distance/, 'sort-sheet');
  await pressButton(page, 'Filters');
  await captureState(page, 'filter-sheet');
  await captureSheet(page, /^Start time/, 'time-sheet');
  await page.goto(`compare?turfIds=${scenes.turfIds.slice(0, 3)}`);
  await captureState(page, 'compare', {isLong: true});
});

test('map', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.player, 'map');
  await page.getByRole('button', {name: /, ₹/}).first().waitFor();
  await captureState(page, 'map');
  await captureSheet(page, /, ₹/, 'pin-sheet');
});
