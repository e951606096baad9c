import type { PhotoAdapter } from './photoAdapter.ts';

export const nativePhotos = {} as PhotoAdapter;
