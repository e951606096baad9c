export const IMAGE_SIZES = ['full', 'thumbnail'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** Relative URL of a cover or an avatar, which are served without a session by their unguessable `fileId`. */
export function getPublicImageUrl(fileId: string | null, size: ImageSize): string | null {
  return fileId === null ? null : `/media/${fileId}-${size}.jpg`;
}

/** Relative URL of an album photo, which is served to the members of its walk. */
export function getAlbumImageUrl(photoId: string, size: ImageSize): string {
  return `/photos/${photoId}/${size}.jpg`;
}
