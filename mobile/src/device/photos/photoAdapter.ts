import type { Exposure } from '@sidelight/contracts';

export interface PickedPhoto {
  /** A temporary local copy, which an `Image` can show. The system may delete it at any time. */
  uri: string;
  exposure: Exposure | null;
}

export interface UploadBody {
  /** Has the photo in its field `file`. */
  data: FormData;
  /** The axios adapter that can send `data`, where only one can. */
  adapter?: 'xhr';
}

export interface PhotoAdapter {
  /** Opens the system's picker for 1 to `maxCount` photos. Resolves with none when the user cancels. */
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
  /** The selection that `pickPhotos` could not return because Android destroyed the activity behind the picker. */
  recoverSelection: () => Promise<PickedPhoto[]>;
  /** Encodes the photo as a JPEG of at most `FULL_IMAGE_EDGE_PX`. Rejects when the file cannot be read. */
  createUploadBody: (photo: PickedPhoto) => Promise<UploadBody>;
}
