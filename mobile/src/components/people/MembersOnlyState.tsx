import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../Button.tsx';
import { EmptyState } from '../EmptyState.tsx';

export function MembersOnlyState({ walkId, subject }: { walkId: string; subject: 'chat' | 'album' }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      picture="lock-closed"
      title={`This ${subject} is private`}
      message="Only people with a spot on the walk can open it."
    >
      <Button label="See the walk" variant="secondary" onPress={() => navigation.popTo('WalkDetail', { walkId })} />
    </EmptyState>
  );
}
