import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import sharp from 'sharp';
import {LIMITS} from '../../domain/rules/limits';
import {getBody, getOutcome} from '../support/apiClient';
import {
  createImage,
  createPhotoForm,
  uploadPhoto,
} from '../support/photoActions';
import {signInOwner} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {editTurf} from '../support/turfActions';

async function fetchMetadata(url: string) {
  return sharp(Buffer.from(await (await fetch(url)).arrayBuffer())).metadata();
}

test('stores a full size and a card size', async () => {
  const {owner, turf} = await setUpVenue();
  const saved = await getBody(
    uploadPhoto(owner, turf, await createImage(2000, 1000).webp().toBuffer()),
  );
  expect(await fetchMetadata(saved.photoUrls[0])).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 800,
  });
  expect(await fetchMetadata(saved.coverPhotoUrl)).toMatchObject({
    format: 'jpeg',
    width: 800,
    height: 400,
  });
});

test('applies the EXIF orientation', async () => {
  const {owner, turf} = await setUpVenue();
  const bytes = await createImage(40, 30)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {photoUrls} = await getBody(uploadPhoto(owner, turf, bytes));
  expect(await fetchMetadata(photoUrls[0])).toMatchObject({
    width: 30,
    height: 40,
  });
});

test('strips metadata', async () => {
  const {owner, turf} = await setUpVenue();
  const bytes = await createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N'}})
    .jpeg()
    .toBuffer();
  const {photoUrls} = await getBody(uploadPhoto(owner, turf, bytes));
  expect(await fetchMetadata(photoUrls[0])).not.toHaveProperty('exif');
});

test('serves a photo without a token and with long caching', async () => {
  const {owner, turf} = await setUpVenue();
  const {photoUrls} = await getBody(uploadPhoto(owner, turf));
  const {headers} = await fetch(photoUrls[0], {method: 'HEAD'});
  expect(headers.get('cache-control')).toBe(
    'public, max-age=31536000, immutable',
  );
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not a photo')],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a truncated JPEG',
    async () =>
      (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('rejects %s', async (_name, createBytes) => {
  const {owner, turf} = await setUpVenue();
  expect(await getOutcome(uploadPhoto(owner, turf, await createBytes()))).toBe(
    '422 unsupported_photo',
  );
});

test.each([
  ['15 MB', async () => Buffer.alloc(LIMITS.maxPhotoBytes + 1)],
  [
    '60 megapixels',
    () => createImage(10_000, 6001).jpeg({optimiseCoding: false}).toBuffer(),
  ],
])('rejects a photo above %s and says so', async (limit, createBytes) => {
  const {owner, turf} = await setUpVenue();
  const {status, body} = await uploadPhoto(owner, turf, await createBytes());
  expect(status).toBe(413);
  expect(body.error.fields).toEqual({
    photo: `Choose a photo of at most ${limit}`,
  });
});

test('accepts a photo of exactly 15 MB', async () => {
  const {owner, turf} = await setUpVenue();
  const bytes = Buffer.concat(
    [await createImage().jpeg().toBuffer()],
    LIMITS.maxPhotoBytes,
  );
  expect(await getOutcome(uploadPhoto(owner, turf, bytes))).toBe('201');
});

test('rejects a file in another field', async () => {
  const {owner, turf} = await setUpVenue();
  expect(await getOutcome(uploadPhoto(owner, turf, undefined, 'image'))).toBe(
    '400 invalid_request',
  );
});

test('checks ownership before it reads the file', async () => {
  const {server, turf} = await setUpVenue();
  const otherOwner = await signInOwner(server);
  expect(
    await getOutcome(uploadPhoto(otherOwner, turf, Buffer.from('not a photo'))),
  ).toBe('404 not_found');
});

test('keeps eight of ten concurrent uploads, and no files of the others', async () => {
  const {server, owner, turf} = await setUpVenue();
  const outcomes = await Promise.all(
    Array.from({length: 10}, () => getOutcome(uploadPhoto(owner, turf))),
  );
  expect(outcomes.filter(outcome => outcome !== '201')).toEqual([
    '422 too_many_photos',
    '422 too_many_photos',
  ]);
  expect(readdirSync(server.context.photoDirectory)).toHaveLength(16);
});

test('a retry of the eighth photo with the same uploadId adds no photo and no file', async () => {
  const {server, owner, turf} = await setUpVenue();
  await Promise.all(Array.from({length: 7}, () => uploadPhoto(owner, turf)));
  const path = `/owner/turfs/${turf.id}/photos?uploadId=${randomUUID()}`;
  const first = await getBody(owner.post(path, await createPhotoForm()));

  expect(await getBody(owner.post(path, await createPhotoForm()))).toEqual(
    first,
  );
  expect(readdirSync(server.context.photoDirectory)).toHaveLength(16);
});

test('reorders photos', async () => {
  const {owner, turf} = await setUpVenue();
  await uploadPhoto(owner, turf);
  const [first, second] = (await getBody(uploadPhoto(owner, turf))).photoUrls;
  const edited = await getBody(
    editTurf(owner, turf, {photoUrls: [second, first]}),
  );
  expect(edited.photoUrls).toEqual([second, first]);
});

test('rejects a URL that is not a photo of this turf', async () => {
  const {owner, turf} = await setUpVenue();
  expect(
    await getOutcome(
      editTurf(owner, turf, {photoUrls: ['/photos/other-full.jpg']}),
    ),
  ).toBe('422 invalid_fields');
});

test('deletes the files of a removed photo', async () => {
  const {server, owner, turf} = await setUpVenue();
  await getBody(uploadPhoto(owner, turf));
  await editTurf(owner, turf, {photoUrls: []});
  expect(readdirSync(server.context.photoDirectory)).toEqual([]);
});

test('deletes the files of a deleted turf', async () => {
  const {server, owner, turf} = await setUpVenue();
  await getBody(uploadPhoto(owner, turf));
  await owner.delete(`/owner/turfs/${turf.id}`);
  expect(readdirSync(server.context.photoDirectory)).toEqual([]);
});
