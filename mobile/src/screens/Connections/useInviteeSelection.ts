import type { InvitationState, Walk, WalkInvitations } from '@sidelight/contracts';
import { useCallback, useState } from 'react';

export interface InviteeSelection {
  selectedIds: string[];
  getState: (userId: string) => InvitationState;
  toggleUser: (userId: string) => void;
  setUsersSelected: (userIds: string[], isSelected: boolean) => void;
}

/** The people of the source walk start selected. Someone who gets a spot or an invitation leaves the selection. */
export function useInviteeSelection(walk: Walk, invitations: WalkInvitations): InviteeSelection {
  const [checkedIds, setCheckedIds] = useState(() => invitations.sourceWalkUsers.map((user) => user.id));

  const toggleUser = useCallback((userId: string) => {
    setCheckedIds((ids) => (ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId]));
  }, []);

  function setUsersSelected(userIds: string[], isSelected: boolean): void {
    const otherIds = checkedIds.filter((id) => !userIds.includes(id));
    setCheckedIds(isSelected ? [...otherIds, ...userIds] : otherIds);
  }

  function getState(userId: string): InvitationState {
    if (walk.members.some((member) => member.id === userId)) return 'member';
    return invitations.invitedUserIds.includes(userId) ? 'invited' : 'available';
  }

  return {
    selectedIds: checkedIds.filter((id) => getState(id) === 'available'),
    getState,
    toggleUser,
    setUsersSelected,
  };
}
