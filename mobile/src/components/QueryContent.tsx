import type { ReactNode } from 'react';
import { isAccessRefusal } from '../api/requestError.ts';
import { ErrorState } from './ErrorState.tsx';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The cached data, unless the server has since reported it as missing or forbidden. */
export function getUsableData<Data>(query: QueryState<Data>): Data | undefined {
  return isAccessRefusal(query.error) ? undefined : query.data;
}

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
}

/** What to show while `getUsableData(query)` is undefined. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps<unknown>): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
}

interface QueryContentProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  const data = getUsableData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
