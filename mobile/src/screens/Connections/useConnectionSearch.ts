import type { ConnectionPage, ConnectionSort } from '@sidelight/contracts';
import { useState } from 'react';
import { useConnections } from '../../api/connections.ts';
import type { PagedQuery } from '../../api/pagedQuery.ts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.ts';

interface ConnectionSearch {
  connections: PagedQuery<ConnectionPage>;
  /** The debounced search text. */
  query: string;
  searchFieldProps: { label: string; value: string; isBusy: boolean; onChangeText: (text: string) => void };
  clearSearch: () => void;
}

export function useConnectionSearch(sort: ConnectionSort): ConnectionSearch {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const connections = useConnections(sort, query);
  return {
    connections,
    query,
    searchFieldProps: {
      label: 'Search by name, walk or flair',
      value: searchText,
      isBusy: connections.isPlaceholderData,
      onChangeText: setSearchText,
    },
    clearSearch: () => setSearchText(''),
  };
}
