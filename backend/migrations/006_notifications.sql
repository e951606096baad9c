-- Up Migration

-- No text is stored: it is composed on reading, so that a deleted name or a removed message leaves no copy here.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  -- The walk's start_at at created_at.
  walk_start_at timestamptz NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  photo_id uuid REFERENCES photos ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  changed_fields text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_walk_index ON notifications (walk_id, kind, created_at);
CREATE INDEX notifications_photo_index ON notifications (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX notifications_message_index ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_reminder_index ON notifications (walk_id, user_id, walk_start_at)
  WHERE kind = 'walk_reminder';

CREATE TABLE push_devices (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX push_devices_user_index ON push_devices (user_id);
CREATE INDEX push_devices_session_index ON push_devices (session_id);
