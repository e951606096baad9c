import type { Attendee, ParticipationState, Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export interface AttendeeListProps {
  walk: Walk;
  attendees: Attendee[];
  refreshControl: ReactElement<RefreshControlProps>;
}

export interface AttendeeProps {
  walk: Walk;
  attendee: Attendee;
}

/** Confirmed people are sorted by name after the host. Every other state keeps the server's queue order. */
export function filterAttendees(attendees: Attendee[], state: ParticipationState, hostId: string): Attendee[] {
  const matches = attendees.filter((attendee) => attendee.state === state);
  if (state !== 'confirmed') return matches;

  const collator = new Intl.Collator();
  return matches.sort(
    (first, second) =>
      Number(second.userId === hostId) - Number(first.userId === hostId) ||
      collator.compare(first.user.displayName, second.user.displayName),
  );
}
