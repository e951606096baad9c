export interface Contact {
  /** The address of the server's moderators. */
  email: string;
}

export interface AccountServerEvents {
  /** The user's name, photos and comments are gone from every walk; clients fetch what they show again. */
  'user:deleted': (event: { userId: string }) => void;
}
