import type { PhotoAdapter } from '../../../mobile/src/device/photos/photoAdapter.ts';

export const browserPhotos = {} as PhotoAdapter;
