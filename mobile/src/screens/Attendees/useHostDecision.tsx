import { getFirstName, type HostDecision } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { useDecideParticipation } from '../../api/participations.ts';
import { hasErrorCode } from '../../api/requestError.ts';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { showErrorToast, showSuccessToast } from '../../stores/toastStore.ts';
import type { AttendeeProps } from './attendeeList.ts';
import { WalkFullSheet } from './WalkFullSheet.tsx';

const DECISION_OPTIONS = [
  { decision: 'confirmed', label: 'Approve', icon: 'checkmark-circle', variant: 'tinted' },
  { decision: 'waitlisted', label: 'Waitlist', icon: 'hourglass', variant: 'secondary' },
  { decision: 'declined', label: 'Decline', icon: 'remove-circle', variant: 'outline' },
] as const;

const RESULT_TEXTS = { confirmed: 'has a spot', waitlisted: 'is on the waitlist', declined: 'was declined' };

interface HostDecisionState {
  /** The decisions that would change the attendee's state; none for the host. */
  options: (typeof DECISION_OPTIONS)[number][];
  pendingDecision: HostDecision | null;
  /** Asks for confirmation first when the decision declines someone or takes their spot. */
  startDecision: (decision: HostDecision) => void;
  /** The open sheet, which the caller renders. */
  sheet: ReactElement | null;
}

export function useHostDecision({ walk, attendee }: AttendeeProps): HostDecisionState {
  const [sheetName, setSheetName] = useState<'waitlisted' | 'declined' | 'walkFull' | null>(null);
  const { mutateAsync, isPending, variables } = useDecideParticipation(attendee);
  const firstName = getFirstName(attendee.user.displayName);
  const hasSpot = attendee.state === 'confirmed';
  const closeSheet = (): void => setSheetName(null);

  async function sendDecision(decision: HostDecision): Promise<void> {
    try {
      await mutateAsync(decision);
      closeSheet();
      showSuccessToast(`${firstName} ${RESULT_TEXTS[decision]}.`);
    } catch (error) {
      if (hasErrorCode(error, 'WALK_FULL')) setSheetName('walkFull');
      else showErrorToast(error);
    }
  }

  function startDecision(decision: HostDecision): void {
    if (decision === 'declined' || (decision === 'waitlisted' && hasSpot)) setSheetName(decision);
    else void sendDecision(decision);
  }

  function renderSheet(): ReactElement | null {
    if (sheetName === null) return null;
    if (sheetName === 'walkFull') {
      return (
        <WalkFullSheet
          walk={walk}
          attendee={attendee}
          isBusy={isPending}
          onWaitlist={() => void sendDecision('waitlisted')}
          onClose={closeSheet}
        />
      );
    }
    const isDecline = sheetName === 'declined';
    const consequence = hasSpot ? 'They lose their spot, the chat and the map' : 'They can’t ask again';
    return (
      <ConfirmSheet
        icon={isDecline ? 'remove-circle' : 'hourglass'}
        title={isDecline ? `Decline ${firstName}?` : `Move ${firstName} to the waitlist?`}
        message={`${consequence}, and we’ll let them know. You can still approve them later.`}
        confirmLabel={isDecline ? 'Yes, decline' : 'Move to waitlist'}
        isBusy={isPending}
        onConfirm={() => void sendDecision(sheetName)}
        onClose={closeSheet}
      />
    );
  }

  const isHost = attendee.userId === walk.hostId;
  return {
    options: DECISION_OPTIONS.filter(({ decision }) => !isHost && decision !== attendee.state),
    pendingDecision: isPending ? variables : null,
    startDecision,
    sheet: renderSheet(),
  };
}
