import { MAX_PHOTOS_PER_USER, type PublishedWalk, type WalkPhase } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatDate, formatStartTime } from '../../utils/timeFormat.ts';
import { AddPhotosButton } from './AddPhotosButton.tsx';

export function EmptyAlbum({ walk, phase }: { walk: PublishedWalk; phase: WalkPhase }): ReactElement {
  const navigation = useAppNavigation();

  if (phase === 'cancelled') {
    return (
      <EmptyState
        picture="close-circle"
        color="secondaryText"
        title="No photos"
        message="This walk was cancelled, so its album is closed."
      >
        <Button
          label="Find another walk"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
        />
      </EmptyState>
    );
  }

  if (phase === 'upcoming') {
    const startDay = formatDate(walk.startAt, 'EEEE d\u00A0MMMM', walk.startUtcOffsetMinutes);
    return (
      <EmptyState
        picture="time"
        title="Opens at the start"
        message={`You can add photos from ${startDay} at ${formatStartTime(walk)}.`}
      >
        <Button
          label="Talk to the group"
          variant="secondary"
          onPress={() => navigation.navigate('Chat', { walkId: walk.id })}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      picture="images"
      title="No photos yet"
      message="Add yours now, or when the film comes back. The album stays open."
    >
      <AddPhotosButton walkId={walk.id} remainingCount={MAX_PHOTOS_PER_USER} />
    </EmptyState>
  );
}
