import {pressButton} from '../e2e/support/buttons';
import {openStep, pickTime} from '../e2e/support/editor';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';

const STEP_TITLES = ['Location', 'Sports', 'Pitches', 'Hours', 'Photos'];

test('editor steps', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.owner,
    `owner/turf?turfId=${scenes.arena.id}`,
  );
  await captureState(page, 'editor', {isLong: true});
  await captureSheet(page, 'Unpublish', 'unpublish-sheet');
  for (const title of STEP_TITLES) {
    await openStep(page, title);
    await captureState(page, `editor-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }

  await openStep(page, 'Photos');
  await captureSheet(page, 'Remove photo 1', 'remove-photo-sheet');
  await pressButton(page, 'Back');
  await openStep(page, 'Sports');
  await page.getByRole('checkbox', {name: 'Football'}).click();
  await captureState(page, 'remove-sport-sheet');
});

test('editor prices', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.owner,
    `owner/turf?turfId=${scenes.arena.id}&step=prices`,
  );
  await captureState(page, 'editor-prices');
  await page
    .getByRole('heading', {name: 'Special prices'})
    .evaluate(heading => heading.scrollIntoView());
  await captureState(page, 'editor-price-bands');
  await captureSheet(page, 'Other times', 'band-sheet');
});

test('editor for a new turf', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.newUser, 'owner/turf');
  await pressButton(page, 'Next');
  await captureState(page, 'editor-name-invalid');
});

test('editor for a draft', async ({openScreen, scenes: {draft}}) => {
  const page = await openScreen(
    {id: draft.ownerId},
    `owner/turf?turfId=${draft.id}`,
  );
  await captureState(page, 'editor-draft');
  await captureSheet(page, 'Delete turf', 'delete-turf-sheet');
  await captureSheet(page, 'Publish', 'published-sheet');
  await openStep(page, 'Hours');
  await pickTime(page, 'Closes', '6:00 pm');
  await pressButton(page, 'Save changes');
  await page.getByRole('button', {name: 'Got it'}).waitFor();
  await captureState(page, 'kept-bookings-sheet');
});
