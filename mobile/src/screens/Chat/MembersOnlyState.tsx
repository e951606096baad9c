import type { ReactElement } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';

export function MembersOnlyState({ walkId }: { walkId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      picture="lock-closed"
      title="This chat is private"
      message="Only people with a spot on this walk can read it or write in it."
    >
      <Button label="See the walk" variant="secondary" onPress={() => navigation.popTo('WalkDetail', { walkId })} />
    </EmptyState>
  );
}
