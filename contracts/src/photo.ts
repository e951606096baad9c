export interface AlbumServerEvents {
  'album:changed': (event: { walkId: string }) => void;
}
