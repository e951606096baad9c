import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '@sidelight/contracts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, onlineManager, QueryClient, type QueryKey, type QueryState } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { showErrorToast } from '../stores/toastStore.ts';
import { serializeQueryCache } from './queryCacheSerializer.ts';
import { isRefusal } from './requestError.ts';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query out of the offline copy, as for searches and positions. */
    queryMeta: { isTransient?: boolean };
    /** `hasInlineError` suppresses the error toast, for a screen that shows the error itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

/** Change this when a cached response changes its shape. */
const CACHE_FORMAT_VERSION = '1';
const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Repeats a failed refetch while its outdated result is on screen, since no reconnection may follow. It reads
 * `fetchFailureReason` because `setQueryData`, as for a new chat message, resets `error`.
 */
export function getRecoveryIntervalMs({ state }: { state: QueryState }): number | false {
  const { data, fetchFailureReason } = state;
  const hasRefetchFailed = data !== undefined && fetchFailureReason !== null && !isRefusal(fetchFailureReason);
  return hasRefetchFailed && onlineManager.isOnline() ? RECOVERY_INTERVAL_MS : false;
}

export const queryClient = new QueryClient({
  // `networkMode: 'always'` makes an offline request fail visibly instead of pausing.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchInterval: getRecoveryIntervalMs,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.hasInlineError) showErrorToast(error);
    },
  }),
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache', serialize: serializeQueryCache }),
  maxAge: Infinity,
  buster: CACHE_FORMAT_VERSION,
  dehydrateOptions: {
    // The default keeps successful queries only, so one failed refetch would delete the offline copy.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !isRefusal(state.error) && !meta?.isTransient,
  },
};

/** Marks the queries under `queryKey`, or all queries, as stale, and refetches those on screen. */
export async function invalidateQueries(queryKey?: QueryKey): Promise<void> {
  // TanStack Query does not restart a query's first request, although its response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });

  const loadedQueries = loadingQueries.filter(({ state }) => state.data !== undefined);
  await queryClient.invalidateQueries({ predicate: (query) => loadedQueries.includes(query) });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
