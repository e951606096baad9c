import type { Page } from '@sidelight/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryFilters,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from './client.ts';
import { queryClient } from './queryClient.ts';

export type PagedQuery<PageBody> = UseInfiniteQueryResult<InfiniteData<PageBody>>;

export interface PagedQueryOptions {
  /** `params` is appended to it. */
  queryKey: QueryKey;
  url: string;
  params?: object;
  isEnabled?: boolean;
  isTransient?: boolean;
  /** Shows the previous result while the result of changed `params` loads, as for a search. */
  hasPreviousDataAsPlaceholder?: boolean;
}

function toInfiniteQueryOptions<PageBody extends Page<unknown>>(
  options: PagedQueryOptions,
): UseInfiniteQueryOptions<PageBody, Error, InfiniteData<PageBody>, QueryKey, string | null> {
  const { queryKey, url, params = {}, isEnabled = true, isTransient, hasPreviousDataAsPlaceholder } = options;
  return {
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => api.get<PageBody>(url, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: hasPreviousDataAsPlaceholder ? keepPreviousData : undefined,
    enabled: isEnabled,
    meta: { isTransient },
  };
}

export function usePagedQuery<PageBody extends Page<unknown>>(options: PagedQueryOptions): PagedQuery<PageBody> {
  return useInfiniteQuery(toInfiniteQueryOptions<PageBody>(options));
}

/** Loads up to `pageCount` pages into the cache, or as many as it already holds. */
export function fetchPagedQuery<PageBody extends Page<unknown>>(
  options: PagedQueryOptions,
  pageCount?: number,
): Promise<InfiniteData<PageBody>> {
  return queryClient.fetchInfiniteQuery({ ...toInfiniteQueryOptions<PageBody>(options), pages: pageCount });
}

/** A refetch requests every cached page in turn, which after a long scroll would be dozens of requests. */
export function trimPagedQueries(filters: QueryFilters, maxPageCount: number): void {
  queryClient.setQueriesData<InfiniteData<unknown>>(filters, (data) => {
    if (!data || data.pages.length <= maxPageCount) return undefined;
    return { pages: data.pages.slice(0, maxPageCount), pageParams: data.pageParams.slice(0, maxPageCount) };
  });
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
