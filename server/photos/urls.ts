export type PhotoSize = 'card' | 'full';

export function getPhotoUrl(
  publicUrl: string,
  photoId: string,
  size: PhotoSize,
): string {
  return `${publicUrl}/photos/${photoId}-${size}.jpg`;
}

export function getCoverPhotoUrl(
  publicUrl: string,
  coverPhotoId: string | null | undefined,
): string | null {
  return coverPhotoId ? getPhotoUrl(publicUrl, coverPhotoId, 'card') : null;
}
