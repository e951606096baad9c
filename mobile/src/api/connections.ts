import type {
  ConnectionDetail,
  ConnectionPage,
  ConnectionSort,
  Page,
  PublishedWalkSummary,
  UserSummary,
} from '@sidelight/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { trimPagedQueries, usePagedQuery, type PagedQuery } from './pagedQuery.ts';

const CONNECTION_LISTS_KEY = ['connections', 'list'];
const RETAINED_PAGE_COUNT = 3;

/** The first page alone, for the total and the top connections. */
export function useConnectionOverview(): UseQueryResult<ConnectionPage> {
  return useQuery({ queryKey: ['connections', 'overview'], queryFn: () => api.get<ConnectionPage>('/me/connections') });
}

export function useConnections(sort: ConnectionSort, query: string): PagedQuery<ConnectionPage> {
  return usePagedQuery({
    queryKey: CONNECTION_LISTS_KEY,
    url: '/me/connections',
    params: { sort, query },
    isTransient: query !== '',
    hasPreviousDataAsPlaceholder: true,
  });
}

export function trimConnectionLists(): void {
  trimPagedQueries({ queryKey: CONNECTION_LISTS_KEY }, RETAINED_PAGE_COUNT);
}

export function useConnection(userId: string): UseQueryResult<ConnectionDetail> {
  return useQuery({
    queryKey: ['connections', 'detail', userId],
    queryFn: () => api.get<ConnectionDetail>(`/me/connections/${userId}`),
  });
}

export function useSharedWalks(userId: string): PagedQuery<Page<PublishedWalkSummary>> {
  return usePagedQuery({ queryKey: ['connections', 'walks', userId], url: `/me/connections/${userId}/walks` });
}

export function useNewConnections(walkId: string, isEnabled: boolean): UseQueryResult<Page<UserSummary>> {
  return useQuery({
    queryKey: ['connections', 'new', walkId],
    queryFn: () => api.get<Page<UserSummary>>(`/walks/${walkId}/new-connections`),
    enabled: isEnabled,
  });
}
