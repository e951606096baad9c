import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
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

export const queryClient = new QueryClient({
  // `networkMode: 'always'` makes an offline request fail visibly instead of pausing.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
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

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
