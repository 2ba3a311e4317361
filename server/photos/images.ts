import sharp from 'sharp';
import {LIMITS} from '../../domain/rules/limits';
import {ApiError} from '../http/apiError';
import type {PhotoSize} from './urls';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = {card: 800, full: 1600};
const JPEG_QUALITY = 80;

// Uploads are untrusted, so libvips may use only the decoders for camera formats.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});
sharp.cache(false);

function throwUnsupportedPhoto(): never {
  throw new ApiError(
    'unsupported_photo',
    'photo is not a complete JPEG, PNG or WebP image',
    {fields: {photo: 'Choose a JPEG, PNG or WebP photo'}},
  );
}

/** sharp writes no metadata unless asked to, which removes the camera's GPS position. */
function encodeJpeg(image: Uint8Array, size: PhotoSize): Promise<Buffer> {
  const edge = MAX_EDGE_PIXELS[size];
  return sharp(image, {autoOrient: true, failOn: 'error'})
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(throwUnsupportedPhoto);
}

/** Validates the uploaded bytes and returns an upright JPEG for each size. */
export async function convertPhoto(
  upload: Uint8Array,
): Promise<Record<PhotoSize, Buffer>> {
  if (upload.length === 0) {
    throwUnsupportedPhoto();
  }
  const {width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(throwUnsupportedPhoto);
  if (width * height > LIMITS.maxPhotoPixels) {
    const limit = `${LIMITS.maxPhotoPixels / 1e6} megapixels`;
    throw new ApiError(
      'too_large',
      `photo is ${width}x${height}, which exceeds ${limit}`,
      {
        fields: {photo: `Choose a photo of at most ${limit}`},
      },
    );
  }
  const full = await encodeJpeg(upload, 'full');
  return {full, card: await encodeJpeg(full, 'card')};
}
