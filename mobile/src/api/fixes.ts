import {
  SECOND_MS,
  type FixAcknowledgement,
  type FixInput,
  type FixReceipt,
  type LocationFix,
  type Page,
} from '@sidelight/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AppSocket } from '../services/socket.service.ts';
import { useConnectivityStore } from '../stores/connectivityStore.ts';
import { loadFixSnapshot } from '../stores/liveFixStore.ts';
import { api, sendRequest } from './client.ts';
import { getRecoveryIntervalMs } from './queryClient.ts';
import { RequestError } from './requestError.ts';
import { getWalkKey } from './walkKeys.ts';

/** Android ends the job that delivers a background position after 15 s. */
const FIX_TIMEOUT_MS = 5 * SECOND_MS;
const POLL_INTERVAL_MS = 10 * SECOND_MS;

const getFixesPath = (walkId: string): string => `/walks/${walkId}/fixes`;

export function postFix(walkId: string, fix: FixInput, token?: string): Promise<FixReceipt> {
  return sendRequest({ method: 'POST', url: getFixesPath(walkId), data: fix, timeout: FIX_TIMEOUT_MS }, token);
}

/** `socket` must be connected: Socket.IO would otherwise buffer the fix and send it after reconnecting. */
export async function emitFix(socket: AppSocket, walkId: string, fix: FixInput): Promise<FixReceipt> {
  const result = (await socket
    .timeout(FIX_TIMEOUT_MS)
    .emitWithAck('loc:fix', { walkId, ...fix })) as FixAcknowledgement;
  if ('error' in result) throw new RequestError(null, result.error);
  return result;
}

export function deleteOwnFix(walkId: string): Promise<void> {
  return api.delete(getFixesPath(walkId));
}

/**
 * Loads the walk's fixes into the live fix store, where `loc:update` keeps them current. It polls while the socket
 * cannot connect, because a single request often succeeds on a signal that is too weak to hold a connection.
 */
export function useFixSnapshot(walkId: string): UseQueryResult<null> {
  const isSocketUnreachable = useConnectivityStore((state) => state.isServerUnreachable);
  return useQuery({
    queryKey: [...getWalkKey(walkId), 'fixes'],
    async queryFn() {
      await loadFixSnapshot(walkId, async () => (await api.get<Page<LocationFix>>(getFixesPath(walkId))).items);
      return null;
    },
    refetchInterval: isSocketUnreachable ? POLL_INTERVAL_MS : getRecoveryIntervalMs,
    meta: { isTransient: true },
  });
}
