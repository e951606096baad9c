import type { InvitationState } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge.tsx';

export const INVITATION_STATE_LABELS = { invited: 'Invited', member: 'Going' };

export function InvitationBadge({ state }: { state: Exclude<InvitationState, 'available'> }): ReactElement {
  if (state === 'member')
    return <Badge label={INVITATION_STATE_LABELS.member} icon="checkmark-circle" color="success" />;
  return <Badge label={INVITATION_STATE_LABELS.invited} icon="paper-plane" color="primaryTint" />;
}
