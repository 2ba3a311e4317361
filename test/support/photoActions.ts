import sharp from 'sharp';
import type {ApiClient} from './apiClient';

export function createImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'green'}});
}

export async function createPhotoForm(bytes?: Buffer, field = 'photo') {
  const form = new FormData();
  const content = new Uint8Array(
    bytes ?? (await createImage().png().toBuffer()),
  );
  form.append(field, new Blob([content], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

export async function uploadPhoto(
  owner: ApiClient,
  turf: {id: string},
  bytes?: Buffer,
  field?: string,
) {
  return owner.post(
    `/owner/turfs/${turf.id}/photos`,
    await createPhotoForm(bytes, field),
  );
}
