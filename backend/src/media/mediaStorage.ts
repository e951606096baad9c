export interface MediaStorage {
  close: () => Promise<void>;
}

export function createMediaStorage(_mediaDirectory: string): Promise<MediaStorage> {
  return Promise.resolve({ close: () => Promise.resolve() });
}
