import { MINUTE_MS, type AddressLookup, type City, type Page, type Place, type Point } from '@sidelight/contracts';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebouncedValue } from '../hooks/useDebouncedValue.ts';
import { api } from './client.ts';

const GEO_QUERY_OPTIONS = { staleTime: MINUTE_MS, meta: { isTransient: true } };

async function fetchItems<Item>(url: string, params: object): Promise<Item[]> {
  return (await api.get<Page<Item>>(url, params)).items;
}

/** Debounces `text` and keeps the previous results while the next ones load. Has no data for blank text. */
export function useCitySearch(text: string): UseQueryResult<City[]> {
  const query = useDebouncedValue(text.trim());
  return useQuery({
    ...GEO_QUERY_OPTIONS,
    queryKey: ['geo', 'cities', query],
    queryFn: query ? () => fetchItems<City>('/geo/cities', { query }) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
  });
}

/** Like `useCitySearch`, with places near `origin` first. */
export function usePlaceSearch(text: string, { lat, lng }: Point): UseQueryResult<Place[]> {
  const query = useDebouncedValue(text.trim());
  return useQuery({
    ...GEO_QUERY_OPTIONS,
    queryKey: ['geo', 'places', query, lat, lng],
    queryFn: query ? () => fetchItems<Place>('/geo/places', { query, lat, lng }) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
  });
}

export function useAddressLookup(point: Point | null): UseQueryResult<AddressLookup> {
  const params = point && { lat: point.lat, lng: point.lng };
  return useQuery({
    ...GEO_QUERY_OPTIONS,
    queryKey: ['geo', 'address', params],
    queryFn: params ? () => api.get<AddressLookup>('/geo/address', params) : skipToken,
  });
}
