import type { Page } from '@sidelight/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from './client.ts';

export type PagedQuery<PageBody> = UseInfiniteQueryResult<InfiniteData<PageBody>>;

interface PagedQueryOptions {
  /** `params` is appended to it. */
  queryKey: QueryKey;
  url: string;
  params?: object;
  isEnabled?: boolean;
  isTransient?: boolean;
  /** Shows the previous result while the result of changed `params` loads, as for a search. */
  hasPreviousDataAsPlaceholder?: boolean;
}

export function usePagedQuery<PageBody extends Page<unknown>>(options: PagedQueryOptions): PagedQuery<PageBody> {
  const { queryKey, url, params = {}, isEnabled = true, isTransient, hasPreviousDataAsPlaceholder } = options;
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => api.get<PageBody>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: hasPreviousDataAsPlaceholder ? keepPreviousData : undefined,
    enabled: isEnabled,
    meta: { isTransient },
  });
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
