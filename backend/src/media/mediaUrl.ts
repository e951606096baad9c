export type ImageSize = 'full' | 'thumbnail';

/** Relative URL of a cover or an avatar, which are served without a session by their unguessable `fileId`. */
export function getPublicImageUrl(fileId: string | null, size: ImageSize): string | null {
  return fileId === null ? null : `/media/${fileId}-${size}.jpg`;
}
