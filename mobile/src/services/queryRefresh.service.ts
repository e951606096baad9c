import { invalidateAlbumSummary } from '../api/albumCache.ts';
import { refreshCurrentUser } from '../api/currentUser.ts';
import { invalidateQueries } from '../api/queryClient.ts';
import { ignoreError } from '../api/requestError.ts';
import { invalidateWalk } from '../api/walks.ts';
import type { FeatureService } from './featureService.ts';
import { createWalkRefreshThrottle } from './walkRefreshThrottle.ts';

export const queryRefreshService: FeatureService = {
  start(socket) {
    const { requestRefresh, cancelRefreshes } = createWalkRefreshThrottle((walkId) => {
      void invalidateWalk(walkId);
      void invalidateAlbumSummary(walkId);
    });
    socket.on('walk:changed', requestRefresh);
    // These two change the walk's photo count and unread count.
    socket.on('album:changed', requestRefresh);
    socket.on('chat:removed', requestRefresh);
    socket.on('user:deleted', () => void invalidateQueries());

    // Events sent while the socket was disconnected are lost, so each connection refetches what is on screen.
    socket.on('connect', () => {
      void invalidateQueries();
      refreshCurrentUser().catch(ignoreError);
    });

    return cancelRefreshes;
  },
};
