export type LocationFixStore = Map<string, never>;

export function createLocationFixStore(): LocationFixStore {
  return new Map<string, never>();
}
