import type { Connection, InvitationState, UserSummary } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { Icon } from '../../components/Icon.tsx';
import { ConnectionCaption } from './ConnectionCaption.tsx';
import { INVITATION_STATE_LABELS, InvitationBadge } from './InvitationBadge.tsx';
import { PersonRow } from './PersonRow.tsx';

interface InviteeRowProps {
  user: UserSummary;
  connection?: Connection;
  state: InvitationState;
  isSelected: boolean;
  onToggle: (userId: string) => void;
}

export const InviteeRow = memo(function InviteeRow({
  user,
  connection,
  state,
  isSelected,
  onToggle,
}: InviteeRowProps): ReactElement {
  const isAvailable = state === 'available';
  const checkbox = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isSelected ? 'primaryTint' : 'secondaryText'}
    />
  );
  return (
    <PersonRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={isAvailable ? user.displayName : `${user.displayName}, ${INVITATION_STATE_LABELS[state]}`}
      disabled={!isAvailable}
      onPress={() => onToggle(user.id)}
      user={user}
      caption={connection && <ConnectionCaption connection={connection} />}
      trailing={isAvailable ? checkbox : <InvitationBadge state={state} />}
    />
  );
});
