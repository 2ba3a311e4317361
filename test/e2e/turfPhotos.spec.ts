import {LIMITS} from '../../domain/rules/limits';
import type {ApiClient} from '../support/apiClient';
import {uploadPhoto} from '../support/photoActions';
import {pressButton} from './support/buttons';
import {addPhoto, getOwnerTurf, openStep, test} from './support/editor';
import {expect} from './support/fixtures';

async function listPhotoUrls(
  owner: ApiClient,
  turf: {id: string},
): Promise<string[]> {
  return (await getOwnerTurf(owner, turf)).photoUrls;
}

async function uploadPhotos(
  owner: ApiClient,
  turf: {id: string},
  count: number,
) {
  await Promise.all(
    Array.from({length: count}, () => uploadPhoto(owner, turf)),
  );
  return listPhotoUrls(owner, turf);
}

test('reordering changes the cover and keeps a photo added on another device', async ({
  openEditor,
  owner,
  turf,
}) => {
  await uploadPhotos(owner, turf, 2);
  const page = await openEditor(turf);
  await openStep(page, 'Photos');
  const [firstUrl, secondUrl, thirdUrl] = await uploadPhotos(owner, turf, 1);
  await pressButton(page, 'Move photo 2 earlier');

  await expect
    .poll(() => listPhotoUrls(owner, turf))
    .toEqual([secondUrl, firstUrl, thirdUrl]);
});

test('removing one of eight photos allows another upload', async ({
  openEditor,
  owner,
  turf,
}) => {
  const urls = await uploadPhotos(owner, turf, 8);
  const page = await openEditor(turf);
  await openStep(page, 'Photos');
  await expect(page.getByText('A turf can have 8 photos')).toBeVisible();
  await pressButton(page, 'Remove photo 1');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Room for 1 more')).toBeVisible();
  expect(await listPhotoUrls(owner, turf)).toEqual(urls.slice(1));
});

for (const {description, byteCount, expectedText} of [
  {
    description: 'that is not an image',
    byteCount: 100,
    expectedText: 'Choose a JPEG, PNG or WebP photo',
  },
  {
    description: 'over 15 MB',
    byteCount: LIMITS.maxPhotoBytes + 1,
    expectedText: 'A photo can be up to 15 MB',
  },
]) {
  test(`a file ${description} is refused with the reason and no retry`, async ({
    openEditor,
    turf,
  }) => {
    const page = await openEditor(turf);
    await openStep(page, 'Photos');
    await addPhoto(page, Buffer.alloc(byteCount));

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.getByRole('button', {name: 'Retry'})).toBeHidden();
  });
}

test('an upload that fails offline can be retried', async ({
  openEditor,
  owner,
  turf,
}) => {
  const page = await openEditor(turf);
  await openStep(page, 'Photos');
  await page.context().setOffline(true);
  await addPhoto(page);
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, 'Retry');

  await expect(page.getByText('Cover')).toBeVisible();
  expect(await listPhotoUrls(owner, turf)).toHaveLength(1);
});
