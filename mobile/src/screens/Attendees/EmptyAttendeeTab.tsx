import type { Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { shareWalk } from '../Hosting/shareWalk.ts';

interface EmptyAttendeeTabProps {
  walk: Walk;
  isWaitlist: boolean;
  isUpcoming: boolean;
}

/** For Requests and Waitlist; the Confirmed tab always has the host. */
export function EmptyAttendeeTab({ walk, isWaitlist, isUpcoming }: EmptyAttendeeTabProps): ReactElement {
  if (isWaitlist) {
    return (
      <EmptyState
        picture="hourglass"
        title="Nobody is waiting"
        message="When a walk is full, new requests line up here in order."
      />
    );
  }
  if (walk.status === 'draft' || !isUpcoming) {
    return <EmptyState picture="mail-open" title="No open requests" message="This walk isn’t taking requests." />;
  }
  return (
    <EmptyState picture="mail-open" title="No open requests" message="We’ll tell you when someone asks.">
      <Button label="Share this walk" icon="share-outline" variant="tinted" onPress={() => shareWalk(walk)} />
    </EmptyState>
  );
}
