import type { AppSocket } from './socket.service.ts';

/** A feature's background work, which runs while a user is signed in. */
export interface FeatureService {
  /** `socket` has not connected yet, and its listeners are removed with it. Returns a function that stops the service. */
  start: (socket: AppSocket) => (() => void) | void;
  /** Deletes what the feature keeps for the user outside the query cache and the user stores. Needs no network. */
  clearUserData?: () => Promise<void> | void;
}
