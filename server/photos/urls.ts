export const PHOTO_SIZES = ['card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getPhotoFilename(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

export function getPhotoUrl(
  publicUrl: string,
  photoId: string,
  size: PhotoSize,
): string {
  return `${publicUrl}/photos/${getPhotoFilename(photoId, size)}`;
}

export function getCoverPhotoUrl(
  publicUrl: string,
  coverPhotoId: string | null | undefined,
): string | null {
  return coverPhotoId ? getPhotoUrl(publicUrl, coverPhotoId, 'card') : null;
}
