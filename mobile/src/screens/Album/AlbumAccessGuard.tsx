import { isWalkMember, type PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useWalk } from '../../api/walks.ts';
import { ErrorState } from '../../components/ErrorState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { MembersOnlyState } from '../../components/people/MembersOnlyState.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';

interface AlbumAccessGuardProps {
  walkId: string;
  /** A whole screen. */
  skeleton: ReactElement;
  children: (walk: PublishedWalk) => ReactElement;
}

/** Renders `children` while the user is a member of the walk, so that cached photos go when the membership does. */
export function AlbumAccessGuard({ walkId, skeleton, children }: AlbumAccessGuardProps): ReactElement {
  const walkQuery = useWalk(walkId);
  const walk = getUsableData(walkQuery);

  if (walk && walk.status !== 'draft' && isWalkMember(walk)) return children(walk);
  if (!walk && !walkQuery.error) return skeleton;
  return (
    <FallbackScreen title="Album">
      {walk ? (
        <MembersOnlyState walkId={walkId} subject="album" />
      ) : (
        <ErrorState error={walkQuery.error} onRetry={() => void walkQuery.refetch()} />
      )}
    </FallbackScreen>
  );
}
