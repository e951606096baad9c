import type { ReactElement } from 'react';
import { useConnectionOverview } from '../../api/connections.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { PeopleCard } from './PeopleCard.tsx';

export function ConnectionsCard(): ReactElement {
  const navigation = useAppNavigation();
  const { data: overview, refetch } = useConnectionOverview();
  useRefetchOnFocus(refetch);

  return (
    <PeopleCard
      title="Connections"
      subtitle={overview?.totalCount === 0 ? 'Everyone you walk with ends up here' : 'Who you’ve walked with'}
      accessibilityLabel="Connections"
      users={overview?.topConnections.map(({ user }) => user) ?? []}
      totalCount={overview?.totalCount ?? 0}
      onPress={() => navigation.navigate('Connections')}
    />
  );
}
