/** A member who reads an album. The people whom they blocked are in one of the two lists. */
export interface AlbumViewer {
  id: string;
  /** Authors whose photos and comments are left out. */
  excludedUserIds: string[];
  /** Authors whose photos and comments become placeholders, which the host needs in order to remove them. */
  hiddenUserIds: string[];
}
