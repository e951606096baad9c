import type { CurrentUser } from '@sidelight/contracts';
import { api } from '../api/client.ts';
import { queryClient } from '../api/queryClient.ts';
import { invalidateWalk } from '../api/walks.ts';
import { setCurrentUser } from '../stores/sessionStore.ts';
import type { FeatureService } from './featureService.ts';

export const queryRefreshService: FeatureService = {
  start(socket) {
    socket.on('walk:changed', ({ walkId }) => void invalidateWalk(walkId));
    socket.on('user:deleted', () => void queryClient.invalidateQueries());

    // Events sent while the socket was disconnected are lost, so each connection refetches what is on screen.
    socket.on('connect', () => {
      void queryClient.invalidateQueries();
      // After a failure the stored user stays until the next connection.
      api.get<CurrentUser>('/me').then(setCurrentUser, () => undefined);
    });
  },
};
