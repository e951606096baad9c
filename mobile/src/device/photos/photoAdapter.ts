export interface PhotoAdapter {
  pickPhotos: (maxCount: number) => Promise<unknown[]>;
}
