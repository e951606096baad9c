export type NotificationKind =
  | 'confirmed'
  | 'waitlisted'
  | 'declined'
  | 'walk_changed'
  | 'walk_cancelled'
  | 'walk_reminder'
  | 'spot_requested'
  | 'participant_withdrew'
  | 'invited'
  | 'host_message'
  | 'photo_commented'
  | 'photos_added';

export type ChangedWalkField = 'route' | 'meetingPoint' | 'time';

export interface UserNotification {
  id: string;
  kind: NotificationKind;
  walkId: string;
}

export interface NotificationServerEvents {
  'notification:new': (notification: UserNotification) => void;
}
